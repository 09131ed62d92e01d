import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { HttpResponse } from 'msw';
import { Linking, Platform } from 'react-native';

import { useConnectivityStore } from '@/stores/connectivity';
import { useDriverPositionStore } from '@/stores/driverPosition';
import {
  mockPastOrders,
  mockShift,
  prepareDriverApp,
  pressWhenEnabled,
  renderOrder,
} from '@/testing/driverApp';
import {
  buildDriverOrder,
  childFields,
  customerContacts,
  DRIVER_POSITION,
  getFutureTime,
  mockStateChanges,
  parcelFields,
} from '@/testing/driverData';
import { fillFields, pressButton } from '@/testing/forms';
import { mockNetworkError, mockRequest } from '@/testing/server';

jest.mock('expo-location');
jest.mock('expo-keep-awake');

const INCIDENT_PATH = '/orders/order-1/incident';
const tourFields = { type: 'tour', dropoff: null, tourMinutes: 60, state: 'in_progress' } as const;

beforeEach(() => {
  prepareDriverApp();
  jest.mocked(Linking.openURL).mockResolvedValue(true);
});

describe('content', () => {
  test('keeps the screen awake', async () => {
    await renderOrder();
    expect(useKeepAwake).toHaveBeenCalled();
  });

  test.each([
    ['driver_en_route', '12 place Bellecour'],
    ['in_progress', 'Parc de la Tête d’Or'],
  ])('in state %s, the next address is %s', async (state, address) => {
    await renderOrder({ state });
    expect(screen.getByRole('heading', { name: address })).toBeOnTheScreen();
  });

  test('shows the customer’s note', async () => {
    await renderOrder({ contacts: { ...customerContacts, note: 'Green gate' } });
    expect(screen.getByText('Green gate')).toBeOnTheScreen();
  });

  test('shows the child, the meet contact and the helmet reminder', async () => {
    await renderOrder(childFields);
    expect(screen.getByText('Child: Léa')).toBeOnTheScreen();
    expect(screen.getByText('Anne Martin')).toBeOnTheScreen();
    expect(screen.getByText('A helmet is mandatory under 12.')).toBeOnTheScreen();
  });

  test('shows the parcel’s size and recipient', async () => {
    await renderOrder(parcelFields);
    expect(screen.getByText('Delivery · Parcel M, up to 15 kg')).toBeOnTheScreen();
    expect(screen.getByText('Nadia Roux')).toBeOnTheScreen();
  });

  test('counts down the time left of a tour', async () => {
    await renderOrder({ ...tourFields, startedAt: getFutureTime(-601) });
    expect(screen.getByText(/^49:\d\d$/)).toBeOnTheScreen();
  });

  test('says when a tour’s time is up', async () => {
    await renderOrder({ ...tourFields, startedAt: getFutureTime(-3601) });
    expect(screen.getByText('Time is up')).toBeOnTheScreen();
  });

  test('calls the customer', async () => {
    await renderOrder();
    pressButton('Call Camille');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:+33612345678');
  });

  test.each([
    ['26.0', 'https://maps.apple.com/directions?destination=45.7578,4.832&mode=cycling'],
    ['18.3.1', 'https://maps.apple.com/?daddr=45.7578,4.832&dirflg=c'],
  ])('opens cycling directions in Google Maps, or on iOS %s at %s', async (version, iosUrl) => {
    if (Platform.OS === 'ios') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    await renderOrder();
    pressButton('Cycling directions');
    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.OS === 'ios'
        ? iosUrl
        : 'https://www.google.com/maps/dir/?api=1&destination=45.7578,4.832&travelmode=bicycling',
    );
  });
});

describe('steps', () => {
  test('makes one step for a double tap', async () => {
    await renderOrder({ ...parcelFields, type: 'pickup' });
    mockStateChanges(() => HttpResponse.error());

    await pressWhenEnabled('I have arrived');
    pressButton('Start the trip');

    expect(await screen.findByText(/^1 step saved/)).toBeOnTheScreen();
  });

  test('advances without signal, and sends the steps when it returns', async () => {
    await renderOrder({ ...parcelFields, type: 'pickup' });
    mockStateChanges(() => HttpResponse.error());
    await pressWhenEnabled('I have arrived');
    await pressWhenEnabled('Start the trip');
    await screen.findByText(/^2 steps saved/);

    const changes = mockStateChanges();
    act(() => useConnectivityStore.setState({ isServerUnreachable: false }));

    await waitFor(() => expect(changes).toEqual([{ state: 'arrived' }, { state: 'in_progress' }]));
  });

  test('asks before completing far from the drop-off', async () => {
    useDriverPositionStore.setState({ position: DRIVER_POSITION });
    await renderOrder({ state: 'in_progress' });

    await pressWhenEnabled('Complete the order');
    await screen.findByText('You are still 2.4 km from the drop-off.');
    await pressWhenEnabled('Keep going');

    await pressWhenEnabled('Complete the order');
    expect(screen.queryByText('Order completed')).toBeNull();
  });

  test('completes a tour early once confirmed', async () => {
    await renderOrder({ ...tourFields, startedAt: getFutureTime(-600) });
    mockStateChanges(() => HttpResponse.error());

    await pressWhenEnabled('Complete the order');
    await screen.findByText(/^The tour has \d+ min left/);
    await pressWhenEnabled('Complete anyway');

    expect(await screen.findByText(/^1 step saved/)).toBeOnTheScreen();
  });

  test('shows the completion, then returns to waiting', async () => {
    await renderOrder({ state: 'in_progress' });
    mockPastOrders([buildDriverOrder({ state: 'completed' })]);
    const changes = mockStateChanges(() => mockShift());

    await pressWhenEnabled('Complete the order');
    expect(await screen.findByText('Order completed')).toBeOnTheScreen();
    await waitFor(() => expect(changes).toEqual([{ state: 'completed' }]));
    await pressWhenEnabled('Ready for the next one');

    expect(screen.getByText('Waiting for an order')).toBeOnTheScreen();
  });
});

describe('incidents', () => {
  async function openIncidentDialog(orderFields = {}) {
    await renderOrder(orderFields);
    pressButton('Report a problem');
  }

  function selectKind(name: string) {
    fireEvent.press(screen.getByRole('radio', { name }));
  }

  test('sends the kind and the note, then shows the open incident', async () => {
    await openIncidentDialog();
    const reports = mockRequest('post', INCIDENT_PATH, {});
    const incident = { kind: 'vehicle_problem', note: 'Flat tyre', at: getFutureTime(0) } as const;
    mockShift({ activeOrder: buildDriverOrder({ incident }) });

    selectKind('Vehicle problem');
    fillFields({ 'Details (optional)': ' Flat tyre ' });
    pressButton('Send to support');

    expect(await screen.findByText('Reported to support: Vehicle problem')).toBeOnTheScreen();
    expect(reports).toEqual([{ kind: 'vehicle_problem', note: 'Flat tyre' }]);
  });

  test('requires a kind', async () => {
    await openIncidentDialog();
    pressButton('Send to support');
    expect(await screen.findByText('Choose the problem.')).toBeOnTheScreen();
  });

  test('keeps the note after a failure and after closing', async () => {
    await openIncidentDialog();
    mockNetworkError('post', INCIDENT_PATH);
    selectKind('Other');
    fillFields({ 'Details (optional)': 'Road closed' });
    pressButton('Send to support');
    await screen.findByText(/The server is not responding/);

    pressButton('Close');
    pressButton('Report a problem');

    expect(screen.getByDisplayValue('Road closed')).toBeOnTheScreen();
  });

  test('disables “Customer absent” until five minutes after arrival', async () => {
    await openIncidentDialog({ state: 'arrived', absenceReportableAt: getFutureTime(300) });
    expect(screen.getByRole('radio', { name: /Customer absent/ })).toBeDisabled();
  });

  test('offers the emergency number for an accident', async () => {
    await openIncidentDialog();
    selectKind('Accident');
    await pressWhenEnabled('Call 112');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:112');
  });
});
