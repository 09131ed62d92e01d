import { BELLECOUR, DUQUESNE, getDraft, PART_DIEU } from '@/testing/addresses';
import { buildUser } from '@/testing/users';

import { buildQuoteRequest, useOrderDraftStore } from './orderDraft';
import { endSession, setUser } from './session';

const actions = useOrderDraftStore.getState();
const customer = buildUser();

beforeEach(() => useOrderDraftStore.setState(useOrderDraftStore.getInitialState()));

describe('prefill', () => {
  beforeEach(() => actions.setDeviceAddress(BELLECOUR));

  test('starts a delivery at the position of the customer', () => {
    actions.setOrderType('delivery', customer);

    expect(getDraft()).toMatchObject({ pickup: BELLECOUR, dropoff: null, recipientName: '' });
  });

  test('ends a pickup order at the customer, who is its recipient', () => {
    actions.setOrderType('pickup', customer);

    expect(getDraft()).toMatchObject({
      pickup: null,
      dropoff: BELLECOUR,
      recipientName: 'Camille Roux',
      recipientPhone: '06 12 34 56 78',
    });
  });

  test('removes the customer as recipient when a pickup order becomes a delivery', () => {
    actions.setOrderType('pickup', customer);
    actions.setOrderType('delivery', customer);

    expect(getDraft()).toMatchObject({ pickup: BELLECOUR, recipientName: '', recipientPhone: '' });
  });

  test('moves a prefilled pickup with the device', () => {
    actions.setDeviceAddress(DUQUESNE);

    expect(getDraft().pickup).toEqual(DUQUESNE);
  });

  test('keeps an edited pickup when the device moves', () => {
    actions.setAddress('pickup', PART_DIEU);
    actions.setDeviceAddress(DUQUESNE);

    expect(getDraft().pickup).toEqual(PART_DIEU);
  });

  test('empties a prefilled pickup when the position is lost', () => {
    actions.clearDeviceAddress();

    expect(getDraft().pickup).toBeNull();
  });

  test('prefills nothing after another city is selected', () => {
    actions.selectCity('paris');
    actions.setDeviceAddress(DUQUESNE);

    expect(getDraft().pickup).toBeNull();
  });

  test('starts a ride without the options of the previous draft', () => {
    actions.setOrderType('pickup', customer);
    actions.updateDraft({ scheduledAt: '2027-03-26T07:00:00Z', note: 'Fragile' });
    actions.startRide(PART_DIEU);

    expect(buildQuoteRequest(getDraft())).toEqual({
      type: 'ride',
      pickup: BELLECOUR,
      dropoff: PART_DIEU,
      passengers: 1,
    });
  });
});

describe('quote request', () => {
  test('is null while the drop-off is missing', () => {
    actions.setAddress('pickup', BELLECOUR);

    expect(buildQuoteRequest(getDraft())).toBeNull();
  });

  test.each([
    ['tour', { passengers: 1, tourMinutes: 60 }],
    ['child', { dropoff: PART_DIEU, passengers: 1, childName: 'Léa' }],
    ['delivery', { dropoff: PART_DIEU, parcelSize: 'S', recipientName: 'Nadia' }],
  ])('has only the fields of a %s', (type, expectedFields) => {
    const texts = { childName: ' Léa ', recipientName: 'Nadia' };
    actions.updateDraft({ type, pickup: BELLECOUR, dropoff: PART_DIEU, ...texts });

    expect(buildQuoteRequest(getDraft())).toEqual({ type, pickup: BELLECOUR, ...expectedFields });
  });

  test('repeats a past order at its stored coordinates, without its time', () => {
    const trip = { type: 'ride', pickup: DUQUESNE, dropoff: PART_DIEU, passengers: 2 };

    actions.loadOrder({ ...trip, scheduledAt: '2027-01-04T07:00:00Z', note: null });

    expect(buildQuoteRequest(getDraft())).toEqual(trip);
  });
});

describe('session', () => {
  beforeEach(async () => {
    await setUser(customer);
    actions.setAddress('dropoff', PART_DIEU);
  });

  test('keeps the draft when the same customer signs in after a 401', async () => {
    await endSession('expired');
    await setUser(customer);

    expect(getDraft().dropoff).toEqual(PART_DIEU);
  });

  test('clears the draft when another customer signs in after a 401', async () => {
    await endSession('expired');
    await setUser(buildUser({ id: 'another-customer' }));

    expect(getDraft().dropoff).toBeNull();
  });

  test('clears the draft on sign-out', async () => {
    await endSession('signedOut');

    expect(getDraft().dropoff).toBeNull();
  });
});

test.each([
  ['delivery', BELLECOUR],
  ['ride', null],
])('resets the typed pickup of a %s without a device position', (type, expectedPickup) => {
  useOrderDraftStore.setState({ deviceAddress: null });
  useOrderDraftStore.getState().updateDraft({ type, pickup: BELLECOUR });

  useOrderDraftStore.getState().resetDraft();

  expect(useOrderDraftStore.getState().draft.pickup).toEqual(expectedPickup);
});
