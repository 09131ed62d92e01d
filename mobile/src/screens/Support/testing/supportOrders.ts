import type {
  BillView,
  BoardOrder,
  DriverCandidate,
  OrderPaymentsView,
  StaffCity,
  SupportOrder,
  TimelineEntry,
} from '@/api/generated';
import bundledCities from '@/api/generated/cities.json';
import { buildOrder, getInstant } from '@/testing/orders';

export const lyon = {
  ...bundledCities.find(({ name }) => name === 'Lyon'),
  id: 'city-1',
  autoDispatch: true,
} as StaffCity;

export function buildTimelineEntry(overrides: Partial<TimelineEntry> = {}): TimelineEntry {
  return {
    id: 1,
    kind: 'state_changed',
    state: 'requested',
    totalCents: 1110,
    actorName: 'Camille Roux',
    actorRole: 'customer',
    driverFirstName: null,
    incidentKind: null,
    changedFields: null,
    reason: null,
    at: getInstant(-300),
    ...overrides,
  };
}

export function buildSupportOrder(overrides: Partial<SupportOrder> = {}): SupportOrder {
  return {
    ...buildOrder({ state: overrides.state ?? 'requested' }),
    version: 2,
    customer: {
      id: 'customer-1',
      firstName: 'Camille',
      lastName: 'Roux',
      phone: '+33465715521',
      isDeleted: false,
    },
    attentionReason: null,
    incident: null,
    requiredCode: null,
    offeredDriverId: null,
    offerExpiresAt: null,
    acceptBy: null,
    lockedFields: [],
    timeline: [buildTimelineEntry()],
    ...overrides,
  };
}

export function buildBoardOrder(overrides: Partial<BoardOrder> = {}): BoardOrder {
  return {
    ...buildOrder(),
    customerName: 'Camille Roux',
    driverFirstName: null,
    attentionReason: 'unassigned',
    ...overrides,
  };
}

export function buildCandidate(overrides: Partial<DriverCandidate> = {}): DriverCandidate {
  return {
    id: 'driver-2',
    firstName: 'Inès',
    lastName: 'Morel',
    phone: '+33465710103',
    vehicleLabel: 'Cyclo 7',
    cityId: lyon.id,
    onDuty: true,
    lastLat: 45.76,
    lastLon: 4.84,
    lastFixAt: getInstant(-4),
    activeOrderId: null,
    activeOrderReference: null,
    travelTimeS: 180,
    ...overrides,
  };
}

export function buildBill(overrides: Partial<BillView> = {}): BillView {
  return {
    orderId: 'order-1',
    orderReference: 'K7M-4QD',
    status: 'open',
    amountCents: 1110,
    chargedCents: null,
    refundedCents: 0,
    failureCount: 0,
    firstFailedAt: null,
    retryAt: null,
    ...overrides,
  };
}

export function buildPayments(overrides: Partial<OrderPaymentsView> = {}): OrderPaymentsView {
  return { bill: buildBill(), payments: [], refunds: [], refundableCents: 0, ...overrides };
}
