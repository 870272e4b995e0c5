import { api } from '@matchmaking/contract';
import { bind, type Binding } from '../platform/http/binding';
import { acceptApproach, declineApproach, withdrawApproach } from './answering';
import { countInbox, readInbox } from './inbox';
import { introduce, sendInterest } from './sending';

const interest = { kind: 'interest' } as const;
const introduction = { kind: 'introduction' } as const;

export const approachBindings: Binding[] = [
  bind(api.sendInterest, (work, { body }) => sendInterest(work, body)),
  bind(api.acceptInterest, (work, { params }) => acceptApproach(work, { ...interest, ...params })),
  bind(api.declineInterest, (work, { params }) => declineApproach(work, { ...interest, ...params })),
  bind(api.withdrawInterest, (work, { params }) => withdrawApproach(work, { ...interest, ...params })),
  bind(api.introduce, (work, { body }) => introduce(work, body)),
  bind(api.acceptIntroduction, (work, { params, body }) =>
    acceptApproach(work, { ...introduction, ...params, ...body }),
  ),
  bind(api.declineIntroduction, (work, { params, body }) =>
    declineApproach(work, { ...introduction, ...params, ...body }),
  ),
  bind(api.withdrawIntroduction, (work, { params }) =>
    withdrawApproach(work, { ...introduction, ...params }),
  ),
  bind(api.inbox, (work, { params, query }) => readInbox(work, params.id, query)),
  bind(api.inboxCounts, (work, { params }) => countInbox(work, params.id)),
];
