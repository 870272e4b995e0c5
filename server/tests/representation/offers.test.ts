import { api } from '@matchmaking/contract';
import { describe, expect, it } from 'vitest';
import { bornAgo, useWorld } from '../support';
import { answering, publishFor } from '../support/scenes';

const world = useWorld();

async function offer(birthDate?: string) {
  const [mother, son] = [await world.join('Sunita'), await world.join('Rohan')];
  await publishFor(mother, son, 'male', birthDate ? { birthDate } : {});
  const [request] = await son.list(api.representations);
  return { mother, son, request };
}

describe('a profile made for a member is among their requests', () => {
  it('and approving claims it, with its creator as a delegate', async () => {
    const { mother, son, request } = await offer();
    expect(request).toMatchObject({ state: 'requested', profile: { id: son.profileId } });
    expect(await mother.list(api.representations)).toMatchObject([{ heldByDelegate: true }]);
    expect(await son.list(api.representations, { query: { direction: 'incoming' } })).toEqual([]);
    expect((await son.call(api.approveRepresentation, answering(request.id, son))).state).toBe('active');
    expect(await son.list(api.myProfiles)).toMatchObject([{ role: 'holder' }]);
    expect(await mother.list(api.myProfiles)).toMatchObject([{ role: 'helper' }]);
    expect(await mother.list(api.representations)).toMatchObject([{ heldByDelegate: false }]);
    expect(await son.list(api.representations)).toMatchObject([{ id: request.id, state: 'active' }]);
  });

  it('but shows nothing, and waits for its creator, when the birth dates differ', async () => {
    const { mother, son, request } = await offer(bornAgo(40));
    expect(request.profile).toBeNull();
    expect((await son.call(api.approveRepresentation, answering(request.id, son))).state).toBe('requested');
    expect(await mother.list(api.claims)).toMatchObject([{ stage: 'toConfirm' }]);
  });

  it('and declining removes it', async () => {
    const { mother, son, request } = await offer();
    await son.call(api.declineRepresentation, { params: { id: request.id } });
    expect(await mother.list(api.myProfiles)).toEqual([]);
  });
});

it('a repeated request or claim alerts only once', async () => {
  const { mother, son } = await offer(bornAgo(40));
  for (const person of [mother, son])
    await person.call(api.registerPush, { body: { deviceToken: person.userId } });
  for (let times = 0; times < 2; times++) {
    await mother.call(api.requestRepresentation, { body: { phoneHash: son.hash, role: 'helper' } });
    await son.call(api.claimProfile, { params: { profileId: son.profileId }, body: { keepCreator: true } });
  }
  expect(world.pushes.map(({ deviceToken }) => deviceToken)).toEqual([son.userId, mother.userId]);
});
