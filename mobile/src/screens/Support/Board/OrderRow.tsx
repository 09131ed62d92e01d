import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BoardOrder } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { TouchableProps } from '@/components/Touchable';
import { createStyles, sizes, spacing } from '@/theme';
import { formatRelativeDateTime } from '@/utils/dates';
import { formatDuration } from '@/utils/format';
import { formatCents } from '@/utils/money';

import { AttentionBadge } from '../components/AttentionBadge';
import { HoverTouchable } from '../components/HoverTouchable';

interface OrderRowProps extends Pick<TouchableProps, 'ref' | 'onPress' | 'onFocus' | 'onBlur'> {
  order: BoardOrder;
  cityName: string | undefined;
  isSelected: boolean;
}

export function OrderRow({ order, cityName, isSelected, ...props }: OrderRowProps) {
  const { t } = useTranslation(['support', 'common']);
  const styles = useStyles();
  const isChildWaiting = order.attentionReason === 'handover_failed';
  const isUnfulfilled = order.state === 'cancelled' || order.state === 'no_driver';
  const tourDuration = order.tourMinutes && formatDuration(order.tourMinutes * 60);
  const details = [
    formatRelativeDateTime(order.serviceAt),
    order.customerName.trim(),
    cityName,
    order.driverFirstName && t('board.withDriver', { name: order.driverFirstName }),
  ];

  return (
    <HoverTouchable
      testID={`order-${order.orderReference}`}
      aria-current={isSelected}
      hoverStyle={styles.hovered}
      style={[styles.row, isSelected && styles.selected, isChildWaiting && styles.critical]}
      {...props}
    >
      {isChildWaiting && (
        <View role="alert" style={styles.alert}>
          <Icon name="alert-octagon" size={sizes.smallIcon} color="onDanger" />
          <Text variant="label" weight="semibold" color="onDanger">
            {t('board.childWaiting')}
          </Text>
        </View>
      )}
      <View style={styles.line}>
        <Text weight="semibold">{order.orderReference}</Text>
        <Text variant="label" color="textSecondary" numberOfLines={1} style={styles.flexible}>
          {[t(`common:orderTypeShort.${order.type}`), tourDuration].filter(Boolean).join(' ')}
        </Text>
        {!isChildWaiting && <AttentionBadge order={order} />}
      </View>
      <View style={styles.line}>
        <Text variant="label" numberOfLines={1} style={styles.flexible}>
          {[order.pickup.address, order.dropoff?.address].filter(Boolean).join(' → ')}
        </Text>
        <Text variant="label" isTabular style={isUnfulfilled && styles.voidAmount}>
          {formatCents(order.totalCents)}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {details.filter(Boolean).join(' · ')}
      </Text>
    </HoverTouchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    // The list clips an outline that is drawn outside the row.
    outlineOffset: -2,
  },
  hovered: { backgroundColor: colors.card },
  selected: { backgroundColor: colors.accentSurface },
  critical: { backgroundColor: colors.dangerSurface },
  alert: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.md,
    marginBottom: spacing.xs,
    marginHorizontal: -spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    backgroundColor: colors.danger,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexible: { flex: 1 },
  voidAmount: { color: colors.textSecondary, textDecorationLine: 'line-through' },
}));
