import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DayFigures, DriverOrder } from '@/api/generated';
import { Button } from '@/components/Button';
import { describeTrip } from '@/components/order/describeTrip';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/Text';
import { dismissCompletion } from '@/stores/orderNotices';
import { spacing } from '@/theme';
import { formatCents } from '@/utils/money';

import { DetailLine } from '../DetailLine';
import { Figures } from '../Figures';
import { StatusIcon } from '../StatusIcon';
import { ShiftWarnings } from './ShiftWarnings';

export function CompletionSheet({ order, today }: { order: DriverOrder; today: DayFigures }) {
  const { t } = useTranslation(['driver', 'common']);
  const { distanceM, durationS, tourMinutes } = order;
  return (
    <Sheet
      testID="completion-sheet"
      footer={<Button size="large" label={t('completed.continue')} onPress={dismissCompletion} />}
    >
      <View aria-live="polite" style={styles.summary}>
        <StatusIcon name="check-bold" tone="accent" />
        <Text role="heading" variant="title" align="center" style={styles.title}>
          {t('completed.title')}
        </Text>
        <Text variant="display" color="accent">
          {formatCents(order.totalCents)}
        </Text>
        <Text variant="label" color="textSecondary" align="center">
          {`${t(`common:orderType.${order.type}`)} · ${describeTrip({ distanceM, durationS, tourMinutes })}`}
        </Text>
      </View>
      <ShiftWarnings />
      <Figures title={t('figures.today')} figures={today} />
      <DetailLine icon="credit-card-check-outline" text={t('completed.nothingToCollect')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs },
  title: { marginTop: spacing.xs },
});
