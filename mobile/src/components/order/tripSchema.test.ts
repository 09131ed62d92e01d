import { useOrderDraftStore } from '@/stores/orderDraft';
import { dropoff, getInstant, pickup } from '@/testing/orders';

import { createTripSchema } from './tripSchema';

function findErrors(overrides, acceptedScheduledAt?) {
  const draft = { ...useOrderDraftStore.getInitialState().draft, pickup, dropoff, ...overrides };
  const issues = createTripSchema(acceptedScheduledAt).safeParse(draft).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
}

test.each([
  ['a ride', {}, {}],
  ['a missing pickup', { pickup: null }, { pickup: 'required' }],
  ['a missing drop-off', { dropoff: null }, { dropoff: 'required' }],
  ['a drop-off at the pickup', { dropoff: pickup }, { dropoff: 'same_as_pickup' }],
  ['a tour without a drop-off', { type: 'tour', dropoff: null }, {}],
  ['an invalid field of another type', { recipientPhone: '06' }, {}],
  [
    'a child escort without contacts',
    { type: 'child' },
    { childName: 'required', meetContactName: 'required', meetContactPhone: 'required' },
  ],
  [
    'a delivery with a short phone',
    { type: 'delivery', recipientName: 'Nadia', recipientPhone: '06 39 98' },
    { recipientPhone: 'invalid_phone' },
  ],
  ['a note of 301 characters', { note: 'a'.repeat(301) }, { note: 'too_long' }],
  ['a time 14 minutes ahead', { scheduledAt: getInstant(14 * 60) }, { scheduledAt: 'too_soon' }],
  [
    'a time 8 days ahead',
    { scheduledAt: getInstant(8 * 86_400) },
    { scheduledAt: 'too_far_ahead' },
  ],
])('validates %s', (_name, overrides, expectedErrors) => {
  expect(findErrors(overrides)).toEqual(expectedErrors);
});

test('exempts the accepted time of an existing order from the minimum lead time', () => {
  const scheduledAt = getInstant(60);
  expect(findErrors({ scheduledAt }, scheduledAt)).toEqual({});
});
