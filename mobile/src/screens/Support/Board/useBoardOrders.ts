import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import {
  type BoardOrder,
  type BoardQueue,
  listBoardOrders,
  type ListBoardOrdersData,
} from '@/api/generated';
import {
  listBoardOrdersInfiniteQueryKey,
  listBoardOrdersOptions,
} from '@/api/generated/@tanstack/react-query.gen';

import { getLiveListOptions, liveQueryOptions } from '../liveQueries';

const MAX_PINNED_ORDER_COUNT = 10;

export function isOrderOpen({ state }: BoardOrder): boolean {
  return !['completed', 'cancelled', 'no_driver'].includes(state);
}

export function getBoardOrdersOptions(query: ListBoardOrdersData['query']) {
  return getLiveListOptions(listBoardOrdersInfiniteQueryKey({ query }), (cursor, signal) =>
    listBoardOrders({ query: { ...query, cursor }, signal }),
  );
}

/** Returns the failed child hand-overs of every city, which the server sorts first. */
function useFailedHandovers(): BoardOrder[] {
  const { data } = useQuery({
    ...listBoardOrdersOptions({ query: { queue: 'attention', limit: MAX_PINNED_ORDER_COUNT } }),
    ...liveQueryOptions,
  });
  return data?.items.filter((order) => order.attentionReason === 'handover_failed') ?? [];
}

interface BoardFilters {
  queue: BoardQueue;
  cityId: string | undefined;
  search: string;
}

/** `orders` starts with the failed child hand-overs, whatever the filters are. */
export function useBoardOrders({ queue, cityId, search }: BoardFilters) {
  const query = useInfiniteQuery(getBoardOrdersOptions(search ? { search } : { queue, cityId }));
  const failedHandovers = useFailedHandovers();
  const matchingOrders = query.data?.pages.flatMap((page) => page.items) ?? [];
  const ordersById = new Map(
    [...failedHandovers, ...matchingOrders].map((order) => [order.id, order]),
  );
  return { query, orders: [...ordersById.values()], matchCount: matchingOrders.length };
}
