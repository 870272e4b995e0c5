import { api, type Gender } from '@matchmaking/contract';
import { describe, expect, it } from 'vitest';
import { useWorld, type Person } from '../support';

const world = useWorld();

async function suggested(broker: Person, id: string, query = {}) {
  const cards = await broker.list(api.suggestions, { params: { id }, query: { limit: 1, ...query } });
  return cards
    .map(({ firstName, sameHolder }) => (sameHolder ? `${firstName}, same holder` : firstName))
    .sort();
}

async function brokerWithClient() {
  const [broker, asha] = [await world.join('Broker'), await world.join('Asha', 'female')];
  await broker.represent(asha);
  return [broker, asha] as const;
}

describe('suggestions', () => {
  it("come from the broker's network, and are only those to whom an introduction would go through", async () => {
    const [broker, asha] = await brokerWithClient();
    const join = (name: string) => world.join(name, 'male');
    const [open, closed, disabler, blocker, taken] = await Promise.all(
      ['Open', 'Closed', 'Disabler', 'Blocker', 'Taken'].map(join),
    );
    await broker.sync(open!, closed!, disabler!, blocker!, taken!, await world.join('Meera', 'female'));
    await closed!.call(api.updatePrivacy, {
      params: { id: closed!.profileId },
      body: { contactableDegree: 0 },
    });
    await broker.call(api.updateMe, { body: { showAsConnector: true } });
    await disabler!.sync(broker);
    await disabler!.call(api.disableBroker, { params: { id: disabler!.profileId, userId: broker.userId } });
    await blocker!.call(api.block, { body: { phoneHash: asha.hash } });
    const introduce = (other: Person) =>
      broker.attempt(api.introduce, {
        body: { profileAId: asha.profileId, profileBId: other.profileId, vouched: true },
      });
    await introduce(taken!);

    expect(await suggested(broker, asha.profileId)).toEqual(['Open']);
    expect(await suggested(broker, asha.profileId, { city: 'Delhi' })).toEqual([]);
    for (const other of [open!, closed!, disabler!, blocker!, taken!])
      expect((await introduce(other)).ok).toBe(other === open);
  });

  it('leave out those whom the client has hidden', async () => {
    const [broker, asha] = await brokerWithClient();
    const [ravi, cousin] = [await world.join('Ravi', 'male'), await world.join('Cousin', 'male')];
    await Promise.all([broker.sync(ravi, cousin), asha.sync(ravi, cousin)]);
    await asha.call(api.setMark, {
      params: { id: asha.profileId, kind: 'not_interested', targetId: ravi.profileId },
    });
    await asha.call(api.setMark, {
      params: { id: asha.profileId, kind: 'family', targetId: cousin.profileId },
    });
    expect(await suggested(broker, asha.profileId)).toEqual([]);
  });

  it('include other clients at any distance, and flag one whom the broker also holds', async () => {
    const [broker] = await brokerWithClient();
    const hold = (displayName: string, gender: Gender) =>
      broker.publish(gender, {
        displayName,
        relation: 'friend',
        role: 'broker',
        subjectHash: world.person().hash,
        subjectAgreed: true,
      });
    const [meera] = [await hold('Meera', 'female'), await hold('Dev', 'male')];
    await broker.represent(await world.join('Ravi', 'male', { city: 'Bombay' }));

    expect(await suggested(broker, meera, { source: 'clients' })).toEqual(['Dev, same holder', 'Ravi']);
    expect(await suggested(broker, meera, { source: 'clients', city: 'Mumbai' })).toEqual(['Ravi']);
  });

  it('are none while the client is paused', async () => {
    const [broker, asha] = await brokerWithClient();
    await broker.sync(await world.join('Ravi', 'male'));
    expect(await suggested(broker, asha.profileId)).toEqual(['Ravi']);
    await asha.call(api.updateProfile, { params: { id: asha.profileId }, body: { state: 'paused' } });
    expect(await suggested(broker, asha.profileId)).toEqual([]);
  });

  it('are for brokers alone', async () => {
    const [, asha] = await brokerWithClient();
    expect((await asha.attempt(api.suggestions, { params: { id: asha.profileId } })).status).toBe(403);
  });
});
