import { accountRoutes } from './routes/account';
import { approachRoutes } from './routes/approaches';
import { brokerRoutes } from './routes/brokers';
import { chatRoutes } from './routes/chat';
import { feedRoutes } from './routes/feed';
import { networkRoutes } from './routes/network';
import { profileRoutes } from './routes/profiles';
import { representationRoutes } from './routes/representation';
import { rewardRoutes } from './routes/rewards';
import { safetyRoutes } from './routes/safety';

/** Every HTTP route. The server binds its handlers to these, and clients call through them. */
export const api = {
  ...accountRoutes,
  ...networkRoutes,
  ...profileRoutes,
  ...feedRoutes,
  ...approachRoutes,
  ...representationRoutes,
  ...brokerRoutes,
  ...chatRoutes,
  ...rewardRoutes,
  ...safetyRoutes,
};

export type RouteName = keyof typeof api;
