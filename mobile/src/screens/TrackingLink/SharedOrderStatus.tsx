import { useTranslation } from 'react-i18next';

import type { SharedOrder } from '@/api/generated';
import { CodeCard } from '@/components/order/CodeCard';
import { DriverCard } from '@/components/order/DriverCard';
import { OrderProgress } from '@/components/order/OrderProgress';
import { getStageSubtitle, getStageTitle, type OrderStage } from '@/components/order/orderStage';
import { ArrivalEstimate, PositionAge, useIsDelayed } from '@/components/order/positionParts';
import { SheetHeading } from '@/components/order/SheetHeading';
import { formatTime } from '@/utils/dates';

/** The person waiting is at the drop-off, so the estimate includes the trip that is still to come. */
function getDropoffTime({ state, dropoff, position, durationS }: SharedOrder): number | null {
  if (!dropoff || !position || position.etaS === null) return null;
  const remainingS = position.etaS + (state === 'in_progress' ? 0 : durationS);
  return Date.parse(position.serverTime) + remainingS * 1000;
}

export function SharedOrderStatus({ order, stage }: { order: SharedOrder; stage: OrderStage }) {
  const { t } = useTranslation('tracking');
  const { driver, position, handoverCode } = order;
  const dropoffTime = useIsDelayed(position) ? null : getDropoffTime(order);
  const isApproach = stage === 'driver_en_route' || stage === 'arrived';

  function getSubtitle(): string | undefined {
    if (dropoffTime !== null) return t('link.dropoffTime', { time: formatTime(dropoffTime) });
    // The customer's subtitle names the pickup as the meeting point, which it is not for this reader.
    return isApproach || stage === 'assigned' ? undefined : getStageSubtitle(order, stage);
  }

  return (
    <>
      <SheetHeading
        title={
          isApproach
            ? t(`link.${stage}`, { driverName: driver?.firstName })
            : getStageTitle(order, stage)
        }
        subtitle={getSubtitle()}
        trailing={position && <ArrivalEstimate position={position} />}
      />
      <OrderProgress stage={stage} />
      {position && <PositionAge position={position} />}
      {handoverCode !== null && (
        <CodeCard
          testID="handover-code"
          title={t('code.handover')}
          hint={t('code.giveToDriver')}
          code={handoverCode}
          isDue={stage === 'in_progress'}
        />
      )}
      {driver && <DriverCard driver={driver} />}
    </>
  );
}
