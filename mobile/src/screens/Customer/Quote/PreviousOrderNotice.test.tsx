import { screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { setUnansweredConfirmation } from '@/stores/unansweredConfirmation';
import { pressButton } from '@/testing/forms';
import { buildOrder, buildQuote, setDraft } from '@/testing/orders';
import { renderScreen } from '@/testing/renderScreen';
import { mockError, mockGet, mockNetworkError, mockRequest } from '@/testing/server';

import { QuoteScreen } from './QuoteScreen';

const CONFIRM_LABEL = 'Confirm order and pay €11.10';
const UNKNOWN_MESSAGE = /previous order may still go through/;
const CONFIRMED_MESSAGE = /previous order, .+, went through/;

async function openQuote(id, upcomingOrders = []) {
  mockRequest('post', '/quotes', buildQuote({ id }));
  mockGet('/orders', { items: upcomingOrders, nextCursor: null });
  setDraft({});
  const rendered = renderScreen(QuoteScreen, { previousRoute: 'Home', otherRoutes: ['Tracking'] });
  await screen.findByTestId('quote-total');
  return rendered;
}

async function failConfirmation(expectedMessage) {
  await openQuote('quote-1');
  pressButton(CONFIRM_LABEL);
  await screen.findByText(expectedMessage);
  screen.unmount();
  queryClient.clear();
}

function recordConfirmation({ ageMs = 0, scheduledAt = null } = {}) {
  const sentAt = Date.now() - ageMs;
  setUnansweredConfirmation({
    quoteId: 'quote-1',
    firstSentAt: sentAt,
    lastSentAt: sentAt,
    scheduledAt,
    totalCents: 1110,
  });
}

function buildOrderAt(offsetMs, overrides = {}) {
  return buildOrder({ serviceAt: new Date(Date.now() + offsetMs).toISOString(), ...overrides });
}

test('leads from the next quote to the order that an unanswered confirmation created', async () => {
  mockNetworkError('post', '/orders');
  await failConfirmation(/you will only pay once/);

  const { navigation } = await openQuote('quote-2', [buildOrderAt(0)]);
  await screen.findByText(CONFIRMED_MESSAGE);
  pressButton('See that order');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Tracking',
    params: { orderId: 'order-1' },
  });
});

test('gives no warning after a declined confirmation', async () => {
  mockError('post', '/orders', 402, 'card_declined');
  await failConfirmation('Update your card');

  await openQuote('quote-2');

  expect(screen.queryByText(UNKNOWN_MESSAGE)).toBeNull();
});

test('identifies a scheduled order by its pickup time', async () => {
  const order = buildOrderAt(86_400_000);
  recordConfirmation({ scheduledAt: order.serviceAt });

  await openQuote('quote-2', [{ ...order, scheduledAt: order.serviceAt }]);

  expect(await screen.findByText(CONFIRMED_MESSAGE)).toBeOnTheScreen();
});

test('warns while the server may still create the order', async () => {
  recordConfirmation();

  await openQuote('quote-2');

  expect(screen.getByText(UNKNOWN_MESSAGE)).toBeOnTheScreen();
});

test('removes the warning when only an earlier order exists after the deadline', async () => {
  recordConfirmation({ ageMs: 180_000 });

  await openQuote('quote-2', [buildOrderAt(-300_000)]);

  await waitFor(() => expect(screen.queryByText(/previous order/)).toBeNull());
});
