import { StackActions } from '@react-navigation/native';
import takeWhile from 'lodash/takeWhile';
import { navigationReady, navigationRef } from '../../../core/navigation';
import { selectUid } from '../../../sync/userDataSlice';
import {
  flowEnded,
  flowUpdated,
  isFlowActive,
  selectCodeRequest,
  selectSignInFlow,
} from '../sessionSlice';

/** Returns the routes below the Sign in screen, or null when that screen is not in the stack. */
function getRoutesBelowSignIn() {
  const { routes } = navigationRef.getRootState();
  const lowerRoutes = takeWhile(routes, ({ name }) => name !== 'SignIn');
  return lowerRoutes.length < routes.length ? lowerRoutes : null;
}

// Of a nested navigator, only the selected tab is kept.
function toStoredRoute({ key, name, params, state }) {
  const selectedRoute = state?.routes[state.index ?? 0];
  return selectedRoute
    ? { key, name, state: { routes: [{ name: selectedRoute.name, params: selectedRoute.params }] } }
    : { key, name, params };
}

/** Closes the Sign in screen, returns to where the flow began and runs its pending action. */
export function completeSignInFlow() {
  return (dispatch, getState) => {
    const lowerRoutes = getRoutesBelowSignIn();
    if (!lowerRoutes) {
      return;
    }
    const flow = selectSignInFlow(getState());
    const { pendingAction, returnRoutes = lowerRoutes } = isFlowActive(flow, Date.now())
      ? flow
      : {};
    dispatch(flowEnded());
    if (pendingAction) {
      // The action can open a sheet or a screen, so it waits for the return screen to be current.
      const unsubscribe = navigationRef.addListener('state', () => {
        unsubscribe();
        dispatch(pendingAction);
      });
    }
    // Route keys differ only after a restart; otherwise the mounted screens keep their state.
    if (returnRoutes.at(-1).key === lowerRoutes.at(-1).key) {
      const popCount = navigationRef.getRootState().routes.length - lowerRoutes.length;
      navigationRef.dispatch(StackActions.pop(popCount));
    } else {
      navigationRef.reset({ routes: returnRoutes.map(({ key, ...route }) => route) });
    }
  };
}

/** Ties the flow to the Sign in screen, and resumes a flow that a restart interrupted. */
export function startSignInFlow({ startListening }) {
  startListening({
    actionCreator: navigationReady,
    effect(action, { dispatch, getState }) {
      let wasOpen = false;

      function trackSignInScreen() {
        const lowerRoutes = getRoutesBelowSignIn();
        if (lowerRoutes && !wasOpen && !selectSignInFlow(getState())?.returnRoutes) {
          dispatch(flowUpdated({ returnRoutes: lowerRoutes.map(toStoredRoute) }));
        } else if (!lowerRoutes && wasOpen) {
          dispatch(flowEnded());
        }
        wasOpen = Boolean(lowerRoutes);
      }

      const state = getState();
      const canResume =
        isFlowActive(selectSignInFlow(state), Date.now()) &&
        Boolean(selectCodeRequest(state) ?? selectUid(state));
      if (!canResume) {
        dispatch(flowEnded());
      } else if (navigationRef.getRootState().routes.length === 1) {
        // More routes mean that a link opened the app, and the link's screen stays in front.
        navigationRef.navigate('SignIn');
      }
      trackSignInScreen();
      navigationRef.addListener('state', trackSignInScreen);
    },
  });
}
