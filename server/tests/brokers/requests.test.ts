import { api } from '@matchmaking/contract';
import { describe, expect, it } from 'vitest';
import { useWorld } from '../support';
import {
  answering,
  at,
  brokeredPair,
  interest,
  introduction,
  publishFor,
  refusalOf,
  switchFor,
} from '../support/scenes';

const world = useWorld();
const ask = (client, target, broker, asker = client) =>
  asker.attempt(api.askBroker, {
    body: {
      profileId: client.profileId,
      targetProfileId: target.profileId,
      brokerUserId: broker.userId,
      note: 'Between us',
    },
  });
const vouch = (broker, id, vouched = true) =>
  broker.attempt(api.vouchForRequest, { params: { id }, body: { vouched, note: 'A good family.' } });

describe('asking a broker to introduce', () => {
  it('is unseen by the target, and becomes an interest that names the broker and uses their reach', async () => {
    const { arjun, bhavna, devika } = await brokeredPair(world);
    await bhavna.call(api.updatePrivacy, { ...at(bhavna), body: { contactableDegree: 1 } });
    expect(await refusalOf(arjun.attempt(api.sendInterest, interest(arjun, bhavna)))).toBe(
      '403 not_contactable',
    );
    const { id } = (await ask(arjun, bhavna, devika)).body;
    expect(await refusalOf(ask(arjun, bhavna, devika))).toBe('422 already_asked');
    expect([await bhavna.inbox(), await bhavna.list(api.sentBrokerRequests, at(bhavna))]).toEqual([[], []]);

    expect((await vouch(devika, id, false)).body.field).toBe('vouched');
    expect(await devika.list(api.waitingBrokerRequests)).toMatchObject([
      { note: 'Between us', target: { firstName: 'Bhavna' } },
    ]);
    await vouch(devika, id);
    expect(await bhavna.inbox()).toMatchObject([
      { state: 'pending', broker: { name: 'Devika' }, note: 'A good family.' },
    ]);
    expect((await vouch(devika, id)).body.state).toBe('vouched');
  });

  it('shows a broker nothing of a target outside their reach', async () => {
    const { arjun, devika } = await brokeredPair(world);
    const chitra = await world.join('Chitra', 'female');
    await chitra.call(api.updatePrivacy, { ...at(chitra), body: { visibleDegree: 1 } });
    await arjun.sync(chitra);
    const { id } = (await ask(arjun, chitra, devika)).body;
    expect(await devika.list(api.waitingBrokerRequests)).toMatchObject([{ target: null, note: null }]);
    expect(await refusalOf(vouch(devika, id))).toBe('422 out_of_reach');
    await devika.call(api.declineBrokerRequest, { params: { id } });
    expect(await arjun.list(api.sentBrokerRequests, at(arjun))).toMatchObject([{ state: 'declined' }]);
  });

  it('approves a broker from the holder’s network, and no other', async () => {
    const { arjun, bhavna } = await brokeredPair(world);
    const [gopal, mother] = [await world.join('Gopal'), await world.join('Sunita')];
    await gopal.call(api.updateMe, { body: { brokerMode: true, showAsConnector: true } });
    expect(await refusalOf(ask(arjun, bhavna, gopal))).toBe('404 not_found');

    await mother.represent(arjun, 'helper');
    await mother.sync(gopal, bhavna);
    expect(await refusalOf(ask(arjun, bhavna, gopal, mother))).toBe('403 not_allowed');
    await arjun.sync(gopal);
    await ask(arjun, bhavna, gopal);
    expect(await gopal.list(api.brokerClients)).toMatchObject([{ id: arjun.profileId, waitingRequests: 1 }]);
  });

  it('ends when the broker is disabled', async () => {
    const { arjun, bhavna, devika } = await brokeredPair(world);
    const { id } = (await ask(arjun, bhavna, devika)).body;
    await arjun.call(api.disableBroker, switchFor(arjun, devika));
    expect([await devika.list(api.waitingBrokerRequests), await refusalOf(vouch(devika, id))]).toEqual([
      [],
      '404 not_found',
    ]);
  });
});

describe('the broker’s dashboard', () => {
  it('puts clients who need attention first, searches by plain text, and counts matches', async () => {
    const { arjun, bhavna, devika } = await brokeredPair(world);
    for (const name of ['Aarav', 'Zoya 100%'])
      await publishFor(devika, world.person(name), 'male', { role: 'broker' });
    const names = async (query?) =>
      (await devika.list(api.brokerClients, { query })).map(({ displayName }) => displayName);
    await ask(arjun, bhavna, devika);
    expect(await names({ limit: 1 })).toEqual(['Arjun', 'Aarav', 'Zoya 100%']);
    expect([await names({ search: '%' }), await names({ search: ' ARJ ' })]).toEqual([
      ['Zoya 100%'],
      ['Arjun'],
    ]);

    const { id } = await devika.call(api.introduce, introduction(arjun, bhavna));
    expect(await devika.call(api.brokerSummary)).toMatchObject({
      clients: 3,
      requestsWaiting: 0,
      openApproaches: 1,
    });
    await arjun.call(api.acceptIntroduction, answering(id, arjun));
    const { conversationId } = await bhavna.call(api.acceptIntroduction, answering(id, bhavna));
    for (const side of [arjun, bhavna]) await side.call(api.confirmMatch, { params: { id: conversationId } });

    expect(await devika.call(api.brokerSummary)).toMatchObject({
      matches: 1,
      points: { available: 0, pending: 500 },
    });
    const matched = await devika.list(api.carriedApproaches, { query: { tab: 'matched' } });
    expect(matched).toMatchObject([{ id, b: { firstName: 'Bhavna' }, matchedAt: expect.any(String) }]);
    const card = await bhavna.call(api.brokerCard, { params: { userId: devika.userId } });
    expect(card).toMatchObject({ name: 'Devika', degree: 1, matches: 1 });
  });
});
