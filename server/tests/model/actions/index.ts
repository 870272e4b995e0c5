import { accountActions } from './accounts';
import { approachActions } from './approaches';
import { brokerActions } from './brokers';
import { chatActions } from './chat';
import { moderationActions } from './moderation';
import { profileActions } from './profiles';
import { representationActions } from './representation';
import { rewardActions } from './rewards';
import { safetyActions } from './safety';
import { timeActions } from './time';

export const actions = {
  ...accountActions,
  ...profileActions,
  ...representationActions,
  ...approachActions,
  ...brokerActions,
  ...chatActions,
  ...rewardActions,
  ...safetyActions,
  ...moderationActions,
  ...timeActions,
};

export type ActionName = keyof typeof actions;
export const actionNames = Object.keys(actions) as ActionName[];
