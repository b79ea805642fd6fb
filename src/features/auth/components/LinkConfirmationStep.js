import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectPendingCount, selectUid } from '../../../sync/userDataSlice';
import Button from '../../../ui/Button';
import ErrorNotice from '../../../ui/ErrorNotice';
import Notice from '../../../ui/Notice';
import { useRequest } from '../hooks/useRequest';
import { signInWithCode } from '../signInActions';
import SignInFrame from './SignInFrame';

/** Someone else's link would sign this device in to their account, so the user confirms it. */
export default function LinkConfirmationStep({ link, onRenew, onCancel }) {
  const { t } = useTranslation();
  const uid = useSelector(selectUid);
  const pendingCount = useSelector(selectPendingCount);
  const [sendRequest, { isLoading, error, canRetry }] = useRequest();
  const isLinkInvalid = Boolean(error) && !canRetry;
  return (
    <SignInFrame
      scene="station"
      palette="teal"
      title={t('auth.link.title')}
      message={t('auth.link.message', { email: link.email })}
      email={link.email}
    >
      {uid && <Notice message={t('auth.link.replacesAccount')} />}
      {pendingCount > 0 && (
        <Notice tone="offline" message={t('auth.pendingChanges', { count: pendingCount })} />
      )}
      <ErrorNotice error={error} />
      {!isLinkInvalid && (
        <Button
          label={t('auth.link.confirm')}
          isLoading={isLoading}
          onPress={() => sendRequest((signal) => signInWithCode(link, signal))}
        />
      )}
      {isLinkInvalid && !uid && <Button label={t('auth.link.renew')} onPress={onRenew} />}
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </SignInFrame>
  );
}
