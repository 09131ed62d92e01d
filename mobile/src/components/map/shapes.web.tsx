import polyline from '@mapbox/polyline';
import type { Geometry } from 'geojson';
import type { FillLayerSpecification, LineLayerSpecification } from 'maplibre-gl';
import { use, useEffect, useId, useMemo } from 'react';

import { type Colors, useTheme } from '@/theme';

import {
  ROUTE_CASING_WIDTH,
  ROUTE_WIDTH,
  ZONE_FILL_OPACITY,
  ZONE_OUTLINE_WIDTH,
} from './constants';
import { MapLibreContext, OVERLAY_PREFIX } from './maplibre';
import type { RouteLineProps, ZonePolygonProps } from './types';

type OverlayLayer =
  Omit<LineLayerSpecification, 'id' | 'source'> | Omit<FillLayerSpecification, 'id' | 'source'>;

function buildLineLayer(color: string, width: number): OverlayLayer {
  return {
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  };
}

function buildRouteLayers(colors: Colors): OverlayLayer[] {
  return [
    buildLineLayer(colors.sheet, ROUTE_CASING_WIDTH),
    buildLineLayer(colors.accent, ROUTE_WIDTH),
  ];
}

function buildOutlineLayers(colors: Colors): OverlayLayer[] {
  return [buildLineLayer(colors.accent, ZONE_OUTLINE_WIDTH)];
}

function buildZoneLayers(colors: Colors): OverlayLayer[] {
  return [
    { type: 'fill', paint: { 'fill-color': colors.accent, 'fill-opacity': ZONE_FILL_OPACITY } },
    ...buildOutlineLayers(colors),
  ];
}

function useOverlay(geometry: Geometry, buildLayers: (colors: Colors) => OverlayLayer[]): void {
  const map = use(MapLibreContext);
  const { colors } = useTheme();
  const source = `${OVERLAY_PREFIX}${useId()}`;

  useEffect(() => {
    if (!map) return;
    const layers = buildLayers(colors).map((layer, index) => ({
      ...layer,
      id: `${source}:${index}`,
      source,
    }));
    map.addSource(source, { type: 'geojson', data: geometry });
    layers.forEach((layer) => map.addLayer(layer));
    return () => {
      // When MapView unmounts, its cleanup runs first and removes the style with every layer.
      if (!map.style) return;
      layers.forEach((layer) => map.removeLayer(layer.id));
      map.removeSource(source);
    };
  }, [map, source, geometry, buildLayers, colors]);
}

export function RouteLine({ geometry }: RouteLineProps) {
  const lineString = useMemo(() => polyline.toGeoJSON(geometry), [geometry]);
  useOverlay(lineString, buildRouteLayers);
  return null;
}

export function ZonePolygon({ zone, isFilled = true }: ZonePolygonProps) {
  useOverlay(zone, isFilled ? buildZoneLayers : buildOutlineLayers);
  return null;
}
