import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setOffline } from '@/testing/connectivity';
import { fillFields, pressButton } from '@/testing/forms';
import { mockError, mockGet, mockNetworkError, mockRequest } from '@/testing/server';

import {
  announceOrderChange,
  mockBoardOrders,
  mockConsole,
  ORDER_PATH,
  renderBoard,
} from '../testing/renderBoard';
import { buildBoardOrder, buildCandidate, buildSupportOrder, lyon } from '../testing/supportOrders';

const SEARCH_LABEL = 'Phone or order number';

beforeEach(mockConsole);

it('shows a skeleton, then the empty queue', async () => {
  renderBoard();

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(await screen.findByText('Nothing to handle')).toBeOnTheScreen();
});

it('shows the time that an unassigned order has left and the size of its queue', async () => {
  mockBoardOrders(() => [buildBoardOrder()]);
  mockGet('/support/order-counts', { attention: 1, inProgress: 9, upcoming: 0 });
  renderBoard();

  expect(await screen.findByText(/^Expires in [45]:/)).toBeOnTheScreen();
  expect(await screen.findByRole('tab', { name: 'To handle · 1' })).toBeSelected();
});

it('lists a failed child hand-over above the orders of any queue', async () => {
  const childOrder = buildBoardOrder({
    id: 'order-2',
    orderReference: 'R2X-9HC',
    attentionReason: 'handover_failed',
  });
  mockBoardOrders((query) => (query.get('queue') === 'past' ? [buildBoardOrder()] : [childOrder]));
  renderBoard({ queue: 'past' });

  await screen.findByText('Urgent: child not handed over');
  await screen.findByTestId('order-K7M-4QD');
  const rowIds = screen.getAllByTestId(/^order-\w{3}-\w{3}$/).map((row) => row.props.testID);
  expect(rowIds).toEqual(['order-R2X-9HC', 'order-K7M-4QD']);
});

it('falls back to the attention queue for an unknown queue in the URL', async () => {
  renderBoard({ queue: 'unknown' });

  expect(await screen.findByText('Nothing to handle')).toBeOnTheScreen();
});

it('opens the first match that has not ended on Enter', async () => {
  const matches = [
    buildBoardOrder({ id: 'order-2', orderReference: 'R2X-9HC', state: 'cancelled' }),
    buildBoardOrder(),
  ];
  mockBoardOrders((query) => (query.get('search') === '04.65.71.55.21' ? matches : []));
  mockGet(ORDER_PATH, buildSupportOrder());
  const { navigation } = renderBoard();

  fillFields({ [SEARCH_LABEL]: ' 04.65.71.55.21 ' });
  fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing');

  expect(await screen.findByRole('heading', { name: 'K7M-4QD' })).toBeOnTheScreen();
  expect(navigation.getCurrentRoute()?.params).toEqual({ orderId: 'order-1' });
  expect(await screen.findByTestId('order-K7M-4QD')).toBeOnTheScreen();
});

it('explains what can be searched when nothing matches', async () => {
  renderBoard();

  fillFields({ [SEARCH_LABEL]: 'Camille' });

  expect(await screen.findByText('No order found')).toBeOnTheScreen();
});

it('filters by city', async () => {
  mockBoardOrders((query) => (query.get('cityId') === lyon.id ? [buildBoardOrder()] : []));
  renderBoard();
  await screen.findByText('Nothing to handle');

  fireEvent(screen.getByLabelText('City'), 'change', { target: { value: lyon.id } });

  expect(await screen.findByTestId('order-K7M-4QD')).toBeOnTheScreen();
});

it('turns automatic dispatch off for the selected city', async () => {
  const bodies = mockRequest('put', '/support/cities/city-1/dispatch', {
    ...lyon,
    autoDispatch: false,
  });
  renderBoard({ cityId: lyon.id });

  fireEvent.press(await screen.findByRole('switch', { name: 'Auto dispatch' }));

  expect(await screen.findByText('Orders in Lyon must now be assigned by hand.')).toBeOnTheScreen();
  expect(bodies).toEqual([{ autoDispatch: false }]);
});

it('restores the dispatch switch when saving fails', async () => {
  mockError('put', '/support/cities/city-1/dispatch', 500, 'internal_error');
  renderBoard({ cityId: lyon.id });

  fireEvent.press(await screen.findByRole('switch'));

  await screen.findByText(/Something went wrong/);
  await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
});

it('shows the drivers on duty on the map', async () => {
  mockGet('/support/drivers', [buildCandidate()]);
  renderBoard();

  expect(await screen.findByLabelText('Inès, Cyclo 7, available')).toBeOnTheScreen();
});

it('filters by the city that is pressed on the national map', async () => {
  mockGet('/support/cities', [lyon, { ...lyon, id: 'city-2', name: 'Nice' }]);
  const { navigation } = renderBoard();

  fireEvent.press(await screen.findByLabelText('Nice'));

  expect(navigation.getCurrentRoute()?.params).toEqual({ cityId: 'city-2' });
});

it('refetches the queue once for a burst of socket events', async () => {
  renderBoard({ queue: 'upcoming' });
  await screen.findByText('No upcoming orders');
  const getUpcomingOrders = jest.fn(() => [buildBoardOrder()]);
  mockBoardOrders((query) => (query.get('queue') === 'upcoming' ? getUpcomingOrders() : []));

  Array.from({ length: 20 }).forEach(announceOrderChange);

  await screen.findByTestId('order-K7M-4QD');
  expect(getUpcomingOrders).toHaveBeenCalledTimes(1);
});

it('retries a queue that failed to load', async () => {
  mockError('get', '/support/orders', 500, 'internal_error');
  renderBoard();
  await screen.findByText('This could not be loaded');
  mockBoardOrders(() => [buildBoardOrder()]);

  pressButton('Try again');

  expect(await screen.findByTestId('order-K7M-4QD')).toBeOnTheScreen();
});

it('names the cause when offline', async () => {
  setOffline();
  mockNetworkError('get', '/support/orders');
  renderBoard();

  expect(await screen.findByText(/You are offline/)).toBeOnTheScreen();
});
