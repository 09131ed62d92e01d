import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { createStyles, radius, sizes, spacing } from '@/theme';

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

const useStyles = createStyles(({ colors, floatingShadow }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.iconButton,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
    boxShadow: floatingShadow,
  },
  dot: {
    width: spacing.md,
    height: spacing.md,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.textSecondary,
  },
  activeDot: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
