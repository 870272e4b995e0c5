import { api } from '@matchmaking/contract';
import { bind, type Binding } from '../platform/http/binding';
import { deleteAccount } from './deletion';
import { fileReport } from './reports';
import { lockAccount } from './standing';

export const safetyBindings: Binding[] = [
  bind(api.report, (work, { body }) => fileReport(work, body)),
  bind(api.deleteMe, async (work) => deleteAccount(work, await lockAccount(work, work.member.id))),
];
