import { usePreventRemove } from '@react-navigation/native';
import { MAX_DISPLAY_NAME_LENGTH, profileSchema } from '@setward/domain/schemas/profile';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import FormField from '../../../ui/FormField';
import { showErrorToast } from '../../../ui/toast';
import { useSchemaForm } from '../../../ui/useSchemaForm';
import { updateProfile } from '../accountCommands';
import { selectSignInFlow } from '../sessionSlice';
import { signOutUser } from '../signOutActions';
import SignInFrame from './SignInFrame';

const formSchema = profileSchema.pick({ display_name: true });

/** Every member has a display name, so the only other way out of this step is to sign out. */
export default function DisplayNameStep() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { confirmAction } = useDialogs();
  const flow = useSelector(selectSignInFlow);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const { control, handleSubmit } = useSchemaForm(formSchema, {
    display_name: flow?.suggestedName ?? '',
  });
  const submitName = handleSubmit((fields) => dispatch(updateProfile(fields)));

  usePreventRemove(!isSigningOut, async () => {
    const shouldSignOut = await confirmAction({
      title: t('auth.name.leaveTitle'),
      message: t('auth.name.leaveMessage'),
      confirmLabel: t('auth.signOut'),
      isDestructive: true,
    });
    if (shouldSignOut) {
      setIsSigningOut(true);
      await dispatch(signOutUser()).catch(showErrorToast);
      setIsSigningOut(false);
    }
  });

  return (
    <SignInFrame
      scene="studio"
      palette="amber"
      title={t('auth.name.title')}
      message={t('auth.name.message')}
    >
      <FormField
        control={control}
        name="display_name"
        label={t('auth.name.label')}
        hint={t('auth.name.hint')}
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
        autoFocus
        autoComplete="nickname"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
      <Button label={t('common.continue')} isLoading={isSigningOut} onPress={submitName} />
    </SignInFrame>
  );
}
