import { screen } from '@testing-library/react-native';

import { listOrdersQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';
import { buildChildOrder, buildOrder, buildPosition, driver, getInstant } from '@/testing/orders';
import { renderWithProviders } from '@/testing/renderScreen';
import { publishOrder } from '@/testing/tracking';

import { getCachedOrder, getOrderKey } from '../Orders/orderQueries';
import { describeOrderChange } from './describeOrderChange';
import { useOrderUpdates } from './useOrderUpdates';

const POSITION_KEY = ['driverPosition', { orderId: 'order-1', driverId: driver.id }];

function OtherScreen() {
  useOrderUpdates();
  return null;
}

function startWithCachedOrder(order, ageS = 0) {
  queryClient.setQueryData(getOrderKey(order.id), order, { updatedAt: Date.now() - ageS * 1000 });
  queryClient.setQueryData(POSITION_KEY, buildPosition());
  renderWithProviders(<OtherScreen />);
}

test.each([
  ['Order K7M-4QD · Karim is here', buildChildOrder({ state: 'arrived' })],
  ['Order K7M-4QD · Léa has arrived', buildChildOrder({ state: 'completed' })],
  ['Order K7M-4QD · No driver available', buildChildOrder({ state: 'no_driver' })],
  ['Order K7M-4QD · Update your card', buildChildOrder({ needsCardUpdate: true })],
  ['Order K7M-4QD has been changed.', buildChildOrder({ totalCents: 1500 })],
  ['A refund was made for order K7M-4QD.', buildChildOrder({ refundedCents: 300 })],
])('shows the toast "%s"', async (message, order) => {
  startWithCachedOrder(buildChildOrder());
  publishOrder(order);
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('tells when and how a hand-over happened', () => {
  const handover = { method: 'code', at: '2027-01-11T07:24:00Z', receiverName: null } as const;
  const change = describeOrderChange(
    buildChildOrder(),
    buildChildOrder({ state: 'completed', handover }),
  );
  expect(change?.message).toContain('Handed over at 08:24. The driver checked the hand-over code.');
});

test('describes no change when a completed order is charged', () => {
  const order = buildOrder({ state: 'completed' });
  expect(describeOrderChange(order, { ...order, chargedCents: 1110 })).toBeNull();
});

test('keeps the driver and the position of an active order', () => {
  startWithCachedOrder(buildOrder({ state: 'arrived' }));
  expect(getCachedOrder('order-1')?.driver).toEqual(driver);
  expect(queryClient.getQueryData(POSITION_KEY)).toBeDefined();
});

test.each([
  ['completed over an hour ago', buildOrder({ state: 'completed', endedAt: getInstant(-3601) }), 0],
  ['last fetched over an hour ago', buildOrder({ state: 'in_progress' }), 3601],
])('purges the cached driver and position of an order %s', (_name, order, ageS) => {
  startWithCachedOrder(order, ageS);
  expect(getCachedOrder('order-1')?.driver).toBeNull();
  expect(queryClient.getQueryData(POSITION_KEY)).toBeUndefined();
});

test('keeps no driver in a cached list', () => {
  renderWithProviders(<OtherScreen />);
  const listKey = listOrdersQueryKey({ query: { scope: 'upcoming', limit: 1 } });
  queryClient.setQueryData(listKey, { items: [buildOrder({ state: 'assigned' })] });
  expect(queryClient.getQueryData(listKey)).toMatchObject({ items: [{ driver: null }] });
});
