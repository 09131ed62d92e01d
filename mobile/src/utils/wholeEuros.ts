import { formatNumber } from './locale';

/** Formats `cents` to the nearest euro, for the captions of a chart. */
export function formatWholeEuros(cents: number): string {
  return formatNumber(cents / 100, {
    style: 'currency',
    currency: 'EUR',
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
}
