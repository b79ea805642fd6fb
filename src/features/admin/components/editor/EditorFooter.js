import isEmpty from 'lodash/isEmpty';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../../sync/hooks';
import Button from '../../../../ui/Button';
import ButtonRow from '../../../../ui/ButtonRow';
import ErrorNotice from '../../../../ui/ErrorNotice';
import Notice from '../../../../ui/Notice';

function EditorNotice({ error, isOnline }) {
  const { t } = useTranslation();
  const { errors } = useFormState();
  if (!isOnline) {
    return <Notice tone="offline" message={t('admin.editor.offline')} />;
  }
  return isEmpty(errors) ? (
    <ErrorNotice error={error} />
  ) : (
    <Notice tone="error" message={t('admin.editor.invalid')} />
  );
}

/** The main action of a published location is Save, and that of any other leads to Publish. */
export default function EditorFooter({ editor }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { location, pendingAction, isBusy } = editor;
  const isPublished = location.state === 'published';
  const saveButton = (
    <Button
      key="save"
      variant={isPublished ? 'primary' : 'secondary'}
      label={t('common.save')}
      isLoading={pendingAction === 'save'}
      disabled={!isOnline || isBusy}
      onPress={editor.saveLocation}
    />
  );
  const previewButton = (
    <Button
      key="preview"
      variant={isPublished ? 'secondary' : 'primary'}
      label={t(isPublished ? 'admin.editor.preview' : 'admin.editor.previewAndPublish')}
      isLoading={!isPublished && pendingAction === 'changeState'}
      disabled={isBusy}
      onPress={editor.previewLocation}
    />
  );
  return (
    <>
      <EditorNotice error={editor.error} isOnline={isOnline} />
      <ButtonRow>
        {isPublished ? [previewButton, saveButton] : [saveButton, previewButton]}
      </ButtonRow>
    </>
  );
}
