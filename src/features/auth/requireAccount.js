import { navigateTo } from '../../core/navigation';
import { selectUid } from '../../sync/userDataSlice';
import { flowEnded, flowUpdated } from './sessionSlice';

/** Dispatches a serializable `action` now for a member, and after the sign-in for a guest. */
export function requireAccount(action) {
  return (dispatch, getState) => {
    if (selectUid(getState())) {
      dispatch(action);
    } else {
      dispatch(flowEnded());
      dispatch(flowUpdated({ pendingAction: action }));
      dispatch(navigateTo('SignIn'));
    }
  };
}
