import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { queryClient, refetchActiveQueries } from '@/api/queryClient';
import { useToastStore } from '@/components/Toast';
import { useOrderDraftStore } from '@/stores/orderDraft';
import { pressButton } from '@/testing/forms';
import { buildChildOrder, buildOrder, driver, dropoff, getInstant, pickup } from '@/testing/orders';
import { mockError, mockGet, mockNetworkError, testConfig } from '@/testing/server';
import { openTracking, publishOrder, renderTrackingScreen } from '@/testing/tracking';
import { triggerHaptic } from '@/utils/haptics';

jest.mock('@/utils/haptics');

const tomorrow = { scheduledAt: getInstant(86_400), dispatchAt: getInstant(84_600) };

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
});

test.each([
  ['Finding a pedicab', buildOrder()],
  ['Booking confirmed', buildOrder(tomorrow)],
  ['Update your card', buildOrder({ needsCardUpdate: true })],
  ['Karim is getting ready', buildOrder({ state: 'assigned' })],
  ['Karim is on the way', buildOrder({ state: 'driver_en_route' })],
  ['Karim is here', buildOrder({ state: 'arrived' })],
  ['On the road', buildOrder({ state: 'in_progress' })],
  ['Léa is on the way', buildChildOrder({ state: 'in_progress' })],
  ['Parcel on the way', buildOrder({ type: 'pickup', state: 'in_progress' })],
  ['Tour in progress', buildOrder({ type: 'tour', dropoff: null, state: 'in_progress' })],
  ['Ride completed', buildOrder({ state: 'completed' })],
  ['Order cancelled', buildOrder({ state: 'cancelled' })],
  ['No driver available', buildOrder({ state: 'no_driver' })],
])('shows the heading "%s"', async (name, order) => {
  await openTracking(order);
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('shows a skeleton, then an error with a retry', async () => {
  mockError('get', '/orders/order-1', 500, 'internal_error');
  renderTrackingScreen();
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('keeps the order when a request fails and refetches it on reconnection', async () => {
  await openTracking(buildOrder());
  mockNetworkError('get', '/orders/order-1');
  await act(() => queryClient.refetchQueries());
  expect(screen.getByText('Finding a pedicab')).toBeOnTheScreen();
  mockGet('/orders/order-1', buildOrder({ state: 'assigned' }));
  act(refetchActiveQueries);
  expect(await screen.findByText('Karim is getting ready')).toBeOnTheScreen();
});

test('polls the order when no socket event arrives', async () => {
  await openTracking(buildOrder());
  mockGet('/orders/order-1', buildOrder({ state: 'assigned' }));
  expect(await screen.findByText('Karim is getting ready')).toBeOnTheScreen();
});

test('signals the driver’s arrival with a haptic and no toast', async () => {
  await openTracking(buildOrder({ state: 'driver_en_route' }));
  publishOrder(buildOrder({ state: 'arrived' }));
  await screen.findByText('Karim is here');
  expect(jest.mocked(triggerHaptic).mock.calls).toEqual([['success']]);
  expect(useToastStore.getState().toast).toBeNull();
});

test('calls the driver', async () => {
  await openTracking(buildOrder({ state: 'assigned' }));
  pressButton('Call Karim');
  expect(Linking.openURL).toHaveBeenCalledWith(`tel:${driver.phone}`);
});

test('calls support', async () => {
  await openTracking(buildOrder());
  await waitFor(() => expect(screen.getByRole('button', { name: 'Call support' })).toBeEnabled());
  pressButton('Call support');
  expect(Linking.openURL).toHaveBeenCalledWith(`tel:${testConfig.supportPhone}`);
});

test.each([
  [0, 'Cancelling is free for now.'],
  [300, 'Cancelling now costs €3.00.'],
  [null, /can only be cancelled if something goes wrong/],
])('explains a cancellation fee of %s with the reference', async (cancellationFeeCents, text) => {
  await openTracking(buildOrder({ state: 'driver_en_route', cancellationFeeCents }));
  pressButton('Cancel or change');
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getAllByText('K7M-4QD')).toHaveLength(2);
});

test.each([
  ['a ride before pickup', buildOrder({ state: 'arrived' }), ['0472']],
  ['a ride in progress', buildOrder({ state: 'in_progress' }), []],
  ['a Pickup in progress', buildOrder({ type: 'pickup', state: 'in_progress' }), ['0472']],
  ['an escort before pickup', buildChildOrder({ state: 'arrived' }), ['0472', '9158']],
  ['an escort in progress', buildChildOrder({ state: 'in_progress' }), ['9158']],
  ['a completed escort', buildChildOrder({ state: 'completed' }), []],
])('shows the codes still needed for %s', async (_name, order, expectedCodes) => {
  await openTracking(order);
  const codes = screen.queryAllByTestId(/-code$/);
  expect(codes).toHaveLength(expectedCodes.length);
  codes.forEach((code, index) => expect(code).toHaveTextContent(expectedCodes[index]));
});

test('tells when and how the hand-over happened', async () => {
  await openTracking(buildChildOrder({ state: 'in_progress' }));
  const handover = { method: 'code', at: '2027-01-11T07:24:00Z', receiverName: null } as const;
  publishOrder(buildChildOrder({ state: 'completed', handover }));
  expect(await screen.findByText('Handed over at 08:24')).toBeOnTheScreen();
  expect(screen.getByText('The driver checked the hand-over code.')).toBeOnTheScreen();
});

test('shows the reason and the fee of a cancellation', async () => {
  await openTracking(
    buildOrder({ state: 'cancelled', cancelReason: 'Asked by phone', cancellationFeeCents: 300 }),
  );
  expect(screen.getByText('Asked by phone')).toBeOnTheScreen();
  expect(screen.getByText('Cancellation fee: €3.00')).toBeOnTheScreen();
});

test('orders again with the stored coordinates after no_driver', async () => {
  const { navigation } = await openTracking(buildOrder({ state: 'no_driver' }));
  pressButton('Order again');
  expect(navigation.getCurrentRoute()?.name).toBe('OrderForm');
  expect(useOrderDraftStore.getState().draft).toMatchObject({ pickup, dropoff });
});

test.each(['requested', 'completed'] as const)(
  'leads a %s order with a declined card to the card screen',
  async (state) => {
    const { navigation } = await openTracking(buildOrder({ state, needsCardUpdate: true }));
    pressButton('Use another card');
    expect(navigation.getCurrentRoute()?.name).toBe('Card');
  },
);

test('hides the driver an hour after completion', async () => {
  await openTracking(buildOrder({ state: 'completed', endedAt: getInstant(-3601) }));
  expect(screen.queryByTestId('driver-card')).toBeNull();
});
