import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OrderSummary } from '@/api/generated';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import { useCustomerNavigation } from '@/navigation/types';
import { spacing } from '@/theme';
import { formatRelativeDateTime } from '@/utils/dates';
import { formatCents } from '@/utils/money';

import { OrderStatusBadge } from './OrderStatusBadge';
import { OrderTypeTile } from './OrderTypeTile';

/** Returns what the order costs its customer; an order that was not carried out costs its fee. */
function getCostCents({ state, chargedCents, totalCents }: OrderSummary): number {
  return chargedCents ?? (state === 'cancelled' || state === 'no_driver' ? 0 : totalCents);
}

export function OrderRow({ order, isUpcoming }: { order: OrderSummary; isUpcoming: boolean }) {
  const { t } = useTranslation(['orders', 'common']);
  const navigation = useCustomerNavigation();
  const costCents = getCostCents(order);
  const lineCount = useIsSmallScreen() ? 2 : 1;
  return (
    <Touchable
      testID={`order-${order.orderReference}`}
      accessibilityHint={t(`common:orderType.${order.type}`)}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      style={styles.row}
    >
      <OrderTypeTile type={order.type} isAccented={isUpcoming} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text weight="medium" numberOfLines={lineCount} style={styles.destination}>
            {order.dropoff?.address ?? t(`common:orderType.${order.type}`)}
          </Text>
          <Text weight="semibold" color={costCents ? 'text' : 'textSecondary'} isTabular>
            {formatCents(costCents)}
          </Text>
        </View>
        <Text variant="label" color="textSecondary" numberOfLines={lineCount}>
          {t('list.from', { address: order.pickup.address })}
        </Text>
        <View style={[styles.line, styles.wrapping]}>
          <Text variant="caption" color="textSecondary">
            {formatRelativeDateTime(order.serviceAt)}
          </Text>
          <OrderStatusBadge order={order} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  wrapping: { flexWrap: 'wrap' },
  destination: { flex: 1 },
});
