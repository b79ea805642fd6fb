import { getDisplayDistance, getUnitSystem } from '@setward/domain/distanceFormat';
import dayjs from 'dayjs';
import 'dayjs/locale/en-gb';
import 'dayjs/locale/es';
import 'dayjs/locale/fr';
import 'dayjs/locale/ja';
import 'dayjs/locale/pt-br';
import 'dayjs/locale/zh-cn';
import localizedFormat from 'dayjs/plugin/localizedFormat';
import relativeTime from 'dayjs/plugin/relativeTime';
import countries from 'i18n-iso-countries';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import ja from 'i18n-iso-countries/langs/ja.json';
import pt from 'i18n-iso-countries/langs/pt.json';
import zh from 'i18n-iso-countries/langs/zh.json';
import { i18n } from './i18n';
import { getLanguageCode } from './locales';

dayjs.extend(localizedFormat);
dayjs.extend(relativeTime);
[en, es, fr, ja, pt, zh].forEach((names) => countries.registerLocale(names));

const DAYJS_LOCALES = { en: 'en-gb', pt: 'pt-br', 'zh-Hans': 'zh-cn' };
const DAY_KEYS_BY_OFFSET = { '-1': 'time.yesterdayAt', 0: 'time.todayAt', 1: 'time.tomorrowAt' };
const MAX_RELATIVE_TIME_DAYS = 7;
const MAX_ABBREVIATION_LENGTH = 3;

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

    /** Returns the shortest name that is not an abbreviation, or '' for an unknown code. */
    formatCountry(countryCode) {
      const [officialName = '', ...otherNames] =
        countries.getName(countryCode ?? '', getLanguageCode(locale), { select: 'all' }) ?? [];
      return otherNames
        .filter((name) => name.replaceAll('.', '').length > MAX_ABBREVIATION_LENGTH)
        .reduce(
          (shortest, name) => (name.length < shortest.length ? name : shortest),
          officialName,
        );
    },
  };
}
