import { SIGN_IN_CODE_LIFETIME_MS, signInCodeSchema } from '@setward/domain/schemas/signIn';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectNeedsDisplayName } from './accountSelectors';
import CodeStep from './components/CodeStep';
import CompletionStep from './components/CompletionStep';
import DisplayNameStep from './components/DisplayNameStep';
import EmailStep from './components/EmailStep';
import LinkConfirmationStep from './components/LinkConfirmationStep';
import { codeRequestChanged, selectCodeRequest, selectSessionUser } from './sessionSlice';

/** Shows the step that the stored state calls for. A mailed link supplies `email` and `code`. */
export default function SignInScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const user = useSelector(selectSessionUser);
  const codeRequest = useSelector(selectCodeRequest);
  const needsDisplayName = useSelector(selectNeedsDisplayName);
  const [openedAt] = useState(Date.now);
  const [initialEmail, setInitialEmail] = useState(codeRequest?.email ?? '');
  const link = signInCodeSchema.safeParse(route.params).data;
  const isCodeExpected = codeRequest?.requestedAt > openedAt - SIGN_IN_CODE_LIFETIME_MS;

  const clearLink = () => navigation.replaceParams({});

  function openEmailStep(email) {
    setInitialEmail(email);
    clearLink();
    dispatch(codeRequestChanged(null));
  }

  if (link && link.email !== (user ?? codeRequest)?.email) {
    return (
      <LinkConfirmationStep
        key={link.code}
        link={link}
        onRenew={() => openEmailStep(link.email)}
        onCancel={clearLink}
      />
    );
  }
  if (user) {
    return needsDisplayName ? <DisplayNameStep /> : <CompletionStep />;
  }
  if (link || isCodeExpected) {
    return (
      <CodeStep
        key={link?.code}
        codeRequest={codeRequest}
        linkCode={link?.code}
        onResent={clearLink}
        onChangeEmail={() => openEmailStep(codeRequest.email)}
      />
    );
  }
  return (
    <EmailStep
      initialEmail={initialEmail}
      hasMalformedLink={Boolean(route.params?.email ?? route.params?.code)}
    />
  );
}
