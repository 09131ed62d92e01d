import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DriverOrder, OrderPlace } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { OrderProgress } from '@/components/order/OrderProgress';
import { isParcelType } from '@/components/order/tripSchema';
import { Text } from '@/components/Text';
import { openDirections } from '@/shift/directions';
import { spacing } from '@/theme';

/** A tour has no drop-off, and ends at its pickup. */
export function getNextPlace({ state, pickup, dropoff }: DriverOrder): OrderPlace {
  return state === 'in_progress' ? (dropoff ?? pickup) : pickup;
}

function getStage({ state, type, requiredCode }: DriverOrder) {
  if (state === 'in_progress') return type === 'tour' ? 'onTour' : 'toDropoff';
  if (state === 'arrived') return requiredCode ? 'atPickup' : 'atParcel';
  return isParcelType(type) ? 'toParcel' : 'toPickup';
}

/** The current step and the address to reach. */
export function OrderHeading({ order }: { order: DriverOrder }) {
  const { t } = useTranslation('driver');
  const place = getNextPlace(order);
  return (
    <>
      <View style={styles.row}>
        <View aria-live="polite" style={styles.texts}>
          <Text weight="semibold" color="accent">
            {t(`order.stage.${getStage(order)}`)}
          </Text>
          <Text role="heading" variant="title" numberOfLines={3}>
            {place.address}
          </Text>
        </View>
        {order.state !== 'arrived' && (
          <IconButton
            icon="navigation-variant"
            variant="accent"
            label={t('order.directions')}
            onPress={() => openDirections(place)}
          />
        )}
      </View>
      {order.state !== 'quoted' && <OrderProgress stage={order.state} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
