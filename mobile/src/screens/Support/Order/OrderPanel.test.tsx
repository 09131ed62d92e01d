import { fireEvent, screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '@/testing/forms';
import { getInstant } from '@/testing/orders';
import { mockError, mockGet, mockRequest } from '@/testing/server';

import {
  announceOrderChange,
  mockConsole,
  ORDER_PATH,
  renderBoard,
  renderOrder,
} from '../testing/renderBoard';
import { buildSupportOrder, buildTimelineEntry } from '../testing/supportOrders';

const STATE_PATH = '/orders/order-1/state';
const enRouteOrder = buildSupportOrder({ state: 'driver_en_route', cancellationFeeCents: 300 });
const incident = { kind: 'vehicle_problem', note: 'Flat tyre', at: getInstant() } as const;

beforeEach(mockConsole);

describe('detail', () => {
  it('shows the customer, the code and the payment state', async () => {
    await renderOrder(buildSupportOrder());

    expect(screen.getByRole('button', { name: 'Call 04 65 71 55 21' })).toBeOnTheScreen();
    expect(screen.getByText('0472')).toBeOnTheScreen();
    expect(await screen.findByText('€11.10 held on the card')).toBeOnTheScreen();
  });

  it('shows who did what', async () => {
    const edit = buildTimelineEntry({
      id: 2,
      kind: 'edited',
      changedFields: ['dropoff', 'scheduledAt'],
      actorName: 'Sophie Blanc',
      actorRole: 'support',
    });
    await renderOrder(buildSupportOrder({ timeline: [buildTimelineEntry(), edit] }));

    expect(screen.getByText('Edited: drop-off, time (€11.10)')).toBeOnTheScreen();
    expect(screen.getByText('Sophie Blanc · Operator')).toBeOnTheScreen();
  });

  it('says what to do about a lost position', async () => {
    await renderOrder({ ...enRouteOrder, attentionReason: 'position_lost' });

    expect(screen.getByText(/^The driver has sent no position/)).toBeOnTheScreen();
  });

  it('offers no change to an ended order', async () => {
    await renderOrder(buildSupportOrder({ state: 'cancelled', cancelReason: 'Duplicate' }));

    expect(screen.getByText('Duplicate')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Cancel the order/ })).toBeNull();
  });

  it('reports an unknown order', async () => {
    mockError('get', ORDER_PATH, 404, 'not_found');
    renderBoard({ orderId: 'order-1' });

    expect(await screen.findByText('Order not found')).toBeOnTheScreen();
  });
});

describe('driver', () => {
  it('assigns a driver with the displayed version', async () => {
    const bodies = mockRequest('post', `${ORDER_PATH}/assign`, enRouteOrder);
    await renderOrder(buildSupportOrder());

    fireEvent.press(await screen.findByRole('button', { name: 'Assign to Inès Morel' }));

    await screen.findByText(/^Order assigned to/);
    expect(bodies).toEqual([{ driverId: 'driver-2', version: 2 }]);
  });

  it('reports a refused reassignment', async () => {
    mockError('post', `${ORDER_PATH}/assign`, 409, 'driver_not_eligible');
    await renderOrder(enRouteOrder);

    pressButton('Replace');
    fireEvent.press(await screen.findByRole('button', { name: 'Assign to Inès Morel' }));

    expect(await screen.findByText('This driver cannot take this order.')).toBeOnTheScreen();
  });

  it('removes the driver without a reason', async () => {
    const bodies = mockRequest('patch', STATE_PATH, {});
    await renderOrder(enRouteOrder);

    pressButton('Remove');
    pressButton('Remove the driver');

    await screen.findByText('Driver removed.');
    expect(bodies).toEqual([{ state: 'requested', reason: null, version: 2 }]);
  });
});

describe('cancellation', () => {
  it('requires a reason', async () => {
    await renderOrder(enRouteOrder);

    pressButton('Cancel the order');
    pressButton('Cancel and charge €3.00');

    expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
  });

  it('waives the fee', async () => {
    const bodies = mockRequest('patch', STATE_PATH, {});
    await renderOrder(enRouteOrder);

    pressButton('Cancel the order');
    fireEvent.press(screen.getByRole('switch', { name: 'Waive the fee' }));
    fillFields({ Reason: ' Driver late ' });
    pressButton('Cancel at no charge');

    await screen.findByText('Order K7M-4QD cancelled.');
    expect(bodies).toEqual([
      { state: 'cancelled', reason: 'Driver late', waiveFee: true, version: 2 },
    ]);
  });

  it('shows a fee that arose while the reason was typed before charging it', async () => {
    await renderOrder(buildSupportOrder({ state: 'assigned' }));
    pressButton('Cancel the order');
    fillFields({ Reason: 'Change of plan' });

    mockGet(ORDER_PATH, { ...enRouteOrder, version: 3 });
    announceOrderChange();

    await screen.findByText('This order has just changed');
    expect(screen.getByRole('button', { name: 'Cancel at no charge' })).toBeDisabled();
    pressButton('Continue from this version');
    expect(screen.getByRole('button', { name: 'Cancel and charge €3.00' })).toBeEnabled();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Change of plan');
  });

  it('cancels an order in progress through an incident', async () => {
    const order = buildSupportOrder({ state: 'in_progress', cancellationFeeCents: null });
    mockRequest('post', '/orders/order-1/incident', {});
    const bodies = mockRequest('post', `${ORDER_PATH}/incident/resolve`, {});
    await renderOrder(order);

    pressButton('Cancel the order');
    mockGet(ORDER_PATH, { ...order, incident, cancellationFeeCents: 0, version: 3 });
    pressButton('Open and continue');
    fireEvent.changeText(await screen.findByLabelText('Reason'), 'Flat tyre');
    pressButton('Cancel at no charge');

    await screen.findByText('Order K7M-4QD cancelled.');
    expect(bodies).toEqual([
      { outcome: 'cancel', reason: 'Flat tyre', waiveFee: false, version: 3 },
    ]);
  });
});

describe('steps and incidents', () => {
  it('resolves an incident and lets the order continue', async () => {
    const bodies = mockRequest('post', `${ORDER_PATH}/incident/resolve`, {});
    await renderOrder(buildSupportOrder({ state: 'in_progress', incident }));

    pressButton('Resolve the incident');
    fillFields({ Reason: 'Repaired' });
    pressButton('Close the incident');

    await screen.findByText('Incident resolved.');
    expect(bodies).toEqual([{ outcome: 'continue', reason: 'Repaired', version: 2 }]);
  });

  it('completes a failed child hand-over with a reason', async () => {
    const bodies = mockRequest('patch', STATE_PATH, {});
    await renderOrder(
      buildSupportOrder({
        type: 'child',
        state: 'in_progress',
        attentionReason: 'handover_failed',
        incident: { ...incident, kind: 'handover_failed' },
      }),
    );

    pressButton('Confirm hand-over without the code');
    fillFields({ Reason: 'Mother confirmed' });
    pressButton('Confirm and complete');

    await screen.findByText(/^Hand-over confirmed\./);
    expect(bodies).toEqual([{ state: 'completed', reason: 'Mother confirmed', version: 2 }]);
  });

  it('disables a step that the driver has made meanwhile', async () => {
    await renderOrder(buildSupportOrder({ state: 'arrived' }));
    pressButton('Start without the code');

    mockGet(ORDER_PATH, buildSupportOrder({ state: 'in_progress', version: 3 }));
    announceOrderChange();
    fireEvent.press(await screen.findByRole('button', { name: 'Continue from this version' }));

    expect(screen.getByRole('button', { name: 'Start the order' })).toBeDisabled();
  });
});
