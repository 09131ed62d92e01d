import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CustomerOrder } from '@/api/generated';
import { describeTrip } from '@/components/order/describeTrip';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';
import { formatPhone } from '@/utils/phone';

function formatContact(name: string | null, phone: string | null): string | null {
  return name && phone ? `${name}\n${formatPhone(phone)}` : name;
}

/** What the customer entered on the form, besides the addresses. */
export function OrderFacts({ order }: { order: CustomerOrder }) {
  const { t } = useTranslation('orders');
  const facts = [
    ['reference', order.orderReference],
    ['trip', describeTrip(order)],
    ['child', order.childName],
    ['meetContact', formatContact(order.meetContactName, order.meetContactPhone)],
    ['recipient', formatContact(order.recipientName, order.recipientPhone)],
    ['note', order.note],
  ] as const;

  return (
    <View style={styles.list}>
      {facts.map(([name, value]) =>
        value ? (
          <View key={name} accessible style={styles.row}>
            <Text variant="label" color="textSecondary">
              {t(`facts.${name}`)}
            </Text>
            <Text variant="label" align="right" style={styles.value}>
              {value}
            </Text>
          </View>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.lg },
  value: { flex: 1 },
});
