import type { OrderSummary } from '@/api/generated';
import { useHasPassed } from '@/hooks/useHasPassed';

/** Returns true for an open scheduled order until its dispatch time. */
export function useIsAwaitingDispatch({ state, scheduledAt, dispatchAt }: OrderSummary): boolean {
  const isDue = useHasPassed(dispatchAt);
  return scheduledAt !== null && !isDue && (state === 'requested' || state === 'assigned');
}
