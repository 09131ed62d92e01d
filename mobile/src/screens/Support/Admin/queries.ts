import { keepPreviousData, type QueryKey, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { listStaffCitiesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';

export const MISSING_VALUE = '–';

/** A paged list that keeps its rows on screen while a different `queryKey` loads. */
export function useCursorQuery<Page extends { nextCursor: string | null }>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<{ data: Page }>,
) {
  return useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam, signal }) => (await fetchPage(pageParam, signal)).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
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
