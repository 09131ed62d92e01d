import { useEffect, useEffectEvent, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { type Coordinates, isSamePosition } from '@/location/coordinates';

import { GLIDE_DURATION_MS } from './constants';

/**
 * Calls `moveMarker` when `position` changes: once, or on every frame of the glide if `glides`.
 * The frames bypass React, and `animateMarkerToCoordinate` is avoided because iOS drops the calls
 * made during an animation.
 */
export function useMarkerPosition(
  { lat, lon }: Coordinates,
  glides: boolean,
  moveMarker: (position: Coordinates) => void,
): void {
  const isMotionReduced = useReducedMotion();
  const displayedPosition = useRef({ lat, lon });
  const displayPosition = useEffectEvent((position: Coordinates) => {
    displayedPosition.current = position;
    moveMarker(position);
  });

  useEffect(() => {
    const start = displayedPosition.current;
    if (isSamePosition(start, { lat, lon })) return;
    if (!glides || isMotionReduced) {
      displayPosition({ lat, lon });
      return;
    }
    const startTime = performance.now();
    let frameId = requestAnimationFrame(function drawFrame() {
      const remaining = Math.max(1 - (performance.now() - startTime) / GLIDE_DURATION_MS, 0);
      displayPosition({
        lat: lat + (start.lat - lat) * remaining,
        lon: lon + (start.lon - lon) * remaining,
      });
      if (remaining > 0) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [lat, lon, glides, isMotionReduced]);
}
