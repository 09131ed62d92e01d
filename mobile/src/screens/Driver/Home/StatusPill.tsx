import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { buildFloatingPillStyle } from '@/components/floatingPill';
import { Text } from '@/components/Text';
import { createStyles, radius, spacing } from '@/theme';

export function StatusPill({ isOnDuty }: { isOnDuty: boolean }) {
  const { t } = useTranslation('driver');
  const styles = useStyles();
  return (
    <View accessible role="status" style={styles.pill}>
      <View style={[styles.dot, isOnDuty && styles.activeDot]} />
      <Text variant="label" weight="semibold">
        {t(isOnDuty ? 'status.onDuty' : 'status.offDuty')}
      </Text>
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  pill: buildFloatingPillStyle(theme),
  dot: {
    width: spacing.md,
    height: spacing.md,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: theme.colors.textSecondary,
  },
  activeDot: { borderColor: theme.colors.accent, backgroundColor: theme.colors.accent },
}));
