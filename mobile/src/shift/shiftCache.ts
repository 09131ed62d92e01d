import type { Shift } from '@/api/generated';
import { getShiftOptions } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';

const { queryKey } = getShiftOptions();

export function getCachedShift(): Shift | undefined {
  return queryClient.getQueryData(queryKey);
}

/** Refetches the shift if it is on screen. Never rejects. */
export function refreshShift(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey });
}

/** Cancels a fetch in progress first, since its response may predate the change. */
export async function updateCachedShift(update: (shift: Shift) => Shift): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (shift) => shift && update(shift));
}
