import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { type MapCamera, UserMarker, ZonePolygon } from '@/components/map';
import { RouteMark } from '@/components/RouteMark';
import { MapScreen, Sheet } from '@/components/sheet';
import { Text } from '@/components/Text';
import { getServiceAreaError, useCities } from '@/location/cities';
import { calculateDistanceM, type Coordinates } from '@/location/coordinates';
import type { CustomerScreenProps } from '@/navigation/types';
import { useDevicePositionStore } from '@/stores/devicePosition';
import { useOrderDraftStore } from '@/stores/orderDraft';
import { createStyles, radius, sizes, spacing } from '@/theme';

import { CenterPin } from './CenterPin';
import { useAddressAt } from './useAddressAt';
import { useAddressSelection } from './useAddressSelection';
import { useCurrentCity } from './useCurrentCity';

const STREET_ZOOM = 15.5;

/** The camera reports its own target with a rounding error, which is not a new position. */
const MIN_MOVEMENT_M = 2;

export function PickOnMapScreen({ navigation, route }: CustomerScreenProps<'PickOnMap'>) {
  const { t } = useTranslation(['home', 'common']);
  const styles = useStyles();
  const { field, continuesToOrder } = route.params;
  const cities = useCities();
  const { city, position: cityPosition } = useCurrentCity();
  const draft = useOrderDraftStore((state) => state.draft);
  const devicePosition = useDevicePositionStore((state) => state.result);
  const selectAddress = useAddressSelection(continuesToOrder);
  const [initialPosition] = useState(draft[field] ?? cityPosition);
  const [center, setCenter] = useState(initialPosition);
  const [isMoving, setIsMoving] = useState(false);
  const address = useAddressAt(isMoving ? null : center);

  const camera: MapCamera = initialPosition
    ? { center: initialPosition, zoom: STREET_ZOOM }
    : { points: cities.map((servedCity) => servedCity.center) };
  const pickup = field === 'pickup' ? address : draft.pickup;
  const dropoff = field === 'dropoff' ? address : null;
  const isOutside = getServiceAreaError(cities, pickup, dropoff) === field;

  function handleCenterChange(next: Coordinates) {
    setIsMoving(false);
    const isUnmoved = initialPosition && calculateDistanceM(initialPosition, next) < MIN_MOVEMENT_M;
    setCenter(isUnmoved ? initialPosition : next);
  }

  return (
    <MapScreen
      testID="pick-on-map"
      camera={camera}
      showsRecenterButton
      onUserMove={() => setIsMoving(true)}
      onCenterChange={handleCenterChange}
      centerOverlay={<CenterPin field={field} />}
      mapContent={
        <>
          {city && <ZonePolygon zone={city.zone} isFilled={false} />}
          {devicePosition?.status === 'allowed' && (
            <UserMarker position={devicePosition.position} />
          )}
        </>
      }
      topLeft={
        <IconButton
          variant="floating"
          icon="arrow-left"
          label={t('common:actions.back')}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <Sheet
        footer={
          <Button
            label={t(`pickOnMap.confirm.${field}`)}
            disabled={!address || isOutside}
            onPress={() => address && selectAddress(field, address)}
          />
        }
      >
        <View aria-live="polite">
          <Text role="heading" variant="title">
            {t(`search.title.${field}`)}
          </Text>
          <Text variant="label" color={isOutside ? 'danger' : 'textSecondary'}>
            {t(isOutside ? 'address.outsideServiceArea' : 'pickOnMap.hint')}
          </Text>
        </View>
        <View style={styles.address} aria-live="polite">
          <RouteMark kind={field} />
          {/* One line only: a change of the sheet's height would move the pin on the map. */}
          <Text
            weight="medium"
            color={address ? 'text' : 'textSecondary'}
            numberOfLines={1}
            style={styles.addressText}
          >
            {address?.address ?? t('pickOnMap.searching')}
          </Text>
        </View>
      </Sheet>
    </MapScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  address: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  addressText: { flex: 1 },
}));
