import 'maplibre-gl/dist/maplibre-gl.css';
import './map.css';

import { AttributionControl, Map as MapLibreMap } from 'maplibre-gl';
import { type CSSProperties, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useConfig } from '@/hooks/useConfig';
import { useCities } from '@/location/cities';
import { fontFamilies, useTheme } from '@/theme';

import { calculateViewport, completePadding, getVisibleSize, type MapSize } from './camera';
import { EMPTY_STYLE, MapLibreContext, preserveOverlays } from './maplibre';
import { ZonePolygon } from './shapes';
import type { MapViewProps } from './types';
import { useCameraControl } from './useCameraControl';
import { useMapStyle } from './useMapStyle';

// Animating from the whole country to a street loads and draws tiles at every zoom in between.
const MAX_ANIMATED_ZOOM_CHANGE = 5;

function createMap(container: HTMLElement): MapLibreMap {
  const map = new MapLibreMap({
    container,
    style: EMPTY_STYLE,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    maxPitch: 0,
    // A screen under another one has no size; MapView resizes the map when it has one.
    trackResize: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.addControl(new AttributionControl({ compact: false }), 'bottom-left');
  map.on('idle', () => (container.dataset.idle = 'true'));
  map.on('dataloading', () => (container.dataset.idle = 'false'));
  map.on('movestart', () => (container.dataset.idle = 'false'));
  return map;
}

function ServedZones() {
  return useCities().map((city) => <ZonePolygon key={city.name} zone={city.zone} />);
}

export function MapView(props: MapViewProps) {
  const { t } = useTranslation('home');
  const { colors } = useTheme();
  const config = useConfig();
  const containerRef = useRef<HTMLDivElement>(null);
  const isPositioned = useRef(false);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const [size, setSize] = useState<MapSize | null>(null);

  const style = useMapStyle();
  const label = props.accessibilityLabel ?? t('map.label');
  const padding = completePadding(props.padding);
  const centerOffset: [number, number] = [
    (padding.left - padding.right) / 2,
    (padding.top - padding.bottom) / 2,
  ];

  // Declared before `useCameraControl`, whose effects need the map at its new size.
  useEffect(() => {
    if (size) map?.resize();
  }, [map, size]);

  const handleUserMove = useCameraControl({
    props,
    layoutKey: map && size && JSON.stringify([size, padding]),
    moveCamera(duration) {
      if (!map || !size) return;
      const { lat, lon, zoom } = calculateViewport(props.camera, getVisibleSize(size, padding));
      isPositioned.current = true;
      const isJump = Math.abs(zoom - map.getZoom()) > MAX_ANIMATED_ZOOM_CHANGE;
      map.easeTo({
        center: [lon, lat],
        zoom,
        offset: centerOffset,
        duration: isJump ? 0 : duration,
      });
    },
  });

  const handleMoveStart = useEffectEvent(({ originalEvent }: { originalEvent?: Event }) => {
    if (originalEvent) handleUserMove();
  });

  const handleMoveEnd = useEffectEvent(({ target }: { target: MapLibreMap }) => {
    // The first resize ends a movement at MapLibre's default centre, 0,0.
    if (!isPositioned.current) return;
    const container = target.getContainer();
    const { x, y } = target.project(target.getCenter());
    const { lat, lng } = target.unproject([x + centerOffset[0], y + centerOffset[1]]);
    Object.assign(container.dataset, { centerLat: lat.toFixed(5), centerLon: lng.toFixed(5) });
    props.onCenterChange?.({ lat, lon: lng });
  });

  useEffect(() => {
    if (!containerRef.current) return;
    const createdMap = createMap(containerRef.current);
    createdMap.on('style.load', () => setMap(createdMap));
    createdMap.on('movestart', (event) => handleMoveStart(event));
    createdMap.on('moveend', (event) => handleMoveEnd(event));
    return () => createdMap.remove();
  }, []);

  useEffect(() => {
    map?.setStyle(style ?? EMPTY_STYLE, { transformStyle: preserveOverlays });
  }, [map, style]);

  useEffect(() => map?.getCanvas().setAttribute('aria-label', label), [map, label]);

  function handleResize({ width, height }: MapSize) {
    if (width === 0 || height === 0) return;
    setSize({ width, height });
  }

  const containerStyle = {
    position: 'absolute',
    inset: 0,
    isolation: 'isolate',
    backgroundColor: colors.mapGround,
    '--map-padding-bottom': `${padding.bottom}px`,
    '--map-padding-left': `${padding.left}px`,
    '--map-ground-color': colors.mapGround,
    '--map-text-color': colors.textSecondary,
    '--map-font-family': fontFamilies.regular,
  } as CSSProperties;

  return (
    <View style={styles.map} onLayout={({ nativeEvent }) => handleResize(nativeEvent.layout)}>
      <div ref={containerRef} data-testid="map" style={containerStyle} />
      <MapLibreContext value={map}>
        {config && !config.mapStyleUrl && <ServedZones />}
        {props.children}
      </MapLibreContext>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
