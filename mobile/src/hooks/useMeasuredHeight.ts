import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's height and its `onLayout` handler. */
export function useMeasuredHeight(initialHeight = 0) {
  const [height, setHeight] = useState(initialHeight);
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // On the web, a screen under another one is not displayed and reports an empty layout.
    if (layout.width > 0) setHeight(Math.round(layout.height));
  }, []);
  return [height, handleLayout] as const;
}
