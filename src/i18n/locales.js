import { DEFAULT_LOCALE, LOCALES } from '@setward/domain/enums';
import { getLocales } from 'expo-localization';

export const LOCALE_NAMES = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  pt: 'Português',
  'zh-Hans': '简体中文',
  ja: '日本語',
};

function getLanguageCode(locale) {
  return locale.split('-')[0];
}

/** Returns the first of the device's preferred languages that the app supports. */
export function getDeviceLocale() {
  const supportedLocales = getLocales().map(({ languageCode }) =>
    LOCALES.find((locale) => getLanguageCode(locale) === languageCode),
  );
  return supportedLocales.find(Boolean) ?? DEFAULT_LOCALE;
}

export function getDeviceRegionCode() {
  return getLocales()[0].regionCode;
}
