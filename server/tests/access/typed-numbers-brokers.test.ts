// What a typed number must not tell about the brokers that its owner disabled or blocked.
import { api } from '@matchmaking/contract';
import { describe, expect, it } from 'vitest';
import { useWorld, type Person } from '../support';
import { at, formFor, interest, introduction, publishFor, refusalOf, switchFor } from '../support/scenes';

const world = useWorld();

async function madeBy(creator: Person, subject: Person, role: 'helper' | 'broker' = 'helper') {
  return { profileId: (await creator.call(api.createProfile, formFor(subject, 'male', { role }))).id };
}

async function joinAsBroker(name: string) {
  const broker = await world.join(name);
  await broker.call(api.updateMe, { body: { brokerMode: true, showAsConnector: true } });
  return broker;
}

async function claim(subject: Person, made: { profileId: string }) {
  await subject.call(api.removeProfile, at(subject));
  await subject.call(api.claimProfile, { params: made, body: { keepCreator: true } });
}

async function alertsOf(member: Person) {
  const deviceToken = `device of ${member.userId}`;
  await member.call(api.registerPush, { body: { deviceToken } });
  return () => world.pushes.filter((push) => push.deviceToken === deviceToken);
}

describe('a disabled broker who makes a profile for the same number', () => {
  async function scene() {
    const [devika, bhavna] = [await joinAsBroker('Devika'), await world.join('Bhavna', 'female')];
    await devika.sync(bhavna);
    const whatSheSees = async (made: { profileId: string }) => {
      const { actions, obstacle } = await devika.call(api.profile, {
        ...at(bhavna),
        query: { as: made.profileId },
      });
      const { consent, powers, state } = await devika.call(api.managedProfile, at(made));
      const suggested = await devika.list(api.suggestions, { ...at(made), query: { source: 'network' } });
      const sent = await refusalOf(devika.attempt(api.introduce, introduction(made, bhavna)));
      return { actions, obstacle, consent, powers, state, suggested, sent };
    };
    const usual = await whatSheSees(await madeBy(devika, world.person(), 'broker'));
    const reaching = async () => (await bhavna.inbox('introductions')).length - 1;
    return { devika, bhavna, whatSheSees, usual, reaching };
  }

  it('sees nothing unusual, and reaches neither the member nor anyone else, even after a claim', async () => {
    const { devika, whatSheSees, usual, reaching } = await scene();
    const arjun = await world.join('Arjun', 'male');
    const alerts = await alertsOf(arjun);
    await arjun.call(api.disableBroker, switchFor(arjun, devika));

    const made = await madeBy(devika, arjun, 'broker');
    expect(await whatSheSees(made)).toEqual(usual);
    expect([await arjun.list(api.claims), await arjun.list(api.representations), alerts()]).toEqual([
      [],
      [],
      [],
    ]);
    await claim(arjun, made);
    expect(await reaching()).toBe(0);
    expect(await devika.list(api.brokerClients)).toHaveLength(1);
  });

  it('cannot escape, or read, the choice of a non-member’s family', async () => {
    const { devika, bhavna, whatSheSees, usual, reaching } = await scene();
    const [mother, son] = [await world.join('Sunita'), world.person('Rohan')];
    await mother.call(api.disableBroker, switchFor(await madeBy(mother, son), devika));

    const made = await madeBy(devika, son, 'broker');
    expect(await whatSheSees(made)).toEqual(usual);
    expect(await reaching()).toBe(0);
    expect(await refusalOf(bhavna.attempt(api.profile, at(made)))).toBe('404 not_found');
  });

  it('is not told when the member disables them afterwards, and the member can still remove it', async () => {
    const { devika, whatSheSees, usual } = await scene();
    const arjun = await world.join('Arjun', 'male');
    const made = await madeBy(devika, arjun, 'broker');
    world.clock.advance({ seconds: 1 });
    await arjun.call(api.disableBroker, switchFor(arjun, devika));

    expect(await whatSheSees(made)).toEqual(usual);
    expect(await arjun.list(api.claims)).toMatchObject([made]);
  });
});

describe('asking a broker from a profile made for a member’s number', () => {
  /** Sunil knows Bhavna and the broker Gopal, who knows her too. He has typed Arjun's number. */
  async function scene() {
    const [arjun, sunil] = [await world.join('Arjun', 'male'), await world.join('Sunil')];
    const [gopal, bhavna] = [await joinAsBroker('Gopal'), await world.join('Bhavna', 'female')];
    await sunil.sync(gopal, bhavna);
    await gopal.sync(bhavna);
    const askFor = async (subject: Person) => {
      const made = await madeBy(sunil, subject);
      const body = { ...made, targetProfileId: bhavna.profileId, brokerUserId: gopal.userId };
      const reply = await refusalOf(sunil.attempt(api.askBroker, { body }));
      const brokers = await sunil.list(api.profileBrokers, at(made));
      const states = (await sunil.list(api.sentBrokerRequests, at(made))).map(({ state }) => state);
      return { made, shown: { reply, brokers, states } };
    };
    return { arjun, sunil, gopal, bhavna, askFor };
  }

  it('does not show a disabling, which the claim then applies', async () => {
    const { arjun, gopal, bhavna, askFor } = await scene();
    await arjun.call(api.disableBroker, switchFor(arjun, gopal));
    const { made, shown } = await askFor(arjun);
    const [{ id }] = await gopal.list(api.waitingBrokerRequests);
    await gopal.call(api.vouchForRequest, { params: { id }, body: { vouched: true } });
    expect(shown).toEqual((await askFor(world.person())).shown);

    await claim(arjun, made);
    expect(await bhavna.inbox()).toEqual([]);
    expect(await arjun.list(api.representations, { query: { state: 'requested' } })).toEqual([]);
  });

  it.each([
    ['arjun', 'gopal'],
    ['gopal', 'arjun'],
  ])('does not show that %s blocked %s, and never reaches that broker', async (blocker, blocked) => {
    const people = await scene();
    const { arjun, gopal, askFor } = people;
    await people[blocker].call(api.block, { body: { phoneHash: people[blocked].hash } });
    const alerts = await alertsOf(gopal);

    const { made, shown } = await askFor(arjun);
    for (const list of [api.waitingBrokerRequests, api.representations, api.brokerClients]) {
      expect(await gopal.list(list)).toEqual([]);
    }
    expect(await gopal.call(api.brokerSummary)).toMatchObject({ clients: 0, requestsWaiting: 0 });
    expect(await refusalOf(gopal.attempt(api.profile, at(made)))).toBe('404 not_found');
    expect(alerts()).toEqual([]);
    expect(shown).toEqual((await askFor(world.person())).shown);
  });

  it('is like approving a helper for it, which shows no block either', async () => {
    const { arjun, sunil, gopal } = await scene();
    await arjun.call(api.block, { body: { phoneHash: gopal.hash } });
    const { id } = await gopal.call(api.requestRepresentation, {
      body: { phoneHash: sunil.hash, role: 'helper' },
    });
    const body = await madeBy(sunil, arjun);
    expect(await sunil.call(api.approveRepresentation, { params: { id }, body })).toMatchObject({
      state: 'active',
    });
    expect([await gopal.list(api.myProfiles), await gopal.list(api.representations)]).toEqual([[], []]);
  });

  it('for a non-member, obeys another creator’s disabling without naming it', async () => {
    const { gopal, askFor } = await scene();
    const [mother, son] = [await world.join('Sunita'), world.person('Rohan')];
    await mother.call(api.disableBroker, switchFor(await madeBy(mother, son), gopal));
    expect((await askFor(son)).shown.reply).toBe('422 unavailable');
  });
});

it('two profiles of one person never reach each other, and the sender is not told why', async () => {
  const [mother, aunt] = [await world.join('Sunita'), await world.join('Meena')];
  await aunt.sync(mother);
  const rohan = world.person('Rohan');
  const son = await madeBy(mother, rohan);
  const daughter = await publishFor(mother, world.person('Riya'), 'female');
  const nephew = await madeBy(aunt, rohan);
  const received = (profile: { profileId: string }) =>
    mother.list(api.inbox, { ...at(profile), query: { tab: 'received' } });

  for (const to of [son, daughter]) await aunt.call(api.sendInterest, interest(nephew, to));
  expect(await aunt.list(api.inbox, { ...at(nephew), query: { tab: 'sent' } })).toMatchObject([
    { state: 'pending' },
    { state: 'pending' },
  ]);
  expect([await received(son), await received(daughter)]).toMatchObject([[], [{ state: 'pending' }]]);

  await rohan.signUp();
  await rohan.call(api.claimProfile, { params: nephew, body: { keepCreator: true } });
  expect(await received(son)).toEqual([]);
});
