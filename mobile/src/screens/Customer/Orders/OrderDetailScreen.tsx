import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CustomerOrder, OrderSummary } from '@/api/generated';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { DriverCard } from '@/components/order/DriverCard';
import { SkeletonList } from '@/components/Skeleton';
import { RouteCard } from '@/components/RouteCard';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { CustomerScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';
import { formatRelativeDateTime } from '@/utils/dates';

import { useVisibleDriver } from '../Tracking/driverRetention';
import { useSupportCall } from '../Tracking/useSupportCall';
import { OrderAgainButton } from './OrderAgainButton';
import { OrderErrorState } from './OrderErrorState';
import { OrderFacts } from './OrderFacts';
import { findCachedSummary, useOrderQuery } from './orderQueries';
import { OrderStatusBadge } from './OrderStatusBadge';
import { OrderTypeTile } from './OrderTypeTile';
import { OutcomeNotices } from './OutcomeNotices';
import { PaymentSummary } from './PaymentSummary';
import { ReceiptList } from './ReceiptList';

function OrderOverview({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.overview}>
        <OrderTypeTile type={order.type} isAccented />
        <View style={styles.texts}>
          <Text weight="semibold">{t(`orderType.${order.type}`)}</Text>
          <View style={styles.status}>
            <Text variant="label" color="textSecondary">
              {formatRelativeDateTime(order.serviceAt)}
            </Text>
            <OrderStatusBadge order={order} />
          </View>
        </View>
      </View>
      <RouteCard pickup={order.pickup.address} dropoff={order.dropoff?.address} />
    </>
  );
}

function OrderDetails({ order }: { order: CustomerOrder }) {
  const driver = useVisibleDriver(order);
  return (
    <>
      <OutcomeNotices order={order} />
      {driver && <DriverCard driver={driver} />}
      <OrderFacts order={order} />
      <PaymentSummary order={order} />
      {Boolean(order.chargedCents) && <ReceiptList orderId={order.id} />}
    </>
  );
}

export function OrderDetailScreen({ navigation, route }: CustomerScreenProps<'OrderDetail'>) {
  const { t } = useTranslation(['orders', 'common']);
  const { orderId } = route.params;
  const query = useOrderQuery(orderId);
  const supportCall = useSupportCall();
  const order = query.data;
  // The list's row is displayed while the order loads, and offline if it was never opened.
  const summary = order ?? findCachedSummary(orderId);

  function renderDetails() {
    if (order) return <OrderDetails order={order} />;
    if (!query.error) return <SkeletonList rowCount={3} />;
    return <OrderErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }

  function renderFooter() {
    if (!order) return null;
    if (order.endedAt !== null) return <OrderAgainButton order={order} />;
    return (
      <Button
        label={t('detail.track')}
        onPress={() => navigation.navigate('Tracking', { orderId })}
      />
    );
  }

  return (
    <Screen
      testID="order-detail"
      title={t('detail.title')}
      headerRight={
        <IconButton icon="headset" label={t('common:actions.callSupport')} {...supportCall} />
      }
      footer={renderFooter()}
    >
      {summary && <OrderOverview order={summary} />}
      {renderDetails()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
