import './polyfills';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { usePreferencesStore } from '@/stores/preferences';

import * as en from './en';
import * as fr from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof fr;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { fr: { ...fr }, en: { ...en } },
  lng: usePreferencesStore.getState().language,
  fallbackLng: 'fr',
  defaultNS: 'common',
  initAsync: false,
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
});

usePreferencesStore.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});
