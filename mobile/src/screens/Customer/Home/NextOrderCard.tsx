import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OrderSummary } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { OrderTypeIcon } from '@/components/OrderTypeIcon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useCustomerNavigation } from '@/navigation/types';
import { createStyles, radius, sizes, spacing } from '@/theme';
import { formatRelativeDateTime } from '@/utils/dates';

import { isOrderDue } from '../Orders/isOrderDue';

export function NextOrderCard({ order }: { order: OrderSummary }) {
  const { t } = useTranslation(['home', 'common']);
  const styles = useStyles();
  const navigation = useCustomerNavigation();
  const { id, type, state, serviceAt, pickup, dropoff } = order;

  function getTitle(): string {
    if (!isOrderDue(order)) return formatRelativeDateTime(serviceAt);
    switch (state) {
      case 'requested':
      case 'assigned':
      case 'driver_en_route':
      case 'arrived':
      case 'in_progress':
        return t(`nextOrder.${state}`);
      default:
        return t(`common:orderState.${state}`);
    }
  }

  return (
    <Touchable
      testID="next-order"
      style={styles.card}
      onPress={() => navigation.navigate('Tracking', { orderId: id })}
    >
      <View style={styles.iconFrame}>
        <OrderTypeIcon type={type} color="accent" />
      </View>
      <View style={styles.texts}>
        <Text weight="semibold" color="accent">
          {getTitle()}
        </Text>
        <Text variant="label" numberOfLines={1}>
          {t(`common:orderTypeShort.${type}`)} · {(dropoff ?? pickup).address}
        </Text>
      </View>
      <Icon name="chevron-right" color="accent" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.accentSurface,
  },
  iconFrame: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    backgroundColor: colors.sheet,
  },
  texts: { flex: 1 },
}));
