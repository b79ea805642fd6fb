import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import isEqual from 'lodash/isEqual';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { navigateTo } from '../../../core/navigation';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { showErrorToast, showToast } from '../../../ui/toast';
import { grantAiConsent, selectHasAiConsent } from '../aiConsent';
import { selectJourneyAllowance } from '../journeySelectors';
import { requestJourney } from '../services/requestJourney';

/**
 * Returns `generateJourney({ area, lat, lng, days, pace, interests })` and its state. The new journey
 * replaces the current screen, or is announced by a toast when the user has left it.
 */
export function useJourneyGeneration() {
  const { t, i18n } = useTranslation();
  const { dispatch, getState } = useStore();
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const [isGenerating, setIsGenerating] = useState(false);
  const [error, setError] = useState(null);
  // Repeating a request repeats its id, so a journey whose reply was lost is not counted twice.
  const lastAttempt = useRef(null);

  function openPremium(availableAt) {
    dispatch(navigateTo('Premium', { reason: 'journeys', availableAt }));
  }

  async function requestConsent() {
    const isGranted = await confirmAction({
      title: t('journeys.consentTitle'),
      message: t('journeys.consentMessage'),
      confirmLabel: t('journeys.consentConfirm'),
    });
    if (isGranted) {
      dispatch(grantAiConsent());
    }
    return isGranted;
  }

  function showJourney(journeyId) {
    if (navigation.isFocused()) {
      navigation.replace('Journey', { journeyId });
    } else {
      showToast(t('journeys.ready'), {
        actionLabel: t('routes.view'),
        onAction: () => dispatch(navigateTo('Journey', { journeyId })),
      });
    }
  }

  function showFailure(failure) {
    if (!navigation.isFocused()) {
      showErrorToast(failure);
    } else if (failure.details?.reason === 'journey_limit') {
      openPremium(failure.details.available_at);
    } else {
      setError(failure);
    }
  }

  async function generateJourney(request) {
    const isRetry = isEqual(lastAttempt.current?.request, request);
    const { remainingCount, availableAt } = selectJourneyAllowance(getState(), Date.now());
    if (remainingCount === 0 && !isRetry) {
      openPremium(availableAt);
      return;
    }
    if (!selectHasAiConsent(getState()) && !(await requestConsent())) {
      return;
    }
    const journeyId = isRetry ? lastAttempt.current.journeyId : randomUUID();
    lastAttempt.current = { request, journeyId };
    setError(null);
    setIsGenerating(true);
    try {
      if (
        await dispatch(requestJourney({ ...request, journey_id: journeyId, locale: i18n.language }))
      ) {
        lastAttempt.current = null;
        showJourney(journeyId);
      }
    } catch (failure) {
      showFailure(failure);
    } finally {
      setIsGenerating(false);
    }
  }

  return { generateJourney, isGenerating, error, clearError: () => setError(null) };
}
