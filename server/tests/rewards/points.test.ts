import { api } from '@matchmaking/contract';
import { describe, expect, test } from 'vitest';
import { giftCodes } from '../../src/rewards/tables';
import { chatting, doubtfulMatch, introduce, marry, matched } from '../chat/couples';
import { Moderator, openReportsOn } from '../moderation/moderator';
import { useWorld, type Person } from '../support';
import { stockCard } from './stock';

const world = useWorld();

/** Also checks that the balance is the ledger's sum. */
async function pointsOf(person: Person) {
  const { available, pending } = await person.call(api.rewards);
  const ledger = await person.list(api.ledger);
  expect(ledger.reduce((sum, { delta }) => sum + delta, 0)).toBe(available + pending);
  return { available, pending };
}

async function brokersWith500(count = 1) {
  const brokers = [];
  while (brokers.length < count) brokers.push((await matched(world)).broker);
  world.clock.advance({ days: 14 });
  return brokers as [Person, ...Person[]];
}

async function republish(...people: Person[]) {
  for (const person of people) {
    await person.call(api.updateProfile, { params: { id: person.profileId }, body: { state: 'published' } });
  }
}

describe('match points', () => {
  test('are pending for 14 days, then available with no sweep', async () => {
    const { broker, him } = await matched(world);
    const [entry] = await broker.list(api.ledger);
    expect(await broker.call(api.rewards)).toEqual({
      available: 0,
      pending: 500,
      nextAvailableAt: entry!.pendingUntil,
      underReview: false,
    });
    world.clock.advance({ days: 14, minutes: -1 });
    expect(await pointsOf(broker)).toEqual({ available: 0, pending: 500 });
    world.clock.advance({ minutes: 1 });
    expect(await pointsOf(broker)).toEqual({ available: 500, pending: 0 });
    expect(await broker.list(api.ledger)).toMatchObject([{ kind: 'match_success', pendingUntil: null }]);
    expect(await pointsOf(him)).toEqual({ available: 0, pending: 0 });
  });

  test('go to no broker when the couple met by themselves', async () => {
    const { him, her, id } = await chatting(world);
    const broker = await world.join('Devika');
    await broker.represent(him);
    await marry(id, him, her);
    expect(await broker.list(api.ledger)).toEqual([]);
  });

  test('never go to a broker who is one of the two', async () => {
    const [broker, him] = [await world.join('Devika', 'female'), await world.join('Arjun', 'male')];
    await him.sync(broker);
    await broker.represent(him);
    await marry(await introduce(broker, him, broker), him, broker);
    expect(await broker.list(api.ledger)).toEqual([]);
  });

  test('are paid once for two subjects, even under a new profile', async () => {
    const { broker, him, her } = await matched(world);
    await her.call(api.removeProfile, { params: { id: her.profileId } });
    await her.publish('female');
    await republish(him);
    await marry(await introduce(broker, him, her), him, her);
    expect(await pointsOf(broker)).toEqual({ available: 0, pending: 500 });
  });

  test('go to a moderator when a holder matched again within 90 days', async () => {
    const { broker, him } = await matched(world);
    await republish(him);
    const second = await world.join('Charu', 'female');
    await second.sync(broker);
    await marry(await introduce(broker, him, second), him, second);
    expect(await broker.call(api.rewards)).toMatchObject({ pending: 1000, underReview: true });
    expect(await openReportsOn(world, broker)).toHaveLength(1);
  });

  test('are reversed once, out of the pending sum, on a report about the couple', async () => {
    const { broker, him, her } = await matched(world);
    const { id } = await her.call(api.report, { body: { profileId: him.profileId, reason: 'fake' } });
    const moderator = await Moderator.signedIn(world);
    const path = `/reports/${id}`;
    const form = { action: 'reverse_points', entryId: (await moderator.field(path, 'entryId'))! };
    const replies = await Promise.all([moderator.submit(path, form), moderator.submit(path, form)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([303, 422]);
    expect(await broker.call(api.rewards)).toMatchObject({ available: 0, pending: 0, nextAvailableAt: null });
    world.clock.advance({ days: 15 });
    expect(await pointsOf(broker)).toEqual({ available: 0, pending: 0 });
  });
});

describe('redeeming', () => {
  test('issues a code from the encrypted stock, once for a replayed request', async () => {
    const [broker] = await brokersWith500();
    const { body, codes } = await stockCard(world, 200, 2);
    const request = { body, headers: { 'idempotency-key': 'once' } };
    const redemption = await broker.call(api.redeem, request);
    expect(redemption).toMatchObject({ state: 'issued', code: codes[0], giftCard: { pointsCost: 200 } });
    expect(await broker.call(api.redeem, request)).toEqual(redemption);
    expect(await broker.list(api.redemptions)).toEqual([redemption]);
    expect(await pointsOf(broker)).toEqual({ available: 300, pending: 0 });
    expect(JSON.stringify(await world.services.database.db.select().from(giftCodes))).not.toContain('GIFT-');
  });

  test('cannot spend pending points', async () => {
    const { broker } = await matched(world);
    const { status, body } = await broker.attempt(api.redeem, await stockCard(world, 500, 1));
    expect([status, body.message]).toEqual([
      422,
      'This gift card takes 500 points, and you have 0 available.',
    ]);
    expect(await broker.list(api.redemptions)).toEqual([]);
  });

  test('several at once cannot overspend', async () => {
    const [broker] = await brokersWith500();
    const card = await stockCard(world, 200, 8);
    const replies = await Promise.all(Array.from({ length: 6 }, () => broker.attempt(api.redeem, card)));
    expect(replies.filter(({ ok }) => ok)).toHaveLength(2);
    expect(await pointsOf(broker)).toEqual({ available: 100, pending: 0 });
  });

  test('gives the last codes to one member each, and returns the points of the rest', async () => {
    const brokers = await brokersWith500(3);
    const card = await stockCard(world, 500, 2);
    const results = await Promise.all(brokers.map((broker) => broker.call(api.redeem, card)));
    expect(results.flatMap(({ code }) => code ?? []).sort()).toEqual(card.codes.sort());
    const unlucky = brokers[results.findIndex(({ state }) => state === 'failed')]!;
    expect(await pointsOf(unlucky)).toEqual({ available: 500, pending: 0 });
    expect((await unlucky.list(api.ledger)).map(({ kind }) => kind)).toEqual([
      'reversal',
      'redemption',
      'match_success',
    ]);
  });

  async function waitingRedemption() {
    const broker = await world.join('Devika');
    await doubtfulMatch(world, broker);
    world.clock.advance({ days: 14 });
    const card = await stockCard(world, 500, 1);
    expect(await broker.call(api.redeem, card)).toMatchObject({ state: 'pending' });
    expect(await broker.call(api.rewards)).toMatchObject({ available: 0, underReview: true });
    const [report] = await openReportsOn(world, broker);
    return { broker, card, report: report!, moderator: await Moderator.signedIn(world) };
  }

  test('waits while a match is under review, and completes when the report is dismissed', async () => {
    const { broker, card, report, moderator } = await waitingRedemption();
    await moderator.act(report, 'dismiss');
    expect(await broker.list(api.redemptions)).toMatchObject([{ state: 'issued', code: card.codes[0] }]);
    expect(await broker.call(api.rewards)).toMatchObject({ available: 0, underReview: false });
  });

  test('fails when the points that it waited on are reversed', async () => {
    const { broker, report, moderator } = await waitingRedemption();
    await moderator.act(report, 'reverse_points', { entryId: (await moderator.field(report, 'entryId'))! });
    expect(await broker.list(api.redemptions)).toMatchObject([{ state: 'failed' }]);
    expect(await pointsOf(broker)).toEqual({ available: 0, pending: 0 });
  });

  test('goes on waiting while its member is suspended', async () => {
    const { broker, report, moderator } = await waitingRedemption();
    await moderator.act(report, 'suspend');
    await moderator.act(report, 'reverse_points', { entryId: (await moderator.field(report, 'entryId'))! });
    await moderator.act(`/members/${broker.userId}`, 'reinstate');
    await broker.signIn();
    expect(await broker.list(api.redemptions)).toMatchObject([{ state: 'failed' }]);
  });
});
