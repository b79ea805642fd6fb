import { signInWithEmailAndPassword } from 'firebase/auth';
import { waitForState } from '../../src/core/waitForState';
import { selectProfile, selectUser } from '../../src/features/auth/accountSelectors';
import { TEST_PASSWORD } from '../testLogins';

export async function signInWithTestLogin({ store, services }, email) {
  const { user } = await signInWithEmailAndPassword(services.auth, email, TEST_PASSWORD);
  await waitForState(store, (state) => selectUser(state)?.id === user.uid && selectProfile(state));
}
