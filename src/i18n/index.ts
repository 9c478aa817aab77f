import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { formatCount } from './formatNumber';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders every value as text.
  interpolation: { escapeValue: false },
});

// Numbers follow the phone's locale, although the strings are English.
i18next.services.formatter?.add('number', formatCount);
