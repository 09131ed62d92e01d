import { fireEvent, screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { setOffline } from '@/testing/connectivity';
import { buildDriverOrder, driverUser } from '@/testing/driverData';
import { pressButton } from '@/testing/forms';
import { renderScreen } from '@/testing/renderScreen';
import { apiUrl, mockGet, mockNetworkError, server } from '@/testing/server';

import { HistoryScreen } from './HistoryScreen';

const completedOrder = buildDriverOrder({ state: 'completed', endedAt: '2025-03-26T07:20:00Z' });
const cancelledOrder = buildDriverOrder({
  id: 'order-2',
  state: 'cancelled',
  endedAt: '2025-03-25T17:00:00Z',
});
const days = Array.from({ length: 7 }, (_, index) => ({
  date: `2025-03-2${index}`,
  orderCount: index,
  distanceM: index * 1000,
  revenueCents: index * 1000,
}));

function renderHistory() {
  return renderScreen(HistoryScreen, { user: driverUser, previousRoute: 'DriverHome' });
}

beforeEach(() => {
  mockGet('/driver/figures', days);
  mockGet('/driver/orders', { items: [completedOrder, cancelledOrder], nextCursor: null });
});

test('shows the totals and one bar for each of the seven days', async () => {
  renderHistory();
  expect(await screen.findByLabelText('Takings, €210.00')).toBeOnTheScreen();
  expect(screen.getAllByRole('img')).toHaveLength(7);
  expect(screen.getByLabelText('26 Mar 2025, €60.00, 6 orders')).toBeOnTheScreen();
});

test('lists the orders by day in Paris time, with no price for a cancelled one', async () => {
  renderHistory();
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(await screen.findByText('08:20 · Ride · K7M-4QD')).toBeOnTheScreen();
  expect(screen.getByText('25 Mar 2025')).toBeOnTheScreen();
  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  expect(screen.getAllByText('€11.10')).toHaveLength(1);
});

test('loads the next page at the end of the list', async () => {
  server.use(
    http.get(apiUrl('/driver/orders'), ({ request }) =>
      HttpResponse.json(
        new URL(request.url).searchParams.get('cursor') === 'next'
          ? { items: [cancelledOrder], nextCursor: null }
          : { items: [completedOrder], nextCursor: 'next' },
      ),
    ),
  );
  renderHistory();
  await screen.findByText('€11.10');
  fireEvent(screen.getByTestId('history-list'), 'endReached');
  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('leads back to the map when empty', async () => {
  mockGet('/driver/orders', { items: [], nextCursor: null });
  const { navigation } = renderHistory();
  await screen.findByText('No finished orders yet');
  pressButton('Back to the map');
  expect(navigation.getCurrentRoute()?.name).toBe('DriverHome');
});

test('shows the cause and a retry, not an empty list, when offline', async () => {
  setOffline();
  mockNetworkError('get', '/driver/orders');
  renderHistory();
  await screen.findByText(/You are offline/);

  mockGet('/driver/orders', { items: [completedOrder], nextCursor: null });
  pressButton('Try again');

  expect(await screen.findByText('€11.10')).toBeOnTheScreen();
});
