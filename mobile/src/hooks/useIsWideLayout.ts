import { useWindowDimensions } from 'react-native';

const MIN_WIDE_LAYOUT_WIDTH = 900;

/** Returns true in a desktop browser or on a large tablet. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= MIN_WIDE_LAYOUT_WIDTH;
}
