import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DriverOrder, Offer, Shift } from '@/api/generated';
import { getZonePoints, type MapCamera, VehicleMarker, ZonePolygon } from '@/components/map';
import { getLegCamera, type Leg, TripMapContent } from '@/components/order/TripMapContent';
import { MapScreen } from '@/components/sheet';
import { useDriverPositionStore } from '@/stores/driverPosition';

import { getNextPlace } from '../Order/OrderHeading';
import { useDriverCity } from './useDriverCity';

interface DriverMapProps {
  shift: Shift | undefined;
  /** The proposed or active order. */
  trip: Offer | DriverOrder | null;
  topLeft: ReactNode;
  topRight: ReactNode;
  children: ReactNode;
}

function isAccepted(trip: Offer | DriverOrder | null): trip is DriverOrder {
  return trip !== null && 'state' in trip && trip.state !== 'assigned';
}

function getLeg(trip: Offer | DriverOrder): Leg {
  return isAccepted(trip) && trip.state === 'driver_en_route'
    ? { pickup: trip.pickup, routeGeometry: trip.approachGeometry }
    : trip;
}

/** Subscribes to the position itself, so that a fix does not re-render the sheet. */
export function DriverMap({ shift, trip, ...screenProps }: DriverMapProps) {
  const { t } = useTranslation('driver');
  const zone = useDriverCity()?.zone;
  const devicePosition = useDriverPositionStore((state) => state.position);
  const position = shift?.onDuty ? (devicePosition ?? shift.position) : null;
  const order = isAccepted(trip) ? trip : null;

  function getCamera(): MapCamera {
    // While driving, the camera closes in on what is left of the leg.
    if (order && position && order.state !== 'arrived') {
      return { points: [position, getNextPlace(order)] };
    }
    if (trip) return getLegCamera(getLeg(trip), position);
    return position ? { center: position } : { points: zone ? getZonePoints(zone) : [] };
  }

  return (
    <MapScreen
      {...screenProps}
      testID="driver-home"
      camera={getCamera()}
      cameraKey={[shift?.onDuty, trip?.pickup.address, order?.state].join()}
      showsRecenterButton={shift?.onDuty && (!trip || order !== null)}
      mapContent={
        <>
          {zone && !trip && <ZonePolygon zone={zone} isFilled={!position} />}
          {trip && <TripMapContent leg={getLeg(trip)} />}
          {position && <VehicleMarker position={position} accessibilityLabel={t('ownPosition')} />}
        </>
      }
    />
  );
}
