import { api } from '@matchmaking/contract';
import type { Person } from '../../server/tests/support';

export async function sendInterest(from: Person, to: Person, note?: string) {
  const body = { fromProfileId: from.profileId, toProfileId: to.profileId, note };
  return (await from.call(api.sendInterest, { body })).id;
}

export async function introduce(broker: Person, client: Person, target: Person, note?: string) {
  const body = { profileAId: client.profileId, profileBId: target.profileId, vouched: true, note };
  return (await broker.call(api.introduce, { body })).id;
}
