import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { refetchActiveQueries } from '@/api/queryClient';
import { useOrderDraftStore } from '@/stores/orderDraft';
import { setOffline } from '@/testing/connectivity';
import { fillFields, pressButton } from '@/testing/forms';
import { buildOrder, buildQuote, setDraft } from '@/testing/orders';
import { renderScreen } from '@/testing/renderScreen';
import { apiUrl, mockError, mockNetworkError, mockRequest, server } from '@/testing/server';
import { buildUser } from '@/testing/users';

import { QuoteScreen } from './QuoteScreen';

const CONFIRM_LABEL = 'Confirm order and pay €11.10';
const RENEWED_MESSAGE = 'The price has been updated. Check it before you confirm.';

const discountedQuote = buildQuote({
  id: 'quote-2',
  lines: [...buildQuote().lines, { kind: 'discount', amountCents: -222 }],
  discount: { code: 'BIENVENUE', percentOff: 20, amountOffCents: null },
  discountCents: 222,
  totalCents: 888,
});

function renderQuote({ draft = {}, user = buildUser() } = {}) {
  setDraft(draft);
  return renderScreen(QuoteScreen, {
    user,
    previousRoute: 'Home',
    otherRoutes: ['OrderForm', 'Tracking', 'Card'],
  });
}

async function openQuote(quote = buildQuote(), options = {}) {
  mockRequest('post', '/quotes', quote);
  const rendered = renderQuote(options);
  await screen.findByTestId('quote-total');
  return rendered;
}

function submitCode(code) {
  pressButton('Add a code');
  fillFields({ 'Discount code': code });
  fireEvent(screen.getByLabelText('Discount code'), 'submitEditing');
}

function passQuoteExpiry() {
  const expiredTime = Date.now() + 601_000;
  jest.spyOn(Date, 'now').mockReturnValue(expiredTime);
}

afterEach(() => jest.restoreAllMocks());

test('shows a skeleton, then the itemised price, the card and the countdown', async () => {
  mockRequest('post', '/quotes', buildQuote());
  renderQuote();
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(await screen.findByText('3.2 km · 14 min · 1 passenger')).toBeOnTheScreen();
  for (const text of [
    '€3.00',
    '€4.80',
    '€2.80',
    '€0.50',
    'Visa •••• 4242',
    /^Price held for \d+:\d\d$/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('exposes the total and the confirm button as separate accessibility elements', async () => {
  await openQuote();
  const elements = [
    screen.getByRole('status', { name: 'Total, €11.10' }),
    screen.getByRole('button', { name: CONFIRM_LABEL }),
  ];
  const groups = screen.root.findAll(
    (node) => typeof node.type === 'string' && node.props.accessible,
  );
  for (const element of elements) {
    expect(groups.filter((group) => group.findAll((node) => node === element).length)).toHaveLength(
      1,
    );
  }
});

test('opens tracking and clears the draft after confirmation', async () => {
  const { navigation } = await openQuote();
  const confirmations = mockRequest('post', '/orders', buildOrder());
  pressButton(CONFIRM_LABEL);
  await waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Tracking',
      params: { orderId: 'order-1' },
    }),
  );
  expect(confirmations).toEqual([{ quoteId: 'quote-1' }]);
  expect(useOrderDraftStore.getState().draft.dropoff).toBeNull();
});

test('ignores the system Back action during a confirmation', async () => {
  const { navigation } = await openQuote();
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  server.use(http.post(apiUrl('/orders'), () => response));
  pressButton(CONFIRM_LABEL);
  await waitFor(() => expect(screen.getByRole('button', { name: CONFIRM_LABEL })).toBeBusy());
  act(() => navigation.goBack());
  expect(navigation.getCurrentRoute()?.name).toBe('Tested');
  sendResponse(HttpResponse.json(buildOrder()));
  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Tracking'));
});

test('requests a new quote and no order when Enter is pressed in the code field', async () => {
  await openQuote();
  const quoteRequests = mockRequest('post', '/quotes', discountedQuote);
  const confirmations = mockRequest('post', '/orders', buildOrder());
  submitCode(' bienvenue ');
  expect(await screen.findByRole('button', { name: 'Confirm order and pay €8.88' })).toBeEnabled();
  expect(screen.getByText('Code BIENVENUE (−20%)')).toBeOnTheScreen();
  expect(quoteRequests).toMatchObject([{ discountCode: 'bienvenue' }]);
  expect(confirmations).toEqual([]);
});

test('disables confirmation of the previous price while a code is being applied', async () => {
  await openQuote();
  submitCode('BIENVENUE');
  expect(screen.getByRole('button', { name: CONFIRM_LABEL })).toBeDisabled();
  await screen.findByText(/^Price held/);
});

test('explains a refused code and leaves the quote usable', async () => {
  await openQuote(buildQuote({ discountRefusal: 'discount_expired' }), {
    draft: { discountCode: 'noel' },
  });
  expect(screen.getByText('Code NOEL not applied')).toBeOnTheScreen();
  expect(screen.getByText('This discount code has expired.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: CONFIRM_LABEL })).toBeEnabled();
});

test('shows the new price when the quote expires', async () => {
  await openQuote();
  passQuoteExpiry();
  mockRequest('post', '/quotes', buildQuote({ id: 'quote-2', totalCents: 1200 }));
  await screen.findByText(RENEWED_MESSAGE);
  expect(screen.getByRole('button', { name: 'Confirm order and pay €12.00' })).toBeEnabled();
});

test('offers no confirmation when an expired quote cannot be renewed', async () => {
  await openQuote();
  mockError('post', '/quotes', 503, 'price_unavailable');
  passQuoteExpiry();
  await screen.findByText('Price unavailable, try again');
  expect(screen.queryByRole('button', { name: /^Confirm/ })).toBeNull();
});

test.each(['quote_expired', 'discount_exhausted'])('re-quotes after a %s refusal', async (code) => {
  await openQuote(discountedQuote);
  mockError('post', '/orders', 409, code);
  mockRequest('post', '/quotes', buildQuote());
  pressButton('Confirm order and pay €8.88');
  await screen.findByText(RENEWED_MESSAGE);
  expect(screen.getByRole('button', { name: CONFIRM_LABEL })).toBeEnabled();
});

test('repeats an unanswered confirmation with the same quote, even after its expiry', async () => {
  await openQuote();
  mockNetworkError('post', '/orders');
  pressButton(CONFIRM_LABEL);
  await screen.findByText(/you will only pay once/);
  mockRequest('post', '/quotes', buildQuote({ id: 'quote-2' }));
  passQuoteExpiry();
  await screen.findByText('Price held for 0:00');
  const confirmations = mockRequest('post', '/orders', buildOrder());
  pressButton(CONFIRM_LABEL);
  await waitFor(() => expect(confirmations).toEqual([{ quoteId: 'quote-1' }]));
});

test('keeps its quote on reconnection', async () => {
  await openQuote();
  await act(async () => refetchActiveQueries());
  expect(screen.getByRole('button', { name: CONFIRM_LABEL })).toBeEnabled();
});

test('retries after "Price unavailable"', async () => {
  mockRequest('post', '/quotes', buildQuote());
  const unavailable = () => HttpResponse.json({ code: 'price_unavailable' }, { status: 503 });
  server.use(http.post(apiUrl('/quotes'), unavailable, { once: true }));
  renderQuote();
  await screen.findByText('Price unavailable, try again');
  pressButton('Try again');
  expect(await screen.findByRole('button', { name: CONFIRM_LABEL })).toBeEnabled();
});

test('leads to the form when the server refuses a field', async () => {
  mockError('post', '/quotes', 422, 'outside_service_area', { dropoff: 'outside_service_area' });
  const { navigation } = renderQuote();
  await screen.findByText('Outside service area');
  pressButton('Edit the order');
  expect(navigation.getCurrentRoute()?.name).toBe('OrderForm');
});

test('leads to the card screen after a declined authorization', async () => {
  const { navigation } = await openQuote();
  mockError('post', '/orders', 402, 'card_declined');
  pressButton(CONFIRM_LABEL);
  await screen.findByText('Update your card');
  pressButton('Use another card');
  expect(navigation.getCurrentRoute()?.name).toBe('Card');
});

test('asks for a card instead of a confirmation when none is saved', async () => {
  await openQuote(buildQuote(), { user: buildUser({ card: null }) });
  expect(screen.getByRole('button', { name: 'Add a card' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: CONFIRM_LABEL })).toBeNull();
});

test('disables confirmation offline', async () => {
  await openQuote();
  setOffline();
  expect(screen.getByRole('button', { name: CONFIRM_LABEL })).toBeDisabled();
});

test('opens the form when the draft has no drop-off', async () => {
  const { navigation } = renderQuote({ draft: { dropoff: null } });
  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('OrderForm'));
});
