import { useWindowDimensions } from 'react-native';

import { CityMarker } from '@/components/map';
import { useCities } from '@/location/cities';

// More names, or any name in a shorter window, would overlap on the map of France.
const LABELLED_CITY_NAMES = ['Paris', 'Lyon', 'Nice', 'Bordeaux', 'Nantes', 'Strasbourg'];
const MIN_LABELLED_WINDOW_HEIGHT = 760;

export function ServedCityMarkers() {
  const showsNames = useWindowDimensions().height >= MIN_LABELLED_WINDOW_HEIGHT;
  return useCities().map(({ id, name, center }) => (
    <CityMarker
      key={id}
      position={center}
      name={name}
      showsName={showsNames && LABELLED_CITY_NAMES.includes(name)}
    />
  ));
}
