import { OnboardingScreen } from '../../screens/onboarding/OnboardingScreen';
import type { ScreenMap } from '../screenMap';

export type OnboardingRoutes = { Onboarding: undefined };

export const onboardingScreens: ScreenMap<OnboardingRoutes> = {
  Onboarding: () => OnboardingScreen,
};
