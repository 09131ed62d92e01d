import { screen, waitFor } from '@testing-library/react-native';
import { audioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';

import {
  mockPastOrders,
  mockShift,
  prepareDriverApp,
  pressWhenEnabled,
  publishShift,
  renderDriverApp,
  renderOrder,
} from '@/testing/driverApp';
import {
  buildDriverOrder,
  buildOffer,
  childFields,
  getFutureTime,
  mockStateChanges,
} from '@/testing/driverData';
import { mockError, mockNetworkError, mockRequest } from '@/testing/server';

jest.mock('expo-location');

const ACCEPT_PATH = '/driver/offers/order-1/accept';

async function renderOffer(overrides = {}, screenName?: string) {
  mockShift({ offer: buildOffer(overrides) });
  const view = renderDriverApp(screenName);
  await screen.findByText('Accept');
  return view;
}

beforeEach(prepareDriverApp);

describe('offer', () => {
  test('shows the type, load, approach, price, addresses and countdown', async () => {
    await renderOffer({ type: 'delivery', passengers: null, parcelSize: 'M' });
    expect(screen.getByText('New delivery')).toBeOnTheScreen();
    expect(screen.getByText('Parcel M · 3 min away')).toBeOnTheScreen();
    expect(screen.getByText('€11.10')).toBeOnTheScreen();
    expect(screen.getByText('12 place Bellecour')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Time to answer, \d+/)).toBeOnTheScreen();
  });

  test('invents no approach time when the position is unknown', async () => {
    await renderOffer({ approachS: null });
    expect(screen.queryByText(/away/)).toBeNull();
  });

  test('rings and vibrates until it closes', async () => {
    await renderOffer();
    await waitFor(() => expect(audioPlayer.play).toHaveBeenCalledTimes(1));
    expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
    jest.clearAllMocks();

    publishShift();

    await waitFor(() => expect(audioPlayer.pause).toHaveBeenCalled());
    expect(Vibration.cancel).toHaveBeenCalled();
  });

  test('is not shown once expired', async () => {
    mockShift({ offer: buildOffer({ expiresAt: getFutureTime(-1) }) });
    renderDriverApp();
    expect(await screen.findByText('Waiting for an order')).toBeOnTheScreen();
  });

  test('becomes the active order when accepted', async () => {
    await renderOffer();
    const acceptances = mockRequest('post', ACCEPT_PATH, {});
    mockShift({ activeOrder: buildDriverOrder() });

    await pressWhenEnabled('Accept');

    expect(await screen.findByText('Go to the pickup')).toBeOnTheScreen();
    expect(acceptances).toHaveLength(1);
  });

  test('closes when declined', async () => {
    await renderOffer();
    const refusals = mockRequest('post', '/driver/offers/order-1/decline');
    mockShift();

    await pressWhenEnabled('Decline');

    expect(await screen.findByText('Waiting for an order')).toBeOnTheScreen();
    expect(refusals).toHaveLength(1);
  });

  test.each([
    ['offer_unavailable', 'This offer is no longer available.'],
    ['driver_busy', 'An order is already in progress.'],
  ])('gives the reason for the refusal %s', async (code, message) => {
    await renderOffer();
    mockError('post', ACCEPT_PATH, 409, code);
    mockShift();
    await pressWhenEnabled('Accept');
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('says that the answer needs a connection', async () => {
    await renderOffer();
    mockNetworkError('post', ACCEPT_PATH);
    await pressWhenEnabled('Accept');
    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  });

  test('appears over another screen, and leads to the map when accepted', async () => {
    const { navigation } = await renderOffer({}, 'DriverProfile');
    expect(navigation.getCurrentRoute()?.name).toBe('DriverProfile');
    mockRequest('post', ACCEPT_PATH, {});
    mockShift({ activeOrder: buildDriverOrder() });

    await pressWhenEnabled('Accept');

    await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('DriverHome'));
  });

  test('closes the drawer', async () => {
    renderDriverApp();
    await screen.findByText('On duty');
    await pressWhenEnabled('Open the menu');

    publishShift({ offer: buildOffer() });

    await screen.findByText('New ride');
    expect(screen.queryByText('Sign out')).toBeNull();
  });
});

describe('assignment by support', () => {
  const assignedFields = { state: 'assigned', acceptBy: getFutureTime(3600) } as const;

  test('shows the customer, the note and the countdown', async () => {
    await renderOrder({
      ...assignedFields,
      ...childFields,
      contacts: { ...childFields.contacts, note: 'Green gate' },
    });
    expect(screen.getByText(/assigned by support/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call Camille' })).toBeOnTheScreen();
    expect(screen.getByText('Green gate')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Time to answer/)).toBeOnTheScreen();
  });

  test('is accepted', async () => {
    await renderOrder(assignedFields);
    const changes = mockStateChanges(() => mockShift({ activeOrder: buildDriverOrder() }));
    await pressWhenEnabled('Accept');
    await screen.findByText('Go to the pickup');
    expect(changes).toEqual([{ state: 'driver_en_route' }]);
  });

  test('is declined without a notice', async () => {
    await renderOrder(assignedFields);
    const changes = mockStateChanges(() => mockShift());
    await pressWhenEnabled('Decline');
    await screen.findByText('Waiting for an order');
    expect(changes).toEqual([{ state: 'requested' }]);
    expect(audioPlayer.play).toHaveBeenCalledTimes(1);
  });

  test('reports that the time ran out', async () => {
    await renderOrder({ state: 'assigned', acceptBy: getFutureTime(-1) });
    publishShift();
    expect(await screen.findByText('Time ran out')).toBeOnTheScreen();
  });
});

describe('notices', () => {
  test('reports a cancellation until it is acknowledged', async () => {
    await renderOrder();
    mockPastOrders([buildDriverOrder({ state: 'cancelled' })]);
    publishShift();

    await screen.findByText('Order cancelled');
    await pressWhenEnabled('Got it');

    expect(screen.queryByText('Order cancelled')).toBeNull();
  });

  test('reports a reassignment without the order’s names', async () => {
    await renderOrder(childFields);
    publishShift();
    await screen.findByText('Order withdrawn');
    expect(screen.queryByText(/Léa|Camille/)).toBeNull();
  });

  test('reports a removal whose cause cannot be read', async () => {
    await renderOrder();
    mockNetworkError('get', '/driver/orders');
    publishShift();
    expect(await screen.findByText('Order closed')).toBeOnTheScreen();
  });

  test('names the edited fields', async () => {
    await renderOrder();
    const dropoff = { address: 'Gare Part-Dieu', lat: 45.76, lon: 4.86 };
    publishShift({ activeOrder: buildDriverOrder({ dropoff, passengers: 2 }) });
    expect(
      await screen.findByText('What changed: the drop-off, the number of passengers.'),
    ).toBeOnTheScreen();
  });

  test('reports a new upcoming order', async () => {
    renderDriverApp();
    await screen.findByText('On duty');
    publishShift({ upcomingOrders: [buildDriverOrder({ state: 'assigned', isActive: false })] });
    expect(await screen.findByText(/Be on duty from 07:30/)).toBeOnTheScreen();
  });

  test('shows the completion of an order that support completed', async () => {
    await renderOrder({ state: 'in_progress' });
    mockPastOrders([buildDriverOrder({ state: 'completed' })]);
    publishShift();
    expect(await screen.findByText('Order completed')).toBeOnTheScreen();
  });
});
