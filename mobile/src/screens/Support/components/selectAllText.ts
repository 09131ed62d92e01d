import type { FocusEvent } from 'react-native';

/**
 * An `onFocus` handler in place of `selectTextOnFocus`, which react-native-web defers with a
 * timer: on a busy page it then selects, and so loses, the first characters typed.
 */
export function selectAllText({ target }: FocusEvent): void {
  if (target instanceof HTMLInputElement) target.select();
}
