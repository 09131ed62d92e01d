import { screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { downloadAndShareFile } from '@/api/shareFile';
import { useOrderDraftStore } from '@/stores/orderDraft';
import { setOffline } from '@/testing/connectivity';
import { pressButton } from '@/testing/forms';
import { buildChildOrder, buildOrder, dropoff, pickup } from '@/testing/orders';
import { renderScreen } from '@/testing/renderScreen';
import { mockError, mockGet, mockNetworkError } from '@/testing/server';

import { OrderDetailScreen } from './OrderDetailScreen';
import { createOrderListOptions } from './orderQueries';

jest.mock('@/api/shareFile');

const paid = { state: 'completed', billStatus: 'paid', chargedCents: 1110 } as const;
const issuedAt = '2027-01-11T08:00:00Z';
const receipts = [
  { id: 'receipt-1', kind: 'receipt', number: 'R-1', issuedAt, totalCents: 1110 },
  { id: 'receipt-2', kind: 'credit_note', number: 'A-1', issuedAt, totalCents: 300 },
];

function renderDetail() {
  return renderScreen(OrderDetailScreen, {
    params: { orderId: 'order-1' },
    otherRoutes: ['OrderForm', 'Orders', 'Tracking'],
  });
}

async function openDetail(order) {
  mockGet('/orders/order-1', order);
  const rendered = renderDetail();
  await screen.findByTestId('payment-summary');
  return rendered;
}

beforeEach(() => mockGet('/orders/order-1/receipts', receipts));

test.each([
  ['a refunded charge', { ...paid, refundedCents: 300 }, /Amount charged€11\.10Refunded−€3\.00$/],
  [
    'a pending charge',
    { state: 'completed', billStatus: 'due' },
    /Total€11\.10The payment is being/,
  ],
  ['an open order', {}, /Total€11\.10Your card will be charged/],
  ['a free cancellation', { state: 'cancelled' }, /^You have not been charged\.$/],
  [
    'a cancellation fee',
    { state: 'cancelled', cancellationFeeCents: 300, chargedCents: 300 },
    /^Cancellation fee€3\.00Amount charged€3\.00$/,
  ],
])('summarizes the payment of %s', async (_name, overrides, expectedText) => {
  await openDetail(buildOrder(overrides));
  expect(screen.getByTestId('payment-summary')).toHaveTextContent(expectedText);
});

test('shows the cancellation reason', async () => {
  await openDetail(buildOrder({ state: 'cancelled', cancelReason: 'Flat tyre' }));
  expect(screen.getByText('Flat tyre')).toBeOnTheScreen();
});

test.each([
  ['receiver_name', 'Parcel handed to the caretaker, without a code.'],
  ['support', 'Support confirmed the hand-over.'],
])('keeps a hand-over by %s', async (method, expectedText) => {
  const handover = { method, at: issuedAt, receiverName: 'the caretaker' };
  await openDetail(buildOrder({ ...paid, type: 'delivery', handover }));
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [/Receipt R-1/, '/receipts/receipt-1/pdf', 'R-1.pdf'],
  [/Credit note A-1/, '/receipts/receipt-2/pdf', 'A-1.pdf'],
])('shares %s as a PDF', async (name, path, fileName) => {
  await openDetail(buildOrder(paid));
  await screen.findByText(name);
  pressButton(name);
  await waitFor(() =>
    expect(downloadAndShareFile).toHaveBeenCalledWith({
      path,
      fileName,
      mimeType: 'application/pdf',
    }),
  );
});

test('reports a failed download', async () => {
  jest.mocked(downloadAndShareFile).mockRejectedValueOnce(new Error('The disk is full'));
  await openDetail(buildOrder(paid));
  await screen.findByText('Receipt R-1');
  pressButton(/Receipt R-1/);
  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
});

test('reports receipts that could not be loaded', async () => {
  mockError('get', '/orders/order-1/receipts', 500, 'internal_error');
  await openDetail(buildOrder(paid));
  expect(await screen.findByText('The receipts could not be loaded.')).toBeOnTheScreen();
});

test('copies the order to the draft to order again', async () => {
  await openDetail(buildChildOrder(paid));
  pressButton('Order again');
  expect(useOrderDraftStore.getState().draft).toMatchObject({
    type: 'child',
    childName: 'Léa',
    pickup,
    dropoff,
  });
});

test('leads an open order to tracking', async () => {
  const { navigation } = await openDetail(buildOrder());
  pressButton('Track the order');
  expect(navigation.getCurrentRoute()?.name).toBe('Tracking');
});

test('shows the list’s summary offline for an order that was never opened', async () => {
  queryClient.setQueryData(createOrderListOptions('past').queryKey, {
    pages: [{ items: [buildOrder(paid)], nextCursor: null }],
    pageParams: [null],
  });
  mockNetworkError('get', '/orders/order-1');
  setOffline();
  renderDetail();
  await screen.findByText('You are offline. Check your connection.');
  expect(screen.getByText(dropoff.address)).toBeOnTheScreen();
});

test('leads to the history when the order does not exist', async () => {
  mockError('get', '/orders/order-1', 404, 'not_found');
  const { navigation } = renderDetail();

  await screen.findByText('Order not found');
  pressButton('See my orders');

  expect(navigation.getCurrentRoute()?.name).toBe('Orders');
});
