import { Invite } from '../../screens/rewards/Invite';
import { Rewards } from '../../screens/rewards/Rewards';

export type RewardsParams = {
  Rewards: undefined;
  Invite: undefined;
};

export const rewardsScreens = { Rewards, Invite };
