import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { PedicabIllustration } from '@/components/artwork/PedicabIllustration';
import { Text } from '@/components/Text';
import { createStyles, radius, sizes, spacing } from '@/theme';

const WIDE_LAYOUT_MIN_WIDTH = 900;
const PANEL_MAX_HEIGHT = 640;

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}

/** On a desktop browser, shows a signed-out screen as a panel beside the artwork. */
export function AuthLayout({ children }: { children: ReactElement }) {
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles();
  const isWide = useIsWideLayout();
  // One tree for both layouts, so that resizing the window keeps what was typed.
  return (
    <View style={[styles.page, isWide && styles.widePage]}>
      {isWide && (
        <View style={styles.brand}>
          <PedicabIllustration width={400} />
          <Text variant="display" color="accent">
            {t('common:appName')}
          </Text>
          <Text color="textSecondary" align="center">
            {t('welcome.tagline')}
          </Text>
        </View>
      )}
      <View style={isWide ? styles.panel : styles.page}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1 },
  widePage: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: '6%',
    padding: spacing.xxl,
    backgroundColor: colors.background,
  },
  brand: { alignItems: 'center', gap: spacing.md },
  panel: {
    width: sizes.contentWidth,
    flexShrink: 1,
    height: '100%',
    maxHeight: PANEL_MAX_HEIGHT,
    padding: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.sheet,
  },
}));
