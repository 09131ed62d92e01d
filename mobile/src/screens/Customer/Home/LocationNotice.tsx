import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { useCustomerNavigation } from '@/navigation/types';
import { refreshDevicePosition } from '@/stores/devicePosition';
import type { AddressField } from '@/stores/orderDraft';

import { HomePrompt } from './HomePrompt';
import type { LocationStatus } from './usePickupPrefill';

interface LocationNoticeProps {
  status: Exclude<LocationStatus, 'allowed' | 'locating'>;
  /** The field that the device's position would have filled. */
  field: AddressField;
  cityName?: string;
}

/** Says why the customer's address is not prefilled, and how to provide it. */
export function LocationNotice({ status, field, cityName }: LocationNoticeProps) {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useCustomerNavigation();

  const chooseCity = { label: t('city.choose'), onPress: () => navigation.navigate('CityPicker') };
  const enterAddress = {
    label: t('location.enterAddress'),
    onPress: () => navigation.navigate('AddressSearch', { field }),
  };
  const confirmPin = {
    label: t('location.confirmPin'),
    onPress: () => navigation.navigate('PickOnMap', { field }),
  };
  const retry = { label: t('common:actions.retry'), onPress: () => void refreshDevicePosition() };
  // A web page cannot open the browser's settings.
  const enableLocation =
    Platform.OS === 'web'
      ? retry
      : { label: t('location.openSettings'), onPress: () => void Linking.openSettings() };

  const actions = {
    approximate: [confirmPin],
    denied: [cityName ? enterAddress : chooseCity, enableLocation],
    timedOut: [enterAddress, retry],
    unavailable: [enterAddress, retry],
    outsideServiceArea: [chooseCity],
  }[status];

  return (
    <HomePrompt
      icon={status === 'outsideServiceArea' ? 'map-marker-off-outline' : 'crosshairs-question'}
      title={t(`location.${status}.title`)}
      message={t(`location.${status}.message`, { cityName })}
      actions={actions}
    />
  );
}
