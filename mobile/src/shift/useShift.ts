import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getShiftOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useStepQueueStore } from '@/stores/stepQueue';

import { applyStep } from './steps';

/** The shift as the server last reported it. It is persisted, so an order survives a restart. */
export function useShiftQuery() {
  return useQuery({ ...getShiftOptions(), meta: { persist: true } });
}

/** The shift as the driver sees it, with the queued steps applied. */
export function useShift() {
  const { data: serverShift, error, refetch } = useShiftQuery();
  const steps = useStepQueueStore((state) => state.steps);
  const data = useMemo(
    () => serverShift && steps.reduce((shift, step) => applyStep(shift, step), serverShift),
    [serverShift, steps],
  );
  return { data, error, refetch };
}
