import { useWindowDimensions } from 'react-native';

const FULL_LAYOUT_MIN_WIDTH = 1280;

/** True when the window is too narrow for the labelled navigation and three columns. */
export function useIsCompact(): boolean {
  return useWindowDimensions().width < FULL_LAYOUT_MIN_WIDTH;
}
