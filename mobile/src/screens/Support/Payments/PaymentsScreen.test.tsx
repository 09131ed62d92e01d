import { fireEvent, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { fillFields, pressButton } from '@/testing/forms';
import { renderScreen } from '@/testing/renderScreen';
import { mockError, mockGet, mockRequest } from '@/testing/server';
import { buildUser } from '@/testing/users';

import { buildBill } from '../testing/supportOrders';
import { PaymentsScreen } from './PaymentsScreen';

const bill = {
  ...buildBill({ status: 'flagged', failureCount: 4 }),
  customerName: 'Camille Roux',
  customerPhone: '+33465715521',
};

function renderPayments(params?: object) {
  const user = buildUser({ role: 'support' });
  return renderScreen(PaymentsScreen as ComponentType, { params, user, otherRoutes: ['Board'] });
}

beforeEach(() => mockGet('/support/bills', { items: [bill], nextCursor: null }));

it('shows the empty state', async () => {
  mockGet('/support/bills', { items: [], nextCursor: null });
  renderPayments();

  expect(await screen.findByText('No flagged payments')).toBeOnTheScreen();
});

it('shows a loading error', async () => {
  mockError('get', '/support/bills', 500, 'internal_error');
  renderPayments();

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('opens the order of a bill', async () => {
  const { navigation } = renderPayments();

  fireEvent.press(await screen.findByRole('button', { name: 'K7M-4QD' }));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Board',
    params: { orderId: 'order-1' },
  });
});

it.each([
  [{ status: 'paid' }, '€11.10 charged for K7M-4QD.'],
  [{ failureCount: 5 }, /^Declined again/],
  [{ status: 'due' }, /^The payment service is not responding/],
])('reports the retry outcome %p', async (outcome, expectedMessage) => {
  mockRequest('post', '/support/bills/order-1/retry', { ...bill, ...outcome });
  renderPayments();

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('writes a flagged bill off with a reason', async () => {
  const bodies = mockRequest('post', '/support/bills/order-1/write-off', bill);
  renderPayments();
  fireEvent.press(await screen.findByRole('button', { name: 'Write off' }));
  mockGet('/support/bills', { items: [], nextCursor: null });

  fillFields({ Reason: 'Unreachable' });
  pressButton('Write off €11.10');

  await screen.findByText('No flagged payments');
  expect(bodies).toEqual([{ reason: 'Unreachable' }]);
});

it('labels a listed bill whose capture has had no result', async () => {
  mockGet('/support/bills', {
    items: [{ ...bill, status: 'due', failureCount: 0 }],
    nextCursor: null,
  });
  renderPayments();

  expect(await screen.findByText('Awaiting the payment provider')).toBeOnTheScreen();
});

it('offers no write-off while a bill is still being retried', async () => {
  mockGet('/support/bills', { items: [{ ...bill, status: 'due' }], nextCursor: null });
  renderPayments({ status: 'due' });

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByRole('button', { name: 'Write off' })).toBeNull();
});
