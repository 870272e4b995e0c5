import { BrokerCard } from '../../screens/broker/BrokerCard';
import { BrokerDesk } from '../../screens/broker/BrokerDesk';
import { IntroductionComposer } from '../../screens/broker/IntroductionComposer';

export type BrokerParams = {
  BrokerDesk: undefined;
  IntroductionComposer: { clientProfileId?: string; targetProfileId?: string } | undefined;
  /** With `name`, they can be disabled, reported and blocked even when their card cannot be read. */
  BrokerCard: { userId: string; name?: string; viaProfileId?: string };
};

export const brokerScreens = { BrokerDesk, IntroductionComposer, BrokerCard };
