import { z } from 'zod';

import { i18n } from '@/i18n';
import { formatNumber } from '@/utils/locale';
import { formatCents, parseEuros } from '@/utils/money';

type NumberKind = 'amount' | 'percent' | 'integer';

function parseInteger(text: string): number | null {
  const digits = text.replace(/[\s%]/g, '');
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

/** A rate has two decimals like an amount, so its basis points parse like cents. */
function parseBasisPoints(text: string): number | null {
  return parseEuros(text.replace('%', ''));
}

export function formatBasisPoints(basisPoints: number): string {
  return formatNumber(basisPoints / 10_000, { style: 'percent', maximumFractionDigits: 2 });
}

const numberKinds = {
  amount: { parse: parseEuros, format: formatCents },
  percent: { parse: parseBasisPoints, format: formatBasisPoints },
  integer: { parse: parseInteger, format: formatNumber },
};

/**
 * Parses typed text into cents (`amount`), basis points (`percent`) or an integer, within the
 * bounds of `apiSchema`, the generated schema of the API's field.
 */
export function createNumberSchema(kind: NumberKind, apiSchema: z.ZodNumber) {
  const { parse, format } = numberKinds[kind];
  return z
    .string()
    .trim()
    .min(1, 'required')
    .transform(parse)
    .pipe(
      z
        .number({ error: () => i18n.t(`admin:validation.${kind}`) })
        .refine((value) => apiSchema.safeParse(value).success, {
          error: () =>
            i18n.t('admin:validation.range', {
              minimum: format(apiSchema.minValue ?? 0),
              maximum: format(apiSchema.maxValue ?? Infinity),
            }),
        }),
    );
}
