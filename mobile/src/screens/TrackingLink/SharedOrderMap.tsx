import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { SharedOrder } from '@/api/generated';
import { MapView } from '@/components/map';
import { getOrderStage } from '@/components/order/orderStage';
import { DriverMarker } from '@/components/order/positionParts';
import { getLegCamera, TripMapContent } from '@/components/order/TripMapContent';
import { RouteCard } from '@/components/RouteCard';
import { MapScreen, Sheet } from '@/components/sheet';
import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import { createStyles, spacing } from '@/theme';

import { BrandMark } from './BrandMark';
import { SharedOrderStatus } from './SharedOrderStatus';

const PANEL_WIDTH = 420;
const MIN_PANEL_LAYOUT_WIDTH = 2 * PANEL_WIDTH;

/** A sheet over the map on a phone; a panel beside it on a wide screen. */
export function SharedOrderMap({ order }: { order: SharedOrder }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const isSmallScreen = useIsSmallScreen();
  const { driver, position } = order;
  const stage = getOrderStage(order, order.scheduledAt !== null && !order.isActive);
  const cameraProps = { camera: getLegCamera(order, position), cameraKey: stage };
  const status = <SharedOrderStatus order={order} stage={stage} />;
  const routeCard = <RouteCard pickup={order.pickup.address} dropoff={order.dropoff?.address} />;
  const mapContent = (
    <>
      <TripMapContent leg={order} isSearching={stage === 'requested'} />
      {driver && position && <DriverMarker position={position} driverName={driver.firstName} />}
    </>
  );

  if (width < MIN_PANEL_LAYOUT_WIDTH) {
    return (
      <MapScreen
        {...cameraProps}
        testID="tracking-link"
        mapContent={mapContent}
        topLeft={<BrandMark isFloating />}
        showsRecenterButton
      >
        <Sheet details={isSmallScreen && routeCard}>
          {status}
          {!isSmallScreen && routeCard}
        </Sheet>
      </MapScreen>
    );
  }
  return (
    <View style={styles.page} testID="tracking-link">
      <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
        <BrandMark />
        {status}
        {routeCard}
      </ScrollView>
      <MapView {...cameraProps}>{mapContent}</MapView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, flexDirection: 'row' },
  panel: {
    flexGrow: 0,
    width: PANEL_WIDTH,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  panelContent: { gap: spacing.lg, padding: spacing.xxl },
}));
