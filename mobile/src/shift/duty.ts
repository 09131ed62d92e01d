import { isConnectionError } from '@/api/errors';
import { type DutyChange, setDuty } from '@/api/generated';
import { signOut } from '@/api/session';
import { stopTracking } from '@/location/driver/tracking';

import { getCachedShift, refreshShift, updateCachedShift } from './shiftCache';
import { sendQueuedSteps } from './stepSender';

/** The queue goes first: the server refuses to end the duty of a driver with an active order. */
export async function changeDuty(change: DutyChange): Promise<void> {
  await sendQueuedSteps();
  const { data: shift } = await setDuty({ body: change });
  await updateCachedShift(() => shift);
  void refreshShift();
}

/** Rejects, and keeps the session, unless the driver is known to be off duty. */
export async function endDutyAndSignOut(): Promise<void> {
  try {
    await changeDuty({ onDuty: false });
  } catch (error) {
    if (!isConnectionError(error) || getCachedShift()?.onDuty !== false) throw error;
  }
  await stopTracking();
  await signOut();
}
