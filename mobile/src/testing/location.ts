import * as Location from 'expo-location';

import type { Coordinates } from '@/location/coordinates';

// Each function needs `jest.mock('expo-location')` in the test file.

export function mockLocationPermission(permission: object) {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(permission);
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(permission);
}

export function denyLocation() {
  mockLocationPermission({ status: 'denied', granted: false });
}

function buildFix({ lat, lon }: Coordinates, accuracy = 10) {
  return { coords: { latitude: lat, longitude: lon, accuracy } };
}

export function mockDevicePosition(position: Coordinates, accuracyM?: number) {
  mockLocationPermission({ status: 'granted', granted: true });
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(buildFix(position, accuracyM));
}

/** Leaves the position request pending; returns the function that delivers its fix. */
export function deferDevicePosition() {
  mockLocationPermission({ status: 'granted', granted: true });
  let resolveFix;
  const fix = new Promise((resolve) => (resolveFix = resolve));
  jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(fix);
  return (position: Coordinates) => resolveFix(buildFix(position));
}
