import { createSlice } from '@reduxjs/toolkit';

export const photoViewerSlice = createSlice({
  name: 'photoViewer',
  initialState: null,
  reducers: {
    photoViewerOpened: (state, { payload: { photos, index = 0 } }) => ({ photos, index }),
    photoViewerClosed: () => null,
  },
});

export const { photoViewerOpened, photoViewerClosed } = photoViewerSlice.actions;
