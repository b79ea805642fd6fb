import { assertOnline } from '../../../sync/api';
import { recordsChanged, selectUid } from '../../../sync/userDataSlice';
import { storeLocationSummary } from '../../catalog/savedPages';

// Longer than the function's own timeout, so that its reason reaches the user.
const REQUEST_TIMEOUT_MS = 80_000;

/** Generates a journey and stores it. Resolves to false when its user signed out in the meantime. */
export function requestJourney(request) {
  return async (dispatch, getState, { backend }) => {
    assertOnline(getState());
    const { locations, ...journey } = await backend.callFunction('generateJourney', request, {
      timeoutMs: REQUEST_TIMEOUT_MS,
    });
    if (selectUid(getState()) !== journey.user_id) {
      return false;
    }
    locations.forEach((location) => dispatch(storeLocationSummary(location)));
    dispatch(recordsChanged({ collection: 'journeys', records: [journey] }));
    return true;
  };
}
