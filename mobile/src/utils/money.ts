import { formatNumber } from './locale';

const EURO_AMOUNT_PATTERN = /^(\d{1,7})(?:[.,](\d{0,2}))?$/;

export function formatCents(cents: number): string {
  return formatNumber(cents / 100, { style: 'currency', currency: 'EUR' }).replace('-', '−');
}

/** Formats `cents` as the editable text of a euro field: no symbol and no grouping. */
export function formatEuroInput(cents: number): string {
  return formatNumber(cents / 100, { minimumFractionDigits: 2, useGrouping: false });
}

/** Returns the cents in `text` ("1,50", "1.5", "2 €"), or null if it is not an amount. */
export function parseEuros(text: string): number | null {
  const match = EURO_AMOUNT_PATTERN.exec(text.replace(/[\s€]/g, '').replace(/^[.,](?=\d)/, '0.'));
  if (!match) return null;
  const [, euros, decimals = ''] = match;
  return Number(euros) * 100 + Number(decimals.padEnd(2, '0'));
}
