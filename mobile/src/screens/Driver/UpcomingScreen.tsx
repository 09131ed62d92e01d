import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DriverOrder } from '@/api/generated';
import { Divider } from '@/components/Divider';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { RouteCard } from '@/components/RouteCard';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useShift } from '@/shift/useShift';
import { spacing } from '@/theme';
import { formatRelativeDateTime, formatTime } from '@/utils/dates';
import { formatCents } from '@/utils/money';

import { DetailLine } from './DetailLine';
import { useDriverNavigation } from './navigation';
import { ContactList } from './Order/ContactList';
import { listContacts } from './Order/contacts';
import { OrderInstructions, OrderLoad } from './Order/OrderFacts';

function UpcomingOrder({ order }: { order: DriverOrder }) {
  const { t } = useTranslation('driver');
  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" weight="semibold" color="accent" style={styles.time}>
          {formatRelativeDateTime(order.serviceAt)}
        </Text>
        <Text weight="semibold">{formatCents(order.totalCents)}</Text>
      </View>
      <RouteCard pickup={order.pickup.address} dropoff={order.dropoff?.address} />
      <ContactList contacts={listContacts(order)} />
      <OrderInstructions order={order} />
      <OrderLoad order={order} />
      <DetailLine
        icon="clock-outline"
        text={t('upcoming.acceptFrom', { time: formatTime(order.dispatchAt) })}
      />
    </>
  );
}

export function UpcomingScreen() {
  const { t } = useTranslation('driver');
  const navigation = useDriverNavigation();
  return (
    <Screen testID="driver-upcoming" title={t('menu.upcoming')}>
      <QueryState query={useShift()}>
        {({ upcomingOrders }) =>
          upcomingOrders.length === 0 ? (
            <EmptyState
              title={t('upcoming.emptyTitle')}
              message={t('upcoming.emptyMessage')}
              action={{ label: t('backToMap'), onPress: () => navigation.popTo('DriverHome') }}
            />
          ) : (
            upcomingOrders.map((order, index) => (
              <View key={order.id} style={styles.order}>
                {index > 0 && <Divider style={styles.divider} />}
                <UpcomingOrder order={order} />
              </View>
            ))
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  order: { gap: spacing.md },
  heading: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.sm },
  time: { flex: 1 },
  divider: { marginVertical: spacing.sm },
});
