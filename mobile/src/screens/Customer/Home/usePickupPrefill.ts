import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

import { findCityAt, useCities } from '@/location/cities';
import { type DevicePosition, hasLocationPermission } from '@/location/devicePosition';
import { refreshDevicePosition, useDevicePositionStore } from '@/stores/devicePosition';
import { useOrderDraftStore } from '@/stores/orderDraft';

import { useAddressAt } from '../Addresses/useAddressAt';

export type LocationStatus = DevicePosition['status'] | 'locating' | 'outsideServiceArea';

/**
 * Only the first request may show a system dialog: on Android, closing one makes the app active
 * again, which would show it again.
 */
async function updateDevicePosition(): Promise<void> {
  const isFirstRequest = useDevicePositionStore.getState().result === null;
  if (isFirstRequest || (await hasLocationPermission())) {
    await refreshDevicePosition({ mayShowSettingsDialog: isFirstRequest });
  }
}

/** Locates the device whenever Home is displayed, and prefills the draft with its address. */
export function usePickupPrefill(): LocationStatus {
  const cities = useCities();
  const isFocused = useIsFocused();
  const { result, isLocating } = useDevicePositionStore();
  const isOutside = result?.position !== undefined && !findCityAt(cities, result.position);
  const isUsable = result?.status === 'allowed' && !isOutside;
  const address = useAddressAt(isUsable ? result.position : null);

  useFocusEffect(
    useCallback(() => {
      void updateDevicePosition();
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void updateDevicePosition();
      });
      return () => subscription.remove();
    }, []),
  );

  useEffect(() => {
    const { deviceAddress, setDeviceAddress } = useOrderDraftStore.getState();
    // Under another screen, a new fix must not move the pickup of the order being placed.
    if (address && (isFocused || deviceAddress === null)) setDeviceAddress(address);
  }, [address, isFocused]);

  const isPositionLost = result !== null && !isUsable;
  useEffect(() => {
    if (isPositionLost && isFocused) useOrderDraftStore.getState().clearDeviceAddress();
  }, [isPositionLost, isFocused]);

  if (!result || (isLocating && !result.position) || (isUsable && !address)) return 'locating';
  return isOutside ? 'outsideServiceArea' : result.status;
}
