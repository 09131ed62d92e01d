import type { BoardOrder, StaffCity } from '@/api/generated';
import { OrderMarker } from '@/components/map';

import { useIsCompact } from '../shell/useIsCompact';
import { selectLabelledCities } from './cityLabels';

const LABEL_CAPACITIES = { compact: 7, regular: 14 };

interface CityMarkersProps {
  cities: StaffCity[];
  orders: BoardOrder[];
  onSelectCity: (cityId: string) => void;
}

/** One marker per city, with the number of its `orders`. */
export function CityMarkers({ cities, orders, onSelectCity }: CityMarkersProps) {
  const labelCapacity = LABEL_CAPACITIES[useIsCompact() ? 'compact' : 'regular'];
  const listCityOrders = ({ id }: StaffCity) => orders.filter(({ cityId }) => cityId === id);
  const labelledCities = selectLabelledCities(
    cities,
    (city) => listCityOrders(city).length,
    labelCapacity,
  );

  // A later marker is drawn above an earlier one, so the labels come last.
  return [...cities.filter((city) => !labelledCities.includes(city)), ...labelledCities].map(
    (city) => {
      const cityOrders = listCityOrders(city);
      const label = [city.name, cityOrders.length].filter(Boolean).join(' · ');
      return (
        <OrderMarker
          key={city.id}
          testID="city-marker"
          position={city.center}
          label={labelledCities.includes(city) ? label : undefined}
          accessibilityLabel={city.name}
          tone={cityOrders.some((order) => order.attentionReason) ? 'warning' : 'accent'}
          onPress={() => onSelectCity(city.id)}
        />
      );
    },
  );
}
