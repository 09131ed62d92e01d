import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { searchAddressesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { Coordinates } from '@/location/coordinates';

export const MAX_QUERY_LENGTH = 200;
const MIN_QUERY_LENGTH = 3;
const DEBOUNCE_DELAY_MS = 250;
const CACHE_TIME_MS = 5 * 60_000;

export function isSearchableQuery(query: string): boolean {
  return query.trim().length >= MIN_QUERY_LENGTH;
}

/** Searches as the user types, ranking the results around `near`. */
export function useAddressSearch(query: string, near?: Coordinates | null) {
  const debouncedQuery = useDebouncedValue(query.trim(), DEBOUNCE_DELAY_MS);
  return useQuery({
    ...searchAddressesOptions({ query: { q: debouncedQuery, lat: near?.lat, lon: near?.lon } }),
    enabled: isSearchableQuery(debouncedQuery),
    placeholderData: keepPreviousData,
    staleTime: CACHE_TIME_MS,
    gcTime: CACHE_TIME_MS,
  });
}
