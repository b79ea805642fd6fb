// Hermes has no Intl.PluralRules, without which i18next applies English plural rules.
import 'intl-pluralrules';
import { DEFAULT_LOCALE } from '@setward/domain/enums';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { getDeviceLocale } from './locales';
import { resources } from './resources';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceLocale(),
  fallbackLng: DEFAULT_LOCALE,
  initAsync: false,
  // React Native renders strings as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});
