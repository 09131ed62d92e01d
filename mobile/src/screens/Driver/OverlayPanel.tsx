import { type ReactNode, useEffect } from 'react';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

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
  // An open keyboard would cover the panel's buttons.
  useEffect(() => Keyboard.dismiss(), []);
  const panel = (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <SafeAreaView edges={['top']} style={styles.backdrop}>
        <SafeAreaView edges={['bottom']} style={styles.panel}>
          <ScrollView tabIndex={0} style={styles.scrollView} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <View style={styles.footer}>{footer}</View>
        </SafeAreaView>
      </SafeAreaView>
    </SafeAreaProvider>
  );
  // iOS does not present a modal while a sibling modal is displayed.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{panel}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onClose?.()}
    >
      {panel}
    </Modal>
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
