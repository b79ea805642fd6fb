import { navigateTo } from '../../core/navigation';
import { selectUid } from '../../sync/userDataSlice';
import { pendingActionChanged } from './sessionSlice';

/** Dispatches a serializable `action` now for a member, and after the sign-in for a guest. */
export function requireAccount(action) {
  return (dispatch, getState) => {
    if (selectUid(getState())) {
      dispatch(action);
    } else {
      dispatch(pendingActionChanged(action));
      dispatch(navigateTo('SignIn'));
    }
  };
}
