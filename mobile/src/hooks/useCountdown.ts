import type { DateInput } from '@/utils/dates';

import { useClockSelector } from './useClockSelector';

/** Returns the whole seconds until `deadline` on the server's clock; 0 if it is past or absent. */
export function useCountdown(deadline: DateInput | null | undefined): number {
  return useClockSelector((serverTime) =>
    deadline ? Math.max(0, Math.ceil((new Date(deadline).getTime() - serverTime) / 1000)) : 0,
  );
}
