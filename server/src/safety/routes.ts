import { api } from '@matchmaking/contract';
import { lockAccount } from '../members/lookup';
import { bind, type Binding } from '../platform/http/binding';
import { block, listBlocks, unblock } from './blocks';
import { deleteAccount } from './deletion';
import { fileReport } from './reports';

export const safetyBindings: Binding[] = [
  bind(api.block, (work, { body }) => block(work, body)),
  bind(api.blocks, (work, { query }) => listBlocks(work, query)),
  bind(api.unblock, (work, { params }) => unblock(work, params.id)),
  bind(api.report, (work, { body }) => fileReport(work, body)),
  bind(api.deleteMe, async (work) => deleteAccount(work, await lockAccount(work, work.member.id))),
];
