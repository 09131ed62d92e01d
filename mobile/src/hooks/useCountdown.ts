import { useSyncExternalStore } from 'react';

import type { DateInput } from '@/utils/dates';
import { getServerTime } from '@/utils/serverClock';

/** Shorter than a second, so that timer drift never skips a displayed value. */
const POLL_INTERVAL_MS = 250;

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Returns the whole seconds until `deadline` on the server's clock; 0 if it is past or absent. */
export function useCountdown(deadline: DateInput | null | undefined): number {
  return useSyncExternalStore(subscribeToClock, () =>
    deadline ? Math.max(0, Math.ceil((new Date(deadline).getTime() - getServerTime()) / 1000)) : 0,
  );
}
