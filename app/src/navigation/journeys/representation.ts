import { RepresentInvite } from '../../screens/representation/RepresentInvite';
import { Requests } from '../../screens/representation/Requests';

export type RepresentationParams = {
  Requests: undefined;
  RepresentInvite: undefined;
};

export const representationScreens = { Requests, RepresentInvite };
