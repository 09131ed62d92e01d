import type { Coordinates } from '@/location/coordinates';
import { type Bounds, calculateBounds, getBoundsCenter } from '@/location/geometry';

import { FIT_MARGIN } from './constants';
import type { MapCamera, MapPadding } from './types';

export interface MapSize {
  width: number;
  height: number;
}

/** A camera resolved for one map size. `zoom` uses 512-point tiles, as MapLibre does. */
export interface Viewport extends Coordinates {
  zoom: number;
}

const DEFAULT_ZOOM = 14.2;
const MAX_FIT_ZOOM = 15.5;
const TILE_SIZE = 512;
const MIN_VISIBLE_LENGTH = 48;

const MAINLAND_FRANCE: Bounds = {
  southWest: { lat: 42.3, lon: -4.8 },
  northEast: { lat: 51.1, lon: 8.2 },
};

function getLatitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

export function getVisibleSize(size: MapSize, padding: MapPadding): MapSize {
  return {
    width: Math.max(size.width - padding.left - padding.right, MIN_VISIBLE_LENGTH),
    height: Math.max(size.height - padding.top - padding.bottom, MIN_VISIBLE_LENGTH),
  };
}

function calculateFitZoom(length: number, spanDegrees: number): number {
  const innerLength = Math.max(length - 2 * FIT_MARGIN, length / 2);
  return Math.log2((innerLength * 360) / (TILE_SIZE * spanDegrees));
}

export function calculateViewport(camera: MapCamera, visibleSize: MapSize): Viewport {
  if ('center' in camera) {
    return { lat: camera.center.lat, lon: camera.center.lon, zoom: camera.zoom ?? DEFAULT_ZOOM };
  }
  const bounds = camera.points.length > 0 ? calculateBounds(camera.points) : MAINLAND_FRANCE;
  const { southWest, northEast } = bounds;
  const center = getBoundsCenter(bounds);
  const projectedLatitudeSpan = (northEast.lat - southWest.lat) / getLatitudeScale(center.lat);
  const zoom = Math.min(
    calculateFitZoom(visibleSize.width, northEast.lon - southWest.lon),
    calculateFitZoom(visibleSize.height, projectedLatitudeSpan),
    MAX_FIT_ZOOM,
  );
  return { ...center, zoom };
}

/** Returns the area that `viewport` shows in `visibleSize`, in the format of react-native-maps. */
export function calculateRegion({ lat, lon, zoom }: Viewport, visibleSize: MapSize) {
  const degreesPerPoint = 360 / (TILE_SIZE * 2 ** zoom);
  return {
    latitude: lat,
    longitude: lon,
    latitudeDelta: visibleSize.height * degreesPerPoint * getLatitudeScale(lat),
    longitudeDelta: visibleSize.width * degreesPerPoint,
  };
}

export function completePadding(padding: Partial<MapPadding> = {}): MapPadding {
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding;
  return { top, right, bottom, left };
}

/** Reduces `padding`, its top first, so that part of the map stays visible. */
export function clampPadding(padding: MapPadding, size: MapSize): MapPadding {
  const maxTotalHeight = Math.max(size.height - MIN_VISIBLE_LENGTH, 0);
  const bottom = Math.min(padding.bottom, maxTotalHeight);
  return { ...padding, top: Math.min(padding.top, maxTotalHeight - bottom), bottom };
}

/** Returns the part of `padding` that extends beyond `insets`. */
export function subtractInsets(padding: MapPadding, insets: MapPadding): MapPadding {
  const subtractEdge = (edge: keyof MapPadding) => Math.max(padding[edge] - insets[edge], 0);
  return { ...padding, top: subtractEdge('top'), bottom: subtractEdge('bottom') };
}
