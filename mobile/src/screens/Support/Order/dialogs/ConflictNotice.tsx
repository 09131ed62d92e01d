import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { createStyles, radius, spacing } from '@/theme';

import { Timeline } from '../Timeline';
import { TripSummary } from '../TripSummary';
import type { BaseOrderState } from './useBaseOrder';

interface ConflictNoticeProps {
  state: BaseOrderState;
  onAccept?: () => void;
}

/** Shows who changed the order since the form was opened, and the order as it is now. */
export function ConflictNotice({
  state,
  onAccept = state.acceptCurrentOrder,
}: ConflictNoticeProps) {
  const { t } = useTranslation('support');
  const styles = useStyles();
  const { baseOrder, currentOrder, hasConflict } = state;
  if (!hasConflict) return null;
  return (
    <View testID="conflict-notice" style={styles.conflict}>
      <Notice tone="warning" title={t('conflict.title')} message={t('conflict.message')} />
      <Timeline entries={currentOrder.timeline} startIndex={baseOrder.timeline.length} />
      <TripSummary order={currentOrder} />
      <Button label={t('conflict.accept')} size="small" onPress={onAccept} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  conflict: {
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.warning,
    borderRadius: radius.card,
  },
}));
