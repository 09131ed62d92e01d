import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import NativeMapView from 'react-native-maps';

import { useTheme } from '@/theme';

import {
  calculateRegion,
  calculateViewport,
  completePadding,
  getVisibleSize,
  type MapSize,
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
  const [isReady, setIsReady] = useState(false);
  const googleMapStyle = useMemo(() => buildGoogleMapStyle(colors), [colors]);

  const padding = completePadding(props.padding);
  const visibleSize = getVisibleSize(size, padding);
  const region = calculateRegion(calculateViewport(props.camera, visibleSize), visibleSize);
  const handleUserMove = useCameraControl({
    props,
    layoutKey: isReady ? JSON.stringify([visibleSize, padding]) : null,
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
      // Android applies it to the Google map, which does not exist before `onMapReady`.
      mapPadding={isReady ? padding : undefined}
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
      onMapReady={() => setIsReady(true)}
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
