import type { DriverOrder } from '@/api/generated';
import { confirmAction } from '@/components/ConfirmDialog';
import { i18n } from '@/i18n';
import { calculateDistanceM } from '@/location/coordinates';
import { useDriverPositionStore } from '@/stores/driverPosition';
import { formatDistance, formatDuration } from '@/utils/format';
import { getServerTime } from '@/utils/serverClock';

const MAX_DROPOFF_DISTANCE_M = 300;
const MAX_TOUR_REMAINING_S = 300;

/** Returns why completing `order` now looks premature, or null. */
function describePrematureCompletion({ dropoff, startedAt, tourMinutes }: DriverOrder) {
  if (startedAt && tourMinutes) {
    const remainingS = tourMinutes * 60 - (getServerTime() - Date.parse(startedAt)) / 1000;
    return remainingS > MAX_TOUR_REMAINING_S
      ? i18n.t('driver:earlyCompletion.tour', { duration: formatDuration(remainingS) })
      : null;
  }
  const { position } = useDriverPositionStore.getState();
  const distanceM = position && dropoff ? calculateDistanceM(position, dropoff) : 0;
  return distanceM > MAX_DROPOFF_DISTANCE_M
    ? i18n.t('driver:earlyCompletion.distance', { distance: formatDistance(distanceM) })
    : null;
}

/** Completion charges the customer and cannot be undone, so a premature one is confirmed. */
export async function confirmCompletion(order: DriverOrder): Promise<boolean> {
  const message = describePrematureCompletion(order);
  if (message === null) return true;
  return confirmAction({
    title: i18n.t('driver:earlyCompletion.title'),
    message,
    confirmLabel: i18n.t('driver:earlyCompletion.confirm'),
    cancelLabel: i18n.t('driver:earlyCompletion.cancel'),
  });
}
