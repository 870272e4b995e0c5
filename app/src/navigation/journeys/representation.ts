import type { DelegateRole } from '@matchmaking/contract';
import { ClaimReview } from '../../screens/representation/ClaimReview';
import { RepresentationReview } from '../../screens/representation/RepresentationReview';
import { RepresentInvite } from '../../screens/representation/RepresentInvite';
import { Requests } from '../../screens/representation/Requests';

export type RepresentationParams = {
  Requests: { tab?: 'waiting' | 'incoming' | 'outgoing' } | undefined;
  RepresentationReview: { requestId: string };
  ClaimReview: { profileId: string };
  RepresentInvite: { role?: DelegateRole } | undefined;
};

export const representationScreens = { Requests, RepresentationReview, ClaimReview, RepresentInvite };
