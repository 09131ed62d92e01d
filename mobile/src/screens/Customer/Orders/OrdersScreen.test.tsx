import { dehydrate, hydrate } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { getPersistOptions, queryClient } from '@/api/queryClient';
import { setOffline } from '@/testing/connectivity';
import { buildOrder, driver, getInstant } from '@/testing/orders';
import { renderScreen } from '@/testing/renderScreen';
import { apiUrl, mockError, mockNetworkError, server } from '@/testing/server';

import { createOrderListOptions } from './orderQueries';
import { OrdersScreen } from './OrdersScreen';

// FlashList renders no row until it has measured its viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 90 }),
}));

function buildPastOrder(id, overrides = {}) {
  return buildOrder({
    id,
    orderReference: id,
    state: 'completed',
    chargedCents: 1110,
    ...overrides,
  });
}

function buildPastOrders(count) {
  return Array.from({ length: count }, (_, index) => buildPastOrder(`P${index}`));
}

/** Serves the orders by page, and returns the cursors requested for the past ones. */
function mockOrders(ordersByScope) {
  const pastCursors: number[] = [];
  server.use(
    http.get(apiUrl('/orders'), ({ request }) => {
      const { scope, cursor = 0, limit } = Object.fromEntries(new URL(request.url).searchParams);
      const orders = ordersByScope[scope] ?? [];
      const end = Number(cursor) + Number(limit);
      if (scope === 'past') pastCursors.push(Number(cursor));
      const nextCursor = end < orders.length ? String(end) : null;
      return HttpResponse.json({ items: orders.slice(Number(cursor), end), nextCursor });
    }),
  );
  return pastCursors;
}

function renderOrders() {
  return renderScreen(OrdersScreen, { previousRoute: 'Home', otherRoutes: ['OrderDetail'] });
}

function serializeOfflineCache() {
  return JSON.stringify(dehydrate(queryClient, getPersistOptions('user').dehydrateOptions));
}

async function loadSecondPage() {
  await screen.findByTestId('order-P0');
  await act(async () =>
    screen.UNSAFE_getByProps({ onEndReachedThreshold: 2 }).props.onEndReached(),
  );
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

// FlashList completes its layout in timers, whose state updates are outside `act`.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('lists the upcoming orders, then the past ones by Paris month', async () => {
  mockOrders({
    upcoming: [buildOrder({ scheduledAt: getInstant(86_400), dispatchAt: getInstant(84_600) })],
    past: [
      buildPastOrder('P0', { serviceAt: '2026-11-30T23:30:00Z' }),
      buildPastOrder('P1', { serviceAt: '2026-11-30T22:30:00Z' }),
    ],
  });
  renderOrders();
  await screen.findByText('Scheduled');
  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['Orders', 'Current and upcoming', 'December 2026', 'November 2026']);
});

test.each([
  [{ state: 'cancelled', chargedCents: 300 }, /€3\.00.*Cancelled/],
  [{ state: 'no_driver', chargedCents: null }, /€0\.00.*No driver/],
])('shows what was charged for %j', async (overrides, expectedText) => {
  mockOrders({ past: [buildPastOrder('P0', overrides)] });
  renderOrders();
  expect(await screen.findByTestId('order-P0')).toHaveTextContent(expectedText);
});

test('opens the detail of an order', async () => {
  mockOrders({ past: buildPastOrders(1) });
  const { navigation } = renderOrders();
  fireEvent.press(await screen.findByTestId('order-P0'));
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'OrderDetail',
    params: { orderId: 'P0' },
  });
});

test('opens a history of 2,000 orders with one page and the visible rows', async () => {
  const pastCursors = mockOrders({ past: buildPastOrders(2000) });
  renderOrders();
  await screen.findByTestId('order-P0');
  expect(pastCursors).toEqual([0]);
  expect(screen.getAllByTestId(/^order-P/).length).toBeLessThan(20);
});

test('loads the next page at the end of the list', async () => {
  const pastCursors = mockOrders({ past: buildPastOrders(120) });
  renderOrders();
  await loadSecondPage();
  expect(pastCursors).toEqual([0, 50]);
});

test('keeps only the first page after it is closed', async () => {
  mockOrders({ past: buildPastOrders(120) });
  const { unmount } = renderOrders();
  await loadSecondPage();
  unmount();
  expect(queryClient.getQueryData(createOrderListOptions('past').queryKey)?.pages).toHaveLength(1);
});

test('shows a skeleton, then the empty state', async () => {
  mockOrders({});
  renderOrders();
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
});

test('shows a failed request as an error, not as an empty list', async () => {
  mockError('get', '/orders', 500, 'internal_error');
  renderOrders();
  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.queryByText('No orders yet')).toBeNull();
});

test('shows the persisted history after an offline cold start', async () => {
  mockOrders({ past: buildPastOrders(1) });
  const { unmount } = renderOrders();
  await screen.findByTestId('order-P0');
  const offlineCache = serializeOfflineCache();
  unmount();
  queryClient.clear();

  mockNetworkError('get', '/orders');
  setOffline();
  hydrate(queryClient, JSON.parse(offlineCache));
  renderOrders();

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(screen.getByTestId('order-P0')).toBeOnTheScreen();
});

test('persists no driver', async () => {
  mockOrders({ past: buildPastOrders(1) });
  renderOrders();
  await screen.findByTestId('order-P0');
  expect(serializeOfflineCache()).not.toContain(driver.phone);
});
