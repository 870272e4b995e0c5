import { BrokerCard } from '../../screens/broker/BrokerCard';
import { BrokerDesk } from '../../screens/broker/BrokerDesk';
import { IntroductionComposer } from '../../screens/broker/IntroductionComposer';

export type BrokerParams = {
  BrokerDesk: undefined;
  IntroductionComposer: { clientProfileId?: string; targetProfileId?: string } | undefined;
  BrokerCard: { userId: string; viaProfileId?: string };
};

export const brokerScreens = { BrokerDesk, IntroductionComposer, BrokerCard };
