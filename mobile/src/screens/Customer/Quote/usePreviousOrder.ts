import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { listOrders, type OrderSummary } from '@/api/generated';
import {
  setUnansweredConfirmation,
  type UnansweredConfirmation,
  useUnansweredConfirmationStore,
} from '@/stores/unansweredConfirmation';
import { getServerTime } from '@/utils/serverClock';

import { PAGE_SIZE, POLL_INTERVAL_MS } from '../Orders/orderQueries';

/** The server's 90 s lease on a confirmation, plus the time that the request takes to arrive. */
const MAX_CONFIRMATION_DURATION_MS = 120_000;
const CLOCK_TOLERANCE_MS = 3000;

type PreviousOrder = OrderSummary | 'unknown' | null;

function isCreatedBy(order: OrderSummary, confirmation: UnansweredConfirmation): boolean {
  if (order.totalCents !== confirmation.totalCents) return false;
  const serviceTime = Date.parse(order.serviceAt);
  if (confirmation.scheduledAt) return serviceTime === Date.parse(confirmation.scheduledAt);
  return order.scheduledAt === null && serviceTime >= confirmation.firstSentAt - CLOCK_TOLERANCE_MS;
}

async function findCreatedOrder(
  confirmation: UnansweredConfirmation,
  signal: AbortSignal,
): Promise<PreviousOrder> {
  const isSettled = getServerTime() - confirmation.lastSentAt > MAX_CONFIRMATION_DURATION_MS;
  const { data } = await listOrders({ query: { scope: 'upcoming', limit: PAGE_SIZE }, signal });
  const order = data.items.find((item) => isCreatedBy(item, confirmation));
  if (order) return { ...order, driver: null };
  return isSettled ? null : 'unknown';
}

/**
 * Returns the open order created by an unanswered confirmation of a quote other than `quoteId`,
 * `'unknown'` while such an order may exist, and otherwise null.
 */
export function usePreviousOrder(quoteId: string): PreviousOrder {
  const confirmation = useUnansweredConfirmationStore((state) =>
    state.confirmation?.quoteId === quoteId ? null : state.confirmation,
  );
  const { data = 'unknown' } = useQuery({
    queryKey: ['previousOrder', confirmation],
    queryFn: confirmation ? ({ signal }) => findCreatedOrder(confirmation, signal) : skipToken,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });

  useEffect(() => {
    if (data === null) setUnansweredConfirmation(null);
  }, [data]);

  return confirmation && data;
}
