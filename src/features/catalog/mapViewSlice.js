import { createSlice } from '@reduxjs/toolkit';

export const mapViewSlice = createSlice({
  name: 'mapView',
  initialState: { lastView: null },
  reducers: { mapViewChanged: (state, { payload: lastView }) => ({ lastView }) },
  selectors: {
    /** The `{ bounds, zoom, viewedAt }` that the Map tab last showed, or null. */
    selectLastMapView: (state) => state.lastView,
  },
});

export const { mapViewChanged } = mapViewSlice.actions;
export const { selectLastMapView } = mapViewSlice.selectors;
