import { getDisplayDistance, getUnitSystem } from '@setward/domain/distanceFormat';
import { LOCALES } from '@setward/domain/enums';
import dayjs from 'dayjs';
import 'dayjs/locale/en-gb';
import 'dayjs/locale/es';
import 'dayjs/locale/fr';
import 'dayjs/locale/ja';
import 'dayjs/locale/pt-br';
import 'dayjs/locale/zh-cn';
import localizedFormat from 'dayjs/plugin/localizedFormat';
import relativeTime from 'dayjs/plugin/relativeTime';
import countryNames from './countryNames.json';
import { i18n } from './i18n';

dayjs.extend(localizedFormat);
dayjs.extend(relativeTime);

const DAYJS_LOCALES = { en: 'en-gb', pt: 'pt-br', 'zh-Hans': 'zh-cn' };
const DAY_KEYS_BY_OFFSET = { '-1': 'time.yesterdayAt', 0: 'time.todayAt', 1: 'time.tomorrowAt' };
const MAX_RELATIVE_TIME_DAYS = 7;

export function createFormatters(locale, regionCode) {
  const t = i18n.getFixedT(locale);
  const unitSystem = getUnitSystem(locale, regionCode);
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const dayjsLocale =
    locale === 'en' && regionCode === 'US' ? 'en' : (DAYJS_LOCALES[locale] ?? locale);
  const toDate = (epochMs) => dayjs(epochMs).locale(dayjsLocale);
  const formatNumber = (value) => numberFormat.format(value);
  const formatDate = (epochMs) => toDate(epochMs).format('ll');

  return {
    unitSystem,
    formatNumber,
    formatDate,

    /** "Today, 17:42", or the date and time when the day is not yesterday, today or tomorrow. */
    formatDateTime(epochMs) {
      const date = toDate(epochMs);
      const key = DAY_KEYS_BY_OFFSET[date.startOf('day').diff(dayjs().startOf('day'), 'day')];
      return key ? t(key, { time: date.format('LT') }) : date.format('lll');
    },

    /** "2 hours ago", or the date after a week. A time ahead of the device clock counts as now. */
    formatTimeAgo(epochMs) {
      const date = toDate(Math.min(epochMs, Date.now()));
      return dayjs().diff(date, 'day') < MAX_RELATIVE_TIME_DAYS
        ? date.fromNow()
        : formatDate(epochMs);
    },

    formatDistance(distanceMeters) {
      const { value, unit } = getDisplayDistance(distanceMeters, unitSystem);
      return t(`units.${unit}`, { value: formatNumber(value) });
    },

    formatCountry: (countryCode) => countryNames[countryCode]?.[LOCALES.indexOf(locale)] ?? '',
  };
}
