import memoize from 'lodash/memoize';
import { useTranslation } from 'react-i18next';
import { createFormatters } from './createFormatters';
import { getDeviceRegionCode } from './locales';

export const getFormatters = memoize((locale) => createFormatters(locale, getDeviceRegionCode()));

export function useFormatters() {
  return getFormatters(useTranslation().i18n.language);
}
