import { useEffect, useRef } from 'react';

import type { Shift } from '@/api/generated';
import { useSocketEvent } from '@/api/socket';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useConnectivityStatus } from '@/stores/connectivity';
import { useStepQueueStore } from '@/stores/stepQueue';

import { reportOrderChanges } from './orderChanges';
import { refreshShift } from './shiftCache';
import { retryQueuedSteps } from './stepSender';
import { useShiftQuery } from './useShift';

const STEP_RETRY_INTERVAL_MS = 5000;

/** Covers a socket that is blocked, or that has failed without closing. */
const SHIFT_POLL_INTERVAL_MS = 30_000;

function useStepRetries(): void {
  const hasQueuedSteps = useStepQueueStore((state) => state.steps.length > 0);
  const connectivityStatus = useConnectivityStatus();
  useEffect(() => {
    if (!hasQueuedSteps) return undefined;
    void retryQueuedSteps();
    const interval = setInterval(retryQueuedSteps, STEP_RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [hasQueuedSteps, connectivityStatus]);
}

function useOrderChanges(shift: Shift | undefined): void {
  const previousShiftRef = useRef(shift);
  useEffect(() => {
    if (previousShiftRef.current && shift) reportOrderChanges(previousShiftRef.current, shift);
    previousShiftRef.current = shift;
  }, [shift]);
}

/** Keeps the shift current, reports its changes and sends the queued steps. Mounted once. */
export function useShiftSync(): void {
  const isInForeground = useIsInForeground();
  useSocketEvent('ready', () => void refreshShift());
  useSocketEvent('shift_changed', () => void refreshShift());
  useEffect(() => {
    if (!isInForeground) return undefined;
    const interval = setInterval(refreshShift, SHIFT_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isInForeground]);
  useStepRetries();
  useOrderChanges(useShiftQuery().data);
}
