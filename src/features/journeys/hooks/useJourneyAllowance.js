import { MINUTE_MS } from '@setward/domain/time';
import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectJourneyAllowance } from '../journeySelectors';

/** Returns `remainingCount`, and a `text` that states it or the time of the next journey. */
export function useJourneyAllowance() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [nowMs, updateTime] = useReducer(Date.now, null, Date.now);
  const { maxCount, remainingCount, availableAt } = useSelector(
    (state) => selectJourneyAllowance(state, nowMs),
    shallowEqual,
  );

  useEffect(() => {
    const timer = setInterval(updateTime, MINUTE_MS);
    return () => clearInterval(timer);
  }, []);

  const text =
    remainingCount > 0
      ? t('journeys.remaining', { remaining: remainingCount, max: maxCount })
      : t('journeys.nextAvailable', { time: formatDateTime(availableAt) });
  return { remainingCount, text };
}
