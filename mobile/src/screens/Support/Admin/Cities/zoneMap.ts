import { getZonePoints, type MapCamera, type MapPadding } from '@/components/map';
import { calculateBounds, type Zone } from '@/location/geometry';
import { spacing } from '@/theme';

const MARGIN = spacing.sm;

/** The `MapView` props that fit every one of `zones`. */
export function getZoneMapProps(zones: Zone[]): { camera: MapCamera; padding: MapPadding } {
  const { southWest, northEast } = calculateBounds(zones.flatMap(getZonePoints));
  return {
    camera: { points: [southWest, northEast] },
    padding: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
  };
}
