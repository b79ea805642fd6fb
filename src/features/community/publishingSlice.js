import { createSlice } from '@reduxjs/toolkit';

/** `{ [draftId]: { uploadedCount, photoCount } }`; `uploadedCount` is fractional during an upload. */
export const publishingSlice = createSlice({
  name: 'publishing',
  initialState: {},
  reducers: {
    publishingProgressed(state, { payload: { draftId, ...progress } }) {
      state[draftId] = progress;
    },
    publishingEnded(state, { payload: draftId }) {
      delete state[draftId];
    },
  },
  selectors: { selectPublishingProgress: (state, draftId) => state[draftId] },
});

export const { publishingProgressed, publishingEnded } = publishingSlice.actions;
export const { selectPublishingProgress } = publishingSlice.selectors;
