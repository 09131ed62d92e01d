import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { dispatchSocketEvent } from '@/api/socket';
import { BELLECOUR, DUQUESNE, getDraft, LOUVRE, PART_DIEU, SAVED_HOME } from '@/testing/addresses';
import { setOffline } from '@/testing/connectivity';
import { mockError, mockGet } from '@/testing/server';
import { buildOrder } from '@/testing/orders';
import { buildUser } from '@/testing/users';

import { renderHome, setUpHome } from './testing/renderHome';

jest.mock('expo-location');

beforeEach(setUpHome);

async function renderLocatedHome(options = {}) {
  const { navigation } = renderHome(options);
  await screen.findByText(BELLECOUR.address);
  return navigation;
}

function expectDisabledTiles() {
  expect(screen.getAllByTestId(/^tile-/)).toHaveLength(5);
  screen.getAllByTestId(/^tile-/).forEach((tile) => expect(tile).toBeDisabled());
}

describe('ordering', () => {
  test.each(['ride', 'child', 'delivery', 'pickup', 'tour'])(
    'opens the form from the %s tile',
    async (type) => {
      const navigation = await renderLocatedHome();

      fireEvent.press(screen.getByTestId(`tile-${type}`));

      expect(navigation.getCurrentRoute().name).toBe('OrderForm');
      expect(getDraft().type).toBe(type);
    },
  );

  test('opens the search from the destination row', async () => {
    const navigation = await renderLocatedHome();

    fireEvent.press(screen.getByText('Where to?'));

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'AddressSearch',
      params: { field: 'dropoff', continuesToOrder: true },
    });
  });

  test('disables the tiles until a card is saved', async () => {
    await renderLocatedHome({ user: buildUser({ card: null }) });

    expectDisabledTiles();
  });

  test('opens the card form from the prompt', async () => {
    const navigation = await renderLocatedHome({ user: buildUser({ card: null }) });

    fireEvent.press(screen.getByRole('button', { name: 'Add a card' }));

    expect(navigation.getCurrentRoute().name).toBe('Card');
  });

  test('disables the tiles offline', async () => {
    await renderLocatedHome();

    setOffline();

    expectDisabledTiles();
    expect(screen.getByText('You can order as soon as you are back online.')).toBeOnTheScreen();
  });
});

describe('address shortcuts', () => {
  beforeEach(() => {
    mockGet('/me/addresses', [SAVED_HOME]);
    mockGet('/me/recent-addresses', [PART_DIEU, DUQUESNE, LOUVRE]);
  });

  test.each([
    ['saved', DUQUESNE],
    ['recent', PART_DIEU],
  ])('quotes a ride to a %s address in one press', async (_source, dropoff) => {
    const navigation = await renderLocatedHome();

    fireEvent.press(await screen.findByText(dropoff.address));

    expect(navigation.getCurrentRoute().name).toBe('Quote');
    expect(getDraft()).toMatchObject({ type: 'ride', pickup: BELLECOUR, dropoff });
  });

  test('omits the addresses of another city', async () => {
    await renderLocatedHome();

    await screen.findByText(PART_DIEU.address);

    expect(screen.queryByText(LOUVRE.address)).toBeNull();
  });

  test('offers to save a missing work address', async () => {
    const navigation = await renderLocatedHome();

    fireEvent.press(await screen.findByText('Work'));

    expect(navigation.getCurrentRoute().params).toEqual({ kind: 'work' });
  });

  test('reloads the addresses after a failure', async () => {
    mockError('get', '/me/addresses', 503, 'service_unavailable');
    await renderLocatedHome();
    const errorRow = await screen.findByText('Addresses unavailable');
    mockGet('/me/addresses', [SAVED_HOME]);

    fireEvent.press(errorRow);

    expect(await screen.findByText('Home')).toBeOnTheScreen();
  });
});

describe('nearby vehicles', () => {
  test('shows the vehicles and the arrival time of the nearest', async () => {
    mockGet('/vehicles/nearby', { vehicles: [DUQUESNE, PART_DIEU], etaS: 170 });

    await renderLocatedHome();

    expect(await screen.findByText('Lyon · 3 min away')).toBeOnTheScreen();
    expect(screen.getAllByTestId('nearby-vehicle')).toHaveLength(2);
  });

  test('shows the city alone without an available driver', async () => {
    await renderLocatedHome();

    expect(screen.getByTestId('city-pill')).toHaveTextContent('Lyon');
  });
});

describe('next order', () => {
  function mockNextOrder(overrides = {}) {
    const order = {
      id: 'order-1',
      type: 'ride',
      state: 'driver_en_route',
      pickup: BELLECOUR,
      dropoff: PART_DIEU,
      scheduledAt: null,
      serviceAt: '2027-01-04T07:00:00Z',
      dispatchAt: '2027-01-04T07:00:00Z',
      ...overrides,
    };
    mockGet('/orders', { items: [order], nextCursor: null });
  }

  async function renderRestoredTracking() {
    mockNextOrder();
    const { navigation } = renderHome();
    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Tracking'));
    return navigation;
  }

  test('restores tracking when the app opens during an order', async () => {
    const navigation = await renderRestoredTracking();

    expect(navigation.getCurrentRoute().params).toEqual({ orderId: 'order-1' });
  });

  test('stays on Home, with the order, after leaving the restored tracking', async () => {
    const navigation = await renderRestoredTracking();
    mockNextOrder({ state: 'arrived' });

    act(() => navigation.goBack());

    expect(await screen.findByText('Your pedicab is here')).toBeOnTheScreen();
    expect(navigation.getCurrentRoute().name).toBe('Home');
  });

  test('shows the time of a scheduled order without opening it', async () => {
    const scheduledAt = '2099-01-05T07:05:00Z';
    mockNextOrder({ scheduledAt, serviceAt: scheduledAt, dispatchAt: '2099-01-05T06:35:00Z' });

    const navigation = await renderLocatedHome();

    expect(await screen.findByTestId('next-order')).toHaveTextContent(/08:05/);
    expect(navigation.getCurrentRoute().name).toBe('Home');
  });

  test('leads to the other open orders', async () => {
    const scheduledAt = '2099-01-05T07:05:00Z';
    mockGet('/orders', {
      items: [buildOrder({ scheduledAt, dispatchAt: scheduledAt })],
      nextCursor: 'next',
    });
    const navigation = await renderLocatedHome();

    fireEvent.press(await screen.findByRole('button', { name: 'See my other orders' }));

    expect(navigation.getCurrentRoute().name).toBe('Orders');
  });

  test('removes the card when the order ends', async () => {
    mockNextOrder({ scheduledAt: '2099-01-05T07:05:00Z', dispatchAt: '2099-01-05T06:35:00Z' });
    await renderLocatedHome();
    await screen.findByTestId('next-order');
    mockGet('/orders', { items: [], nextCursor: null });

    act(() => dispatchSocketEvent({ type: 'order_changed', orderId: 'order-1' }));

    await waitFor(() => expect(screen.queryByTestId('next-order')).toBeNull());
  });
});

test.each([
  ['Orders', 'Orders'],
  ['Saved addresses', 'SavedAddresses'],
  ['Profile', 'Profile'],
])('opens %s from the menu', async (label, expectedRoute) => {
  const navigation = await renderLocatedHome();

  fireEvent.press(screen.getByRole('button', { name: 'Open the menu' }));
  fireEvent.press(screen.getByRole('button', { name: label }));

  expect(navigation.getCurrentRoute().name).toBe(expectedRoute);
});
