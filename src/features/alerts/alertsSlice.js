import { createSlice } from '@reduxjs/toolkit';

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState: { registration: null },
  reducers: {},
  selectors: { selectRegistration: (state) => state.registration },
});

export const { selectRegistration } = alertsSlice.selectors;
