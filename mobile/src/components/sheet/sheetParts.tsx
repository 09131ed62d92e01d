import {
  type BottomSheetBackgroundProps,
  BottomSheetFooter,
  type BottomSheetFooterProps,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { createStyles, radius, sizes, spacing } from '@/theme';

export const HANDLE_HEIGHT = spacing.xl;

interface SheetParts {
  footer: ReactNode;
  isExpandable: boolean;
  isExpanded: boolean;
}

/**
 * The library takes its handle and footer as component types and remounts them when the type
 * changes, so they receive their data through this context.
 */
export const SheetPartsContext = createContext<SheetParts>({
  footer: null,
  isExpandable: false,
  isExpanded: false,
});

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle() {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const { isExpandable, isExpanded } = use(SheetPartsContext);
  const { snapToIndex } = useBottomSheet();
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
      {isExpandable && (
        <Touchable
          aria-label={t(isExpanded ? 'sheet.collapse' : 'sheet.expand')}
          aria-expanded={isExpanded}
          style={styles.handleButton}
          onPress={() => snapToIndex(isExpanded ? 0 : 1)}
        />
      )}
    </View>
  );
}

export function SheetFooter(props: BottomSheetFooterProps) {
  return <BottomSheetFooter {...props}>{use(SheetPartsContext).footer}</BottomSheetFooter>;
}

const useStyles = createStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
    boxShadow: `0 -4px 20px ${colors.shadow}`,
    pointerEvents: 'none',
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  indicator: { width: 40, height: 4, borderRadius: radius.full, backgroundColor: colors.border },
  // Extends above the sheet, so that the target is large enough without covering the content.
  handleButton: {
    position: 'absolute',
    bottom: 0,
    width: 3 * sizes.touchTarget,
    height: sizes.touchTarget,
  },
}));
