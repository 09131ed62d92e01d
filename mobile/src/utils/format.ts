import { formatNumber, NO_BREAK_SPACE } from './locale';

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function formatDistance(meters: number): string {
  const roundedMeters = Math.round(meters / 10) * 10;
  if (roundedMeters < 1000) return `${roundedMeters}${NO_BREAK_SPACE}m`;
  return `${formatNumber(meters / 1000, { maximumFractionDigits: 1 })}${NO_BREAK_SPACE}km`;
}

/** Formats `seconds` to the nearest minute; a positive duration is at least "1 min". */
export function formatDuration(seconds: number): string {
  const totalMinutes = seconds > 0 ? Math.max(1, Math.round(seconds / 60)) : 0;
  if (totalMinutes < 60) return `${totalMinutes}${NO_BREAK_SPACE}min`;
  const minutes = totalMinutes % 60;
  const hours = `${Math.floor(totalMinutes / 60)}${NO_BREAK_SPACE}h`;
  return minutes === 0 ? hours : `${hours}${NO_BREAK_SPACE}${padToTwoDigits(minutes)}`;
}

export function formatCountdown(seconds: number): string {
  const wholeSeconds = Math.max(0, Math.ceil(seconds));
  return `${Math.floor(wholeSeconds / 60)}:${padToTwoDigits(wholeSeconds % 60)}`;
}
