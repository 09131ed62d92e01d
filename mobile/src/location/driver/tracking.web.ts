import { onSessionEnd } from '@/stores/session';

import { requestDevicePosition } from '../devicePosition';
import { FIX_INTERVAL_MS, reportFix, resetPings } from './pings';

let fixInterval: ReturnType<typeof setInterval> | undefined;

async function pollPosition(): Promise<void> {
  const { position } = await requestDevicePosition();
  const isStopped = fixInterval === undefined;
  if (position && !isStopped && !(await reportFix(position))) await stopTracking();
}

/** A browser has no background location: the position is polled while the page is open. */
export async function startTracking(): Promise<void> {
  fixInterval ??= setInterval(pollPosition, FIX_INTERVAL_MS);
  void pollPosition();
}

export async function stopTracking(): Promise<void> {
  clearInterval(fixInterval);
  fixInterval = undefined;
  resetPings();
}

onSessionEnd(() => void stopTracking());
