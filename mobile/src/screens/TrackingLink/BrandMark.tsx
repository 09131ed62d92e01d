import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PedicabGlyph } from '@/components/artwork/PedicabGlyph';
import { Text } from '@/components/Text';
import { createStyles, radius, sizes, spacing } from '@/theme';

export function BrandMark({ isFloating = false }: { isFloating?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.mark, isFloating && styles.floating]}>
      <PedicabGlyph size={32} color="accent" />
      <Text weight="semibold">{t('appName')}</Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, floatingShadow }) => ({
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.iconButton,
  },
  floating: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
    boxShadow: floatingShadow,
  },
}));
