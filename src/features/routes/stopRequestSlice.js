import { createSlice } from '@reduxjs/toolkit';

/** The location whose "Add to route" was pressed. A guest's request arrives after the sign-in. */
export const stopRequestSlice = createSlice({
  name: 'stopRequest',
  initialState: { locationId: null },
  reducers: { stopRequestChanged: (state, { payload: locationId }) => ({ locationId }) },
  selectors: { selectRequestedStopId: (state) => state.locationId },
});

export const { stopRequestChanged } = stopRequestSlice.actions;
export const { selectRequestedStopId } = stopRequestSlice.selectors;

/** Clears the request and returns whether there was one, so that only one button answers it. */
export function consumeStopRequest() {
  return (dispatch, getState) => {
    const hasRequest = selectRequestedStopId(getState()) !== null;
    dispatch(stopRequestChanged(null));
    return hasRequest;
  };
}
