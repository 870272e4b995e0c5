import { api } from '@matchmaking/contract';
import { lockAccount } from '../members/lookup';
import { bind, type Binding } from '../platform/http/binding';
import { deleteAccount } from './deletion';
import { fileReport } from './reports';

export const safetyBindings: Binding[] = [
  bind(api.report, (work, { body }) => fileReport(work, body)),
  bind(api.deleteMe, async (work) => deleteAccount(work, await lockAccount(work, work.member.id))),
];
