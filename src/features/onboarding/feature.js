import OnboardingScreen from './OnboardingScreen';
import { onboardingSlice } from './onboardingSlice';

export const onboardingFeature = {
  screens: [{ name: 'Onboarding', component: OnboardingScreen, path: 'welcome' }],
  persistedSlices: [onboardingSlice],
};
