import { api } from '@matchmaking/contract';
import { bind, type Binding } from '../platform/http/binding';
import { feedPage } from './feed';
import { clearMark, markedProfiles, setMark } from './marks';
import { suggestionsFor } from './suggestions';

export const feedBindings: Binding[] = [
  bind(api.feed, (work, { params, query }) => feedPage(work, params.id, query)),
  bind(api.suggestions, (work, { params, query }) => suggestionsFor(work, params.id, query)),
  bind(api.marks, (work, { params, query }) => markedProfiles(work, params, query)),
  bind(api.setMark, (work, { params }) => setMark(work, params)),
  bind(api.clearMark, (work, { params }) => clearMark(work, params)),
];
