import { useTranslation } from 'react-i18next';
import Button from '../../../ui/Button';
import ErrorNotice from '../../../ui/ErrorNotice';
import { useRequest } from '../hooks/useRequest';
import { signInWithApple } from '../signInActions';

/** Apple's guidelines prescribe a white button on a dark background. */
export default function AppleButton() {
  const { t } = useTranslation();
  const [sendRequest, { isLoading, error }] = useRequest();
  const startSignIn = () => sendRequest(signInWithApple);
  return (
    <>
      <ErrorNotice error={error} onRetry={startSignIn} />
      <Button
        variant="light"
        icon="logo-apple"
        label={t('auth.apple')}
        isLoading={isLoading}
        onPress={startSignIn}
      />
    </>
  );
}
