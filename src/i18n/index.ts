import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { namespaces } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof namespaces;
  }
}

i18next.use(initReactI18next).init({
  lng: 'en-GB',
  resources: { 'en-GB': namespaces },
  defaultNS: 'common',
  initAsync: false,
  // React Native draws every string as text.
  interpolation: { escapeValue: false },
});
