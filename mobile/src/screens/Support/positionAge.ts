import { formatDuration } from '@/utils/format';
import { NO_BREAK_SPACE } from '@/utils/locale';

/** Automatic dispatch ignores a driver whose position is older than this. */
export const STALE_POSITION_AGE_MS = 120_000;

export function formatPositionAge(ageMs: number): string {
  const ageS = Math.max(0, Math.floor(ageMs / 1000));
  return ageS < 60 ? `${ageS}${NO_BREAK_SPACE}s` : formatDuration(ageS);
}
