import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { useIsOnline } from '../../../sync/hooks';
import AppText from '../../../ui/AppText';
import Button from '../../../ui/Button';
import IconButton from '../../../ui/IconButton';
import Notice from '../../../ui/Notice';
import Screen from '../../../ui/Screen';
import { showToast } from '../../../ui/toast';
import { selectUser } from '../../auth/accountSelectors';
import { selectDraftsById } from '../communitySelectors';
import { publishDraft, saveDraft } from '../draftActions';
import { useConfirmDraftDeletion } from '../hooks/useConfirmDraftDeletion';
import { useDraftForm } from '../hooks/useDraftForm';
import { useRulesAcceptance } from '../hooks/useRulesAcceptance';
import { selectPublishingProgress } from '../publishingSlice';
import DraftFields from './DraftFields';
import PublishProgress from './PublishProgress';

export default function DraftEditor({ draftId, initialValues }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const requestAcceptance = useRulesAcceptance();
  const confirmDeletion = useConfirmDraftDeletion();
  const { control, handleSubmit, clearForm } = useDraftForm(draftId, initialValues);
  const isSaved = useSelector((state) => draftId in selectDraftsById(state));
  const isSuspended = useSelector((state) => Boolean(selectUser(state)?.is_suspended));
  const progress = useSelector((state) => selectPublishingProgress(state, draftId));
  const [isPicking, setIsPicking] = useState(false);
  const [failureMessage, setFailureMessage] = useState(null);

  // Publishing continues when the screen is closed, so a failure may have to be a toast.
  const publishPost = handleSubmit(async (values) => {
    Keyboard.dismiss();
    dispatch(saveDraft(draftId, values));
    if (!(await requestAcceptance())) {
      return;
    }
    setFailureMessage(null);
    try {
      await dispatch(publishDraft(draftId));
    } catch (error) {
      const message = t('community.compose.failed', { reason: getErrorMessage(error) });
      setFailureMessage(message);
      if (!navigation.isFocused()) {
        showToast(message, { tone: 'error' });
      }
    }
  });

  async function discardDraft() {
    if (await confirmDeletion()) {
      clearForm();
      navigation.goBack();
    }
  }

  const actions = isSaved && !progress && (
    <>
      <AppText variant="caption">{t('community.draft.saved')}</AppText>
      <IconButton
        icon="trash-outline"
        color="muted"
        label={t('community.draft.delete')}
        onPress={discardDraft}
      />
    </>
  );
  const errorMessage = isSuspended ? t('errors.posting_suspended') : failureMessage;
  const footer = (
    <>
      {!isOnline && <Notice tone="offline" message={t('community.compose.offline')} />}
      {isOnline && errorMessage && <Notice tone="error" message={errorMessage} />}
      {progress && <PublishProgress progress={progress} />}
      <Button
        label={t('community.compose.publish')}
        isLoading={Boolean(progress) || isPicking}
        disabled={!isOnline || isSuspended}
        onPress={publishPost}
      />
    </>
  );
  return (
    <Screen title={t('community.compose.title')} actions={actions} footer={footer}>
      <DraftFields
        control={control}
        isLocked={Boolean(progress)}
        isPicking={isPicking}
        onPickingChange={setIsPicking}
      />
      <Button
        variant="link"
        label={t('community.rules.title')}
        onPress={() => navigation.navigate('CommunityRules')}
      />
    </Screen>
  );
}
