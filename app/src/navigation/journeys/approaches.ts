import { AskBroker } from '../../screens/approaches/AskBroker';
import { SendInterest } from '../../screens/approaches/SendInterest';

export type ApproachesParams = {
  SendInterest: { profileId: string };
  AskBroker: { profileId: string };
};

export const approachesScreens = { SendInterest, AskBroker };
