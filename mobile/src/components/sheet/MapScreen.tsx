import { type ReactNode, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { type MapCamera, type MapHandle, MapView } from '@/components/map';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useMeasuredHeight } from '@/hooks/useMeasuredHeight';
import type { Coordinates } from '@/location/coordinates';
import { createStyles, sizes, spacing } from '@/theme';

import { SheetLayoutContext } from './SheetLayoutContext';
import { SIDE_PANEL_WIDTH } from './SidePanel';

/** The strip above the sheet in which the map displays its attribution. */
const ATTRIBUTION_HEIGHT = 28;

/** The sheet may cover the top controls rather than take less than this fraction of the screen. */
const MIN_SHEET_FRACTION = 0.45;

interface MapScreenProps {
  camera: MapCamera;
  cameraKey?: string;
  /** Markers and shapes. */
  mapContent?: ReactNode;
  /** Displayed at the centre of the visible part of the map, and does not move with it. */
  centerOverlay?: ReactNode;
  topLeft?: ReactNode;
  topRight?: ReactNode;
  /** Displayed under `topLeft` and `topRight`. */
  topContent?: ReactNode;
  showsRecenterButton?: boolean;
  onRecenter?: () => void;
  onCenterChange?: (center: Coordinates) => void;
  onUserMove?: () => void;
  testID?: string;
  /** A `Sheet`, at any depth. */
  children?: ReactNode;
}

/** A full-screen map whose camera avoids the floating controls and the sheet. */
export function MapScreen({
  mapContent,
  centerOverlay,
  topLeft,
  topRight,
  topContent,
  showsRecenterButton = false,
  onRecenter,
  testID,
  children,
  ...mapProps
}: MapScreenProps) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const mapRef = useRef<MapHandle>(null);
  const [screenHeight, measureScreen] = useMeasuredHeight(useWindowDimensions().height);
  const [topHeight, measureTop] = useMeasuredHeight();
  const [sheetHeight, setSheetHeight] = useState(0);

  const maxHeight = Math.max(
    screenHeight - topHeight - ATTRIBUTION_HEIGHT,
    screenHeight * MIN_SHEET_FRACTION,
  );
  const sheetLayout = useMemo(() => ({ maxHeight, setSheetHeight }), [maxHeight]);
  const padding = isWide
    ? { top: 0, bottom: 0, left: spacing.lg + SIDE_PANEL_WIDTH }
    : { top: topHeight, bottom: sheetHeight, left: 0 };
  const hasRoomForButton =
    screenHeight - padding.top - padding.bottom >= sizes.iconButton + spacing.xl;

  function handleRecenter() {
    mapRef.current?.recenter();
    onRecenter?.();
  }

  return (
    <View style={styles.screen} onLayout={measureScreen} testID={testID}>
      <MapView {...mapProps} ref={mapRef} padding={padding}>
        {mapContent}
      </MapView>
      <View
        style={[
          styles.top,
          isWide && styles.sideColumn,
          { paddingTop: Math.max(insets.top + spacing.sm, spacing.lg) },
        ]}
        onLayout={measureTop}
      >
        <View style={styles.topRow}>
          <View>{topLeft}</View>
          <View style={styles.topRight}>{topRight}</View>
        </View>
        {topContent ? <View style={styles.topContent}>{topContent}</View> : null}
      </View>
      {centerOverlay ? <View style={[styles.centerOverlay, padding]}>{centerOverlay}</View> : null}
      {showsRecenterButton && hasRoomForButton && (
        <IconButton
          icon="crosshairs-gps"
          label={t('map.recenter')}
          variant="floating"
          style={[styles.recenterButton, { bottom: padding.bottom + spacing.lg }]}
          onPress={handleRecenter}
        />
      )}
      {isWide ? (
        <View
          style={[styles.top, styles.sideColumn, styles.panelArea, { top: topHeight + spacing.md }]}
        >
          {children}
        </View>
      ) : (
        <SheetLayoutContext value={sheetLayout}>{children}</SheetLayoutContext>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapGround },
  top: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: spacing.lg,
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  sideColumn: { right: 'auto', width: SIDE_PANEL_WIDTH + 2 * spacing.lg },
  panelArea: { bottom: spacing.lg },
  topRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'flex-start',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  topRight: { flexShrink: 1 },
  topContent: { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center', gap: spacing.sm },
  centerOverlay: {
    position: 'absolute',
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  recenterButton: { position: 'absolute', right: spacing.lg },
}));
