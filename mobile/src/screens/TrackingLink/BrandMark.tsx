import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PedicabGlyph } from '@/components/artwork/PedicabGlyph';
import { buildFloatingPillStyle } from '@/components/floatingPill';
import { Text } from '@/components/Text';
import { createStyles, sizes, spacing } from '@/theme';

export function BrandMark({ isFloating = false }: { isFloating?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={isFloating ? styles.floating : styles.mark}>
      <PedicabGlyph size={32} color="accent" />
      <Text weight="semibold">{t('appName')}</Text>
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.iconButton,
  },
  floating: buildFloatingPillStyle(theme),
}));
