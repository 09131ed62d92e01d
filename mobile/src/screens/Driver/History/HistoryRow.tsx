import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DriverOrder } from '@/api/generated';
import { OrderStateBadge } from '@/components/OrderStateBadge';
import { Text } from '@/components/Text';
import { OrderTypeTile } from '@/screens/Customer/Orders/OrderTypeTile';
import { spacing } from '@/theme';
import { formatTime } from '@/utils/dates';
import { formatCents } from '@/utils/money';

export function HistoryRow({ order }: { order: DriverOrder }) {
  const { t } = useTranslation();
  const { type, state, pickup, dropoff } = order;
  const time = formatTime(order.endedAt ?? order.serviceAt);
  return (
    <View accessible style={styles.row}>
      <OrderTypeTile type={type} isAccented={false} />
      <View style={styles.fill}>
        <View style={styles.firstLine}>
          <Text weight="medium" style={styles.fill}>
            {(dropoff ?? pickup).address}
          </Text>
          {state === 'completed' ? (
            <Text weight="semibold" isTabular>
              {formatCents(order.totalCents)}
            </Text>
          ) : (
            <OrderStateBadge state={state} />
          )}
        </View>
        <Text variant="label" color="textSecondary">
          {[time, t(`orderTypeShort.${type}`), order.orderReference].join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  firstLine: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  fill: { flex: 1 },
});
