import { type RefObject, useRef } from 'react';
import {
  type LayoutChangeEvent,
  Platform,
  ScrollView,
  type ScrollViewProps,
  TextInput,
  type View,
} from 'react-native';

import { spacing } from '@/theme';

/** Keeps the hint or the error under the focused field visible too. */
const FOCUSED_INPUT_MARGIN = spacing.xxxl;

/** A scroll view that keeps its focused input visible when the keyboard reduces its height. */
export function FormScrollView(props: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);

  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!contentRef.current) return;
    // The callback is not called for an input outside this scroll view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minOffset = Math.min(top + height + FOCUSED_INPUT_MARGIN - layout.height, top);
        if (minOffset > scrollOffset.current) scrollViewRef.current?.scrollTo({ y: minOffset });
      },
    );
  }

  // Android and browsers reveal the focused input by themselves.
  const iosProps: ScrollViewProps = {
    innerViewRef: contentRef as RefObject<View>,
    onLayout: revealFocusedInput,
    onScroll: ({ nativeEvent }) => {
      scrollOffset.current = nativeEvent.contentOffset.y;
    },
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      {...(Platform.OS === 'ios' && iosProps)}
      {...props}
    />
  );
}
