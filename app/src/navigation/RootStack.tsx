import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';
import { colors } from '../constants/theme';
import { approachesScreens } from './journeys/approaches';
import { recheckScreens, signInScreens, signUpScreens, turnedAwayScreens } from './journeys/auth';
import { brokerScreens } from './journeys/broker';
import { chatScreens } from './journeys/chat';
import { networkScreens } from './journeys/network';
import { onboardingScreens } from './journeys/onboarding';
import { privacyScreens } from './journeys/privacy';
import { profilesScreens } from './journeys/profiles';
import { representationScreens } from './journeys/representation';
import { rewardsScreens } from './journeys/rewards';
import { legalScreens, settingsScreens } from './journeys/settings';
import type { ScreenProps, StackParams } from './routes';
import { Tabs } from './Tabs';

export type Stage = 'signedOut' | 'signup' | 'recheck' | 'turnedAway' | 'onboarding' | 'main';

type Screens = { [Name in keyof StackParams]?: ComponentType<ScreenProps<Name>> };

const memberScreens = {
  ...approachesScreens,
  ...brokerScreens,
  ...chatScreens,
  ...networkScreens,
  ...privacyScreens,
  ...profilesScreens,
  ...representationScreens,
  ...rewardsScreens,
  ...settingsScreens,
};

/** A stage has only its own screens, so no link or back gesture leads around the gate. */
const SCREENS: Record<Stage, Screens> = {
  signedOut: { ...signInScreens, ...legalScreens },
  signup: { ...signUpScreens, ...legalScreens },
  recheck: { ...recheckScreens, ...legalScreens },
  turnedAway: turnedAwayScreens,
  onboarding: { ...onboardingScreens, ...memberScreens, ...legalScreens },
  main: { Tabs, ...memberScreens, ...legalScreens },
};

const Native = createNativeStackNavigator();

const theme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, card: colors.page, primary: colors.peach },
};

// A browser's Back button goes back a screen. The address never changes, so its history names no profile or number.
const browserHistory = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: (): string => '/',
  getStateFromPath: (): undefined => undefined,
};

export function RootStack({ stage }: { stage: Stage }): ReactElement {
  return (
    <NavigationContainer
      key={stage}
      theme={theme}
      linking={browserHistory}
      documentTitle={{ enabled: false }}
    >
      <BottomSheetModalProvider>
        <Native.Navigator screenOptions={{ headerShown: false, animation: 'slide_from_right' }}>
          {Object.entries(SCREENS[stage]).map(([name, screen]) => (
            <Native.Screen key={name} name={name} component={screen as ComponentType} />
          ))}
        </Native.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
