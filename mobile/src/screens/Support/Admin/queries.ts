import { keepPreviousData, type QueryKey, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { listStaffCitiesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';

import { getLiveListOptions } from '../liveQueries';

export const MISSING_VALUE = '–';

/** A paged list that keeps its rows on screen while a different `queryKey` loads. */
export function useCursorQuery<Page extends { nextCursor: string | null }>(
  ...parameters: Parameters<typeof getLiveListOptions<Page>>
) {
  return useInfiniteQuery({
    ...getLiveListOptions(...parameters),
    refetchInterval: false,
    placeholderData: keepPreviousData,
  });
}

/** Resolves when the queries on screen that match `queryKeys` have been refetched. */
export async function refreshQueries(...queryKeys: QueryKey[]): Promise<void> {
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

export function useCityNameLookup(): (cityId: string) => string {
  const { data: cities } = useQuery(listStaffCitiesOptions());
  return (cityId) => cities?.find((city) => city.id === cityId)?.name ?? MISSING_VALUE;
}
