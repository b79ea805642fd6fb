import { useNavigation } from '@react-navigation/native';
import { STATE_TRANSITIONS } from '@setward/domain/schemas/catalog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { showErrorToast, showToast } from '../../../ui/toast';
import { useUnsavedChangesGuard } from '../../../ui/useUnsavedChangesGuard';
import ConflictReview from '../components/editor/ConflictReview';
import LocationPreview from '../components/editor/LocationPreview';
import { useLocationForm } from './useLocationForm';

/** The actions of the location editor. `pendingAction` is 'save', 'changeState' or null. */
export function useLocationEditor(initialVersion) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction, showSheet } = useDialogs();
  const { form, location, saveValues, saveState, mergeLatestVersion } =
    useLocationForm(initialVersion);
  const { isDirty } = form.formState;
  const disableGuard = useUnsavedChangesGuard(isDirty);
  const [pendingAction, setPendingAction] = useState(null);
  const [isPickingPhotos, setIsPickingPhotos] = useState(false);
  const [error, setError] = useState(null);

  async function reviewConflicts() {
    const conflicts = await mergeLatestVersion();
    const mergedValues = form.getValues(conflicts.map(({ path }) => path));
    function selectVersion(index, side) {
      const { path, alternative } = conflicts[index];
      form.setValue(path, side === 'remote' ? alternative : mergedValues[index], {
        shouldDirty: true,
      });
    }
    showSheet({
      title: t('admin.conflict.title'),
      renderContent: (close) => (
        <ConflictReview conflicts={conflicts} onSelect={selectVersion} onClose={close} />
      ),
    });
  }

  async function runAction(name, sendRequests) {
    Keyboard.dismiss();
    setPendingAction(name);
    setError(null);
    try {
      await sendRequests();
    } catch (requestError) {
      setError(requestError);
      if (!navigation.isFocused()) {
        showErrorToast(requestError);
      } else if (requestError.reason === 'edit_conflict') {
        await reviewConflicts().catch(setError);
      }
    }
    setPendingAction(null);
  }

  function changeState(values) {
    const state = STATE_TRANSITIONS[location.state];
    return runAction('changeState', async () => {
      await saveState(isDirty ? await saveValues(values) : location, state);
      showToast(t(`admin.editor.stateChanged.${state}`, { name: values.fields.name }));
      disableGuard();
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    });
  }

  return {
    form,
    location,
    pendingAction,
    error,
    isBusy: pendingAction !== null || isPickingPhotos,
    isPickingPhotos,
    setIsPickingPhotos,

    saveLocation: form.handleSubmit((values) =>
      runAction('save', async () => {
        await saveValues(values);
        showToast(t('admin.editor.saved'));
      }),
    ),

    previewLocation: form.handleSubmit(async (values) => {
      const shouldPublish = await showSheet({
        title: t('admin.editor.preview'),
        isTall: true,
        renderContent: (close) => (
          <LocationPreview
            location={{ ...values.fields, id: location.id }}
            links={values.links}
            onPublish={location.state === 'published' ? undefined : () => close(true)}
          />
        ),
      });
      if (shouldPublish) {
        await changeState(values);
      }
    }),

    unpublishLocation: form.handleSubmit(async (values) => {
      const isConfirmed = await confirmAction({
        title: t('admin.editor.unpublishTitle'),
        message: t('admin.editor.unpublishMessage'),
        confirmLabel: t('admin.editor.unpublish'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await changeState(values);
      }
    }),
  };
}
