import { alertsSlice } from './alertsSlice';

export const alertsFeature = { persistedSlices: [alertsSlice] };
