import { createSlice } from '@reduxjs/toolkit';
import { toLocationSummary, toShowSummary } from '@setward/domain/summaries';
import pick from 'lodash/pick';
import uniqBy from 'lodash/uniqBy';

const MAX_RECENT_SEARCH_COUNT = 5;
const SUMMARIZERS = {
  locations: toLocationSummary,
  shows: (show) => ({ ...toShowSummary(show), location_count: show.location_count }),
  areas: (area) => pick(area, ['id', 'name', 'country_code', 'location_count', 'bounds']),
};

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState: { results: [] },
  reducers: {
    searchResultChosen(state, { payload: { collection, record } }) {
      state.results = uniqBy(
        [{ collection, record: SUMMARIZERS[collection](record) }, ...state.results],
        (result) => `${result.collection}/${result.record.id}`,
      ).slice(0, MAX_RECENT_SEARCH_COUNT);
    },
    recentSearchesCleared: () => ({ results: [] }),
  },
  selectors: { selectRecentSearches: (state) => state.results },
});

export const { recentSearchesCleared, searchResultChosen } = recentSearchesSlice.actions;
export const { selectRecentSearches } = recentSearchesSlice.selectors;
