import { createSlice } from '@reduxjs/toolkit';
import xor from 'lodash/xor';

const NO_SELECTION = { selectedPin: null, isCardOpen: false };
// `scope` replaces the catalog with one set of locations: `{ type: 'favorites' }` or
// `{ type: 'show', showId }`. Its `shouldFit` requests a fit even when some are already in view.
const NO_FILTERS = { mediaTypes: [], scope: null };
// `list` is `{}` for the locations in view, or `{ pins }` for those that share a point.
const NO_OVERLAYS = { list: null, isSearchOpen: false };
const initialState = { ...NO_SELECTION, ...NO_FILTERS, ...NO_OVERLAYS };

export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    pinHighlighted: (state, { payload: selectedPin }) => ({ ...state, selectedPin }),
    pinOpened: (state, { payload: selectedPin }) => ({
      ...state,
      ...NO_OVERLAYS,
      selectedPin,
      isCardOpen: true,
    }),
    selectionCleared: (state) => ({ ...state, ...NO_SELECTION }),
    mediaTypeToggled: (state, { payload: mediaType }) => ({
      ...state,
      ...NO_SELECTION,
      mediaTypes: xor(state.mediaTypes, [mediaType]),
    }),
    scopeChanged: (state, { payload: scope }) => ({ ...initialState, scope }),
    filtersCleared: (state) => ({ ...state, ...NO_FILTERS }),
    listOpened: (state, { payload: pins }) => ({ ...state, list: { pins } }),
    searchOpened: (state) => ({ ...state, isSearchOpen: true }),
    overlayClosed: (state) => ({ ...state, ...NO_OVERLAYS }),
  },
});

export const {
  filtersCleared,
  listOpened,
  mediaTypeToggled,
  overlayClosed,
  pinHighlighted,
  pinOpened,
  scopeChanged,
  searchOpened,
  selectionCleared,
} = mapSlice.actions;
export const selectMapState = mapSlice.selectSlice;
