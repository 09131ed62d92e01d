import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useCountdown } from '@/hooks/useCountdown';
import { spacing } from '@/theme';
import { formatTime } from '@/utils/dates';
import { formatCountdown } from '@/utils/format';

export function TourTimer({ startedAt, tourMinutes }: { startedAt: string; tourMinutes: number }) {
  const { t } = useTranslation('driver');
  const endTime = Date.parse(startedAt) + tourMinutes * 60_000;
  const remainingS = Math.min(useCountdown(endTime), tourMinutes * 60);
  const color = remainingS > 0 ? 'accent' : 'warning';
  return (
    <Card accessible role="timer" style={styles.card}>
      <View style={styles.texts}>
        <Text weight="semibold">{t(remainingS > 0 ? 'order.tourTimeLeft' : 'order.tourOver')}</Text>
        <Text variant="label" color="textSecondary">
          {t('order.tourEnd', { time: formatTime(endTime) })}
        </Text>
      </View>
      <Text variant="display" color={color} isTabular>
        {formatCountdown(remainingS)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
