import {
  DropoffMarker,
  getZonePoints,
  type MapCamera,
  PickupMarker,
  UserMarker,
  VehicleMarker,
  ZonePolygon,
} from '@/components/map';
import { MapScreen } from '@/components/sheet';
import { useCities } from '@/location/cities';
import { isSamePosition } from '@/location/coordinates';
import type { CustomerScreenProps } from '@/navigation/types';
import { refreshDevicePosition, useDevicePositionStore } from '@/stores/devicePosition';
import { getOwnAddressField, useOrderDraftStore } from '@/stores/orderDraft';

import { useCurrentCity } from '../Addresses/useCurrentCity';
import { CityPill } from './CityPill';
import { HomeAddressCard } from './HomeAddressCard';
import { HomeMenu } from './HomeMenu';
import { HomeSheet } from './HomeSheet';
import { ServedCityMarkers } from './ServedCityMarkers';
import { useNearbyVehicles } from './useNearbyVehicles';
import { usePickupPrefill } from './usePickupPrefill';

export function HomeScreen({ navigation }: CustomerScreenProps<'Home'>) {
  const cities = useCities();
  const locationStatus = usePickupPrefill();
  const { city, position, isInCity } = useCurrentCity();
  const devicePosition = useDevicePositionStore((state) => state.result?.position);
  const draft = useOrderDraftStore((state) => state.draft);
  const ownField = getOwnAddressField(draft.type);
  const ownAddress = draft[ownField];
  const nearby = useNearbyVehicles(isInCity(draft.pickup) ? draft.pickup : position);

  const center = ownAddress ?? (isInCity(devicePosition) ? devicePosition : undefined);
  const overview = city ? getZonePoints(city.zone) : cities.map((served) => served.center);
  const camera: MapCamera = center ? { center } : { points: overview };
  const isAtOwnAddress = ownAddress && devicePosition && isSamePosition(ownAddress, devicePosition);
  const OwnAddressMarker = ownField === 'pickup' ? PickupMarker : DropoffMarker;

  return (
    <MapScreen
      testID="home"
      camera={camera}
      showsRecenterButton={Boolean(city ?? center)}
      onRecenter={() => void refreshDevicePosition()}
      topLeft={<HomeMenu />}
      topRight={
        <CityPill
          cityName={city?.name}
          etaS={isInCity(draft.pickup) ? nearby?.etaS : null}
          onPress={() => navigation.navigate('CityPicker')}
        />
      }
      topContent={<HomeAddressCard isLocating={locationStatus === 'locating'} />}
      mapContent={
        <>
          {!city && !center && <ServedCityMarkers />}
          {city && !center && <ZonePolygon zone={city.zone} />}
          {devicePosition && !isAtOwnAddress && <UserMarker position={devicePosition} />}
          {ownAddress && <OwnAddressMarker position={ownAddress} />}
          {nearby?.vehicles.map((vehicle, index) => (
            // The vehicles are anonymous: keyed by position, no marker is reused for another vehicle.
            <VehicleMarker
              key={[index, vehicle.lat, vehicle.lon].join()}
              position={vehicle}
              size="small"
              testID="nearby-vehicle"
            />
          ))}
        </>
      }
    >
      <HomeSheet locationStatus={locationStatus} cityName={city?.name} />
    </MapScreen>
  );
}
