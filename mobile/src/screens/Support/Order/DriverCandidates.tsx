import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import type { DriverCandidate, SupportOrder } from '@/api/generated';
import {
  assignDriverMutation,
  listDriverCandidatesOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { SkeletonList } from '@/components/Skeleton';
import { showToast } from '@/components/Toast';
import { useServerTime } from '@/hooks/useServerTime';
import { formatDuration } from '@/utils/format';

import { getFullName } from '../fullName';
import { liveQueryOptions, refreshOrder } from '../liveQueries';
import { formatPositionAge } from '../positionAge';
import { DetailRow } from './Section';

const INITIAL_CANDIDATE_COUNT = 4;

interface DriverCandidatesProps {
  order: SupportOrder;
  onAssigned: () => void;
}

/** The drivers who can take `order`, in the server's order: by travel time to the pickup. */
export function DriverCandidates({ order, onAssigned }: DriverCandidatesProps) {
  const { t } = useTranslation('support');
  const now = useServerTime();
  const [isExpanded, setIsExpanded] = useState(false);
  const path = { order_id: order.id };
  const query = useQuery({ ...listDriverCandidatesOptions({ path }), ...liveQueryOptions });
  const assignment = useMutation({
    ...assignDriverMutation(),
    onSuccess({ driver }) {
      showToast(t('driver.assigned', { name: driver?.firstName ?? '' }));
      onAssigned();
    },
    // A toast outlives this list, which a conflicting change may remove from the screen.
    onError: (error) => showToast(getErrorMessage(error), 'error'),
    onSettled: () => refreshOrder(order.id),
  });

  function describePosition({ onDuty, lastFixAt, travelTimeS }: DriverCandidate): string {
    if (!onDuty) return t('driver.offDuty');
    if (lastFixAt === null || travelTimeS === null) return t('driver.noPosition');
    const age = formatPositionAge(now - Date.parse(lastFixAt));
    return t('driver.position', { travelTime: formatDuration(travelTimeS), age });
  }

  function renderCandidate(driver: DriverCandidate, index: number) {
    const offerStatus = driver.id === order.offeredDriverId && t('driver.offerPending');
    return (
      <DetailRow
        key={driver.id}
        title={`${driver.firstName} · ${driver.vehicleLabel}`}
        caption={[describePosition(driver), offerStatus].filter(Boolean).join(' · ')}
      >
        <Button
          label={t('driver.assign')}
          aria-label={t('driver.assignTo', { name: getFullName(driver) })}
          testID={`assign-${driver.id}`}
          variant={index === 0 ? 'primary' : 'secondary'}
          size="small"
          disabled={assignment.isPending}
          onPress={() =>
            assignment.mutate({ path, body: { driverId: driver.id, version: order.version } })
          }
        />
      </DetailRow>
    );
  }

  return (
    <QueryState query={query} skeleton={<SkeletonList rowCount={2} />}>
      {(drivers) => (
        <>
          {drivers.length === 0 && <Notice icon="account-off-outline" message={t('driver.none')} />}
          {(isExpanded ? drivers : drivers.slice(0, INITIAL_CANDIDATE_COUNT)).map(renderCandidate)}
          {!isExpanded && drivers.length > INITIAL_CANDIDATE_COUNT && (
            <Button
              label={t('driver.showAll', { count: drivers.length })}
              variant="text"
              size="small"
              onPress={() => setIsExpanded(true)}
            />
          )}
        </>
      )}
    </QueryState>
  );
}
