import { ScrollView, View } from 'react-native';

import { SCROLL_VIEW_TAB_INDEX } from '@/components/keyboardAccess';
import { createStyles, radius, spacing } from '@/theme';

import type { SheetProps } from './sheetProps';

export const SIDE_PANEL_WIDTH = 420;

/** The form of `Sheet` in the wide layout, which has room for `details`. */
export function SidePanel({ children, footer, details, testID }: SheetProps) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <ScrollView
        testID={testID}
        tabIndex={SCROLL_VIEW_TAB_INDEX}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {children}
        {details}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, floatingShadow }) => ({
  panel: {
    flexShrink: 1,
    gap: spacing.md,
    paddingVertical: spacing.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.sheet,
    boxShadow: floatingShadow,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl },
}));
