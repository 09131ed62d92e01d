import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius, spacing } from '@/theme';

import type { OrderStage } from './orderStage';

const STEP_COUNT = 4;

const stageSteps: Partial<Record<OrderStage, number>> = {
  requested: 1,
  assigned: 2,
  driver_en_route: 2,
  arrived: 3,
  in_progress: 4,
};

/** Renders nothing for an order that is not under way. */
export function OrderProgress({ stage }: { stage: OrderStage }) {
  const { t } = useTranslation('tracking');
  const styles = useStyles();
  const step = stageSteps[stage];
  if (step === undefined) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t('progress', { step, stepCount: STEP_COUNT })}
      style={styles.row}
    >
      {Array.from({ length: STEP_COUNT }, (_, index) => (
        <View key={index} style={[styles.segment, index < step && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.xs, marginBottom: spacing.xs },
  segment: { flex: 1, height: 4, borderRadius: radius.full, backgroundColor: colors.border },
  reached: { backgroundColor: colors.accent },
}));
