import { createSlice } from '@reduxjs/toolkit';

export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState: { isCompleted: false },
  reducers: { onboardingCompleted: () => ({ isCompleted: true }) },
  selectors: { selectIsOnboardingCompleted: (state) => state.isCompleted },
});

export const { onboardingCompleted } = onboardingSlice.actions;
export const { selectIsOnboardingCompleted } = onboardingSlice.selectors;
