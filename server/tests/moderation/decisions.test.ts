import { api, LIMITS } from '@matchmaking/contract';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { chatting, say } from '../chat/couples';
import { bornAgo, useWorld, type Person } from '../support';
import { Moderator, openReportsOn } from './moderator';

const world = useWorld();
let moderator: Moderator;
beforeEach(async () => void (moderator = await Moderator.signedIn(world)));

async function report(reporter: Person, { profileId }: Person, fields = {}) {
  return `/reports/${(await reporter.call(api.report, { body: { profileId, reason: 'fake', ...fields } })).id}`;
}

describe('the queue', () => {
  test('puts under-18 reports first, then the oldest, each with its age', async () => {
    const { him, her } = await chatting(world);
    const oldest = await report(her, him);
    world.clock.advance({ hours: 3 });
    const [newer, underage] = [await report(her, him), await report(her, him, { reason: 'underage' })];
    const { html } = await moderator.open('');
    expect(html.match(/\/reports\/[\w-]+/g)).toEqual([underage, oldest, newer]);
    expect(html).toContain('3 hours');
  });

  test('shows what members wrote as text, on pages that may run no script', async () => {
    const markup = '"><img src=x onerror=alert(1)>';
    const { him, her, id } = await chatting(world, [`A ${markup}`, `B ${markup}`]);
    await him.call(api.updateProfile, {
      params: { id: him.profileId },
      body: { about: markup, city: markup },
    });
    await say(him, id, markup);
    const path = await report(her, him, { text: markup, conversationId: id });
    await moderator.act(path, 'suspend');
    for (const page of [path, '/settled', '/members', `/members/${him.userId}`, '/audit']) {
      const { html, headers } = await moderator.open(page);
      expect(html).toContain('&lt;img src=x');
      expect(html).not.toMatch(/<img src=x|<script/);
      expect(headers.get('content-security-policy')).toContain("default-src 'none'");
    }
  });

  test('offers to correct a member’s birth date only when it is their own age that was reported', async () => {
    const { him, her } = await chatting(world);
    const ownAge = await report(her, him, { reason: 'underage' });
    await him.publish('male', { relation: 'sibling', subjectHash: world.person().hash, subjectAgreed: true });
    const brothersAge = await report(her, him, { reason: 'underage' });
    expect((await moderator.open(ownAge)).html).toContain('Correct the birth date');
    expect((await moderator.open(brothersAge)).html).not.toMatch(/Correct the birth date|Delete the account/);
  });

  test('shows a profile’s photos only once it is reported', async () => {
    const { him, her } = await chatting(world);
    const photo = await sharp({ create: { width: 9, height: 9, channels: 3, background: 'teal' } })
      .png()
      .toBuffer();
    const { photoIds } = await him.call(api.addPhoto, { params: { id: him.profileId }, photo });
    expect((await moderator.open(`/photos/${photoIds[0]}`)).status).toBe(404);
    await report(her, him);
    expect((await moderator.open(`/photos/${photoIds[0]}`)).headers.get('content-type')).toBe('image/jpeg');
  });
});

describe('a decision', () => {
  test('to dismiss is final, and is logged once', async () => {
    const { him, her } = await chatting(world);
    const path = await report(her, him);
    await moderator.act(path, 'dismiss');
    expect((await moderator.submit(path, { action: 'suspend' })).error).toContain('already been dismissed');
    expect(await her.feed()).toHaveLength(1);
    const log = (await moderator.open('/audit')).html;
    expect(log.split(path)).toHaveLength(2);
    expect(log).toMatch(/mira[\s\S]*Dismissed the report/);
  });

  test('to remove a profile closes its chats and leaves the account', async () => {
    const { him, her } = await chatting(world);
    await moderator.act(await report(her, him), 'remove_profile');
    expect(await her.feed()).toEqual([]);
    expect(await her.list(api.conversations)).toMatchObject([{ state: 'closed', other: null }]);
    expect(await him.list(api.myProfiles)).toEqual([]);
    expect(await openReportsOn(world, him)).toEqual([]);
  });

  test('to suspend ends tokens, sockets, chats and the paths through the member, until reinstated', async () => {
    const { him, her } = await chatting(world);
    const beyond = await world.join('Ravi', 'male');
    await beyond.sync(him);
    const socket = await him.openSocket();
    await moderator.act(await report(her, him), 'suspend');

    await socket.closed();
    expect((await him.attempt(api.me)).status).toBe(401);
    await expect(him.signIn()).rejects.toThrow('suspended');
    expect(await her.feed()).toEqual([]);
    expect(await her.list(api.conversations)).toMatchObject([{ state: 'closed', other: null }]);

    await moderator.act(`/members/${him.userId}`, 'reinstate');
    expect((await him.attempt(api.me)).status).toBe(401);
    await him.signIn();
    expect((await her.feed()).map(({ degree }) => degree)).toEqual([1, 2]);
    expect(await him.list(api.conversations)).toMatchObject([{ state: 'closed' }]);
  });

  test('to correct a birth date changes the account and its own profile, and never makes a minor', async () => {
    const { him, her } = await chatting(world);
    const path = `/members/${him.userId}`;
    const correct = (birthDate: string) =>
      moderator.submit(path, { action: 'correct_birth_date', birthDate });
    const now = world.clock.now();
    expect((await correct(bornAgo(18, -1, now))).error).toContain('Nobody under 18');
    const ambiguous = await correct('03/04/1990');
    expect(ambiguous.error).toContain('3 April 1990 or 4 March 1990');
    expect(ambiguous.html).toContain('value="03/04/1990"');

    await correct(bornAgo(40, 0, now));
    expect((await him.call(api.me)).birthDate).toBe(bornAgo(40, 0, now));
    expect(await her.feed({ ageMin: 40 })).toMatchObject([{ profileId: him.profileId, age: 40 }]);
  });
});

describe('an automatic report', () => {
  test('of an under-18 subject holds the profile until it is dismissed', async () => {
    const [mother, child] = [await world.join('Sunita'), world.person()];
    const id = await mother.publish('female', {
      relation: 'daughter',
      subjectHash: child.hash,
      subjectAgreed: true,
    });
    await expect(child.signUp({ birthDate: bornAgo(16) })).rejects.toThrow('adults only');
    const publish = () => mother.attempt(api.updateProfile, { params: { id }, body: { state: 'published' } });
    expect((await publish()).body.code).toBe('on_hold');
    await moderator.act((await openReportsOn(world, mother))[0]!, 'dismiss');
    expect((await publish()).ok).toBe(true);
  });

  async function mismatch() {
    const member = await world.join('Asha', 'female');
    world.clock.advance({ days: LIMITS.idleDays + 1 });
    await member.signIn();
    await member.attempt(api.confirmBirthDate, { body: { birthDate: '1970-01-15' } });
    await expect(member.signIn()).rejects.toThrow('under_review');
    moderator = await Moderator.signedIn(world);
    return { member, path: (await openReportsOn(world, member))[0]! };
  }

  test.each(['allow_retry', 'dismiss'])(
    'of a wrong birth date allows another try after %s',
    async (action) => {
      const { member, path } = await mismatch();
      await moderator.act(path, action);
      expect((await member.signIn()).needsBirthDate).toBe(true);
      expect(
        (await member.call(api.confirmBirthDate, { body: { birthDate: member.birthDate } })).userId,
      ).toBe(member.userId);
    },
  );

  test('of a wrong birth date releases the number when the account is deleted', async () => {
    const { member, path } = await mismatch();
    await moderator.act(path, 'delete_account');
    await member.signUp({ name: 'New owner' });
    expect(await member.list(api.myProfiles)).toEqual([]);
  });
});

describe('gift cards', () => {
  async function addCard(brand: string) {
    await moderator.act('/gift-cards', 'add_gift_card', { brand, valueInr: '₹ 1,000', pointsCost: '५००' });
    const member = await world.join('Asha');
    const card = (await member.list(api.giftCards)).find((offered) => offered.brand === brand)!;
    const load = (codes: string) =>
      moderator.submit('/gift-cards', { action: 'load_codes', cardId: card.id, codes });
    return { member, card, load };
  }

  test('are offered until withdrawn', async () => {
    const { member, card } = await addCard('Chai Chowk');
    expect(card).toMatchObject({ valueInr: 1000, pointsCost: 500 });
    await moderator.act('/gift-cards', 'withdraw_gift_card', { cardId: card.id });
    expect(await member.list(api.giftCards)).toEqual([]);
    expect((await member.attempt(api.redeem, { body: { giftCardId: card.id } })).body.code).toBe('withdrawn');
  });

  test('take pasted stock with blank lines and stray spaces, and refuse a repeat whole, naming its line', async () => {
    const { load } = await addCard('Mithai Mahal');
    expect((await load('\r\n  AAA-111 \r\n\r\n\tBBB-222\u00a0\n')).status).toBe(303);
    expect((await load('CCC-333\n\nccc 333')).error).toBe('Line 3 repeats line 1. Nothing was added.');
    const repeated = await load('CCC-333\nAAA-111');
    expect(repeated.error).toBe('Line 2 is a code that was loaded before. Nothing was added.');
    expect(repeated.html).toContain('CCC-333\nAAA-111</textarea>');
    expect((await load(' \n')).error).toBe('Paste at least one code.');
    expect((await load('CCC-333')).status).toBe(303);

    const log = (await moderator.open('/audit')).html;
    expect(log.match(/\d for Mithai Mahal/g)).toEqual(['1 for Mithai Mahal', '2 for Mithai Mahal']);
    expect(log).not.toContain('AAA');
  });
});
