import { getCollectionSelector, selectUid } from '../../sync/userDataSlice';

export function selectUser(state) {
  return getCollectionSelector('users')(state)[selectUid(state)];
}

export function selectProfile(state) {
  return getCollectionSelector('profiles')(state)[selectUid(state)];
}

export function selectIsCurator(state) {
  return selectUser(state)?.role === 'curator';
}
