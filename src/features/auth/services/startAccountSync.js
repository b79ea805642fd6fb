import { navigateTo } from '../../../core/navigation';
import { observeSelector } from '../../../core/observeSelector';
import { selectLocale } from '../../../i18n/localeSlice';
import { invalidateCollections } from '../../../sync/api';
import { selectCommands, selectIsCollectionSynced, selectUid } from '../../../sync/userDataSlice';
import { ensureUser, updateUser } from '../accountCommands';
import { selectNeedsDisplayName, selectProfile, selectUser } from '../accountSelectors';

function selectIsAccountMissing(state) {
  return (
    (selectIsCollectionSynced(state, 'users') && !selectUser(state)) ||
    (selectIsCollectionSynced(state, 'profiles') && !selectProfile(state))
  );
}

// Changes at the start of a session and with this device's language. It ignores the server's
// locale, so two devices with different languages never react to each other's writes.
function selectLocaleToStore(state) {
  return selectIsCollectionSynced(state, 'users') && selectUser(state) ? selectLocale(state) : null;
}

/** Keeps the signed-in user's documents complete, and the device consistent with them. */
export function startAccountSync({ store, services: { auth, crashReporter } }) {
  const { dispatch, getState } = store;

  observeSelector(store, selectIsAccountMissing, (isMissing) => {
    if (isMissing && !selectCommands(getState()).some(ensureUser.match)) {
      dispatch(ensureUser(selectLocale(getState())));
    }
  });

  observeSelector(store, selectNeedsDisplayName, (needsDisplayName) => {
    if (needsDisplayName) {
      dispatch(navigateTo('SignIn'));
    }
  });

  observeSelector(store, selectLocaleToStore, (locale) => {
    if (locale && locale !== selectUser(getState()).locale) {
      dispatch(updateUser({ locale }));
    }
  });

  // The curator claim changes with `role`, but the ID token keeps the old claim for up to an hour.
  observeSelector(store, selectUser, (user, previousUser) => {
    if (user && previousUser && user.role !== previousUser.role) {
      auth.currentUser?.getIdToken(true).catch(crashReporter.reportError);
    }
  });

  // Query results depend on who reads them.
  observeSelector(store, selectUid, () => dispatch(invalidateCollections()));
}
