import { useTranslation } from 'react-i18next';

import type { CustomerOrder } from '@/api/generated';
import { Notice } from '@/components/Notice';
import { DriverCard } from '@/components/order/DriverCard';
import { OrderProgress } from '@/components/order/OrderProgress';
import { getStageSubtitle, getStageTitle, type OrderStage } from '@/components/order/orderStage';
import { ArrivalEstimate, PositionAge } from '@/components/order/positionParts';
import { PriceLines } from '@/components/order/PriceLines';
import { SheetHeading } from '@/components/order/SheetHeading';
import { RouteCard } from '@/components/RouteCard';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/Text';
import { formatTime } from '@/utils/dates';
import { formatCents } from '@/utils/money';

import { OrderFacts } from '../Orders/OrderFacts';
import { OutcomeNotices } from '../Orders/OutcomeNotices';
import { useVisibleDriver } from './driverRetention';
import { LivePosition } from './LivePosition';
import { OrderCodes } from './OrderCodes';
import { getActiveAssignment } from './positionQuery';
import { TrackingActions } from './TrackingActions';

interface TrackingSheetProps {
  order: CustomerOrder;
  stage: OrderStage;
}

function KeyFigure({ order, stage }: TrackingSheetProps) {
  const assignment = getActiveAssignment(order);
  if (stage === 'completed') return <Text variant="display">{formatCents(order.totalCents)}</Text>;
  if (!assignment || stage === 'arrived') return null;
  return (
    <LivePosition assignment={assignment}>
      {(position) => <ArrivalEstimate position={position} />}
    </LivePosition>
  );
}

function WaitingNotice({ order, stage }: TrackingSheetProps) {
  const { t } = useTranslation('tracking');
  if (stage === 'scheduled') {
    return <Notice tone="accent" icon="calendar-check-outline" message={t('searchStart')} />;
  }
  if (order.state !== 'requested' || order.noDriverAt === null) return null;
  return (
    <Notice
      tone={stage === 'cardUpdate' ? 'warning' : 'neutral'}
      icon="timer-sand"
      message={t('searchDeadline', { time: formatTime(order.noDriverAt) })}
    />
  );
}

export function TrackingSheet({ order, stage }: TrackingSheetProps) {
  const driver = useVisibleDriver(order);
  const assignment = getActiveAssignment(order);
  const routeCard = <RouteCard pickup={order.pickup.address} dropoff={order.dropoff?.address} />;
  // The driver and the codes replace the route, which then moves to the details.
  const showsDriver = driver !== null;

  return (
    <Sheet
      testID={`tracking-${stage}`}
      footer={<TrackingActions order={order} stage={stage} />}
      details={
        <>
          {showsDriver && routeCard}
          {!showsDriver && <OrderCodes order={order} />}
          <OrderFacts order={order} />
          {(order.endedAt === null || stage === 'completed') && (
            <PriceLines
              lines={order.lines}
              discount={order.discount}
              totalCents={order.totalCents}
            />
          )}
        </>
      }
    >
      <SheetHeading
        title={getStageTitle(order, stage)}
        subtitle={getStageSubtitle(order, stage)}
        trailing={<KeyFigure order={order} stage={stage} />}
      />
      <OrderProgress stage={stage} />
      {assignment && (
        <LivePosition assignment={assignment}>
          {(position) => <PositionAge position={position} />}
        </LivePosition>
      )}
      <OutcomeNotices order={order} />
      {showsDriver ? (
        <>
          <DriverCard driver={driver} />
          <OrderCodes order={order} />
        </>
      ) : (
        routeCard
      )}
      <WaitingNotice order={order} stage={stage} />
    </Sheet>
  );
}
