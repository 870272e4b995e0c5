import { api, LIMITS, newProfile } from '@matchmaking/contract';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { authenticate } from '../../src/auth/sessions';
import { transact } from '../../src/platform/work';
import { createProfile } from '../../src/profiles/editing';
import { claimProfile } from '../../src/representation/claims';
import { requestRepresentation } from '../../src/representation/requests';
import { brokered, chatting, matched, say, transcript } from '../chat/couples';
import { Moderator } from '../moderation/moderator';
import { stockCard } from '../rewards/stock';
import { bornAgo, useWorld, type Person } from '../support';
import { publishFor } from '../support/scenes';

const world = useWorld();

async function erasureComes() {
  world.clock.advance({ days: LIMITS.erasureDays, minutes: -1 });
  await world.sweep();
}

/** The tables with a row that contains the text anywhere. */
async function tablesHolding(text: string) {
  const rowsOf = async (query: ReturnType<typeof sql>) =>
    ((await world.services.database.db.execute(query)) as { rows: { name: string }[] }).rows;
  const holding = [];
  for (const { name } of await rowsOf(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  )) {
    const found = await rowsOf(
      sql`select from ${sql.identifier(name)} t where strpos(t::text, ${text}) > 0 limit 1`,
    );
    if (found.length > 0) holding.push(name);
  }
  return holding;
}

function plainPhoto() {
  return sharp({ create: { width: 40, height: 40, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
}

async function photoNames() {
  const names = [];
  for await (const name of world.services.photos.names()) names.push(name);
  return names;
}

async function verify(person: Person) {
  return person.attempt(api.verifyCode, { body: { phone: person.phone, code: await person.requestCode() } });
}

test('deleting hides everything at once, and leaves the other side its own messages', async () => {
  const { him, her, id } = await chatting(world);
  const [his, hers] = [await him.openSocket(), await her.openSocket()];
  await say(her, id, 'Hello');
  await say(him, id, 'Goodbye');
  await him.call(api.deleteMe);

  await his.closed();
  await hers.waitFor('conversation:closed');
  expect((await him.attempt(api.me)).status).toBe(401);
  for (const later of [async () => {}, erasureComes]) {
    await later();
    expect(await her.feed()).toEqual([]);
    expect((await her.attempt(api.profile, { params: { id: him.profileId } })).status).toBe(404);
    expect(await transcript(her, id)).toEqual(['Hello']);
    expect(await her.list(api.conversations)).toMatchObject([
      {
        state: 'closed',
        other: null,
        unread: 0,
        lastMessage: { body: 'Hello' },
        mine: { profileId: her.profileId },
      },
    ]);
  }
});

test('a broker who leaves is named nowhere, and the couple’s chat goes on', async () => {
  const { broker, him, her } = await brokered(world);
  await broker.call(api.deleteMe);
  for (const later of [async () => {}, erasureComes]) {
    await later();
    expect(await her.list(api.conversations)).toMatchObject([{ state: 'active', broker: null }]);
    const seen = [await her.inbox('introductions'), await him.list(api.representations)];
    expect(JSON.stringify(seen)).not.toMatch(/Devika|Arjun, meet/);
  }
});

test('the number is free at once, erasure spares the new account, and a block outlives both', async () => {
  const { him, her } = await chatting(world);
  const friend = await world.join('Charu', 'female');
  await friend.sync(him);
  await her.call(api.block, { body: { profileId: him.profileId } });
  await him.call(api.deleteMe);
  await him.signUp();
  await him.publish('male');
  await erasureComes();
  expect(await him.list(api.conversations)).toEqual([]);
  expect(await friend.feed()).toMatchObject([{ profileId: him.profileId, degree: 1 }]);
  expect((await her.attempt(api.profile, { params: { id: him.profileId } })).status).toBe(404);
});

test('deleting escapes no suspension: the number stays refused, even after erasure, until it is reinstated', async () => {
  const { him, her } = await chatting(world, ['Yuvraj', 'Bhavna']);
  const { id } = await her.call(api.report, { body: { profileId: him.profileId, reason: 'harassment' } });
  await him.call(api.deleteMe);
  await (await Moderator.signedIn(world)).act(`/reports/${id}`, 'suspend');
  expect((await verify(him)).body.code).toBe('suspended');
  await erasureComes();
  await erasureComes();
  expect((await verify(him)).body.code).toBe('suspended');
  for (const trace of ['Yuvraj', him.userId]) expect(await tablesHolding(trace)).toEqual([]);

  const moderator = await Moderator.signedIn(world);
  const found = await moderator.submit('/members', { phone: him.phone });
  await moderator.act(found.headers.get('location')!.replace('/moderation', ''), 'reinstate');
  expect((await verify(him)).body.isNew).toBe(true);
});

test('photos that the store failed to remove at deletion go with the erasure', async () => {
  const member = await world.join('Asha', 'female');
  await member.call(api.addPhoto, { params: { id: member.profileId }, photo: await plainPhoto() });
  const outage = vi.spyOn(world.services.photos, 'remove').mockRejectedValue(new Error('The store is away'));
  await member.call(api.deleteMe);
  outage.mockRestore();
  expect(await photoNames()).toHaveLength(2);
  await erasureComes();
  expect(await photoNames()).toEqual([]);
});

test('a suspension falls on the account that the number rejoined with', async () => {
  const { him, her } = await chatting(world);
  const { id } = await her.call(api.report, { body: { profileId: him.profileId, reason: 'harassment' } });
  await him.call(api.deleteMe);
  await him.signUp();
  await (await Moderator.signedIn(world)).act(`/reports/${id}`, 'suspend');
  expect((await him.attempt(api.me)).status).toBe(401);
});

/** A member who has used every part of the product, with "Zarina" in all that they wrote or were called. */
async function busyMember() {
  const [friend, aunt, broker] = [
    await world.join('Farah'),
    await world.join('Amina'),
    await world.join('Devika'),
  ];
  const member = Object.assign(world.person('Zarina Member'), { birthDate: bornAgo(41, 17) });
  const child = world.person();
  const photo = await plainPhoto();
  const profileIds: string[] = [];
  const publish = async (holder: Person, ...form: Parameters<Person['publish']>) => {
    const id = await holder.publish(form[0], {
      about: 'About Zarina',
      birthDate: member.birthDate,
      ...form[1],
    });
    await holder.call(api.addPhoto, { params: { id }, photo });
    profileIds.push(id);
  };

  await friend.call(api.recordInvite, { body: { phoneHash: member.hash } });
  await publish(aunt, 'female', {
    relation: 'relative',
    displayName: 'Zarina Niece',
    subjectHash: member.hash,
    subjectAgreed: true,
  });
  await member.signUp({ referralCode: (await friend.call(api.me)).referralCode });
  const { referralCode } = await member.call(api.me);
  await member.call(api.registerPush, { body: { deviceToken: 'Zarina-phone' } });
  await member.call(api.recordInvite, {
    body: { phoneHash: child.hash },
    headers: { 'idempotency-key': 'Zarina-key' },
  });
  await (await world.person().signUp({ referralCode })).publish('male');
  await member.call(api.redeem, await stockCard(world, 50, 1));
  await matched(world, member);
  await publish(member, 'male', {
    relation: 'son',
    displayName: 'Zarina Son',
    subjectHash: child.hash,
    subjectAgreed: true,
  });
  const sonId = member.profileId;
  await publish(member, 'female');
  await friend.call(api.requestRepresentation, { body: { phoneHash: member.hash, role: 'helper' } });
  await broker.represent(member);

  const men = await Promise.all([1, 2, 3, 4, 5].map(() => world.join('Imran', 'male')));
  const [suitor, decliner, blocker, blocked, wanted] = men as [Person, Person, Person, Person, Person];
  const bride = await world.join('Sana', 'female');
  await member.sync(broker, bride, ...men);
  for (const [from, to] of [
    [member.profileId, decliner],
    [sonId, bride],
  ] as const) {
    const body = { fromProfileId: from, toProfileId: to.profileId, note: 'From Zarina' };
    await to.call(api.declineInterest, { params: await member.call(api.sendInterest, { body }) });
  }
  await member.call(api.askBroker, {
    body: {
      profileId: member.profileId,
      targetProfileId: wanted.profileId,
      brokerUserId: broker.userId,
      note: 'Zarina asks',
    },
  });
  await member.call(api.setMark, {
    params: { id: member.profileId, kind: 'shortlist', targetId: wanted.profileId },
  });
  await member.call(api.disableBroker, { params: { id: member.profileId, userId: broker.userId } });

  const conversationId = await suitor.connectWith(member);
  await say(member, conversationId, 'I am Zarina');
  await say(suitor, conversationId, 'Pleased to meet you');
  const report = { conversationId, reason: 'other', text: 'Concerning Zarina' } as const;
  const { id } = await suitor.call(api.report, { body: { ...report, profileId: member.profileId } });
  await member.call(api.report, { body: { ...report, profileId: suitor.profileId } });
  await (await Moderator.signedIn(world)).act(`/reports/${id}`, 'dismiss');
  await blocker.call(api.block, { body: { profileId: member.profileId } });
  await member.call(api.block, { body: { profileId: blocked.profileId } });
  await member.requestCode();
  return { member, child, referralCode, profileIds, reportId: id };
}

test('after erasure, no table or photo holds anything of the member but the hash that blocks and a referral need', async () => {
  const { member, child, referralCode, profileIds, reportId } = await busyMember();
  const [memberKey, childKey] = [member, child].map(({ phone }) => world.services.secrets.keyOfPhone(phone));
  const traces = ['Zarina', member.userId, member.birthDate, referralCode, childKey!, ...profileIds];
  for (const trace of traces) expect(await tablesHolding(trace), trace).not.toEqual([]);
  expect(await photoNames()).toHaveLength(6);

  await member.call(api.deleteMe);
  await erasureComes();
  for (const trace of [...traces, member.phone.slice(3), member.hash])
    expect(await tablesHolding(trace), trace).toEqual([]);
  // Other members' address books are theirs, and hold the number whether or not it is a member's.
  expect(await tablesHolding(memberKey!)).toEqual(['address_books', 'blocks', 'points_entries']);
  expect(await photoNames()).toEqual([]);

  const moderator = await Moderator.signedIn(world);
  for (const path of [`/reports/${reportId}`, '/', '/audit']) {
    expect((await moderator.open(path)).html).toContain('Erased member');
  }
});

test('writes that were on their way when the account was deleted leave nothing behind', async () => {
  const [mother, leaver] = [await world.join('Sunita'), await world.join('Rohan')];
  const { services } = world;
  const session = (await authenticate(services, leaver.token!))!;
  await leaver.call(api.deleteMe);
  const { profileId } = await publishFor(mother, leaver, 'male');

  const lateWrites = [
    (work) => createProfile(work, newProfile.parse(leaver.profileForm('male'))),
    (work) => claimProfile(work, profileId, false),
    (work) => requestRepresentation(work, mother.hash, 'helper'),
  ];
  for (const write of lateWrites) {
    const late = transact(services, (work) =>
      write({ ...work, member: session.member, sessionId: session.id }),
    );
    await expect(late).rejects.toMatchObject({ status: 401 });
  }
});
