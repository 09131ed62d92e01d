import { useSyncExternalStore } from 'react';

import type { DateInput } from '@/utils/dates';
import { getServerTime } from '@/utils/serverClock';

const POLL_INTERVAL_MS = 1000;

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/**
 * Returns true once the server's clock is `delayMs` past `instant`, and false without `instant`.
 * Unlike a countdown, it re-renders only when the result changes.
 */
export function useHasPassed(instant: DateInput | null | undefined, delayMs = 0): boolean {
  return useSyncExternalStore(subscribeToClock, () =>
    instant ? getServerTime() >= new Date(instant).getTime() + delayMs : false,
  );
}
