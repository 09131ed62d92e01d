import { act, screen } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { buildOrder, buildPosition, getInstant } from '@/testing/orders';
import { renderScreen } from '@/testing/renderScreen';
import { mockError, mockGet, mockNetworkError } from '@/testing/server';

import { TrackingLinkScreen } from './TrackingLinkScreen';

const PATH = '/tracking/token';

function renderLink() {
  renderScreen(TrackingLinkScreen, { user: null, params: { token: 'token' } });
}

async function openLink(overrides) {
  const { driver, ...order } = buildOrder({ type: 'child', ...overrides });
  mockGet(PATH, {
    position: order.isActive ? buildPosition() : null,
    ...order,
    driver: driver && { firstName: driver.firstName, vehicleLabel: driver.vehicleLabel },
  });
  renderLink();
  await screen.findByTestId('tracking-link');
}

test.each([
  ['Booking confirmed', { scheduledAt: getInstant(86_400) }],
  ['Finding a pedicab', {}],
  ['Karim is getting ready', { state: 'assigned' }],
  ['Karim is heading to the pickup', { state: 'driver_en_route' }],
  ['Karim is at the pickup', { state: 'arrived' }],
  ['The child is on the way', { state: 'in_progress' }],
  ['Parcel delivered', { type: 'delivery', state: 'completed' }],
])('shows the heading "%s"', async (name, overrides) => {
  await openLink(overrides);
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('shows the driver without a call button', async () => {
  await openLink({ state: 'in_progress' });
  expect(screen.getByTestId('driver-card')).toHaveTextContent('KarimCyclo 12');
  expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();
});

test('shows the hand-over code that the link includes', async () => {
  await openLink({ state: 'in_progress', handoverCode: '9158' });
  expect(screen.getByTestId('handover-code')).toHaveTextContent('9158');
});

test('adds the trip to the approach for the arrival time at the drop-off', async () => {
  const position = buildPosition({ serverTime: '2027-01-11T07:00:00Z', etaS: 180 });
  await openLink({ state: 'driver_en_route', position });
  expect(screen.getByText('Drop-off at about 08:17')).toBeOnTheScreen();
});

test('shows a delayed position without an arrival time', async () => {
  await openLink({ state: 'in_progress', position: buildPosition({ at: getInstant(-70) }) });
  expect(screen.getByText('Position delayed')).toBeOnTheScreen();
  expect(screen.queryByText(/^Drop-off at/)).toBeNull();
});

test('replaces the order when the link ends', async () => {
  await openLink({ state: 'in_progress' });
  mockError('get', PATH, 404, 'tracking_link_ended');
  await screen.findByText('This link is no longer active');
  expect(screen.queryByTestId('driver-card')).toBeNull();
});

test('keeps the order when a request fails', async () => {
  await openLink({ state: 'in_progress' });
  mockNetworkError('get', PATH);
  await act(() => queryClient.refetchQueries());
  expect(screen.getByTestId('driver-card')).toBeOnTheScreen();
});

test('shows a skeleton, then an error with a retry', async () => {
  mockError('get', PATH, 500, 'internal_error');
  renderLink();
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
