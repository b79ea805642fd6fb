import capitalize from 'lodash/capitalize';
import { useSelector, useStore } from 'react-redux';
import { useServices } from '../../src/core/services';
import { useRequest } from '../../src/features/auth/hooks/useRequest';
import { selectSessionUser } from '../../src/features/auth/sessionSlice';
import { signOutUser } from '../../src/features/auth/signOutActions';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import ButtonRow from '../../src/ui/ButtonRow';
import Notice from '../../src/ui/Notice';
import { signInWithTestLogin } from '../app/signInWithTestLogin';
import { TEST_LOGINS } from '../testLogins';

function describeError({ code, message }) {
  return code === 'auth/user-not-found'
    ? 'This test account was deleted. Restart npm run dev to seed it again.'
    : message;
}

export default function AccountSection() {
  const store = useStore();
  const services = useServices();
  const user = useSelector(selectSessionUser);
  const [sendRequest, { isLoading, error }] = useRequest();
  const signIn = (email) => () => signInWithTestLogin({ store, services }, email);
  return (
    <>
      <AppText variant="secondary">
        {user ? `Signed in as ${user.email}` : 'Browsing as a guest'}
      </AppText>
      <ButtonRow>
        {Object.entries(TEST_LOGINS).map(([kind, { uid, email }]) => (
          <Button
            key={kind}
            label={capitalize(kind)}
            disabled={isLoading || uid === user?.uid}
            onPress={() => sendRequest(() => signIn(email))}
          />
        ))}
      </ButtonRow>
      {user && (
        <Button
          variant="secondary"
          label="Sign out"
          disabled={isLoading}
          onPress={() => sendRequest(signOutUser)}
        />
      )}
      {error && <Notice tone="error" message={describeError(error)} />}
    </>
  );
}
