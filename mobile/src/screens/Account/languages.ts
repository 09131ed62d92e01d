import type { Language } from '@/stores/preferences';

/** Each language is named in itself, so that its speakers can find it. */
export const languageNames: Record<Language, string> = { fr: 'Français', en: 'English' };
