import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStyles, radius, spacing } from '@/theme';

import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { ModalLayer, type ModalLayerProps } from './ModalLayer';
import { Text } from './Text';

interface DialogProps {
  isVisible: boolean;
  title: string;
  /** Called by the close button, the backdrop, Android Back and Escape. */
  onClose: () => void;
  footer?: ReactNode;
  width?: number;
  showsCloseButton?: boolean;
  layerComponent?: ComponentType<ModalLayerProps>;
  children?: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  onClose,
  footer,
  width = 440,
  showsCloseButton = true,
  layerComponent: Layer = ModalLayer,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Layer
      isVisible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      label={title}
      onClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <SafeAreaView style={styles.viewport}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <View style={[styles.dialog, { maxWidth: width }]} onAccessibilityEscape={onClose}>
            <View style={styles.header}>
              <Text role="heading" variant="title" style={styles.title}>
                {title}
              </Text>
              {showsCloseButton && (
                <IconButton
                  icon="close"
                  variant="plain"
                  label={t('actions.close')}
                  onPress={onClose}
                  style={styles.closeButton}
                />
              )}
            </View>
            {Boolean(children) && (
              <FormScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
                {children}
              </FormScrollView>
            )}
            {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Layer>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  dialog: {
    width: '100%',
    flexShrink: 1,
    gap: spacing.lg,
    paddingVertical: spacing.xl,
    // In the dark theme the backdrop alone does not separate a dialog from a sheet.
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    backgroundColor: colors.sheet,
  },
  header: { flexDirection: 'row', gap: spacing.lg, paddingHorizontal: spacing.xl },
  title: { flex: 1 },
  closeButton: { margin: -10 },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl },
}));
