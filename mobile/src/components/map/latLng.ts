import type { LatLng } from 'react-native-maps';

import type { Coordinates } from '@/location/coordinates';

export function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}
