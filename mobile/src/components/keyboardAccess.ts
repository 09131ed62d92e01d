import { type GestureResponderEvent, Platform, type Role } from 'react-native';

/** A browser scrolls by keyboard only inside a focusable element. */
export const SCROLL_VIEW_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;

const SPACE_ACTIVATED_ROLES: Role[] = ['checkbox', 'radio', 'switch', 'tab'];

type KeyEvent = GestureResponderEvent & { key: string; repeat: boolean };

/** Makes Space call `onPress`, which react-native-web does for the `button` role only. */
export function getSpaceKeyProps(role: Role, onPress?: ((event: KeyEvent) => void) | null) {
  if (Platform.OS !== 'web' || !onPress || !SPACE_ACTIVATED_ROLES.includes(role)) return {};
  return {
    onKeyDown(event: KeyEvent) {
      if (event.key !== ' ') return;
      // By default, Space scrolls the page.
      event.preventDefault();
      if (!event.repeat) onPress(event);
    },
  };
}
