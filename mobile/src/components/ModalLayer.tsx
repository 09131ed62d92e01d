import { type ReactNode, useEffect } from 'react';
import { Keyboard, Modal, type ModalProps, Platform, StyleSheet, TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

export interface ModalLayerProps extends Pick<ModalProps, 'animationType'> {
  label: string;
  isVisible?: boolean;
  /** Called by Android Back and Escape. */
  onClose: () => void;
  children: ReactNode;
}

/** The time that the modal's window takes to receive the focus after `onShow`. */
const WINDOW_FOCUS_DELAY_MS = 150;

/** Android ignores the keyboard request of an `autoFocus` input whose window has no focus yet. */
function requestKeyboardAgain(): void {
  setTimeout(() => {
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || Keyboard.isVisible()) return;
    input.blur();
    input.focus();
  }, WINDOW_FOCUS_DELAY_MS);
}

/** A transparent, edge-to-edge modal that measures its own safe area. */
export function ModalLayer({
  label,
  isVisible = true,
  animationType,
  onClose,
  children,
}: ModalLayerProps) {
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      aria-label={label}
      onShow={Platform.OS === 'android' ? requestKeyboardAgain : undefined}
      onRequestClose={() => onClose()}
    >
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </Modal>
  );
}

/**
 * A `ModalLayer` that is displayed while it is mounted, above any other one. iOS does not present
 * a modal while a sibling is displayed or being dismissed, so it uses a window overlay there.
 */
export function TopModalLayer(props: Omit<ModalLayerProps, 'isVisible'>) {
  // An open keyboard would cover the layer's buttons.
  useEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);
  if (Platform.OS !== 'ios') return <ModalLayer {...props} />;
  return (
    <FullWindowOverlay>
      <SafeAreaProvider style={StyleSheet.absoluteFill}>{props.children}</SafeAreaProvider>
    </FullWindowOverlay>
  );
}
