import {
  normalizeSignInCode,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  signInCodeSchema,
} from '@setward/domain/schemas/signIn';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../ui/Button';
import ErrorNotice from '../../../ui/ErrorNotice';
import FormField from '../../../ui/FormField';
import { fonts } from '../../../ui/theme';
import { useSchemaForm } from '../../../ui/useSchemaForm';
import { useRequest } from '../hooks/useRequest';
import { signInWithCode } from '../signInActions';
import ResendButton from './ResendButton';
import SignInFrame from './SignInFrame';

export default function CodeStep({ codeRequest, linkCode = '', onResent, onChangeEmail }) {
  const { t } = useTranslation();
  const { email } = codeRequest;
  const { control, handleSubmit, reset } = useSchemaForm(signInCodeSchema, {
    email,
    code: linkCode,
  });
  const [sendRequest, { isLoading, error, canRetry, clearError }] = useRequest();
  const code = normalizeSignInCode(useWatch({ control, name: 'code' }));
  const submitCode = handleSubmit((values) =>
    sendRequest((signal) => signInWithCode(values, signal)),
  );

  const submitCompleteCode = useEffectEvent(submitCode);
  useEffect(() => {
    if (code.length === SIGN_IN_CODE_LENGTH) {
      submitCompleteCode();
    }
  }, [code]);

  function clearCode() {
    reset({ email, code: '' });
    clearError();
    onResent();
  }

  return (
    <SignInFrame
      scene="station"
      palette="teal"
      title={t('auth.code.title')}
      message={t('auth.code.message', { email })}
      email={email}
    >
      <FormField
        control={control}
        name="code"
        label={t('auth.code.label')}
        hint={t('auth.code.hint', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
        autoFocus={!linkCode}
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitCode}
        style={styles.code}
      />
      <ErrorNotice error={error} onRetry={canRetry ? submitCode : undefined} />
      <Button label={t('common.continue')} isLoading={isLoading} onPress={submitCode} />
      <ResendButton codeRequest={codeRequest} onResent={clearCode} />
      <Button variant="link" label={t('auth.code.changeEmail')} onPress={onChangeEmail} />
    </SignInFrame>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.semibold, fontSize: 22, letterSpacing: 4, textAlign: 'center' },
});
