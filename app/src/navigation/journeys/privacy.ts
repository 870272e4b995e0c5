import { BlockedList } from '../../screens/privacy/BlockedList';
import { HideMeFrom } from '../../screens/privacy/HideMeFrom';
import { PrivacyAndBrokers } from '../../screens/privacy/PrivacyAndBrokers';

export type PrivacyParams = {
  PrivacyAndBrokers: undefined;
  BlockedList: undefined;
  HideMeFrom: undefined;
};

export const privacyScreens = { PrivacyAndBrokers, BlockedList, HideMeFrom };
