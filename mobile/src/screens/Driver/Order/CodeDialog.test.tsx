import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { setOffline } from '@/testing/connectivity';
import {
  mockPastOrders,
  mockShift,
  prepareDriverApp,
  pressWhenEnabled,
  renderOrder,
} from '@/testing/driverApp';
import {
  buildDriverOrder,
  buildErrorResponse,
  childFields,
  getFutureTime,
  mockStateChanges,
  parcelFields,
} from '@/testing/driverData';
import { fillFields, pressButton } from '@/testing/forms';
import { mockNetworkError, mockRequest } from '@/testing/server';

jest.mock('expo-location');

const INCIDENT_PATH = '/orders/order-1/incident';

function buildPickupStep(remainingAttempts = 5) {
  return { state: 'arrived', requiredCode: { kind: 'pickup', remainingAttempts } } as const;
}

function buildHandoverStep(remainingAttempts = 5) {
  return { state: 'in_progress', requiredCode: { kind: 'handover', remainingAttempts } } as const;
}

async function openCodeDialog(orderFields: object) {
  await renderOrder(orderFields);
  await pressWhenEnabled(/Start the trip|Complete the order/);
}

function enterCode(code: string) {
  fireEvent.changeText(screen.getByDisplayValue(''), code);
}

function mockCompletion() {
  mockPastOrders([buildDriverOrder({ state: 'completed' })]);
  return mockStateChanges(() => mockShift());
}

beforeEach(prepareDriverApp);

describe('pickup code', () => {
  test('starts the trip on the fourth digit', async () => {
    await openCodeDialog(buildPickupStep());
    const changes = mockStateChanges(() =>
      mockShift({ activeOrder: buildDriverOrder({ state: 'in_progress' }) }),
    );

    enterCode('0472');

    expect(await screen.findByText('Go to the drop-off')).toBeOnTheScreen();
    expect(changes).toEqual([{ state: 'in_progress', pickupCode: '0472' }]);
  });

  test('clears a wrong code and counts the attempts left', async () => {
    await openCodeDialog(buildPickupStep());
    mockShift({ activeOrder: buildDriverOrder(buildPickupStep(4)) });
    mockStateChanges(() => buildErrorResponse(422, 'order_code_incorrect'));

    enterCode('1111');

    expect(await screen.findByText('4 attempts left.')).toBeOnTheScreen();
    expect(await screen.findByText('Wrong code.')).toBeOnTheScreen();
    expect(screen.queryByDisplayValue('1111')).toBeNull();
  });

  test('says beforehand that it needs the server when offline', async () => {
    await openCodeDialog(buildPickupStep());
    setOffline();
    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  });

  test('keeps the code for another try after a lost request', async () => {
    await openCodeDialog(buildPickupStep());
    mockStateChanges(() => HttpResponse.error());
    enterCode('0472');
    await screen.findByText(/needs a connection/);

    const changes = mockStateChanges();
    await pressWhenEnabled('Check the code');

    await waitFor(() => expect(changes).toEqual([{ state: 'in_progress', pickupCode: '0472' }]));
  });

  test('leads to support once locked', async () => {
    await openCodeDialog(buildPickupStep(0));
    expect(screen.getByText(/Support can make this step for you/)).toBeOnTheScreen();
    expect(screen.queryByText('Check the code')).toBeNull();
  });

  test('is asked on completion of a Pickup order', async () => {
    await openCodeDialog({
      ...parcelFields,
      ...buildPickupStep(),
      type: 'pickup',
      state: 'in_progress',
    });
    const changes = mockCompletion();
    enterCode('0472');
    await screen.findByText('Order completed');
    expect(changes).toEqual([{ state: 'completed', pickupCode: '0472' }]);
  });
});

describe('delivery', () => {
  test('is completed with the hand-over code', async () => {
    await openCodeDialog({ ...parcelFields, ...buildHandoverStep() });
    const changes = mockCompletion();
    enterCode('9031');
    await screen.findByText('Order completed');
    expect(changes).toEqual([{ state: 'completed', handoverCode: '9031' }]);
  });

  test('is completed with the receiver’s name when there is no code', async () => {
    await openCodeDialog({ ...parcelFields, ...buildHandoverStep() });
    const changes = mockCompletion();

    pressButton('No code?');
    fillFields({ 'Full name': ' Marc Dupuis ' });
    pressButton('Confirm the hand-over');

    await waitFor(() =>
      expect(changes).toEqual([{ state: 'completed', receiverName: 'Marc Dupuis' }]),
    );
  });

  test('requires the receiver’s name once the code is locked', async () => {
    await openCodeDialog({ ...parcelFields, ...buildHandoverStep(0) });
    pressButton('Confirm the hand-over');
    expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
  });
});

describe('child escort without the code', () => {
  const orderFields = { ...childFields, ...buildHandoverStep() };

  beforeEach(async () => {
    await openCodeDialog(orderFields);
    pressButton('No code?');
  });

  test('says to stay with the child, and offers the three calls', async () => {
    expect(screen.getByText('Stay with Léa')).toBeOnTheScreen();
    for (const name of ['Call Anne Martin', 'Call Camille', 'Call support']) {
      expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
    }
  });

  test('returns to the code before support is alerted', () => {
    pressButton('Enter the code');
    expect(screen.getByText('Ask Anne Martin for the 4-digit code.')).toBeOnTheScreen();
  });

  test('leaves no way to complete once support is alerted', async () => {
    const reports = mockRequest('post', INCIDENT_PATH, {});
    const incident = { kind: 'handover_failed', note: null, at: getFutureTime(0) } as const;
    mockShift({ activeOrder: buildDriverOrder({ ...orderFields, incident }) });

    pressButton('Alert support');

    await screen.findByText(/Only they can complete this order/);
    expect(reports).toEqual([{ kind: 'handover_failed' }]);
    expect(screen.queryByText(/Enter the code|Complete the order/)).toBeNull();
  });

  test('says when the alert was not sent', async () => {
    mockNetworkError('post', INCIDENT_PATH);
    pressButton('Alert support');
    expect(await screen.findByText(/The alert was not sent/)).toBeOnTheScreen();
  });
});
