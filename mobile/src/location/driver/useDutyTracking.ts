import { useEffect } from 'react';

import type { Shift } from '@/api/generated';
import { useIsInForeground } from '@/hooks/useIsInForeground';

import { dismissNotification } from './notifications';
import { expeditePing } from './pings';
import { stopTracking } from './tracking';
import { resumeTracking } from './trackingIssues';

/** Tracks the position exactly while `shift` is on duty, after a restart too. Mounted once. */
export function useDutyTracking(shift: Shift | undefined): void {
  const isOnDuty = shift?.onDuty;
  const activeOrderId = shift?.activeOrder?.id;
  const isInForeground = useIsInForeground();

  // Returning to the foreground restarts a service that the system stopped, and picks up a
  // permission that was changed in the settings.
  useEffect(() => {
    if (isOnDuty && isInForeground) void resumeTracking();
    if (isOnDuty === false) {
      stopTracking().catch((error: unknown) => console.warn('stopTracking failed', error));
    }
  }, [isOnDuty, isInForeground]);

  useEffect(() => {
    if (!isInForeground) return;
    dismissNotification().catch((error: unknown) => console.warn('A dismissal failed', error));
  }, [isInForeground]);

  useEffect(() => {
    if (activeOrderId) expeditePing();
  }, [activeOrderId]);
}
