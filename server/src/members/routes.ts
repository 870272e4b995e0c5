import { api } from '@matchmaking/contract';
import { waitingRequestCount } from '../brokers/request-lists';
import { unreadMessageCount } from '../chat/unread';
import { bind, type Binding } from '../platform/http/binding';
import { waitingConsentCount } from '../representation/lists';
import { readAccount, updateAccount } from './account';

export const memberBindings: Binding[] = [
  bind(api.me, readAccount),
  bind(api.updateMe, (work, { body }) => updateAccount(work, body)),
  bind(api.attention, async (work) => ({
    requests: await waitingConsentCount(work),
    brokerRequests: await waitingRequestCount(work),
    unreadMessages: await unreadMessageCount(work),
  })),
];
