import { api } from '@matchmaking/contract';
import { bind, type Binding } from '../platform/http/binding';
import { block, listBlocks, unblock } from './blocks';

export const blockBindings: Binding[] = [
  bind(api.block, (work, { body }) => block(work, body)),
  bind(api.blocks, (work, { query }) => listBlocks(work, query)),
  bind(api.unblock, (work, { params }) => unblock(work, params.id)),
];
