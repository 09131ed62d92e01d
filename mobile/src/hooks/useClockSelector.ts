import { useSyncExternalStore } from 'react';

import { getServerTime } from '@/utils/serverClock';

/** Shorter than a second, so that timer drift never skips a displayed value. */
const POLL_INTERVAL_MS = 250;

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Returns `select` of the server's time, and re-renders only when that result changes. */
export function useClockSelector<Value>(select: (serverTime: number) => Value): Value {
  return useSyncExternalStore(subscribeToClock, () => select(getServerTime()));
}
