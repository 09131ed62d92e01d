import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { AppState, Linking } from 'react-native';
import { mapCommands } from 'react-native-maps';

import { POSITION_TIMEOUT_MS } from '@/location/devicePosition';
import { useOrderDraftStore } from '@/stores/orderDraft';
import { AIRPORT, BELLECOUR, getDraft, PART_DIEU, SAVED_HOME } from '@/testing/addresses';
import { deferDevicePosition, denyLocation, mockDevicePosition } from '@/testing/location';
import { mockError, mockGet } from '@/testing/server';

import { renderHome, setUpHome } from './testing/renderHome';

jest.mock('expo-location');

beforeEach(setUpHome);
afterEach(() => jest.useRealTimers());

async function returnToForeground() {
  await act(async () => {
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active'));
  });
}

describe('allowed', () => {
  test('centres the map on the reverse-geocoded pickup', async () => {
    renderHome();
    await screen.findByText(BELLECOUR.address);

    fireEvent(screen.getByTestId('map'), 'mapReady');

    expect(mapCommands.animateToRegion.mock.lastCall[0]).toMatchObject({
      latitude: BELLECOUR.lat,
      longitude: BELLECOUR.lon,
    });
  });

  test('names the pickup after its coordinates when geocoding fails', async () => {
    mockError('get', '/geo/reverse', 503, 'geocoding_unavailable');

    renderHome();

    expect(await screen.findByText('Point on the map (45.7578, 4.8320)')).toBeOnTheScreen();
  });
});

describe('approximate', () => {
  test('asks to confirm the pin instead of prefilling the pickup', async () => {
    mockDevicePosition(BELLECOUR, 2000);
    const { navigation } = renderHome();

    fireEvent.press(await screen.findByRole('button', { name: 'Confirm on the map' }));

    expect(navigation.getCurrentRoute().name).toBe('PickOnMap');
    expect(getDraft().pickup).toBeNull();
  });
});

describe('denied', () => {
  beforeEach(denyLocation);

  test('offers the city picker', async () => {
    const { navigation } = renderHome();

    fireEvent.press(await screen.findByRole('button', { name: 'Choose a city' }));

    expect(navigation.getCurrentRoute().name).toBe('CityPicker');
  });

  test('links to the settings', async () => {
    renderHome();

    fireEvent.press(await screen.findByRole('button', { name: 'Settings' }));

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('shows no position on the map', async () => {
    renderHome();

    await screen.findByText('Location is off');

    expect(screen.queryByTestId(/^(user|pickup)-marker$/)).toBeNull();
  });

  test('asks for the pickup of a ride to a saved address', async () => {
    mockGet('/me/addresses', [SAVED_HOME]);
    const { navigation } = renderHome();

    fireEvent.press(await screen.findByText(SAVED_HOME.address));

    expect(navigation.getCurrentRoute().params).toEqual({
      field: 'pickup',
      continuesToOrder: true,
    });
  });

  test('does not ask again on returning to the foreground', async () => {
    renderHome();
    await screen.findByText('Location is off');

    await returnToForeground();

    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('locates the customer who returns from the settings with the permission', async () => {
    renderHome();
    await screen.findByText('Location is off');
    mockDevicePosition(BELLECOUR);

    await returnToForeground();

    expect(await screen.findByText(BELLECOUR.address)).toBeOnTheScreen();
  });
});

describe('slow', () => {
  test('offers address entry after 8 s', async () => {
    jest.useFakeTimers();
    deferDevicePosition();
    renderHome();
    await screen.findByText('Finding your position…');

    await act(() => jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS));

    expect(screen.getByText('Position not found')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Type an address' })).toBeOnTheScreen();
  });

  test('never overwrites an edited pickup with a late fix', async () => {
    const deliverFix = deferDevicePosition();
    renderHome();
    act(() => useOrderDraftStore.getState().setAddress('pickup', PART_DIEU));

    deliverFix(BELLECOUR);
    await waitFor(() => expect(useOrderDraftStore.getState().deviceAddress).toEqual(BELLECOUR));

    expect(getDraft().pickup).toEqual(PART_DIEU);
  });
});

test('names the nearest city outside the service area', async () => {
  mockDevicePosition(AIRPORT);

  renderHome();

  expect(await screen.findByText('Nearest service area: Lyon.')).toBeOnTheScreen();
  expect(getDraft().pickup).toBeNull();
});

test('maps every served city far from the nearest one', async () => {
  mockDevicePosition({ lat: 40.7, lon: -74 });

  renderHome();

  await screen.findByText('Nearest service area: Brest.');
  expect(screen.getAllByTestId('city-marker')).toHaveLength(33);
});

test('offers to turn location services on for the first request only', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockRejectedValue(new Error('Services are off'));
  renderHome();
  await screen.findByRole('button', { name: 'Type an address' });

  await returnToForeground();

  expect(jest.mocked(Location.getCurrentPositionAsync).mock.calls).toMatchObject([
    [{ mayShowUserSettingsDialog: true }],
    [{ mayShowUserSettingsDialog: false }],
  ]);
});
