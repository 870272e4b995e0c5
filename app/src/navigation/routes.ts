import type { InboxTab } from '@matchmaking/contract';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ApproachesParams } from './journeys/approaches';
import type { AuthParams } from './journeys/auth';
import type { BrokerParams } from './journeys/broker';
import type { ChatParams } from './journeys/chat';
import type { NetworkParams } from './journeys/network';
import type { OnboardingParams } from './journeys/onboarding';
import type { PrivacyParams } from './journeys/privacy';
import type { ProfilesParams } from './journeys/profiles';
import type { RepresentationParams } from './journeys/representation';
import type { RewardsParams } from './journeys/rewards';
import type { SettingsParams } from './journeys/settings';

export type TabParams = {
  Feed: undefined;
  Interests: { tab?: InboxTab } | undefined;
  Chats: undefined;
  Network: undefined;
  More: undefined;
};

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & ApproachesParams &
  AuthParams &
  BrokerParams &
  ChatParams &
  NetworkParams &
  OnboardingParams &
  PrivacyParams &
  ProfilesParams &
  RepresentationParams &
  RewardsParams &
  SettingsParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
export type TabProps<Name extends keyof TabParams> = Pick<BottomTabScreenProps<TabParams, Name>, 'route'>;

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation() as unknown as NativeStackNavigationProp<StackParams>;
}
