import { api, type MarkKind } from '@matchmaking/contract';
import { describe, expect, it } from 'vitest';
import { chain, namesInFeed } from '../network/people';
import { useWorld, type Person } from '../support';

const world = useWorld();
const place = (from: Person, kind: MarkKind, to: Person) => ({
  params: { id: from.profileId, kind, targetId: to.profileId },
});
const marked = async (person: Person, kind: MarkKind) =>
  (await person.list(api.marks, { params: { id: person.profileId, kind }, query: { limit: 1 } })).map(
    (card) => card.firstName,
  );

async function linkedPair() {
  const [asha, ravi] = [await world.join('Asha', 'female'), await world.join('Ravi', 'male')];
  await chain(asha, ravi, asha);
  return [asha, ravi] as const;
}

describe('marks', () => {
  it('"Not interested" hides one way, until it is undone', async () => {
    const [asha, ravi] = await linkedPair();
    await asha.call(api.setMark, place(asha, 'not_interested', ravi));
    expect([await namesInFeed(asha), await namesInFeed(ravi)]).toEqual([[], ['Asha']]);
    expect(await marked(asha, 'not_interested')).toEqual(['Ravi']);
    await asha.call(api.clearMark, place(asha, 'not_interested', ravi));
    expect(await namesInFeed(asha)).toEqual(['Ravi']);
  });

  it('"Family" hides both ways and keeps the link', async () => {
    const [asha, ravi] = await linkedPair();
    await chain(ravi, await world.join('Dev', 'male'));
    await asha.call(api.setMark, place(asha, 'family', ravi));
    expect(await asha.feed()).toMatchObject([{ firstName: 'Dev', degree: 2 }]);
    expect([await namesInFeed(ravi), await marked(ravi, 'family')]).toEqual([[], []]);
    await asha.call(api.clearMark, place(asha, 'family', ravi));
    expect(await namesInFeed(ravi)).toEqual(['Asha']);
  });

  it('a new mark replaces the old, and undoing another kind changes nothing', async () => {
    const [asha, ravi] = await linkedPair();
    await asha.call(api.setMark, place(asha, 'not_interested', ravi));
    await asha.call(api.setMark, place(asha, 'shortlist', ravi));
    await asha.call(api.clearMark, place(asha, 'not_interested', ravi));
    expect(await asha.feed()).toMatchObject([{ standing: { shortlisted: true } }]);
    expect(await ravi.feed()).toMatchObject([{ standing: { shortlisted: false } }]);
  });

  it('the shortlist is newest first, without those who can no longer be seen', async () => {
    const asha = await world.join('Asha', 'female');
    const men = await Promise.all(['Dev', 'Omar', 'Kabir', 'Ravi'].map((name) => world.join(name, 'male')));
    await asha.sync(...men);
    for (const man of men) await asha.call(api.setMark, place(asha, 'shortlist', man));
    for (const man of men.slice(1, 3)) await man.call(api.block, { body: { phoneHash: asha.hash } });
    expect(await marked(asha, 'shortlist')).toEqual(['Ravi', 'Dev']);
  });

  it('cannot name an unseen profile or oneself, and are kept from brokers', async () => {
    const [asha, ravi] = await linkedPair();
    const [stranger, broker] = [await world.join('Stranger', 'male'), await world.join('Broker')];
    await broker.represent(asha);
    const replies = [
      await asha.attempt(api.setMark, place(asha, 'shortlist', stranger)),
      await asha.attempt(api.setMark, place(asha, 'shortlist', asha)),
      await broker.attempt(api.setMark, place(asha, 'shortlist', ravi)),
      await broker.attempt(api.marks, place(asha, 'shortlist', ravi)),
    ];
    expect(replies.map(({ status }) => status)).toEqual([404, 422, 403, 403]);
  });
});
