export { decodeRoute, getZonePoints } from '@/location/geometry';

export { MapView } from './MapView';
export {
  CityMarker,
  DropoffMarker,
  OrderMarker,
  PickupMarker,
  UserMarker,
  VehicleMarker,
} from './markers';
export { RouteLine, ZonePolygon } from './shapes';
export type { MapCamera, MapHandle, MapPadding } from './types';
