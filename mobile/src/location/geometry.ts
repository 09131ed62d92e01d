import polyline from '@mapbox/polyline';
import type { MultiPolygon, Polygon, Position } from 'geojson';

import type { Coordinates } from './coordinates';

export type Zone = Polygon | MultiPolygon;

export interface Bounds {
  southWest: Coordinates;
  northEast: Coordinates;
}

/** Decodes `geometry`, an encoded polyline with 5 decimal places. */
export function decodeRoute(geometry: string): Coordinates[] {
  return polyline.decode(geometry).map(([lat, lon]) => ({ lat, lon }));
}

export function parsePosition(position: Position): Coordinates {
  const [lon, lat] = position as [number, number];
  return { lat, lon };
}

/** Returns the polygons of `zone`, each as its outer ring followed by its holes. */
export function getZonePolygons(zone: Zone): Position[][][] {
  return zone.type === 'Polygon' ? [zone.coordinates] : zone.coordinates;
}

export function getZonePoints(zone: Zone): Coordinates[] {
  return getZonePolygons(zone).flat(2).map(parsePosition);
}

/** `points` must not be empty. */
export function calculateBounds(points: readonly Coordinates[]): Bounds {
  const latitudes = points.map((point) => point.lat);
  const longitudes = points.map((point) => point.lon);
  return {
    southWest: { lat: Math.min(...latitudes), lon: Math.min(...longitudes) },
    northEast: { lat: Math.max(...latitudes), lon: Math.max(...longitudes) },
  };
}

export function getBoundsCenter({ southWest, northEast }: Bounds): Coordinates {
  return { lat: (southWest.lat + northEast.lat) / 2, lon: (southWest.lon + northEast.lon) / 2 };
}
