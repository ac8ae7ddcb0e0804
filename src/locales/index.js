// The i18next instance. Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';
import * as ko from './ko';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en, ko },
  lng: 'en',
  fallbackLng: false,
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
  saveMissing: true,
  missingKeyHandler: (languages, namespace, key) =>
    console.error(`Missing translation: ${namespace}:${key}`),
});
