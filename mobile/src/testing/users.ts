import type { User } from '@/stores/session';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: '11111111-1111-4111-8111-111111111111',
    role: 'customer',
    email: 'camille@example.com',
    firstName: 'Camille',
    lastName: 'Roux',
    phone: '+33612345678',
    language: 'en',
    card: { brand: 'Visa', last4: '4242' },
    driver: null,
    ...overrides,
  };
}
