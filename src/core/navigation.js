import { createNavigationContainerRef } from '@react-navigation/native';
import { createAction } from '@reduxjs/toolkit';

export const navigationRef = createNavigationContainerRef();

export const navigationReady = createAction('navigation/ready');

/** Navigates from outside a screen. The action is serializable, so it can wait for a sign-in. */
export const navigateTo = createAction('navigation/navigateTo', (name, params) => ({
  payload: { name, params },
}));

/** Closes the screens above the tabs and selects the tab `name`. */
export function navigateToTab(name, params) {
  return navigateTo('Tabs', { screen: name, params });
}

export function startNavigation({ startListening }) {
  startListening({
    actionCreator: navigateTo,
    async effect({ payload: { name, params } }, { condition }) {
      if (!navigationRef.isReady()) {
        await condition(navigationReady.match);
      }
      navigationRef.navigate(name, params, { pop: name === 'Tabs' });
    },
  });
}
