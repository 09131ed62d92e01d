import { findCityAt, findNearestCity, useCities } from '@/location/cities';
import type { Coordinates } from '@/location/coordinates';
import { useDevicePositionStore } from '@/stores/devicePosition';
import { getOwnAddressField, useOrderDraftStore } from '@/stores/orderDraft';

import { useKnownAddresses } from './useKnownAddresses';

/**
 * Returns the city in which the customer is ordering, from the first source that gives one: the
 * draft, the city picker, the device's position, then the customer's past addresses. `position` is
 * the best known point of that city.
 */
export function useCurrentCity() {
  const cities = useCities();
  const ownAddress = useOrderDraftStore(({ draft }) => draft[getOwnAddressField(draft.type)]);
  const selectedCityId = useOrderDraftStore((state) => state.selectedCityId);
  const devicePosition = useDevicePositionStore((state) => state.result?.position);
  const { saved, recent } = useKnownAddresses();
  const pastAddress = (recent[0] ?? saved[0])?.address;

  const city =
    (ownAddress && findCityAt(cities, ownAddress)) ??
    cities.find(({ id }) => id === selectedCityId) ??
    (devicePosition && findNearestCity(cities, devicePosition)) ??
    (pastAddress && findCityAt(cities, pastAddress));

  const isInCity = (point: Coordinates | null | undefined) =>
    Boolean(city && point && findCityAt([city], point));
  const position = [ownAddress, devicePosition].find(isInCity) ?? city?.center;

  return { city, position, isInCity };
}
