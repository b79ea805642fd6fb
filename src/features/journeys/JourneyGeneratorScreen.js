import { JOURNEY_PACES } from '@setward/domain/enums';
import { getFeasibleDayCount, MAX_JOURNEY_DAYS, MAX_STOPS_PER_DAY } from '@setward/domain/journeys';
import range from 'lodash/range';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../sync/hooks';
import AppText from '../../ui/AppText';
import Button from '../../ui/Button';
import ErrorNotice from '../../ui/ErrorNotice';
import Notice from '../../ui/Notice';
import Screen from '../../ui/Screen';
import Section from '../../ui/Section';
import AreaField from './components/AreaField';
import GenerationProgress from './components/GenerationProgress';
import InterestsField from './components/InterestsField';
import OptionGroup from './components/OptionGroup';
import { useAreaOverview } from './hooks/useAreaOverview';
import { useJourneyAllowance } from './hooks/useJourneyAllowance';
import { useJourneyGeneration } from './hooks/useJourneyGeneration';

const INITIAL_FORM = { area: null, days: 2, pace: 'relaxed', interests: [] };

export default function JourneyGeneratorScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const allowance = useJourneyAllowance();
  const { generateJourney, isGenerating, error, clearError } = useJourneyGeneration();
  const [form, setForm] = useState(INITIAL_FORM);
  const { area, days, pace, interests } = form;
  const overview = useAreaOverview(area?.center);
  const areaName = (!area?.isCity && overview?.nearestCity) || area?.label;
  const feasibleDayCount = getFeasibleDayCount(days, overview?.locationCount ?? Infinity);
  // At the limit the button opens Premium, which needs no area.
  const needsArea = !area && allowance.remainingCount > 0;

  function changeFields(fields) {
    setForm((current) => ({ ...current, ...fields }));
    clearError();
  }

  if (isGenerating) {
    return <GenerationProgress area={areaName} />;
  }

  const footer = (
    <>
      {isOnline ? (
        <ErrorNotice error={error} />
      ) : (
        <Notice tone="offline" message={t('journeys.offline')} />
      )}
      <AppText variant="secondary" align="center">
        {[needsArea && t('journeys.needsArea'), allowance.text].filter(Boolean).join(' · ')}
      </AppText>
      <Button
        icon="sparkles"
        label={t('journeys.generate')}
        disabled={!isOnline || needsArea}
        onPress={() => generateJourney({ area: areaName, ...area?.center, days, pace, interests })}
      />
    </>
  );

  return (
    <Screen title={t('journeys.new')} footer={footer}>
      <Section title={t('journeys.where')}>
        <AreaField
          area={area}
          nearestCity={overview?.nearestCity}
          onChange={(value) => changeFields({ area: value })}
        />
      </Section>
      <OptionGroup
        title={t('journeys.howLong')}
        options={range(1, MAX_JOURNEY_DAYS + 1).map((count) => ({
          value: count,
          text: count,
          label: t('journeys.dayCount', { count }),
        }))}
        value={days}
        onChange={(value) => changeFields({ days: value })}
      />
      {feasibleDayCount < days && !error && (
        <Notice
          message={
            feasibleDayCount > 0
              ? t('journeys.fewLocations', { count: feasibleDayCount })
              : t('errors.not_enough_locations')
          }
        />
      )}
      <OptionGroup
        title={t('journeys.pace')}
        options={JOURNEY_PACES.map((value) => ({
          value,
          text: t(`journeys.paces.${value}`),
          hint: t('journeys.paceHint', { max: MAX_STOPS_PER_DAY[value] }),
        }))}
        value={pace}
        onChange={(value) => changeFields({ pace: value })}
      />
      <InterestsField
        interests={interests}
        areaShowTitles={overview?.showTitles}
        onChange={(value) => changeFields({ interests: value })}
      />
    </Screen>
  );
}
