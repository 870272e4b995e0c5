import { api } from '@matchmaking/contract';
import { bind, type Binding } from '../platform/http/binding';
import { listConversations, listProfileConversations, showConversation } from './conversations';
import { confirmMatch, retractMatch } from './match';
import { listMessages } from './messages';

export const chatBindings: Binding[] = [
  bind(api.conversations, (work, { query }) => listConversations(work, query)),
  bind(api.profileConversations, (work, { params, query }) =>
    listProfileConversations(work, params.id, query),
  ),
  bind(api.conversation, (work, { params }) => showConversation(work, params.id)),
  bind(api.messages, (work, { params, query }) => listMessages(work, params.id, query)),
  bind(api.confirmMatch, (work, { params }) => confirmMatch(work, params.id)),
  bind(api.retractMatch, (work, { params }) => retractMatch(work, params.id)),
];
