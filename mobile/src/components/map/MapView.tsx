import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import NativeMapView from 'react-native-maps';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme';

import {
  calculateRegion,
  calculateViewport,
  clampPadding,
  completePadding,
  getVisibleSize,
  type MapSize,
  subtractInsets,
} from './camera';
import { buildGoogleMapStyle } from './googleMapStyle';
import type { MapViewProps } from './types';
import { useCameraControl } from './useCameraControl';

export function MapView(props: MapViewProps) {
  const { t } = useTranslation('home');
  const { colors, scheme } = useTheme();
  const windowSize = useWindowDimensions();
  const mapRef = useRef<NativeMapView>(null);
  const [size, setSize] = useState<MapSize>(windowSize);
  const insets = useSafeAreaInsets();
  // Android recreates the map, with its previous camera, each time its screen is displayed again.
  const [readyCount, setReadyCount] = useState(0);
  const googleMapStyle = useMemo(() => buildGoogleMapStyle(colors), [colors]);

  // Google Maps throws when it fits a region into a view that the padding covers entirely.
  const padding = clampPadding(completePadding(props.padding), size);
  const visibleSize = getVisibleSize(size, padding);
  const region = calculateRegion(calculateViewport(props.camera, visibleSize), visibleSize);
  const handleUserMove = useCameraControl({
    props,
    layoutKey: readyCount > 0 ? JSON.stringify([readyCount, visibleSize, padding]) : null,
    moveCamera: (durationMs) => mapRef.current?.animateToRegion(region, durationMs),
  });

  return (
    <NativeMapView
      ref={mapRef}
      testID="map"
      accessibilityLabel={props.accessibilityLabel ?? t('map.label')}
      style={styles.map}
      initialRegion={region}
      // Both platforms fit a region inside `mapPadding` and keep their legal notice above it.
      // On iOS it sets the view's layout margins, to which UIKit adds the safe area.
      mapPadding={Platform.OS === 'ios' ? subtractInsets(padding, insets) : padding}
      userInterfaceStyle={scheme}
      customMapStyle={googleMapStyle}
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      showsPointsOfInterests={false}
      showsCompass={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onMapReady={() => setReadyCount((count) => count + 1)}
      onPanDrag={handleUserMove}
      onRegionChangeStart={(_region, { isGesture }) => {
        if (isGesture) handleUserMove();
      }}
      onRegionChangeComplete={({ latitude, longitude }) =>
        props.onCenterChange?.({ lat: latitude, lon: longitude })
      }
    >
      {props.children}
    </NativeMapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
