import * as Location from 'expo-location';

import type { Coordinates } from './coordinates';

export type DevicePosition =
  | { status: 'allowed' | 'approximate'; position: Coordinates }
  | { status: 'denied' | 'timedOut' | 'unavailable'; position?: undefined };

export const POSITION_TIMEOUT_MS = 8000;

/** A fix with a larger error radius cannot identify a building. */
const MAX_PRECISE_ACCURACY_M = 150;

// The web implementation forwards `maximumAge` to the browser, and otherwise accepts a fix of any age.
const POSITION_OPTIONS = { accuracy: Location.Accuracy.High, maximumAge: 0 };

/** Android pauses the app for every request, and asks again if only `coarse` was granted. */
async function ensurePermission(): Promise<Location.LocationPermissionResponse> {
  const permission = await Location.getForegroundPermissionsAsync();
  return permission.granted ? permission : Location.requestForegroundPermissionsAsync();
}

async function readPosition(
  permission: Location.LocationPermissionResponse,
  mayShowUserSettingsDialog: boolean,
): Promise<DevicePosition> {
  const options = { ...POSITION_OPTIONS, mayShowUserSettingsDialog };
  const { coords } = await Location.getCurrentPositionAsync(options);
  const isApproximate =
    permission.ios?.accuracy === 'reduced' ||
    permission.android?.accuracy === 'coarse' ||
    (coords.accuracy ?? 0) > MAX_PRECISE_ACCURACY_M;
  return {
    status: isApproximate ? 'approximate' : 'allowed',
    position: { lat: coords.latitude, lon: coords.longitude },
  };
}

/**
 * Requests the foreground permission, then one fix. Never rejects. The timeout starts after the
 * permission dialog closes, and a fix that arrives after it is discarded. With
 * `mayShowSettingsDialog`, Android offers to turn location services on.
 */
export async function requestDevicePosition({
  mayShowSettingsDialog = true,
} = {}): Promise<DevicePosition> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const permission = await ensurePermission();
    if (permission.status !== 'granted') return { status: 'denied' };
    const timeout = new Promise<DevicePosition>((resolve) => {
      timer = setTimeout(() => resolve({ status: 'timedOut' }), POSITION_TIMEOUT_MS);
    });
    return await Promise.race([readPosition(permission, mayShowSettingsDialog), timeout]);
  } catch {
    // expo-location rejects when location services are off or the provider has no fix.
    return { status: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}

/** Reads the foreground permission without showing a dialog. */
export async function hasLocationPermission(): Promise<boolean> {
  return (await Location.getForegroundPermissionsAsync()).granted;
}
