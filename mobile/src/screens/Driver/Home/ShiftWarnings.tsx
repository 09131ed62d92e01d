import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { Notice } from '@/components/Notice';
import { POSITION_DELAY_THRESHOLD_MS } from '@/components/order/positionParts';
import { showToast } from '@/components/Toast';
import { useHasPassed } from '@/hooks/useHasPassed';
import { resolveTrackingIssue, useTrackingIssueStore } from '@/location/driver/trackingIssues';
import { useDriverPositionStore } from '@/stores/driverPosition';
import { useStepQueueStore } from '@/stores/stepQueue';

function TrackingWarning() {
  const { t } = useTranslation(['driver', 'common']);
  const issue = useTrackingIssueStore((state) => state.issue);
  const fixTime = useDriverPositionStore((state) => state.fixTime);
  const isFixLost = useHasPassed(fixTime, POSITION_DELAY_THRESHOLD_MS);
  const resolution = useMutation({
    mutationFn: resolveTrackingIssue,
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });

  if (issue) {
    const label = t(issue === 'unavailable' ? 'common:actions.retry' : 'issues.allow');
    return (
      <Notice
        tone="warning"
        message={t(`issues.${issue}`)}
        action={{ label, onPress: () => resolution.mutate(issue) }}
      />
    );
  }
  return isFixLost && <Notice tone="warning" icon="crosshairs-off" message={t('issues.fixLost')} />;
}

/** What keeps the position or the steps of a driver on duty from reaching the server. */
export function ShiftWarnings() {
  const { t } = useTranslation('driver');
  const delayedCount = useStepQueueStore(({ steps, isDelayed }) => (isDelayed ? steps.length : 0));
  return (
    <>
      {delayedCount > 0 && (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          message={t('queue.pending', { count: delayedCount })}
        />
      )}
      <TrackingWarning />
    </>
  );
}
