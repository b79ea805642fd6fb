import isEmpty from 'lodash/isEmpty';
import { selectIsOnline } from './connectivitySlice';
import { selectIsDeviceStateLoaded } from './deviceState';
import {
  getCollectionSelector,
  selectIsCollectionSynced,
  selectIsUserDataLoaded,
  selectUid,
} from './userDataSlice';

/** True while a user collection has nothing to show yet and a first reply is expected. */
export function selectIsCollectionLoading(state, collection) {
  if (!selectUid(state) || selectIsCollectionSynced(state, collection)) {
    return false;
  }
  return (
    !selectIsUserDataLoaded(state) ||
    (selectIsOnline(state) && isEmpty(getCollectionSelector(collection)(state)))
  );
}

/** True once the device's state, and the signed-in user's data if there is one, are restored. */
export function selectIsStoreReady(state) {
  return selectIsDeviceStateLoaded(state) && (!selectUid(state) || selectIsUserDataLoaded(state));
}
