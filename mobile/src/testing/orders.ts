import type { CustomerOrder, DriverPosition, OrderDriver, Quote } from '@/api/generated';
import { type OrderDraft, useOrderDraftStore } from '@/stores/orderDraft';

export const pickup = { address: '12 place Bellecour', lat: 45.7578, lon: 4.832 };
export const dropoff = { address: 'Parc de la Tête d’Or', lat: 45.7745, lon: 4.85283 };

export const driver: OrderDriver = {
  id: 'driver-1',
  firstName: 'Karim',
  phone: '+33465710100',
  vehicleLabel: 'Cyclo 12',
};

/** Returns the ISO instant `offsetS` seconds from now. */
export function getInstant(offsetS = 0) {
  return new Date(Date.now() + offsetS * 1000).toISOString();
}

/** Replaces the order draft with a ride from `pickup` to `dropoff`, plus `overrides`. */
export function setDraft(overrides: Partial<OrderDraft> = {}) {
  const initialState = useOrderDraftStore.getInitialState();
  const draft = { ...initialState.draft, pickup, dropoff, ...overrides };
  useOrderDraftStore.setState({ ...initialState, draft });
}

const pricedRide = {
  cityId: 'city-1',
  distanceM: 3200,
  durationS: 840,
  routeGeometry: null,
  lines: [
    { kind: 'base', amountCents: 300 },
    { kind: 'distance', amountCents: 480 },
    { kind: 'duration', amountCents: 280 },
    { kind: 'booking_fee', amountCents: 50 },
  ],
  quoteCents: 1110,
  discountCents: 0,
  totalCents: 1110,
  discount: null,
} satisfies Partial<Quote>;

export function buildQuote(overrides: Partial<Quote> = {}): Quote {
  return {
    ...pricedRide,
    id: 'quote-1',
    expiresAt: getInstant(600),
    discountRefusal: null,
    ...overrides,
  };
}

/** Returns a ride whose driver, activity and timestamps follow from `overrides.state`. */
export function buildOrder(overrides: Partial<CustomerOrder> = {}): CustomerOrder {
  const { state = 'requested' } = overrides;
  const isActive = ['assigned', 'driver_en_route', 'arrived', 'in_progress'].includes(state);
  const createdAt = getInstant(-300);
  return {
    ...pricedRide,
    id: 'order-1',
    orderReference: 'K7M-4QD',
    type: 'ride',
    state,
    pickup,
    dropoff,
    passengers: 1,
    scheduledAt: null,
    tourMinutes: null,
    parcelSize: null,
    childName: null,
    meetContactName: null,
    meetContactPhone: null,
    recipientName: null,
    recipientPhone: null,
    note: null,
    createdAt,
    serviceAt: createdAt,
    dispatchAt: createdAt,
    noDriverAt: state === 'requested' ? getInstant(300) : null,
    arrivedAt: null,
    startedAt: ['in_progress', 'completed'].includes(state) ? getInstant(-120) : null,
    endedAt: isActive || state === 'requested' ? null : getInstant(-60),
    isActive,
    driver: isActive || state === 'completed' ? driver : null,
    approachGeometry: null,
    pickupCode: '0472',
    handoverCode: null,
    handover: null,
    billStatus: 'open',
    chargedCents: null,
    refundedCents: 0,
    needsCardUpdate: false,
    cancelReason: null,
    cancellationFeeCents: 0,
    ...overrides,
  };
}

export function buildChildOrder(overrides: Partial<CustomerOrder> = {}): CustomerOrder {
  return buildOrder({
    type: 'child',
    childName: 'Léa',
    meetContactName: 'Anne Martin',
    meetContactPhone: '+33465710101',
    handoverCode: '9158',
    ...overrides,
  });
}

export function buildPosition(overrides: Partial<DriverPosition> = {}): DriverPosition {
  return {
    lat: 45.762,
    lon: 4.834,
    at: getInstant(),
    etaS: 180,
    serverTime: getInstant(),
    ...overrides,
  };
}
