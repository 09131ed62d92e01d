import type { DateInput } from '@/utils/dates';

import { useClockSelector } from './useClockSelector';

/** Returns true once the server's clock is `delayMs` past `instant`, and false without `instant`. */
export function useHasPassed(instant: DateInput | null | undefined, delayMs = 0): boolean {
  return useClockSelector((serverTime) =>
    instant ? serverTime >= new Date(instant).getTime() + delayMs : false,
  );
}
