import { createSlice } from '@reduxjs/toolkit';
import { observeSelector } from './observeSelector';
import { onAppActive } from './onAppActive';

export const positionSlice = createSlice({
  name: 'position',
  initialState: { isPermitted: false, point: null },
  reducers: {
    permissionChecked(state, { payload: isPermitted }) {
      state.isPermitted = isPermitted;
      state.point = isPermitted ? state.point : null;
    },
    positionReceived(state, { payload: { lat, lng } }) {
      state.point = { lat, lng };
    },
  },
  selectors: {
    selectIsPositionPermitted: (state) => state.isPermitted,
    selectPosition: (state) => state.point,
  },
});

const { permissionChecked, positionReceived } = positionSlice.actions;
export const { selectIsPositionPermitted, selectPosition } = positionSlice.selectors;

/** Reads the foreground permission without prompting. */
export function checkPositionPermission() {
  return async (dispatch, getState, { positionProvider }) => {
    dispatch(permissionChecked((await positionProvider.getPermission()).granted));
  };
}

/** Prompts for the foreground permission and resolves to `{ isPermitted, point }`. */
export function requestPosition() {
  return async (dispatch, getState, { positionProvider }) => {
    const { granted } = await positionProvider.requestPermission();
    dispatch(permissionChecked(granted));
    if (granted && !selectPosition(getState())) {
      // getPosition rejects when location services are off; the caller sees `point: null`.
      await positionProvider.getPosition().then(
        (point) => dispatch(positionReceived(point)),
        () => {},
      );
    }
    return getState().position;
  };
}

/** Tracks the foreground position while it is permitted. */
export function startPositionTracking({ store, services: { positionProvider } }) {
  let stopWatching = null;
  observeSelector(store, selectIsPositionPermitted, (isPermitted) => {
    stopWatching?.();
    stopWatching = isPermitted
      ? positionProvider.watchPosition((point) => store.dispatch(positionReceived(point)))
      : null;
  });
  store.dispatch(checkPositionPermission());
  onAppActive(() => store.dispatch(checkPositionPermission()));
}
