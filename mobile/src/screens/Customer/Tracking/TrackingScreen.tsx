import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CustomerOrder } from '@/api/generated';

import { IconButton } from '@/components/IconButton';
import { getOrderStage, getStageTitle } from '@/components/order/orderStage';
import { DriverMarker } from '@/components/order/positionParts';
import { SheetSkeleton } from '@/components/order/SheetSkeleton';
import { getCurrentLeg, getLegCamera, TripMapContent } from '@/components/order/TripMapContent';
import { Screen } from '@/components/Screen';
import { MapScreen } from '@/components/sheet';
import { type CustomerScreenProps, useCustomerNavigation } from '@/navigation/types';

import { OrderErrorState } from '../Orders/OrderErrorState';
import { useOrderQuery } from '../Orders/orderQueries';
import { useIsAwaitingDispatch } from '../Orders/useIsAwaitingDispatch';
import { useVisibleDriver } from './driverRetention';
import { LivePosition } from './LivePosition';
import { getActiveAssignment, usePositionFeed } from './positionQuery';
import { ShareDialog } from './ShareDialog';
import { TrackingSheet } from './TrackingSheet';
import { useDisplayedOrder } from './useOrderUpdates';
import { useStageFeedback } from './useStageFeedback';

function ShareButton({ order }: { order: CustomerOrder }) {
  const { t } = useTranslation('tracking');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="share-variant-outline"
        variant="floating"
        label={t('share.title')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <ShareDialog order={order} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

function TrackingMap({ order }: { order: CustomerOrder }) {
  const { t } = useTranslation();
  const navigation = useCustomerNavigation();
  const stage = getOrderStage(order, useIsAwaitingDispatch(order));
  const driver = useVisibleDriver(order);
  const assignment = getActiveAssignment(order);
  const cameraPosition = usePositionFeed(order);
  const leg = getCurrentLeg(order, stage);
  // A link stays valid for as long as the driver's details, and can be revoked until then.
  const isShareable = order.endedAt === null || driver !== null;
  useStageFeedback(stage, getStageTitle(order, stage));

  return (
    <MapScreen
      testID="tracking"
      camera={getLegCamera(leg, cameraPosition)}
      cameraKey={stage}
      showsRecenterButton={assignment !== null}
      mapContent={
        <>
          <TripMapContent leg={leg} isSearching={stage === 'requested'} />
          {assignment && driver && (
            <LivePosition key={driver.id} assignment={assignment}>
              {(position) => <DriverMarker position={position} driverName={driver.firstName} />}
            </LivePosition>
          )}
        </>
      }
      topLeft={
        <IconButton
          icon="arrow-left"
          variant="floating"
          label={t('actions.back')}
          onPress={() => navigation.goBack()}
        />
      }
      topRight={isShareable && <ShareButton order={order} />}
    >
      <TrackingSheet order={order} stage={stage} />
    </MapScreen>
  );
}

export function TrackingScreen({ route }: CustomerScreenProps<'Tracking'>) {
  const { t } = useTranslation('tracking');
  const { orderId } = route.params;
  const query = useOrderQuery(orderId);
  useDisplayedOrder(orderId);

  if (query.data) return <TrackingMap key={orderId} order={query.data} />;
  return (
    <Screen title={t('title')}>
      {query.error ? (
        <OrderErrorState error={query.error} onRetry={() => void query.refetch()} />
      ) : (
        <SheetSkeleton />
      )}
    </Screen>
  );
}
