import { type InfiniteData, infiniteQueryOptions, useQuery } from '@tanstack/react-query';

import {
  type CustomerOrder,
  listOrders,
  type ListOrdersResponse,
  type OrderSummary,
} from '@/api/generated';
import {
  getOrderOptions,
  getOrderQueryKey,
  listOrdersInfiniteQueryKey,
  listOrdersQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';

export const POLL_INTERVAL_MS = 5000;
export const PAGE_SIZE = 50;

type OrderPages = InfiniteData<ListOrdersResponse>;

export function getOrderKey(orderId: string) {
  return getOrderQueryKey({ path: { order_id: orderId } });
}

export function getCachedOrder(orderId: string): CustomerOrder | undefined {
  return queryClient.getQueryData(getOrderKey(orderId));
}

export function createOrderOptions(orderId: string) {
  return { ...getOrderOptions({ path: { order_id: orderId } }), meta: { persist: true } };
}

export function isChargePending({ billStatus, needsCardUpdate }: CustomerOrder): boolean {
  return billStatus === 'due' && !needsCardUpdate;
}

/** Polls the order until it has ended and its charge has been attempted. */
export function useOrderQuery(orderId: string) {
  return useQuery({
    ...createOrderOptions(orderId),
    // Without data, each poll would replace the error state with the skeleton.
    refetchInterval: ({ state: { data } }) =>
      data && (data.endedAt === null || isChargePending(data)) ? POLL_INTERVAL_MS : false,
  });
}

export function createOrderListOptions(scope: 'upcoming' | 'past') {
  const query = { scope, limit: PAGE_SIZE };
  return infiniteQueryOptions({
    queryKey: listOrdersInfiniteQueryKey({ query }),
    queryFn: async ({ pageParam, signal }): Promise<ListOrdersResponse> => {
      const { data } = await listOrders({ query: { ...query, cursor: pageParam }, signal });
      // The list shows no driver, so it keeps none on the device.
      return { ...data, items: data.items.map((order) => ({ ...order, driver: null })) };
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { persist: true },
  });
}

export function invalidateOrderLists(): void {
  void queryClient.invalidateQueries({ queryKey: listOrdersQueryKey() });
}

/** Opening a list refetches each cached page, so only the first one outlives the screen. */
export function trimOrderLists(): void {
  queryClient.setQueriesData<OrderPages>(
    { queryKey: listOrdersInfiniteQueryKey() },
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  );
}

export function findCachedSummary(orderId: string): OrderSummary | undefined {
  return queryClient
    .getQueriesData<OrderPages>({ queryKey: listOrdersInfiniteQueryKey() })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .find((order) => order.id === orderId);
}
