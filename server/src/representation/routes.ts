import { api } from '@matchmaking/contract';
import { bind, type Binding } from '../platform/http/binding';
import { claimProfile, confirmClaim, disownProfile, refuseClaim } from './claims';
import { listClaims, listRepresentations } from './lists';
import { approveRequest, declineRequest, endRepresentation, requestRepresentation } from './requests';

export const representationBindings: Binding[] = [
  bind(api.requestRepresentation, (work, { body }) => requestRepresentation(work, body.phoneHash, body.role)),
  bind(api.representations, (work, { query }) => listRepresentations(work, query)),
  bind(api.approveRepresentation, (work, { params, body }) =>
    approveRequest(work, params.id, body.profileId),
  ),
  bind(api.declineRepresentation, (work, { params }) => declineRequest(work, params.id)),
  bind(api.endRepresentation, (work, { params }) => endRepresentation(work, params.id)),
  bind(api.claims, (work, { query }) => listClaims(work, query)),
  bind(api.claimProfile, (work, { params, body }) => claimProfile(work, params.profileId, body.keepCreator)),
  bind(api.disownProfile, (work, { params }) => disownProfile(work, params.profileId)),
  bind(api.confirmClaim, (work, { params }) => confirmClaim(work, params.profileId)),
  bind(api.refuseClaim, (work, { params }) => refuseClaim(work, params.profileId)),
];
