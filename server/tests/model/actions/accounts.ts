import { api } from '@matchmaking/contract';
import { expect } from 'vitest';
import { bornAgo } from '../../support';
import type { Facts, Member } from '../facts';
import { ownerOf } from '../oracle/network';
import type { Stage } from '../stage';
import { action, byEveryone } from './action';

function outsiders(stage: Stage) {
  return stage.people
    .map((person) => ({ person, number: stage.numberOf(person) }))
    .filter(({ number }) => !ownerOf(stage.facts, number)?.isActive);
}

const isTurnedAway = (facts: Facts, number: string) =>
  facts.underageLocks.some((row) => row.numberKey === number && row.expiresAt > facts.now);
const hasLeft = (facts: Facts, number: string) => facts.members.some((row) => row.numberKey === number);

function joining(weight: number, isRejoining: boolean) {
  return action({
    weight,
    signsIn: true,
    options: (stage) =>
      outsiders(stage).filter(
        // A few numbers always stay outside, for others to make profiles for.
        ({ number }, _, all) => all.length > 3 && hasLeft(stage.facts, number) === isRejoining,
      ),
    needs: ({ number }, facts) => ({
      notSuspended: !ownerOf(facts, number),
      notJustTurnedAway: !isTurnedAway(facts, number),
    }),
    async act({ person }, stage) {
      const { dice, facts } = stage;
      const code = await person.requestCode();
      const verified = await person.attempt(api.verifyCode, { body: { phone: person.phone, code } });
      if (!verified.ok) return verified;
      person.token = verified.body.token;
      const referralCode = dice.chance(80)
        ? dice.pick([...facts.activeMembers.slice(0, 3), null])?.referralCode
        : undefined;
      const reply = await person.attempt(api.signUp, { body: person.signUpForm({ referralCode }) });
      if (reply.ok) await stage.connect(Object.assign(person, reply.body));
      return reply;
    },
    ensures: ({ number }, after) => expect(ownerOf(after, number)?.isActive).toBe(true),
  });
}

const tryUnder18 = action({
  weight: 1,
  options: (stage) => outsiders(stage).filter(({ number }) => !ownerOf(stage.facts, number)),
  async act({ person }, { now }) {
    await person.signIn();
    const reply = await person.attempt(api.signUp, {
      body: person.signUpForm({ birthDate: bornAgo(18, -1, now) }),
    });
    expect(reply.body.code, 'a minor is turned away').toBe('adults_only');
    const retry = await person.attempt(api.signUp, { body: person.signUpForm() });
    expect(retry.status, "a minor's token dies").toBe(401);
    return { ...reply, ok: true };
  },
  ensures({ number }, after) {
    expect(ownerOf(after, number)).toBeUndefined();
    expect(isTurnedAway(after, number)).toBe(true);
    for (const profile of after.liveProfiles.filter(({ subjectKey }) => subjectKey === number)) {
      expect(profile.state, "a minor's profile is paused").not.toBe('published');
      expect(after.reports).toContainEqual(
        expect.objectContaining({ profileId: profile.id, reason: 'underage' }),
      );
    }
  },
});

const syncContacts = action({
  weight: 6,
  options(stage) {
    const { dice, facts, people } = stage;
    const unsynced = byEveryone(stage).filter(({ by }) => !by.lastSyncedAt);
    const members = facts.activeMembers.map((member) => stage.personOf(member));
    const saved = [...dice.some(members, 1 + dice.below(3)), dice.pick(people)];
    const numbers = saved.map((person) => stage.numberOf(person));
    const mode = dice.pick(['replace', 'add', 'add']);
    return (unsynced.length > 0 ? unsynced : byEveryone(stage)).map(({ by }) => ({
      by,
      saved,
      numbers,
      mode,
    }));
  },
  act: ({ by, saved, mode }, stage) =>
    stage.write(by, api.syncContacts, { body: { hashes: saved.map(({ hash }) => hash), mode } }),
  ensures({ by, numbers, mode }, after) {
    const others = (keys: Iterable<string>) => new Set([...keys].filter((key) => key !== by.numberKey));
    expect(others(after.member(by.id).saved)).toEqual(
      others([...numbers, ...(mode === 'add' ? by.saved : [])]),
    );
  },
});

const removeContacts = action({
  weight: 1,
  options: byEveryone,
  act: ({ by }, stage) => stage.write(by, api.removeContacts),
  ensures: ({ by }, after) => expect(after.member(by.id).saved.size).toBe(0),
});

function setting(
  weight: number,
  change: (stage: Stage, member: Member) => object,
  suits: (member: Member) => boolean = () => true,
) {
  return action({
    weight,
    options: (stage) =>
      byEveryone(stage).flatMap(({ by }) => (suits(by) ? { by, body: change(stage, by) } : [])),
    isTelling: ({ by }, { approaches }) =>
      approaches.some(({ state, carrierId }) => state === 'pending' && carrierId === by.id),
    act: ({ by, body }, stage) => stage.write(by, api.updateMe, { body }),
    ensures: ({ by, body }, after) => expect(after.member(by.id)).toMatchObject(body),
  });
}

export async function expectSignedOut(stage: Stage, member: Member) {
  expect((await stage.personOf(member).attempt(api.me)).status, 'the token is dead').toBe(401);
  await stage.socketOf(member).closed();
}

const deleteAccount = action({
  weight: 1,
  options: (stage) => (stage.facts.activeMembers.length > 8 ? byEveryone(stage) : []),
  async act({ by }, stage) {
    const reply = await stage.personOf(by).attempt(api.deleteMe);
    await expectSignedOut(stage, by);
    return { ...reply, text: '' };
  },
  ensures: ({ by }, after) => expect(after.messages.filter(({ senderId }) => senderId === by.id)).toEqual([]),
});

export const accountActions = {
  join: joining(3, false),
  rejoin: joining(4, true),
  tryUnder18,
  syncContacts,
  removeContacts,
  chooseConnector: setting(3, ({ dice }) => ({ showAsConnector: dice.chance(70) })),
  chooseOnlySaved: setting(2, (_, member) => ({ onlySavedContacts: !member.onlySavedContacts })),
  startBrokering: setting(
    2,
    () => ({ brokerMode: true }),
    ({ brokerMode }) => !brokerMode,
  ),
  stopBrokering: setting(
    1,
    () => ({ brokerMode: false }),
    ({ brokerMode }) => brokerMode,
  ),
  deleteAccount,
};
