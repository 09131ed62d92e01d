import { addMonths } from 'date-fns/addMonths';
import { startOfMinute } from 'date-fns/startOfMinute';
import { z } from 'zod';

import type { DiscountCodeInput, DiscountCodeUsage } from '@/api/generated';
import { zDiscountCodeInput } from '@/api/generated/zod.gen';
import { i18n } from '@/i18n';
import { formatEuroInput } from '@/utils/money';
import { getServerTime } from '@/utils/serverClock';

import { createNumberSchema } from '../numberFields';

const DEFAULT_MAX_USES = 100;

const { shape } = zDiscountCodeInput;

const termsSchema = z.object({
  code: z
    .string()
    .trim()
    .toUpperCase()
    .refine((code) => shape.code.safeParse(code).success, {
      error: () => i18n.t('admin:validation.discountCode'),
    }),
  validFrom: z.date(),
  validTo: z.date(),
  maxUses: createNumberSchema('integer', shape.maxUses),
  onePerCustomer: z.boolean(),
});

export const discountSchema = z
  .discriminatedUnion('kind', [
    termsSchema.extend({
      kind: z.literal('percent'),
      percentOff: createNumberSchema('integer', shape.percentOff.unwrap().unwrap()),
      amountOffCents: z.string().transform(() => null),
    }),
    termsSchema.extend({
      kind: z.literal('amount'),
      percentOff: z.string().transform(() => null),
      amountOffCents: createNumberSchema('amount', shape.amountOffCents.unwrap().unwrap()),
    }),
  ])
  .refine(({ validFrom, validTo }) => validFrom < validTo, {
    path: ['validTo'],
    error: () => i18n.t('admin:validation.endBeforeStart'),
  })
  .transform(({ kind: _kind, validFrom, validTo, ...terms }): DiscountCodeInput => ({
    ...terms,
    validFrom: validFrom.toISOString(),
    validTo: validTo.toISOString(),
  }));

export type DiscountFormValues = z.input<typeof discountSchema>;

export function getDiscountFormValues(discount?: DiscountCodeUsage): DiscountFormValues {
  const now = startOfMinute(getServerTime());
  return {
    code: discount?.code ?? '',
    kind: discount?.amountOffCents ? 'amount' : 'percent',
    percentOff: String(discount?.percentOff ?? ''),
    amountOffCents: discount?.amountOffCents ? formatEuroInput(discount.amountOffCents) : '',
    validFrom: discount ? new Date(discount.validFrom) : now,
    validTo: discount ? new Date(discount.validTo) : addMonths(now, 1),
    maxUses: String(discount?.maxUses ?? DEFAULT_MAX_USES),
    onePerCustomer: discount?.onePerCustomer ?? true,
  };
}

/** Returns the terms of `discount` with a validity that ends now. */
export function buildEndedDiscount(discount: DiscountCodeUsage): DiscountCodeInput {
  const now = getServerTime();
  // The API requires `validFrom` before `validTo`, also for a code that has not started.
  const validFrom = Math.min(Date.parse(discount.validFrom), now - 1);
  const { id: _id, usedCount: _usedCount, ...terms } = discount;
  return {
    ...terms,
    validFrom: new Date(validFrom).toISOString(),
    validTo: new Date(now).toISOString(),
  };
}
