import type { Activity, ActivityFigures, StaffCity } from '@/api/generated';
import {
  buildDiscount,
  buildFleetDriver,
  buildStaffMember,
} from '@/screens/Support/Admin/testing/builders';

const DAY_MS = 24 * 60 * 60 * 1000;
const WEEKDAY_FACTORS = [0.9, 0.72, 0.78, 0.86, 0.88, 1.12, 1.3];
const CITY_SHARES = { Paris: 0.44, Lyon: 0.27, Nice: 0.14, Bordeaux: 0.09, Nantes: 0.06 };
const PEOPLE = [
  ['Karim', 'Benali'],
  ['Inès', 'Moreau'],
  ['Hugo', 'Petit'],
  ['Marie-Charlotte', 'de La Rochefoucauld-Montbel'],
  ['Yanis', 'Cohen'],
  ['Maëlle', 'Le Goff'],
  ['Théo', 'Garnier'],
] as const;

function getInstant(dayOffset: number): string {
  return new Date(Date.now() + dayOffset * DAY_MS).toISOString();
}

function buildPerson(index: number) {
  const [firstName, lastName] = PEOPLE[index]!;
  return { id: `person-${index}`, firstName, lastName, phone: `+336123${81_204 + index * 713}` };
}

export function buildFleet(cities: StaffCity[]) {
  const references = ['K7M-4QD', 'R2X-9HC'];
  return PEOPLE.map((_, index) =>
    buildFleetDriver({
      ...buildPerson(index),
      vehicleLabel: `Cyclo ${12 + index * 3}`,
      cityId: cities.find(({ name }) => name === (index % 3 === 2 ? 'Paris' : 'Lyon'))!.id,
      onDuty: index < 5,
      lastFixAt: new Date(Date.now() - (index === 4 ? 240_000 : index * 1000)).toISOString(),
      activeOrderId: references[index] ?? null,
      activeOrderReference: references[index] ?? null,
    }),
  );
}

export function buildStaffPage(city?: StaffCity) {
  const statuses = ['invited', 'active', 'active', 'active', 'suspended'] as const;
  const operatorRoles = ['support', 'support', 'admin'] as const;
  const items = PEOPLE.map(([firstName], index) =>
    buildStaffMember({
      ...buildPerson(index),
      email: `${firstName.normalize('NFD').replace(/\W/g, '').toLowerCase()}@example.com`,
      status: statuses[index] ?? 'active',
      role: city ? 'driver' : (operatorRoles[index] ?? 'support'),
      driver: city
        ? { vehicleLabel: `Cyclo ${12 + index * 3}`, cityId: city.id, cityName: city.name }
        : null,
    }),
  );
  return { items, nextCursor: null };
}

export function buildDiscountPage() {
  const items = [
    { code: 'PRINTEMPS', percentOff: 15, usedCount: 0, validFrom: getInstant(40) },
    { code: 'BIENVENUE', usedCount: 3412, maxUses: 10_000 },
    { code: 'COLIS-2', percentOff: null, amountOffCents: 200, onePerCustomer: false },
    { code: 'FETE-DES-LUMIERES', percentOff: 30, usedCount: 500, maxUses: 500 },
    { code: 'RENTREE', percentOff: 10, usedCount: 781, validTo: getInstant(-20) },
  ].map((terms) =>
    buildDiscount({
      id: terms.code,
      validFrom: getInstant(-90),
      validTo: getInstant(75),
      ...terms,
    }),
  );
  return { items, nextCursor: null };
}

function buildFigures(volume: number, variation: number): ActivityFigures {
  const orderCount = Math.round(volume);
  const noDriverCount = Math.round(orderCount * (0.028 + 0.014 * variation));
  const cancelledCount = Math.round(orderCount * 0.05);
  const completedCount = orderCount - noDriverCount - cancelledCount;
  return {
    orderCount,
    completedCount,
    cancelledCount,
    noDriverCount,
    revenueCents: Math.round(completedCount * (1340 + 90 * variation)),
    averageWaitS: Math.round(340 + 55 * variation),
  };
}

/** A month of growing demand that peaks on weekends. */
export function buildMonthActivity(cities: StaffCity[]): Activity {
  const days = Array.from({ length: 30 }, (_, index) => {
    const instant = getInstant(index - 29);
    const weekdayFactor = WEEKDAY_FACTORS[new Date(instant).getUTCDay()]!;
    const variation = (weekdayFactor - 0.93) * 2.5 + Math.sin(index * 1.7) * 0.4;
    const volume = (410 + index * 5 + Math.cos(index * 2.3) * 25) * weekdayFactor;
    return { date: instant.slice(0, 10), ...buildFigures(volume, variation) };
  });
  const orderCount = days.reduce((sum, day) => sum + day.orderCount, 0);
  return {
    total: buildFigures(orderCount, 0),
    days,
    cities: Object.entries(CITY_SHARES).map(([cityName, share], index) => ({
      cityId: cities.find(({ name }) => name === cityName)!.id,
      ...buildFigures(orderCount * share, Math.cos(index * 2)),
    })),
  };
}
