import { api, LIMITS } from '@matchmaking/contract';
import { describe, expect, it } from 'vitest';
import { chain, connector, namesInFeed } from '../network/people';
import { bornAgo, useWorld, type Person } from '../support';

const world = useWorld();
const woman = () => world.join('Asha', 'female');
const man = (name: string, fields = {}) => world.join(name, 'male', fields);
const hideBeyond = (person: Person, visibleDegree: number) =>
  person.call(api.updatePrivacy, { params: { id: person.profileId }, body: { visibleDegree } });

describe('the feed', () => {
  it('is empty until the first sync, even an empty one', async () => {
    const [asha, ravi] = [await woman(), await man('Ravi')];
    await ravi.sync(asha);
    expect(await asha.feed()).toEqual([]);
    await asha.sync();
    expect(await namesInFeed(asha)).toEqual(['Ravi']);
  });

  it('reaches three degrees, nearest first, as far as each visibility allows', async () => {
    const asha = await woman();
    const men = [await man('One'), await man('Two'), await man('Three'), await man('Four')];
    await chain(asha, ...men);
    expect(await asha.feed()).toMatchObject(
      [1, 2, 3].map((degree) => ({ degree, profileId: men[degree - 1]!.profileId })),
    );
    expect(await namesInFeed(asha, { degree: 2 })).toEqual(['Two']);

    await Promise.all([hideBeyond(men[0]!, 0), hideBeyond(men[1]!, 2), hideBeyond(men[2]!, 2)]);
    expect(await namesInFeed(asha)).toEqual(['Two']);
  });

  it('ranks two connectors above one, and a close one above a hub', async () => {
    const asha = await woman();
    const [twice, close, viaHub] = [await man('Twice'), await man('Close'), await man('ViaHub')];
    const [aunt, uncle, cousin, hub] = await Promise.all([1, 2, 3, 4].map(() => connector(world)));
    await asha.sync(aunt!, uncle!, cousin!, hub!);
    await Promise.all([twice.sync(aunt!, uncle!), close.sync(cousin!)]);
    await hub!.sync(viaHub, ...(await Promise.all([1, 2, 3, 4].map(() => world.join('Client')))));

    expect(await asha.feed()).toMatchObject([
      { firstName: 'Twice', connectorCount: 2 },
      { firstName: 'Close', connectorCount: 1 },
      { firstName: 'ViaHub', connectorCount: 1 },
    ]);
  });

  it('lets hidden connectors carry a path, but neither counts them nor ranks by them', async () => {
    const asha = await woman();
    const [shown, hidden] = [await man('Shown'), await man('Hidden')];
    const quiet = await Promise.all([1, 2, 3].map(() => world.join('Quiet')));
    await chain(asha, await connector(world), shown);
    for (const one of quiet) await chain(asha, one, hidden);

    expect(await asha.feed()).toMatchObject([
      { firstName: 'Shown', degree: 2, connectorCount: 1 },
      { firstName: 'Hidden', degree: 2, connectorCount: 0 },
    ]);
  });

  it('does not rank by hidden members at the second step either', async () => {
    const [asha, aunt] = [await woman(), await connector(world)];
    const [shown, hidden] = [await man('Shown'), await man('Hidden')];
    await chain(asha, aunt, await connector(world), shown);
    for (const name of ['Quiet', 'Quieter']) await chain(aunt, await world.join(name), hidden);
    expect(await namesInFeed(asha)).toEqual(['Shown', 'Hidden']);
  });

  it("follows the profile's own seeking, and leaves out those that the viewer holds", async () => {
    const [asha, meera, ravi] = [await woman(), await world.join('Meera', 'female'), await man('Ravi')];
    const brother = {
      relation: 'sibling',
      displayName: 'Brother',
      subjectHash: world.person().hash,
      subjectAgreed: true,
    } as const;
    await asha.call(api.createProfile, { body: asha.profileForm('male', brother) });
    await Promise.all([asha.sync(meera, ravi), meera.sync()]);
    expect(await namesInFeed(asha)).toEqual(['Ravi']);

    await asha.call(api.updateProfile, { params: { id: asha.profileId }, body: { seeking: 'anyone' } });
    expect((await namesInFeed(asha)).sort()).toEqual(['Meera', 'Ravi']);
    expect(await meera.feed({ degree: 1 })).toMatchObject([{ firstName: 'Brother', managedByFamily: true }]);
  });

  it("shows a delegate only what both may see, at the delegate's own degree", async () => {
    const [asha, helper] = [await woman(), await world.join('Helper')];
    const [open, guarded, hers] = [await man('Open'), await man('Guarded'), await man('Hers')];
    await Promise.all([
      helper.sync(asha, open, guarded),
      asha.sync(hers),
      hideBeyond(guarded, 1),
      hideBeyond(hers, 1),
    ]);
    await helper.represent(asha, 'helper');
    expect(await helper.list(api.feed, { params: { id: asha.profileId } })).toMatchObject([
      { firstName: 'Open', degree: 1 },
    ]);
  });

  it('drops a paused profile and a blocked member at once, though others still connect them', async () => {
    const [asha, aunt, ravi, dev] = [
      await woman(),
      await connector(world),
      await man('Ravi'),
      await man('Dev'),
    ];
    await aunt.sync(asha, ravi, dev);
    await asha.sync();
    expect(await asha.feed()).toHaveLength(2);
    await ravi.call(api.updateProfile, { params: { id: ravi.profileId }, body: { state: 'paused' } });
    await dev.call(api.block, { body: { phoneHash: asha.hash } });
    expect(await asha.feed()).toEqual([]);
  });

  it('is not there for someone who does not act for the profile', async () => {
    const [asha, stranger] = [await woman(), await man('Stranger')];
    expect((await stranger.attempt(api.feed, { params: { id: asha.profileId } })).status).toBe(404);
  });
});

describe('filters', () => {
  it('match other spellings, count ages to the day, and follow an edit', async () => {
    const asha = await woman();
    const thirty = await man('Thirty', { birthDate: bornAgo(30), city: 'Bangalore', community: 'Iyer' });
    const almost = await man('Almost', {
      birthDate: bornAgo(30, -1),
      religion: 'Islam',
      motherTongue: 'Urdu',
      maritalStatus: 'widowed',
    });
    await asha.sync(thirty, almost);

    for (const query of [
      { ageMin: 30 },
      { ageMin: '३०', ageMax: 30 },
      { city: ' bengaluru ' },
      { community: 'IYER' },
    ]) {
      expect(await namesInFeed(asha, query)).toEqual(['Thirty']);
    }
    for (const query of [
      { ageMax: 29 },
      { religion: 'muslim' },
      { motherTongue: 'اردو' },
      { maritalStatus: 'widowed' } as const,
    ]) {
      expect(await namesInFeed(asha, query)).toEqual(['Almost']);
    }
    expect(await asha.feed({ city: ' ' })).toHaveLength(2);
    expect(await asha.feed({ city: 'Atlantis' })).toEqual([]);

    await thirty.call(api.updateProfile, { params: { id: thirty.profileId }, body: { city: 'Atlantis' } });
    expect([
      await namesInFeed(asha, { city: 'atlantis' }),
      await namesInFeed(asha, { city: 'Bengaluru' }),
    ]).toEqual([['Thirty'], []]);
  });

  it('say so when the ages are the wrong way round, or the cursor is not ours', async () => {
    const asha = await woman();
    const ask = (query: object) => asha.attempt(api.feed, { params: { id: asha.profileId }, query });
    const reversed = {
      status: 422,
      body: { field: 'ageMin', message: 'The lowest age (35) is above the highest (25).' },
    };
    expect(await ask({ ageMin: 35, ageMax: 25 })).toMatchObject(reversed);
    await asha.sync();
    expect(await ask({ ageMin: 35, ageMax: 25 })).toMatchObject(reversed);
    expect(await ask({ cursor: 'made-up' })).toMatchObject({ status: 422, body: { field: 'cursor' } });
  });
});

describe('paging', () => {
  it('fills every page and neither repeats nor skips, however many cards the policy drops', async () => {
    const [asha, aunt, uncle] = [await woman(), await connector(world), await connector(world)];
    const men = await Promise.all(Array.from({ length: 36 }, () => man('Suitor')));
    await Promise.all([
      asha.sync(aunt, ...men.slice(0, 6)),
      aunt.sync(uncle, ...men.slice(6, 20)),
      uncle.sync(...men.slice(20)),
    ]);
    const all = (await asha.feed()).map((card) => card.profileId);
    expect(all).toHaveLength(36);

    const dropped = all.filter((_, at) => at < 15 || at % 4 === 0 || at > 32);
    for (const [at, targetId] of dropped.entries()) {
      if (at % 2)
        await asha.call(api.setMark, { params: { id: asha.profileId, kind: 'not_interested', targetId } });
      else
        await men
          .find((one) => one.profileId === targetId)!
          .call(api.block, { body: { phoneHash: asha.hash } });
    }

    const kept = all.filter((id) => !dropped.includes(id));
    for (const limit of [1, 2, kept.length]) {
      const pages: string[][] = [];
      let cursor: string | undefined;
      do {
        const page = await asha.call(api.feed, { params: { id: asha.profileId }, query: { limit, cursor } });
        pages.push(page.items.map((card) => card.profileId));
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      expect(pages.flat()).toEqual(kept);
      expect(pages).toHaveLength(Math.ceil(kept.length / limit));
    }
  });

  it('shows where things stand on every card, with few approaches and marks or with many', async () => {
    const asha = await woman();
    const men = await Promise.all(Array.from({ length: LIMITS.pageSize + 3 }, () => man('Suitor')));
    await asha.sync(...men);
    const expected = Object.fromEntries(
      men.map(({ profileId }) => [profileId, { status: 'none', shortlisted: false }]),
    );

    for (const [at, suitor] of men.entries()) {
      const { profileId } = suitor;
      const { id } = await suitor.call(api.sendInterest, {
        body: { fromProfileId: profileId, toProfileId: asha.profileId },
      });
      if (at % 2) await asha.call(api.acceptInterest, { params: { id } });
      await asha.call(api.setMark, {
        params: { id: asha.profileId, kind: 'shortlist', targetId: profileId },
      });
      expected[profileId] = { status: at % 2 ? 'connected' : 'received', shortlisted: true };
      const cards = await asha.feed();
      expect(Object.fromEntries(cards.map((card) => [card.profileId, card.standing]))).toMatchObject(
        expected,
      );
    }
  });
});
