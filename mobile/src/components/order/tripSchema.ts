import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm } from 'react-hook-form';
import { z } from 'zod';

import type { OrderType } from '@/api/generated';
import { calculateDistanceM } from '@/location/coordinates';
import type { OrderDraft } from '@/stores/orderDraft';
import { getServerTime } from '@/utils/serverClock';
import { nameSchema, phoneSchema } from '@/utils/validation';

export const MAX_NOTE_LENGTH = 300;
export const MAX_DISCOUNT_CODE_LENGTH = 30;
export const MIN_LEAD_TIME_MS = 15 * 60_000;
export const MAX_LEAD_TIME_MS = 7 * 24 * 60 * 60_000;
/** Two geocodings of one address differ by a few metres. */
const MIN_TRIP_DISTANCE_M = 10;

export type TripControl = Control<OrderDraft>;

type FieldSchemas = Partial<Record<keyof OrderDraft, z.ZodType>>;

const addressSchema = z.object({}, 'required');
const parcelFields = { recipientName: nameSchema, recipientPhone: phoneSchema };

const typeFields: Record<OrderType, FieldSchemas> = {
  ride: {},
  child: { childName: nameSchema, meetContactName: nameSchema, meetContactPhone: phoneSchema },
  delivery: parcelFields,
  pickup: parcelFields,
  tour: {},
};

export function isParcelType(type: OrderType): boolean {
  return type === 'delivery' || type === 'pickup';
}

function createScheduleSchema(acceptedScheduledAt: string | null | undefined) {
  const getLeadTimeMs = (scheduledAt: string) => Date.parse(scheduledAt) - getServerTime();
  const isExempt = (scheduledAt: string) => scheduledAt === acceptedScheduledAt;
  return z
    .string()
    .refine((value) => isExempt(value) || getLeadTimeMs(value) >= MIN_LEAD_TIME_MS, 'too_soon')
    .refine((value) => getLeadTimeMs(value) <= MAX_LEAD_TIME_MS, 'too_far_ahead')
    .nullable();
}

function createDropoffSchema({ type, pickup, dropoff }: OrderDraft) {
  if (type === 'tour') return z.unknown();
  const isSameAsPickup =
    pickup !== null &&
    dropoff !== null &&
    calculateDistanceM(pickup, dropoff) < MIN_TRIP_DISTANCE_M;
  return addressSchema.refine(() => !isSameAsPickup, 'same_as_pickup');
}

/**
 * Validates the fields of the draft's own type and outputs the draft unchanged.
 * `acceptedScheduledAt` is an existing order's time, which may be less than 15 minutes ahead.
 */
export function createTripSchema(acceptedScheduledAt?: string | null) {
  return z.custom<OrderDraft>().superRefine((draft, context) => {
    const { error } = z
      .object({
        pickup: addressSchema,
        dropoff: createDropoffSchema(draft),
        scheduledAt: createScheduleSchema(acceptedScheduledAt),
        ...typeFields[draft.type],
        note: z.string().trim().max(MAX_NOTE_LENGTH, 'too_long'),
        discountCode: z.string().trim().max(MAX_DISCOUNT_CODE_LENGTH, 'too_long'),
      })
      .safeParse(draft);
    error?.issues.forEach(({ path, message }) =>
      context.addIssue({ code: 'custom', path, message }),
    );
  });
}

export function useTripForm(defaultValues: OrderDraft, acceptedScheduledAt?: string | null) {
  return useForm<OrderDraft>({
    defaultValues,
    resolver: zodResolver(createTripSchema(acceptedScheduledAt)),
    mode: 'onTouched',
  });
}
