import { type QueryKey, useQuery } from '@tanstack/react-query';

import { listStaffCitiesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';

export const MISSING_VALUE = '–';

/** Resolves when the queries on screen that match `queryKeys` have been refetched. */
export async function refreshQueries(...queryKeys: QueryKey[]): Promise<void> {
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

export function useCityNameLookup(): (cityId: string) => string {
  const { data: cities } = useQuery(listStaffCitiesOptions());
  return (cityId) => cities?.find((city) => city.id === cityId)?.name ?? MISSING_VALUE;
}
