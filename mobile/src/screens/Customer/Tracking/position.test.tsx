import { screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { Text } from '@/components/Text';
import { setOffline } from '@/testing/connectivity';
import { buildOrder, buildPosition, getInstant } from '@/testing/orders';
import { mockGet } from '@/testing/server';
import { openTracking, publishOrder, publishPosition } from '@/testing/tracking';
import { getServerTime } from '@/utils/serverClock';

import { TrackingSheet } from './TrackingSheet';

jest.mock('@/components/Text', () => ({
  Text: jest.fn(jest.requireActual('@/components/Text').Text),
}));
jest.mock('./TrackingSheet', () => ({
  TrackingSheet: jest.fn(jest.requireActual('./TrackingSheet').TrackingSheet),
}));
jest.mock('@/utils/serverClock');

const order = buildOrder({ state: 'driver_en_route' });

async function openApproach() {
  await openTracking(order);
  await screen.findByRole('timer', { name: 'Arrives in 3 min' });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

beforeEach(() => jest.mocked(getServerTime).mockImplementation(() => Date.now()));

test('re-renders only the marker and the estimate for a position update', async () => {
  await openApproach();
  const getMapProps = () => screen.getByTestId('map').props;
  const mapPropsBefore = getMapProps();
  const markerPropsBefore = screen.getByTestId('vehicle-marker').props;
  jest.mocked(Text).mockClear();
  jest.mocked(TrackingSheet).mockClear();

  publishPosition(buildPosition({ lat: 45.76, etaS: 120, at: getInstant(1) }));

  await screen.findByRole('timer', { name: 'Arrives in 2 min' });
  expect(screen.getByTestId('vehicle-marker').props).not.toBe(markerPropsBefore);
  expect(jest.mocked(Text).mock.calls.map(([props]) => props.children)).toEqual(['2\u00A0min']);
  expect(TrackingSheet).not.toHaveBeenCalled();
  expect(getMapProps()).toBe(mapPropsBefore);
});

test.each([
  ['an older position', buildPosition({ etaS: 600, at: getInstant(-30) }), undefined],
  ['another driver’s position', buildPosition({ etaS: 600, at: getInstant(600) }), 'driver-2'],
])('ignores %s', async (_name, position, driverId) => {
  await openApproach();
  publishPosition(position, driverId);
  const cachedPositions = queryClient.getQueriesData({ queryKey: ['driverPosition'] });
  expect(cachedPositions.map(([, data]) => data)).toMatchObject([{ etaS: 180 }]);
});

test('polls the position when no socket event arrives', async () => {
  await openApproach();
  mockGet('/drivers/:driverId/position', buildPosition({ etaS: 60 }));
  expect(await screen.findByRole('timer', { name: 'Arrives in 1 min' })).toBeOnTheScreen();
});

test('replaces the estimate with "Position delayed" by the server’s clock', async () => {
  await openApproach();
  jest.mocked(getServerTime).mockImplementation(() => Date.now() + 70_000);
  expect(await screen.findByText('Position delayed')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByRole('timer')).toBeNull());
});

test('shows no marker and no estimate for an unknown position', async () => {
  await openTracking(order, null);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(screen.queryByTestId('vehicle-marker')).toBeNull();
  expect(screen.queryByRole('timer')).toBeNull();
});

test('shows the last known position with its time offline', async () => {
  await openApproach();
  setOffline();
  expect(screen.getByText(/^Last position at \d\d:\d\d$/)).toBeOnTheScreen();
  expect(screen.getByTestId('vehicle-marker')).toBeOnTheScreen();
});

test.each(['cancelled', 'requested', 'completed'] as const)(
  'removes the position from the map and the cache when the order becomes %s',
  async (state) => {
    await openApproach();
    publishOrder(buildOrder({ state }));
    await screen.findByTestId(`tracking-${state}`);
    expect(screen.queryByTestId('vehicle-marker')).toBeNull();
    expect(
      queryClient.getQueriesData({ queryKey: ['driverPosition'] }).filter(([, data]) => data),
    ).toEqual([]);
  },
);
