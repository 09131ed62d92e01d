import { act, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import bundledCities from '@/api/generated/cities.json';
import { useDriverPositionStore } from '@/stores/driverPosition';
import { useSessionStore } from '@/stores/session';
import {
  mockDutyChanges,
  mockShift,
  prepareDriverApp,
  pressWhenEnabled,
  renderDriverApp,
  renderOrder,
} from '@/testing/driverApp';
import { DRIVER_POSITION } from '@/testing/driverData';
import { denyLocation, mockLocationPermission } from '@/testing/location';
import { mockError, mockGet, mockNetworkError, mockRequest } from '@/testing/server';

jest.mock('expo-location');

beforeEach(() => {
  prepareDriverApp();
  jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(false);
});

describe('loading', () => {
  test('shows a skeleton, then today’s figures', async () => {
    renderDriverApp();
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Takings, €52.30')).toBeOnTheScreen();
    expect(screen.getByLabelText('Orders, 4')).toBeOnTheScreen();
  });

  test('offers a retry after a failure', async () => {
    mockError('get', '/driver/shift', 500, 'internal_error');
    renderDriverApp();
    await screen.findByText('Try again');
    mockShift();
    await pressWhenEnabled('Try again');
    expect(await screen.findByText('Waiting for an order')).toBeOnTheScreen();
  });

  test('draws no marker while the position is unknown', async () => {
    renderDriverApp();
    await screen.findByText('On duty');
    expect(screen.queryByTestId('vehicle-marker')).toBeNull();
  });
});

describe('off duty', () => {
  beforeEach(() => mockShift({ onDuty: false }));

  test('goes on duty with the position, and starts tracking', async () => {
    const changes = mockDutyChanges();
    renderDriverApp();

    await pressWhenEnabled('Go on duty');

    await waitFor(() => expect(Location.startLocationUpdatesAsync).toHaveBeenCalled());
    expect(changes).toEqual([{ onDuty: true, ...DRIVER_POSITION }]);
  });

  test('explains before it asks for a permission', async () => {
    jest
      .mocked(Location.getForegroundPermissionsAsync)
      .mockResolvedValueOnce({ granted: false, canAskAgain: true });
    mockDutyChanges();
    renderDriverApp();

    await pressWhenEnabled('Go on duty');
    await screen.findByText('Before you go on duty');
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    await pressWhenEnabled('Continue');

    await screen.findByText('On duty');
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalled();
  });

  test('stays off duty, with the reason, when there is no fix', async () => {
    jest.mocked(Location.getCurrentPositionAsync).mockRejectedValue(new Error('No fix'));
    const changes = mockDutyChanges();
    renderDriverApp();

    await pressWhenEnabled('Go on duty');

    expect(await screen.findByText(/Your position could not be found/)).toBeOnTheScreen();
    expect(changes).toEqual([]);
    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test('leads to the settings when location is denied', async () => {
    denyLocation();
    renderDriverApp();
    await pressWhenEnabled('Go on duty');
    await pressWhenEnabled('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('stays off duty when the server does not answer', async () => {
    mockNetworkError('put', '/driver/duty');
    renderDriverApp();
    await pressWhenEnabled('Go on duty');
    expect(await screen.findByText(/The server is not responding/)).toBeOnTheScreen();
    expect(screen.getByText('Off duty')).toBeOnTheScreen();
  });
});

describe('on duty', () => {
  test('resumes tracking after a restart', async () => {
    renderDriverApp();
    await waitFor(() => expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1));
  });

  test('stops tracking when going off duty', async () => {
    jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(true);
    mockDutyChanges();
    renderDriverApp();
    await pressWhenEnabled('Go off duty');
    await waitFor(() => expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled());
  });

  test('warns when the location permission was revoked', async () => {
    denyLocation();
    renderDriverApp();
    expect(await screen.findByText(/not being shared: allow location/)).toBeOnTheScreen();
  });

  test('warns when the location is approximate', async () => {
    mockLocationPermission({ granted: true, android: { accuracy: 'coarse' } });
    renderDriverApp();
    expect(await screen.findByText(/Your position is approximate/)).toBeOnTheScreen();
  });

  test('warns when notifications are denied', async () => {
    jest.mocked(Notifications.getPermissionsAsync).mockResolvedValueOnce({ granted: false });
    renderDriverApp();
    expect(await screen.findByText(/will not ring when locked/)).toBeOnTheScreen();
  });

  test('warns outside the zone of the driver’s city', async () => {
    mockGet('/cities', bundledCities);
    renderDriverApp();
    await screen.findByText('On duty');
    act(() => useDriverPositionStore.setState({ position: { lat: 51.5, lon: -0.12 } }));
    expect(screen.getByText(/You are outside the Lyon area/)).toBeOnTheScreen();
  });

  test('warns when the last fix is over a minute old', async () => {
    renderDriverApp();
    await screen.findByText('On duty');
    act(() =>
      useDriverPositionStore.setState({ position: DRIVER_POSITION, fixTime: Date.now() - 61_000 }),
    );
    expect(screen.getByText(/GPS signal lost/)).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  async function pressSignOut() {
    await screen.findByText(/^(On|Off) duty$/);
    await pressWhenEnabled('Open the menu');
    await pressWhenEnabled('Sign out');
  }

  test('ends the duty and the tracking first', async () => {
    jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(true);
    const changes = mockDutyChanges();
    const revocations = mockRequest('post', '/auth/logout');
    renderDriverApp();

    await pressSignOut();
    await pressWhenEnabled('Go off duty and sign out');

    await waitFor(() => expect(revocations).toHaveLength(1));
    expect(changes).toEqual([{ onDuty: false }]);
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();
  });

  test('keeps the session when the duty cannot be ended', async () => {
    mockNetworkError('put', '/driver/duty');
    renderDriverApp();

    await pressSignOut();
    await pressWhenEnabled('Go off duty and sign out');

    expect(await screen.findByText(/could not be taken off duty/)).toBeOnTheScreen();
    expect(useSessionStore.getState().user).not.toBeNull();
  });

  test('works without a connection when off duty', async () => {
    mockShift({ onDuty: false });
    mockNetworkError('put', '/driver/duty');
    mockNetworkError('post', '/auth/logout');
    renderDriverApp();
    await pressSignOut();
    await waitFor(() => expect(useSessionStore.getState().user).toBeNull());
  });

  test('is refused during an order', async () => {
    await renderOrder();
    await pressSignOut();
    expect(await screen.findByText('Complete your order before you sign out.')).toBeOnTheScreen();
  });
});
