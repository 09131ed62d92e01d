import { useMemo } from 'react';
import { Polygon, Polyline } from 'react-native-maps';

import { decodeRoute, getZonePolygons, parsePosition } from '@/location/geometry';
import { useTheme } from '@/theme';

import {
  ROUTE_CASING_WIDTH,
  ROUTE_WIDTH,
  ZONE_FILL_OPACITY,
  ZONE_OUTLINE_WIDTH,
} from './constants';
import { toLatLng } from './latLng';
import type { RouteLineProps, ZonePolygonProps } from './types';

const ZONE_FILL_HEX_ALPHA = Math.round(ZONE_FILL_OPACITY * 255).toString(16);

export function RouteLine({ geometry }: RouteLineProps) {
  const { colors } = useTheme();
  const coordinates = useMemo(() => decodeRoute(geometry).map(toLatLng), [geometry]);
  const lineProps = { coordinates, lineCap: 'round', lineJoin: 'round' } as const;
  return (
    <>
      <Polyline
        {...lineProps}
        strokeColor={colors.sheet}
        strokeWidth={ROUTE_CASING_WIDTH}
        zIndex={1}
      />
      <Polyline
        {...lineProps}
        strokeColor={colors.accent}
        strokeWidth={ROUTE_WIDTH}
        zIndex={2}
        testID="route-line"
      />
    </>
  );
}

export function ZonePolygon({ zone, isFilled = true }: ZonePolygonProps) {
  const { colors } = useTheme();
  const polygons = useMemo(
    () =>
      getZonePolygons(zone).map((rings) =>
        rings.map((ring) => ring.map(parsePosition).map(toLatLng)),
      ),
    [zone],
  );
  return polygons.map(([outerRing = [], ...holes], index) => (
    <Polygon
      key={index}
      coordinates={outerRing}
      holes={holes}
      strokeColor={colors.accent}
      strokeWidth={ZONE_OUTLINE_WIDTH}
      fillColor={isFilled ? `${colors.accent}${ZONE_FILL_HEX_ALPHA}` : 'transparent'}
      testID="zone-polygon"
    />
  ));
}
