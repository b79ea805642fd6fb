import { signInWithEmailAndPassword } from 'firebase/auth';
import { waitForState } from '../../src/core/waitForState';
import { selectIsAccountLoaded } from '../../src/features/auth/accountSelectors';
import { runSignOutSteps } from '../../src/features/auth/signOutActions';
import { selectUid } from '../../src/sync/userDataSlice';
import { TEST_PASSWORD } from '../testLogins';

/** Signs in to a seeded account, replacing the current one, and waits for its documents. */
export async function signInWithTestLogin({ store, services }, email) {
  if (selectUid(store.getState())) {
    await store.dispatch(runSignOutSteps());
  }
  const { user } = await signInWithEmailAndPassword(services.auth, email, TEST_PASSWORD);
  await waitForState(
    store,
    (state) => selectUid(state) === user.uid && selectIsAccountLoaded(state),
  );
}
