import { api } from '@matchmaking/contract';
import { asMember, bind, bindCall, type Binding } from '../platform/http/binding';
import { signedOut } from '../platform/refusal';
import { reading } from '../platform/work';
import { removeContacts, saveContacts } from './contacts';
import { membersFound, networkMembers, networkSummary } from './my-network';

export const networkBindings: Binding[] = [
  // The reply is read after the commit, since the network never shows a transaction its own changes.
  bindCall(api.syncContacts, async (call, { body }) => {
    const { services, session } = call;
    if (!session?.member) throw signedOut();
    const keys = body.hashes.map((hash) => services.secrets.numberKey(hash));
    await asMember(call, (work) => saveContacts(work, keys, body.mode));
    return membersFound({ ...reading(services), member: session.member, sessionId: session.id }, keys);
  }),
  bind(api.removeContacts, removeContacts),
  bind(api.networkSummary, networkSummary),
  bind(api.networkMembers, (work, { query }) => networkMembers(work, query)),
];
