import { Onboarding } from '../../screens/onboarding/Onboarding';

export type OnboardingParams = {
  Onboarding: undefined;
};

/** Shown until the member is onboarded; the first opens first. */
export const onboardingScreens = { Onboarding };
