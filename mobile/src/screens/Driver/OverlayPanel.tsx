import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SCROLL_VIEW_TAB_INDEX } from '@/components/keyboardAccess';
import { TopModalLayer } from '@/components/ModalLayer';
import { createStyles, radius, sizes, spacing } from '@/theme';

interface OverlayPanelProps {
  label: string;
  footer: ReactNode;
  /** Called by Android Back and Escape. */
  onClose?: () => void;
  children: ReactNode;
}

/** A bottom panel above every screen, including an open drawer or dialog. */
export function OverlayPanel({ label, footer, onClose, children }: OverlayPanelProps) {
  const styles = useStyles();
  return (
    <TopModalLayer label={label} onClose={() => onClose?.()}>
      <SafeAreaView edges={['top']} style={styles.backdrop}>
        <SafeAreaView edges={['bottom']} style={styles.panel}>
          <ScrollView
            tabIndex={SCROLL_VIEW_TAB_INDEX}
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          <View style={styles.footer}>{footer}</View>
        </SafeAreaView>
      </SafeAreaView>
    </TopModalLayer>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentWidth + 2 * spacing.xl,
    marginTop: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
  },
  // A browser focuses the scroll view when the panel opens, and would outline it.
  scrollView: { outlineStyle: 'solid', outlineWidth: 0 },
  content: { gap: spacing.md, paddingTop: spacing.xxl, paddingHorizontal: spacing.xl },
  footer: { gap: spacing.sm, paddingVertical: spacing.lg, paddingHorizontal: spacing.xl },
}));
