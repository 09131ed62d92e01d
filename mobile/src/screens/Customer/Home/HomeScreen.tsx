import {
  CityMarker,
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
import { calculateDistanceM, isSamePosition } from '@/location/coordinates';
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

/** Beyond this distance from the nearest city, the map displays every served city instead. */
const MAX_CITY_DISTANCE_M = 30_000;

export function HomeScreen({ navigation }: CustomerScreenProps<'Home'>) {
  const cities = useCities();
  const locationStatus = usePickupPrefill();
  const { city, position, isInCity } = useCurrentCity();
  const devicePosition = useDevicePositionStore((state) => state.result?.position);
  const draft = useOrderDraftStore((state) => state.draft);
  const selectedCityId = useOrderDraftStore((state) => state.selectedCityId);
  const ownField = getOwnAddressField(draft.type);
  const ownAddress = draft[ownField];
  const nearby = useNearbyVehicles(isInCity(draft.pickup) ? draft.pickup : position);

  const center = ownAddress ?? (isInCity(devicePosition) ? devicePosition : undefined);
  const isFarFromCity =
    city && devicePosition && calculateDistanceM(devicePosition, city.center) > MAX_CITY_DISTANCE_M;
  const framedCity = isFarFromCity && !selectedCityId ? undefined : city;
  const overview = framedCity
    ? getZonePoints(framedCity.zone)
    : cities.map((served) => served.center);
  const camera: MapCamera = center ? { center } : { points: overview };
  const isAtOwnAddress = ownAddress && devicePosition && isSamePosition(ownAddress, devicePosition);
  const OwnAddressMarker = ownField === 'pickup' ? PickupMarker : DropoffMarker;

  return (
    <MapScreen
      testID="home"
      camera={camera}
      showsRecenterButton={Boolean(framedCity ?? center)}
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
          {!framedCity && !center && <ServedCityMarkers />}
          {framedCity && !center && (
            <>
              <ZonePolygon zone={framedCity.zone} />
              <CityMarker position={framedCity.center} name={framedCity.name} showsName />
            </>
          )}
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
