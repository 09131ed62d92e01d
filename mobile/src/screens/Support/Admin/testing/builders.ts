import type {
  Activity,
  ActivityFigures,
  CityTariff,
  DiscountCodeUsage,
  FleetDriver,
  StaffCity,
  StaffMember,
} from '@/api/generated';

export function buildCity(overrides: Partial<StaffCity> = {}): StaffCity {
  return {
    id: 'lyon',
    name: 'Lyon',
    center: { lat: 45.76, lon: 4.83 },
    zone: {
      type: 'Polygon',
      coordinates: [
        [
          [4.8, 45.7],
          [4.9, 45.7],
          [4.85, 45.8],
          [4.8, 45.7],
        ],
      ],
    },
    active: true,
    autoDispatch: true,
    ...overrides,
  };
}

export function buildTariff(overrides: Partial<CityTariff> = {}): CityTariff {
  return {
    type: 'ride',
    baseCents: 300,
    perKmCents: 150,
    perMinCents: 20,
    tourPer30Cents: 0,
    minCents: 800,
    bookingFeeCents: 50,
    vatBasisPoints: 1000,
    ...overrides,
  };
}

export function buildFleetDriver(overrides: Partial<FleetDriver> = {}): FleetDriver {
  return {
    id: 'ines',
    firstName: 'Inès',
    lastName: 'Moreau',
    phone: '+33612340007',
    vehicleLabel: 'Cyclo 7',
    cityId: 'lyon',
    onDuty: true,
    lastLat: 45.76,
    lastLon: 4.83,
    lastFixAt: new Date().toISOString(),
    activeOrderId: null,
    activeOrderReference: null,
    ...overrides,
  };
}

export function buildStaffMember(overrides: Partial<StaffMember> = {}): StaffMember {
  return {
    id: 'hugo',
    role: 'support',
    email: 'hugo@example.com',
    firstName: 'Hugo',
    lastName: 'Petit',
    phone: '+33612340012',
    language: 'fr',
    status: 'active',
    createdAt: '2026-01-05T09:00:00Z',
    driver: null,
    ...overrides,
  };
}

export function buildDiscount(overrides: Partial<DiscountCodeUsage> = {}): DiscountCodeUsage {
  return {
    id: 'welcome',
    code: 'BIENVENUE',
    percentOff: 20,
    amountOffCents: null,
    validFrom: '2020-01-01T08:00:00.000Z',
    validTo: '2099-01-01T08:00:00.000Z',
    maxUses: 1000,
    usedCount: 250,
    onePerCustomer: true,
    ...overrides,
  };
}

export const EMPTY_FIGURES: ActivityFigures = {
  orderCount: 0,
  completedCount: 0,
  cancelledCount: 0,
  noDriverCount: 0,
  revenueCents: 0,
  averageWaitS: null,
};

export function buildActivity(): Activity {
  const figures = {
    orderCount: 40,
    completedCount: 35,
    cancelledCount: 3,
    noDriverCount: 2,
    revenueCents: 41_250,
    averageWaitS: 330,
  };
  return {
    total: figures,
    days: [
      { ...EMPTY_FIGURES, date: '2027-03-25' },
      { ...figures, date: '2027-03-26' },
    ],
    cities: [{ ...figures, cityId: 'lyon' }],
  };
}
