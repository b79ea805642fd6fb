import {
  MAX_BIO_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  profileSchema,
} from '@setward/domain/schemas/profile';
import pick from 'lodash/pick';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../ui/Button';
import ErrorNotice from '../../ui/ErrorNotice';
import FormField from '../../ui/FormField';
import Screen from '../../ui/Screen';
import { showToast } from '../../ui/toast';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { useUnsavedChangesGuard } from '../../ui/useUnsavedChangesGuard';
import { updateProfile } from '../auth/accountCommands';
import { selectProfile } from '../auth/accountSelectors';
import AvatarField from './components/AvatarField';
import { useAvatarEdit } from './hooks/useAvatarEdit';

export default function EditProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const profile = useSelector(selectProfile);
  const avatar = useAvatarEdit(profile.avatar_url);
  const { control, formState, handleSubmit, reset, setFocus } = useSchemaForm(
    profileSchema,
    pick(profile, ['display_name', 'bio']),
  );
  const { dirtyFields, isDirty, isSubmitting } = formState;
  const isUploading = avatar.uploadPercent !== null;
  const displayName = useWatch({ control, name: 'display_name' });
  const disableGuard = useUnsavedChangesGuard(isDirty || avatar.isChanged);

  // The text is saved first, so that a failed upload does not hold it back.
  const saveProfile = handleSubmit(async (values) => {
    if (isDirty) {
      dispatch(updateProfile(pick(values, Object.keys(dirtyFields))));
    }
    if (await avatar.saveAvatar()) {
      disableGuard();
      showToast(t('profile.saved'));
      navigation.goBack();
    } else {
      reset(values);
    }
  });

  return (
    <Screen
      title={t('profile.edit')}
      footer={
        <>
          <ErrorNotice error={avatar.error} onRetry={saveProfile} />
          <Button
            label={
              isUploading
                ? t('profile.uploading', { percent: avatar.uploadPercent })
                : t('common.save')
            }
            isLoading={isSubmitting}
            disabled={avatar.isPicking}
            onPress={saveProfile}
          />
        </>
      }
    >
      <AvatarField avatar={avatar} displayName={displayName} disabled={isSubmitting} />
      <FormField
        control={control}
        name="display_name"
        label={t('profile.name')}
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
        readOnly={isUploading}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('bio')}
      />
      <FormField
        control={control}
        name="bio"
        label={t('profile.bio')}
        placeholder={t('profile.bioPlaceholder')}
        hint={t('profile.publicHint')}
        characterLimit={MAX_BIO_LENGTH}
        readOnly={isUploading}
        multiline
      />
    </Screen>
  );
}
