import { i18n } from '@/i18n';

const brandNames: Record<string, string> = {
  Visa: 'Visa',
  Mastercard: 'Mastercard',
  AmericanExpress: 'American Express',
  CartesBancaires: 'CB',
};

export function formatCardBrand(brand: string | null): string {
  return brandNames[brand ?? ''] ?? i18n.t('profile:card.genericBrand');
}

/** Formats a saved card as "Visa •••• 4242". */
export function formatCard({
  brand,
  last4,
}: {
  brand: string | null;
  last4: string | null;
}): string {
  return last4 ? `${formatCardBrand(brand)} •••• ${last4}` : formatCardBrand(brand);
}
