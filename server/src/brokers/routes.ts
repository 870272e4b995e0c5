import { api } from '@matchmaking/contract';
import { bind, type Binding } from '../platform/http/binding';
import { readBrokerCard } from './card';
import { listCarried, listClients, summariseBrokering } from './dashboard';
import { disableBroker, enableBroker } from './disabling';
import { listProfileBrokers } from './profile-brokers';
import { listSentRequests, listWaitingRequests } from './request-lists';
import { askBroker, declineBrokerRequest, vouchForRequest, withdrawBrokerRequest } from './requests';

export const brokerBindings: Binding[] = [
  bind(api.brokerSummary, summariseBrokering),
  bind(api.brokerClients, (work, { query }) => listClients(work, query)),
  bind(api.carriedApproaches, (work, { query }) => listCarried(work, query)),
  bind(api.waitingBrokerRequests, (work, { query }) => listWaitingRequests(work, query)),
  bind(api.askBroker, (work, { body }) => askBroker(work, body)),
  bind(api.sentBrokerRequests, (work, { params, query }) => listSentRequests(work, params.id, query)),
  bind(api.vouchForRequest, (work, { params, body }) => vouchForRequest(work, params.id, body)),
  bind(api.declineBrokerRequest, (work, { params }) => declineBrokerRequest(work, params.id)),
  bind(api.withdrawBrokerRequest, (work, { params }) => withdrawBrokerRequest(work, params.id)),
  bind(api.profileBrokers, (work, { params, query }) => listProfileBrokers(work, params.id, query)),
  bind(api.disableBroker, (work, { params }) => disableBroker(work, params.id, params.userId)),
  bind(api.enableBroker, (work, { params }) => enableBroker(work, params.id, params.userId)),
  bind(api.brokerCard, (work, { params, query }) => readBrokerCard(work, params.userId, query.via)),
];
