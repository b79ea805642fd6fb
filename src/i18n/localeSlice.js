import { createSlice } from '@reduxjs/toolkit';
import { observeSelector } from '../core/observeSelector';
import { i18n } from './i18n';
import { getDeviceLocale } from './locales';

const deviceLocale = getDeviceLocale();

export const localeSlice = createSlice({
  name: 'locale',
  initialState: { selectedLocale: null },
  reducers: {
    localeSelected(state, { payload: locale }) {
      state.selectedLocale = locale;
    },
  },
  selectors: { selectLocale: (state) => state.selectedLocale ?? deviceLocale },
});

export const { localeSelected } = localeSlice.actions;
export const { selectLocale } = localeSlice.selectors;

export function startLocaleTracking({ store }) {
  observeSelector(store, selectLocale, (locale) => i18n.changeLanguage(locale));
}
