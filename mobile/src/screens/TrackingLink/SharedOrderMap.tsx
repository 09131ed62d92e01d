import type { SharedOrder } from '@/api/generated';
import { getOrderStage } from '@/components/order/orderStage';
import { DriverMarker } from '@/components/order/positionParts';
import { getLegCamera, TripMapContent } from '@/components/order/TripMapContent';
import { RouteCard } from '@/components/RouteCard';
import { MapScreen, Sheet } from '@/components/sheet';
import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';

import { BrandMark } from './BrandMark';
import { SharedOrderStatus } from './SharedOrderStatus';

export function SharedOrderMap({ order }: { order: SharedOrder }) {
  const isSmallScreen = useIsSmallScreen();
  const { driver, position } = order;
  const stage = getOrderStage(order, order.scheduledAt !== null && !order.isActive);
  const routeCard = <RouteCard pickup={order.pickup.address} dropoff={order.dropoff?.address} />;

  return (
    <MapScreen
      testID="tracking-link"
      camera={getLegCamera(order, position)}
      cameraKey={stage}
      mapContent={
        <>
          <TripMapContent leg={order} isSearching={stage === 'requested'} />
          {driver && position && <DriverMarker position={position} driverName={driver.firstName} />}
        </>
      }
      topLeft={<BrandMark isFloating />}
      showsRecenterButton
    >
      <Sheet details={isSmallScreen && routeCard}>
        <SharedOrderStatus order={order} stage={stage} />
        {!isSmallScreen && routeCard}
      </Sheet>
    </MapScreen>
  );
}
