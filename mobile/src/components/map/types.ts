import type { ReactNode, Ref } from 'react';

import type { Coordinates } from '@/location/coordinates';
import type { Zone } from '@/location/geometry';

export type MapCamera = { center: Coordinates; zoom?: number } | { points: readonly Coordinates[] };

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapHandle {
  /** Returns to `camera` after the user has moved the map. */
  recenter: () => void;
}

export interface MapViewProps {
  /** Compared by value, and fitted into the area that `padding` leaves visible. */
  camera: MapCamera;
  /**
   * After a user's gesture, `camera` is ignored until `cameraKey` changes or `recenter` is called.
   * Without `cameraKey`, any change of `camera` moves the map.
   */
  cameraKey?: string;
  padding?: Partial<MapPadding>;
  /** Called when a movement ends, with the centre of the visible area. */
  onCenterChange?: (center: Coordinates) => void;
  onUserMove?: () => void;
  accessibilityLabel?: string;
  ref?: Ref<MapHandle>;
  children?: ReactNode;
}

export interface MapMarkerProps {
  position: Coordinates;
  accessibilityLabel: string;
  testID: string;
  zIndex: number;
  /** Interpolates between successive values of `position`. */
  glides?: boolean;
  /** Android draws a marker as a bitmap: it is redrawn when `appearanceKey` changes. */
  appearanceKey?: string;
  onPress?: () => void;
  children: ReactNode;
}

export interface RouteLineProps {
  /** Encoded polyline with 5 decimal places. */
  geometry: string;
}

export interface ZonePolygonProps {
  zone: Zone;
  /** False draws the outline only, for a map zoomed inside `zone`. */
  isFilled?: boolean;
}
