import {
  decodeRoute,
  DropoffMarker,
  type MapCamera,
  PickupMarker,
  RouteLine,
} from '@/components/map';
import type { Coordinates } from '@/location/coordinates';

import type { OrderStage, TrackedOrder } from './orderStage';

/** The part of a trip that the map displays. */
export interface Leg {
  pickup: Coordinates;
  dropoff?: Coordinates | null;
  routeGeometry?: string | null;
}

/** Returns the driver's approach until the pickup is made, and otherwise the trip itself. */
export function getCurrentLeg(order: TrackedOrder, stage: OrderStage): Leg {
  const { pickup, approachGeometry } = order;
  if (stage === 'arrived') return { pickup };
  const isApproaching = stage === 'assigned' || stage === 'driver_en_route';
  return isApproaching ? { pickup, routeGeometry: approachGeometry } : order;
}

export function getLegCamera(leg: Leg, vehiclePosition?: Coordinates | null): MapCamera {
  const route = leg.routeGeometry ? decodeRoute(leg.routeGeometry) : [];
  const points = [leg.pickup, leg.dropoff, vehiclePosition, ...route].flatMap((point) =>
    point ? [{ lat: point.lat, lon: point.lon }] : [],
  );
  return points.length > 1 ? { points } : { center: leg.pickup };
}

export function TripMapContent({ leg, isSearching }: { leg: Leg; isSearching?: boolean }) {
  return (
    <>
      {leg.routeGeometry ? <RouteLine geometry={leg.routeGeometry} /> : null}
      <PickupMarker position={leg.pickup} isSearching={isSearching} />
      {leg.dropoff && <DropoffMarker position={leg.dropoff} />}
    </>
  );
}
