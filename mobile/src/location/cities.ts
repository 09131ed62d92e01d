import { useQuery } from '@tanstack/react-query';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { useMemo } from 'react';

import type { CitySummary } from '@/api/generated';
import { listCitiesOptions } from '@/api/generated/@tanstack/react-query.gen';
import bundledCities from '@/api/generated/cities.json';

import { calculateDistanceM, type Coordinates } from './coordinates';

export type ServedCity = CitySummary;

const CITIES_STALE_TIME_MS = 10 * 60_000;

/** Returns the active cities: the bundled copy until the server's list is available. */
export function useCities(): ServedCity[] {
  const { data: cities = bundledCities as ServedCity[] } = useQuery({
    ...listCitiesOptions(),
    staleTime: CITIES_STALE_TIME_MS,
    meta: { persist: true },
  });
  return useMemo(() => cities.filter((city) => city.active), [cities]);
}

/** A point on the boundary is inside, as on the server. */
export function isInCity(city: ServedCity, { lat, lon }: Coordinates): boolean {
  return booleanPointInPolygon([lon, lat], city.zone);
}

export function findCityAt(cities: ServedCity[], position: Coordinates): ServedCity | undefined {
  return cities.find((city) => isInCity(city, position));
}

export function findNearestCity(
  cities: ServedCity[],
  position: Coordinates,
): ServedCity | undefined {
  const getDistanceM = (city: ServedCity) => calculateDistanceM(city.center, position);
  return (
    findCityAt(cities, position) ??
    [...cities].sort((first, second) => getDistanceM(first) - getDistanceM(second))[0]
  );
}

/** Returns the address that is outside the service area: both must be in the same city. */
export function getServiceAreaError(
  cities: ServedCity[],
  pickup: Coordinates | null,
  dropoff: Coordinates | null | undefined,
): 'pickup' | 'dropoff' | null {
  const pickupCity = pickup && findCityAt(cities, pickup);
  if (pickup && !pickupCity) return 'pickup';
  if (!dropoff) return null;
  return findCityAt(pickupCity ? [pickupCity] : cities, dropoff) ? null : 'dropoff';
}
