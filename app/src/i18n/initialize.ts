import { use as registerPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    strictKeyChecks: true;
  }
}

export function initializeI18n(): void {
  void registerPlugin(initReactI18next).init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React renders every string as text.
    interpolation: { escapeValue: false },
  });
}
