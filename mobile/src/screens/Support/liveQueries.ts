import { infiniteQueryOptions, type QueryKey } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import {
  countBoardOrdersQueryKey,
  getOrderPaymentsQueryKey,
  getSupportOrderQueryKey,
  listBoardOrdersQueryKey,
  listDriverCandidatesQueryKey,
  listOrderReceiptsQueryKey,
  listUnpaidBillsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';
import { useSocketEvent } from '@/api/socket';

const THROTTLE_INTERVAL_MS = 700;

/** Polling covers lost socket events and changes that emit none, such as a driver's position. */
export const liveQueryOptions = { refetchInterval: 5000, gcTime: 60_000 };

export function getLiveListOptions<Page extends { nextCursor: string | null }>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<{ data: Page }>,
) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: async ({ pageParam, signal }) => (await fetchPage(pageParam, signal)).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    ...liveQueryOptions,
  });
}

function invalidateLists(): void {
  const keys = [listBoardOrdersQueryKey(), countBoardOrdersQueryKey(), listUnpaidBillsQueryKey()];
  // Cancelling a request in flight would starve a slow list under a steady stream of events.
  keys.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false }));
}

async function invalidateOrder(orderId: string): Promise<void> {
  const keys = [
    getSupportOrderQueryKey,
    getOrderPaymentsQueryKey,
    listOrderReceiptsQueryKey,
    listDriverCandidatesQueryKey,
  ].map((getKey) => getKey({ path: { order_id: orderId } }));
  await Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** Resolves once the order's own queries have been refetched. */
export function refreshOrder(orderId: string): Promise<void> {
  invalidateLists();
  return invalidateOrder(orderId);
}

/** Refetches what `order_changed` events affect, at most once per `THROTTLE_INTERVAL_MS`. */
export function useOrderEvents(): void {
  const changedOrderIds = useRef(new Set<string>());
  const timeout = useRef<ReturnType<typeof setTimeout>>(undefined);

  function flushEvents() {
    invalidateLists();
    changedOrderIds.current.forEach(invalidateOrder);
    changedOrderIds.current.clear();
  }

  useSocketEvent('order_changed', ({ orderId }) => {
    if (changedOrderIds.current.size === 0) {
      timeout.current = setTimeout(flushEvents, THROTTLE_INTERVAL_MS);
    }
    changedOrderIds.current.add(orderId);
  });

  useEffect(() => () => clearTimeout(timeout.current), []);
}
