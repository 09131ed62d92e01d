import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import { use, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCROLL_VIEW_TAB_INDEX } from '@/components/keyboardAccess';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useMeasuredHeight } from '@/hooks/useMeasuredHeight';
import { createStyles, durations, radius, sizes, spacing } from '@/theme';

import { SheetHost } from './SheetHost';
import { SheetLayoutContext } from './SheetLayoutContext';
import type { SheetProps } from './sheetProps';
import { SidePanel } from './SidePanel';
import {
  HANDLE_HEIGHT,
  SheetBackground,
  SheetFooter,
  SheetHandle,
  SheetPartsContext,
} from './sheetParts';

/** A bottom sheet as tall as its content, which scrolls when it exceeds the available height. */
function FittedBottomSheet({ children, footer, details, testID }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const layout = use(SheetLayoutContext);
  const sheetRef = useRef<BottomSheet>(null);
  const animationConfigs = useBottomSheetTimingConfigs({ duration: durations.sheet });
  const [snapIndex, setSnapIndex] = useState(0);
  const [contentHeight, measureContent] = useMeasuredHeight();
  const [detailsHeight, measureDetails] = useMeasuredHeight();
  const [footerHeight, measureFooter] = useMeasuredHeight();

  const maxHeight = layout?.maxHeight ?? windowSize.height - insets.top;
  const collapsedHeight = Math.min(HANDLE_HEIGHT + contentHeight + footerHeight, maxHeight);
  const expandedHeight = Math.min(collapsedHeight + (details ? detailsHeight : 0), maxHeight);
  const isExpandable = expandedHeight > collapsedHeight;
  const isExpanded = isExpandable && snapIndex === 1;
  const height = isExpanded ? expandedHeight : collapsedHeight;
  const snapPoints = useMemo(
    () => (isExpandable ? [collapsedHeight, expandedHeight] : [collapsedHeight]),
    [isExpandable, collapsedHeight, expandedHeight],
  );

  const reportHeight = useEffectEvent(() => layout?.setSheetHeight(height));
  useEffect(() => reportHeight(), [height]);

  // The library keeps its index when the snap point at that index is removed.
  useEffect(() => {
    if (!isExpandable && snapIndex === 1) sheetRef.current?.snapToIndex(0);
  }, [isExpandable, snapIndex]);

  // Without `footer`, this still covers the bottom inset, where `details` would show.
  const footerView = (
    <View
      style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
      onLayout={measureFooter}
    >
      {footer ? <View style={[styles.column, styles.footerContent]}>{footer}</View> : null}
    </View>
  );

  return (
    <SheetPartsContext value={{ footer: footerView, isExpandable, isExpanded }}>
      <SheetHost>
        <BottomSheet
          ref={sheetRef}
          snapPoints={snapPoints}
          enableDynamicSizing={false}
          enableOverDrag={false}
          animateOnMount={false}
          animationConfigs={animationConfigs}
          topInset={insets.top}
          // By default the sheet is a single adjustable element, which hides its controls.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          footerComponent={SheetFooter}
          onChange={setSnapIndex}
        >
          <BottomSheetScrollView
            testID={testID}
            tabIndex={SCROLL_VIEW_TAB_INDEX}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: footerHeight }}
          >
            <View style={[styles.column, styles.content]} onLayout={measureContent}>
              {children}
            </View>
            {details ? (
              <View
                style={[styles.column, styles.details]}
                onLayout={measureDetails}
                onFocus={() => sheetRef.current?.expand()}
              >
                {details}
              </View>
            ) : null}
          </BottomSheetScrollView>
        </BottomSheet>
      </SheetHost>
    </SheetPartsContext>
  );
}

/** The content of a `MapScreen`: a bottom sheet, or a side panel in the wide layout. */
export function Sheet(props: SheetProps) {
  return useIsWideLayout() ? <SidePanel {...props} /> : <FittedBottomSheet {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  column: {
    width: '100%',
    maxWidth: sizes.contentWidth + 2 * spacing.xl,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
    gap: spacing.md,
  },
  content: { paddingTop: spacing.xs },
  details: { paddingTop: spacing.md },
  // Without a GPU, Chromium crops the wrong edge of a WebGL canvas that a square opaque layer covers.
  footer: {
    borderTopLeftRadius: radius.small,
    borderTopRightRadius: radius.small,
    backgroundColor: colors.sheet,
  },
  footerContent: { paddingTop: spacing.md, gap: spacing.sm },
}));
