import { observeSelector } from '../../core/observeSelector';
import { waitForState } from '../../core/waitForState';
import { selectIsDeviceStateLoaded } from '../../sync/deviceState';
import { userDataReset } from '../../sync/userDataSlice';
import { selectSessionUser, userChanged } from './sessionSlice';

export async function startSession({ store, services: { backend } }) {
  observeSelector(
    store,
    (state) => selectSessionUser(state)?.uid ?? null,
    (uid) => store.dispatch(userDataReset(uid)),
  );
  await waitForState(store, selectIsDeviceStateLoaded);
  backend.onUserChange((user) => store.dispatch(userChanged(user)));
}
