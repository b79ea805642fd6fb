import clamp from 'lodash/clamp';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../ui/Button';
import ErrorNotice from '../../../ui/ErrorNotice';
import { showToast } from '../../../ui/toast';
import { useRequest } from '../hooks/useRequest';
import { requestSignInMail } from '../signInActions';

// A new code replaces the previous one, so the first mail gets time to arrive.
const RESEND_DELAY_SECONDS = 30;

export default function ResendButton({ codeRequest: { email, requestedAt }, onResent }) {
  const { t } = useTranslation();
  const [sendRequest, { isLoading, error }] = useRequest();
  const [nowMs, setNowMs] = useState(Date.now);
  const elapsedSeconds = Math.floor((nowMs - requestedAt) / 1000);
  const remainingSeconds = clamp(RESEND_DELAY_SECONDS - elapsedSeconds, 0, RESEND_DELAY_SECONDS);
  const isDelayed = remainingSeconds > 0;

  useEffect(() => {
    const timer = isDelayed ? setInterval(() => setNowMs(Date.now()), 1000) : undefined;
    return () => clearInterval(timer);
  }, [isDelayed]);

  async function resendMail() {
    if (await sendRequest(() => requestSignInMail(email))) {
      showToast(t('auth.code.resent'));
      onResent();
    }
  }

  return (
    <>
      <ErrorNotice error={error} />
      <Button
        variant="secondary"
        label={
          isDelayed ? t('auth.code.resendIn', { seconds: remainingSeconds }) : t('auth.code.resend')
        }
        disabled={isDelayed}
        isLoading={isLoading}
        onPress={resendMail}
      />
    </>
  );
}
