import { getErrorCode, isConnectionError } from '@/api/errors';
import { recordPing } from '@/api/generated';
import { refreshShift } from '@/shift/shiftCache';
import { retryQueuedSteps } from '@/shift/stepSender';
import { useDriverPositionStore } from '@/stores/driverPosition';
import { getServerTime } from '@/utils/serverClock';

import type { Coordinates } from '../coordinates';
import { handlePingReply, resetPingReplies } from './pingReplies';

export const FIX_INTERVAL_MS = 5000;

/** Without it, a fix that arrives slightly early would double the interval. */
const JITTER_TOLERANCE_MS = 500;

/** Android ends a background task's job after 15 seconds. */
const PING_TIMEOUT_MS = 10_000;

let lastFixTime = 0;
let lastPingTime = 0;
let pingIntervalMs = 0;
let isSending = false;

/** Sends the next fix, whatever interval the last reply asked for. */
export function expeditePing(): void {
  pingIntervalMs = 0;
}

export function resetPings(): void {
  lastFixTime = 0;
  expeditePing();
  resetPingReplies();
}

/** The absolute value keeps pings going when the device's clock is set back. */
function hasElapsed(startTime: number, intervalMs: number): boolean {
  return Math.abs(Date.now() - startTime) >= intervalMs - JITTER_TOLERANCE_MS;
}

/** Returns false if the driver is off duty. After any other failure, the next fix is sent. */
async function sendPing({ lat, lon }: Coordinates): Promise<boolean> {
  lastPingTime = Date.now();
  isSending = true;
  try {
    const { data: reply } = await recordPing({
      body: { lat, lon, at: new Date(getServerTime()).toISOString() },
      timeout: PING_TIMEOUT_MS,
    });
    pingIntervalMs = reply.nextPingInS * 1000;
    await handlePingReply(reply);
    await retryQueuedSteps();
  } catch (error) {
    expeditePing();
    if (getErrorCode(error) === 'driver_off_duty') {
      void refreshShift();
      return false;
    }
    if (!isConnectionError(error)) console.warn('A ping failed', getErrorCode(error));
  } finally {
    isSending = false;
  }
  return true;
}

/**
 * Displays `position`, and sends it if a ping is due. Fixes are throttled here because iOS has no
 * time interval. Resolves to false when tracking must stop.
 */
export async function reportFix(position: Coordinates): Promise<boolean> {
  if (!hasElapsed(lastFixTime, FIX_INTERVAL_MS)) return true;
  lastFixTime = Date.now();
  useDriverPositionStore.setState({ position, fixTime: getServerTime() });
  if (isSending || !hasElapsed(lastPingTime, pingIntervalMs)) return true;
  return sendPing(position);
}
