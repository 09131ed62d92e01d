import { i18n } from '@/i18n';

export const NO_BREAK_SPACE = '\u00A0';

export function getLocale(): 'fr-FR' | 'en-GB' {
  return i18n.language === 'fr' ? 'fr-FR' : 'en-GB';
}

/** Formats `value` in the app's language, without U+202F, which Geologica has no glyph for. */
export function formatNumber(value: number, options?: Intl.NumberFormatOptions): string {
  return value.toLocaleString(getLocale(), options).replace(/\u202F/g, NO_BREAK_SPACE);
}
