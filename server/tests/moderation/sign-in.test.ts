import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addStaff } from '../../src/moderation/staff';
import { staff } from '../../src/moderation/tables';
import { useWorld } from '../support';
import { Moderator } from './moderator';

const world = useWorld({ PUBLIC_URL: 'https://matches.example', TRUST_PROXY: 'loopback' });

test('there is no staff account until one is made, and its password is not stored', async () => {
  const accounts = () => world.services.database.db.select().from(staff);
  expect(await accounts()).toEqual([]);
  const password = await addStaff(world.services, ' Mira  Nair ');
  expect(JSON.stringify(await accounts())).not.toContain(password);

  const { status, headers } = await new Moderator(world).submit('/sign-in', { name: 'MIRA NAIR', password });
  expect(status).toBe(303);
  expect(headers.get('set-cookie')).toMatch(/Path=\/moderation; HttpOnly; Secure; SameSite=Strict/);
});

test('no page or form opens without signing in, nor with a member’s token', async () => {
  const member = await world.join('Asha');
  const visitor = new Moderator(world);
  visitor.cookies.set('staff_session', member.token!);
  const id = randomUUID();
  const forms = [`/reports/${id}`, '/members', `/members/${member.userId}`, '/gift-cards'];
  const replies = [
    ...(await Promise.all(
      ['', '/settled', '/audit', `/photos/${id}`, ...forms].map((path) => visitor.open(path)),
    )),
    ...(await Promise.all(forms.map((path) => visitor.submit(path, { action: 'suspend' })))),
  ];
  for (const { headers } of replies) expect(headers.get('location')).toBe('/moderation/sign-in');
});

test('a form without its token changes nothing', async () => {
  const [moderator, member] = [await Moderator.signedIn(world), await world.join('Asha')];
  for (const token of [{}, { _csrf: 'made-up' }] as Record<string, string>[]) {
    const { status, html } = await moderator.open(`/members/${member.userId}`, {
      action: 'suspend',
      ...token,
    });
    expect([status, html.includes('This form has expired')]).toEqual([403, true]);
  }
  expect((await member.signIn()).isNew).toBe(false);
});

test('five wrong passwords close sign-in for a quarter of an hour, and an unknown name reads the same', async () => {
  const password = await addStaff(world.services, 'tara');
  const visitor = new Moderator(world);
  const unknown = await visitor.submit('/sign-in', { name: 'nobody', password });
  for (let tries = 0; tries < 5; tries++) {
    expect(await visitor.submit('/sign-in', { name: 'tara', password: 'wrong' })).toMatchObject({
      status: 401,
      error: unknown.error,
    });
  }
  expect((await visitor.submit('/sign-in', { name: 'tara', password })).status).toBe(429);
  world.clock.advance({ minutes: 15 });
  expect((await visitor.submit('/sign-in', { name: 'tara', password })).status).toBe(303);
});

test.each([
  ['signing out', (moderator: Moderator) => moderator.submit('/sign-out', {})],
  ['a new password', () => addStaff(world.services, 'mira')],
  ['twelve hours', () => world.clock.advance({ hours: 12 })],
])('a session ends with %s', async (_, end) => {
  const moderator = await Moderator.signedIn(world);
  const token = moderator.cookies.get('staff_session')!;
  expect((await moderator.open('')).status).toBe(200);
  await end(moderator);
  moderator.cookies.set('staff_session', token);
  expect((await moderator.open('')).status).toBe(303);
});
