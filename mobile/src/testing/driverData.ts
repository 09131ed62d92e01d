import { http, HttpResponse } from 'msw';

import type { DriverOrder, Offer, Shift } from '@/api/generated';

import { apiUrl, server } from './server';
import { buildUser } from './users';

export const driverUser = buildUser({
  role: 'driver',
  firstName: 'Karim',
  lastName: 'Benali',
  card: null,
  driver: { vehicleLabel: 'Cyclo 12', cityId: 'city-1', cityName: 'Lyon' },
});

export const DRIVER_POSITION = { lat: 45.76, lon: 4.83 };

const trip = {
  type: 'ride',
  pickup: { address: '12 place Bellecour', lat: 45.7578, lon: 4.832 },
  dropoff: { address: 'Parc de la Tête d’Or', lat: 45.7745, lon: 4.8528 },
  scheduledAt: null,
  tourMinutes: null,
  passengers: 1,
  parcelSize: null,
  distanceM: 3200,
  durationS: 840,
  routeGeometry: null,
  totalCents: 1110,
} as const;

export const customerContacts = {
  customerFirstName: 'Camille',
  customerPhone: '+33612345678',
  childName: null,
  meetContactName: null,
  meetContactPhone: null,
  recipientName: null,
  recipientPhone: null,
  note: null,
};

export const childFields = {
  type: 'child',
  contacts: {
    ...customerContacts,
    childName: 'Léa',
    meetContactName: 'Anne Martin',
    meetContactPhone: '+33465710101',
  },
} as const;

export const parcelFields = {
  type: 'delivery',
  passengers: null,
  parcelSize: 'M',
  contacts: { ...customerContacts, recipientName: 'Nadia Roux', recipientPhone: '+33465710102' },
} as const;

/** Returns the ISO time `seconds` from now. */
export function getFutureTime(seconds: number) {
  return new Date(Date.now() + seconds * 1000).toISOString();
}

export function buildOffer(overrides: Partial<Offer> = {}): Offer {
  const times = { offeredAt: getFutureTime(0), expiresAt: getFutureTime(60) };
  return { ...trip, ...times, orderId: 'order-1', approachS: 180, ...overrides };
}

export function buildDriverOrder(overrides: Partial<DriverOrder> = {}): DriverOrder {
  return {
    ...trip,
    id: 'order-1',
    orderReference: 'K7M-4QD',
    state: 'driver_en_route',
    isActive: true,
    serviceAt: '2026-03-26T07:00:00Z',
    dispatchAt: '2026-03-26T06:30:00Z',
    approachGeometry: null,
    arrivedAt: null,
    startedAt: null,
    endedAt: null,
    contacts: customerContacts,
    acceptBy: null,
    requiredCode: null,
    absenceReportableAt: null,
    incident: null,
    ...overrides,
  };
}

export function buildShift(overrides: Partial<Shift> = {}): Shift {
  return {
    onDuty: true,
    cityId: 'city-1',
    vehicleLabel: 'Cyclo 12',
    position: null,
    today: { date: '2026-03-26', orderCount: 4, distanceM: 12_400, revenueCents: 5230 },
    offer: null,
    activeOrder: null,
    upcomingOrders: [],
    ...overrides,
  };
}

/** Answers state changes with `respond`'s result, or 200; returns the collected request bodies. */
export function mockStateChanges(respond: (body) => Response | void = () => undefined) {
  const bodies: unknown[] = [];
  server.use(
    http.patch(apiUrl('/orders/:orderId/state'), async ({ request }) => {
      const body = await request.json();
      bodies.push(body);
      return respond(body) ?? HttpResponse.json({});
    }),
  );
  return bodies;
}

export function buildErrorResponse(status: number, code: string) {
  return HttpResponse.json({ code, message: 'Server message' }, { status });
}
