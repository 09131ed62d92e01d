import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { saveFile } from '@/api/saveFile';
import { pressButton } from '@/testing/forms';
import { mockGet, mockNetworkError } from '@/testing/server';

import { buildActivity, buildCity, EMPTY_FIGURES } from '../testing/builders';
import {
  describeQueryStates,
  recordQueries,
  renderAdminScreen,
  selectOption,
} from '../testing/helpers';
import { ActivityScreen } from './ActivityScreen';

jest.mock('@/api/saveFile', () => ({ saveFile: jest.fn() }));
jest.mock('@/utils/serverClock', () => ({
  ...jest.requireActual('@/utils/serverClock'),
  // 1 March in Paris, and still 28 February in the device's zone.
  getServerTime: () => Date.parse('2027-02-28T23:30:00Z'),
}));

beforeEach(() => {
  mockGet('/support/cities', [buildCity()]);
  mockGet('/admin/activity', buildActivity());
});

async function renderActivity() {
  renderAdminScreen(ActivityScreen);
  await screen.findByText('Lyon');
}

describeQueryStates(ActivityScreen, '/admin/activity', 'By city');

test('says that a period has no orders', async () => {
  mockGet('/admin/activity', { total: EMPTY_FIGURES, days: [], cities: [] });
  renderAdminScreen(ActivityScreen);

  expect(await screen.findByText('No orders in this period')).toBeOnTheScreen();
});

test.each([
  ['orders', /Orders40Completed: 35 · Cancelled: 3/],
  ['revenue', /Revenue€412.50/],
  ['wait', /Average wait5.5 min/],
  ['noDriverRate', /No driver5%/],
])('shows the total of %s', async (name, expectedText) => {
  await renderActivity();

  expect(screen.getByTestId(`metric-${name}`)).toHaveTextContent(expectedText);
});

test('shows the values of the day under the pointer', async () => {
  await renderActivity();
  const chart = screen.getByRole('img', { name: 'Orders by day. Highest: 40 (Fri 26 Mar)' });

  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 460 } } });
  fireEvent(chart, 'pointerMove', { nativeEvent: { offsetX: 100 } });

  expect(screen.getByTestId('metric-revenue')).toHaveTextContent(/Thu 25 Mar€0.00/);
});

test('lists every day as text, without a wait or a rate for a day without orders', async () => {
  await renderActivity();

  fireEvent.press(screen.getByRole('radio', { name: 'Table' }));

  expect(screen.getByTestId('row-2027-03-26')).toHaveTextContent('Fri 26 Mar40€412.505.5 min5%');
  expect(screen.getByTestId('row-2027-03-25')).toHaveTextContent('Thu 25 Mar0€0.00––');
});

test('requests the selected period and city', async () => {
  const queries = recordQueries('/admin/activity', buildActivity());
  await renderActivity();

  fireEvent.press(screen.getByRole('radio', { name: '7 days' }));
  selectOption('City', 'lyon');

  await waitFor(() => expect(queries.at(-1)).toEqual({ dayCount: '7', cityId: 'lyon' }));
});

test('exports the receipts of the previous month in Paris', async () => {
  const queries = recordQueries('/admin/receipts/export', '');
  await renderActivity();

  pressButton('Export receipts');
  pressButton('Last month');
  pressButton('Download the CSV');

  await waitFor(() => expect(screen.queryByText('Download the CSV')).toBeNull());
  expect(queries).toEqual([{ from: '2027-02-01', to: '2027-02-28' }]);
  expect(saveFile).toHaveBeenCalledWith(
    expect.anything(),
    'cabriole-receipts-2027-02-01-2027-02-28.csv',
    'text/csv',
  );
});

test('shows a failed export', async () => {
  mockNetworkError('get', '/admin/receipts/export');
  await renderActivity();

  pressButton('Export receipts');
  pressButton('Download the CSV');

  expect(await screen.findByText(/The server is not responding/)).toBeOnTheScreen();
});
