import { getCollectionSelector, selectIsUserDataLoaded, selectUid } from '../../sync/userDataSlice';

export function selectUser(state) {
  return getCollectionSelector('users')(state)[selectUid(state)];
}

export function selectProfile(state) {
  return getCollectionSelector('profiles')(state)[selectUid(state)];
}

export function selectIsCurator(state) {
  return selectUser(state)?.role === 'curator';
}

export function selectIsAccountLoaded(state) {
  return selectIsUserDataLoaded(state) && Boolean(selectUser(state) && selectProfile(state));
}

export function selectNeedsDisplayName(state) {
  return selectIsAccountLoaded(state) && !selectProfile(state).display_name;
}
