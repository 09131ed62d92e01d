import * as Location from 'expo-location';

import {
  deferDevicePosition,
  denyLocation,
  mockDevicePosition,
  mockLocationPermission,
} from '@/testing/location';

import { requestDevicePosition } from './devicePosition';

jest.mock('expo-location');

const position = { lat: 45.7578, lon: 4.832 };

afterEach(() => jest.useRealTimers());

test('returns a precise fix as allowed', async () => {
  mockDevicePosition(position);

  expect(await requestDevicePosition()).toEqual({ status: 'allowed', position });
});

test.each([{ ios: { accuracy: 'reduced' } }, { android: { accuracy: 'coarse' } }])(
  'returns approximate under the permission %j',
  async (details) => {
    mockDevicePosition(position);
    mockLocationPermission({ status: 'granted', granted: true, ...details });

    expect(await requestDevicePosition()).toEqual({ status: 'approximate', position });
  },
);

test('returns approximate for a fix with a large error radius', async () => {
  mockDevicePosition(position, 2000);

  expect(await requestDevicePosition()).toEqual({ status: 'approximate', position });
});

test('returns no position when the permission is denied', async () => {
  denyLocation();

  expect(await requestDevicePosition()).toEqual({ status: 'denied' });
});

test('returns no position when location services are off', async () => {
  mockDevicePosition(position);
  jest.mocked(Location.getCurrentPositionAsync).mockRejectedValue(new Error('Services are off'));

  expect(await requestDevicePosition()).toEqual({ status: 'unavailable' });
});

test('times out when the request hangs for 8 s', async () => {
  jest.useFakeTimers();
  deferDevicePosition();

  const request = requestDevicePosition();
  await jest.advanceTimersByTimeAsync(8000);

  expect(await request).toEqual({ status: 'timedOut' });
});

test('does not request a permission that is already granted', async () => {
  mockDevicePosition(position);

  await requestDevicePosition();

  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('requests a permission that is not granted yet', async () => {
  mockDevicePosition(position);
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await requestDevicePosition()).toEqual({ status: 'allowed', position });
});
