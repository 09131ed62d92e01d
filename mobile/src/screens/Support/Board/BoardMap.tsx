import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { BoardOrder, FleetDriver, StaffCity, SupportOrder } from '@/api/generated';
import { listFleetDriversOptions } from '@/api/generated/@tanstack/react-query.gen';
import {
  decodeRoute,
  DropoffMarker,
  getZonePoints,
  MapView,
  OrderMarker,
  PickupMarker,
  RouteLine,
  VehicleMarker,
  ZonePolygon,
} from '@/components/map';
import { useHasPassed } from '@/hooks/useHasPassed';
import type { Coordinates } from '@/location/coordinates';
import { spacing } from '@/theme';

import { liveQueryOptions } from '../liveQueries';
import { STALE_POSITION_AGE_MS } from '../positionAge';
import { CityMarkers } from './CityMarkers';
import { isOrderOpen } from './useBoardOrders';

const MAP_PADDING = {
  top: spacing.lg,
  bottom: spacing.lg,
  left: spacing.sm,
  right: spacing.sm,
};

function getDriverPosition({ lastLat, lastLon }: FleetDriver): Coordinates | null {
  return lastLat === null || lastLon === null ? null : { lat: lastLat, lon: lastLon };
}

interface DriverMarkerProps {
  driver: FleetDriver;
  isSelected: boolean;
  onOpenOrder: (orderId: string) => void;
}

function DriverMarker({ driver, isSelected, onOpenOrder }: DriverMarkerProps) {
  const { t } = useTranslation('support');
  const isStale = useHasPassed(driver.lastFixAt, STALE_POSITION_AGE_MS);
  const position = getDriverPosition(driver);
  const { firstName, vehicleLabel, activeOrderId, activeOrderReference } = driver;
  if (!position) return null;
  return (
    <VehicleMarker
      position={position}
      label={firstName}
      accessibilityLabel={[
        firstName,
        vehicleLabel,
        activeOrderReference ?? t('driver.available'),
      ].join(', ')}
      size={isSelected ? 'regular' : 'small'}
      isSelected={isSelected}
      isStale={isStale}
      onPress={activeOrderId ? () => onOpenOrder(activeOrderId) : undefined}
    />
  );
}

function getOrderPoints(order: SupportOrder, drivers: FleetDriver[]): Coordinates[] {
  const driver = drivers.find(({ activeOrderId }) => activeOrderId === order.id);
  const route = order.routeGeometry ? decodeRoute(order.routeGeometry) : [];
  return [order.pickup, order.dropoff, driver ? getDriverPosition(driver) : null, ...route].filter(
    (point) => point !== null,
  );
}

interface BoardMapProps {
  /** The cities that the filter selects. */
  cities: StaffCity[];
  cityId: string | undefined;
  orders: BoardOrder[];
  selectedOrder: SupportOrder | undefined;
  onSelectCity: (cityId: string) => void;
  onOpenOrder: (orderId: string) => void;
}

export function BoardMap({
  cities,
  cityId,
  orders,
  selectedOrder,
  onSelectCity,
  onOpenOrder,
}: BoardMapProps) {
  const { t } = useTranslation('support');
  const { data: drivers = [] } = useQuery({
    ...listFleetDriversOptions({
      query: { cityId: selectedOrder?.cityId ?? cityId, onDutyOnly: true },
    }),
    ...liveQueryOptions,
  });

  // Framing zones instead of markers keeps the camera still while the drivers move.
  const framedCities =
    [orders, drivers]
      .map((items) => cities.filter(({ id }) => items.some((item) => item.cityId === id)))
      .find((matchingCities) => matchingCities.length > 0) ?? cities;
  const points = selectedOrder
    ? getOrderPoints(selectedOrder, drivers)
    : framedCities.flatMap(({ zone }) => getZonePoints(zone));
  if (points.length === 0) return null;

  const mapProps = {
    accessibilityLabel: t('board.map'),
    camera: { points },
    cameraKey: selectedOrder?.id ?? framedCities.map(({ id }) => id).join(),
    padding: MAP_PADDING,
  };

  // At the scale of several cities, the markers of one city would cover each other.
  if (!selectedOrder && framedCities.length > 1) {
    return (
      <MapView {...mapProps}>
        <CityMarkers cities={framedCities} orders={orders} onSelectCity={onSelectCity} />
      </MapView>
    );
  }

  return (
    <MapView {...mapProps}>
      {!selectedOrder && framedCities[0] && <ZonePolygon zone={framedCities[0].zone} />}
      {orders
        .filter((order) => order.id !== selectedOrder?.id && isOrderOpen(order))
        .map((order) => (
          <OrderMarker
            key={order.id}
            position={order.pickup}
            label={selectedOrder ? undefined : order.orderReference}
            accessibilityLabel={t('order.title', { reference: order.orderReference })}
            tone={order.attentionReason ? 'warning' : 'accent'}
            onPress={() => onOpenOrder(order.id)}
          />
        ))}
      {drivers.map((driver) => (
        <DriverMarker
          // A marker is created as either a button or an image.
          key={`${driver.id}:${driver.activeOrderId}`}
          driver={driver}
          isSelected={driver.activeOrderId === selectedOrder?.id}
          onOpenOrder={onOpenOrder}
        />
      ))}
      {selectedOrder?.routeGeometry ? <RouteLine geometry={selectedOrder.routeGeometry} /> : null}
      {selectedOrder && <PickupMarker position={selectedOrder.pickup} />}
      {selectedOrder?.dropoff && <DropoffMarker position={selectedOrder.dropoff} />}
    </MapView>
  );
}
