import { act, fireEvent, screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import type { DriverOrder, Shift } from '@/api/generated';
import { dispatchSocketEvent } from '@/api/socket';
import { DriverNavigator } from '@/navigation/DriverNavigator';

import { buildDriverOrder, buildShift, DRIVER_POSITION, driverUser } from './driverData';
import { mockDevicePosition } from './location';
import { renderScreen } from './renderScreen';
import { apiUrl, mockGet, server } from './server';

// Each function needs `jest.mock('expo-location')` in the test file.

/** Sets what `GET /driver/shift` returns. */
export function mockShift(overrides: Partial<Shift> = {}) {
  mockGet('/driver/shift', buildShift(overrides));
}

/** Changes the shift on the server, and announces it on the socket. */
export function publishShift(overrides: Partial<Shift> = {}) {
  mockShift(overrides);
  act(() => dispatchSocketEvent({ type: 'shift_changed' }));
}

export function mockPastOrders(items: DriverOrder[]) {
  mockGet('/driver/orders', { items, nextCursor: null });
}

/** Allows location, and answers the requests that are not the subject of a test. */
export function prepareDriverApp() {
  mockDevicePosition(DRIVER_POSITION);
  mockGet('/cities', []);
  mockGet('/driver/figures', []);
  mockPastOrders([]);
  mockShift();
}

/** Applies `PUT /driver/duty` to the shift; returns the collected request bodies. */
export function mockDutyChanges() {
  const bodies: unknown[] = [];
  server.use(
    http.put(apiUrl('/driver/duty'), async ({ request }) => {
      const body = await request.json();
      bodies.push(body);
      mockShift({ onDuty: body.onDuty });
      return HttpResponse.json(buildShift({ onDuty: body.onDuty }));
    }),
  );
  return bodies;
}

export function renderDriverApp(screenName = 'DriverHome') {
  const params = { screen: screenName, initial: screenName === 'DriverHome' };
  return renderScreen(DriverNavigator, { user: driverUser, params });
}

export async function renderOrder(overrides: Partial<DriverOrder> = {}) {
  mockShift({ activeOrder: buildDriverOrder(overrides) });
  renderDriverApp();
  await screen.findByText('On duty');
}

/** Presses the button once it exists and is enabled. */
export async function pressWhenEnabled(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}
