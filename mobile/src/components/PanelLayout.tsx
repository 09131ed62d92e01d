import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { createStyles, radius, sizes, spacing } from '@/theme';

interface PanelLayoutProps {
  /** Displayed beside the panel, in the wide layout only. */
  aside?: ReactNode;
  maxHeight?: number;
  children: ReactNode;
}

/** In the wide layout, displays a single-column screen as a centred panel. */
export function PanelLayout({ aside, maxHeight = 820, children }: PanelLayoutProps) {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  // One tree for both layouts, so that resizing the window keeps what was typed.
  return (
    <View style={[styles.page, isWide && styles.widePage]}>
      {isWide && aside}
      <View style={isWide ? [styles.panel, { maxHeight }] : styles.page}>{children}</View>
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
  panel: {
    width: sizes.contentWidth,
    flexShrink: 1,
    height: '100%',
    padding: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.sheet,
  },
}));
