import { createSlice } from '@reduxjs/toolkit';

export const SORT_ORDERS = ['recent', 'name', 'distance'];

export const favoriteViewSlice = createSlice({
  name: 'favoriteView',
  initialState: { sortOrder: 'recent', isGroupedByCity: false },
  reducers: { favoriteViewChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

export const { favoriteViewChanged } = favoriteViewSlice.actions;
export const selectFavoriteView = favoriteViewSlice.selectSlice;
