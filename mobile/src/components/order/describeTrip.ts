import type { ParcelSize } from '@/api/generated';
import { i18n } from '@/i18n';
import { formatDistance, formatDuration } from '@/utils/format';
import { NO_BREAK_SPACE } from '@/utils/locale';

interface TripFigures {
  distanceM?: number;
  durationS?: number;
  tourMinutes?: number | null;
  passengers?: number | null;
  parcelSize?: ParcelSize | null;
}

/** Returns "3.2 km · 14 min · 1 passenger", leaving out the figures that `trip` lacks. */
export function describeTrip(trip: TripFigures): string {
  const { distanceM, tourMinutes, passengers, parcelSize } = trip;
  const durationS = tourMinutes ? tourMinutes * 60 : trip.durationS;
  return [
    distanceM && formatDistance(distanceM),
    durationS && formatDuration(durationS),
    passengers && i18n.t('passengerCount', { count: passengers }),
    parcelSize && i18n.t('ordering:trip.parcel', { size: parcelSize }),
  ]
    .filter(Boolean)
    .map((figure) => String(figure).replaceAll(' ', NO_BREAK_SPACE))
    .join(' · ');
}
