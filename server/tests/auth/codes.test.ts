import { api } from '@matchmaking/contract';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { useWorld } from '../support';
import { refusalOf } from '../support/scenes';

const ask = (person, phone = person.phone) => person.attempt(api.requestCode, { body: { phone } });
const verify = (person, code) => person.attempt(api.verifyCode, { body: { phone: person.phone, code } });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

describe('sign-in codes', () => {
  const world = useWorld();

  it('work once, however the number and the code are typed', async () => {
    const asha = world.person();
    await ask(asha, `0${asha.phone.slice(3, 8)} ${asha.phone.slice(8)}`);
    const code = world.codeFor(asha.phone);
    const devanagari = code.replace(/\d/g, (digit) => '०१२३४५६७८९'[digit]).replace(/^.../, '$& ');
    expect((await verify(asha, devanagari)).body.isNew).toBe(true);
    expect(await refusalOf(verify(asha, code))).toBe('422 code_expired');
  });

  it('count down five tries, after which the right code fails too', async () => {
    const asha = world.person();
    const code = await asha.requestCode();
    expect((await verify(asha, otherThan(code))).body.message).toMatch(/wrong.*4 more tries/);
    for (let tries = 1; tries < 5; tries++) await verify(asha, otherThan(code));
    expect(await refusalOf(verify(asha, code))).toBe('422 code_spent');
  });

  it('allow no more than five tries made at once', async () => {
    const asha = world.person();
    const code = await asha.requestCode();
    const replies = await Promise.all(
      Array.from({ length: 12 }, () => refusalOf(verify(asha, otherThan(code)))),
    );
    expect(replies.filter((reply) => reply === '422 wrong_code')).toHaveLength(4);
  });

  it('last ten minutes', async () => {
    const asha = world.person();
    const code = await asha.requestCode();
    world.clock.advance({ minutes: 10 });
    expect(await refusalOf(verify(asha, code))).toBe('422 code_expired');
  });

  it('are sent 30 seconds apart, five an hour', async () => {
    const asha = world.person();
    for (let sent = 0; sent < 5; sent++) {
      expect((await ask(asha)).ok).toBe(true);
      expect(await refusalOf(ask(asha))).toBe('429 code_just_sent');
      world.clock.advance({ seconds: 30 });
    }
    expect(await refusalOf(ask(asha))).toBe('429 too_many_codes');
    world.clock.advance({ hours: 1 });
    expect((await ask(asha)).ok).toBe(true);
  });

  it('get the same reply for a member and a stranger', async () => {
    const [member, stranger] = [await ask(await world.join('Asha')), await ask(world.person())];
    expect([member.status, member.text]).toEqual([stranger.status, stranger.text]);
  });

  it('go only to allowed countries', async () => {
    expect(await refusalOf(ask(world.person(), '+234 802 123 4567'))).toBe('422 country_not_served');
    expect((await ask(world.person(), '+971 50 123 4567')).ok).toBe(true);
  });

  it('cost nothing while the gateway is down, and leave the earlier code good', async () => {
    const asha = world.person();
    const code = await asha.requestCode();
    world.clock.advance({ seconds: 30 });
    world.sms.down = true;
    for (let tries = 0; tries < 6; tries++) expect(await refusalOf(ask(asha))).toBe('503 sms_unavailable');
    world.sms.down = false;
    expect((await verify(asha, code)).ok).toBe(true);
    expect((await ask(asha)).ok).toBe(true);
  });

  it('are stored hashed, like tokens and numbers', async () => {
    const asha = await world.join('Asha');
    const code = await asha.requestCode();
    const { rows } = await world.services.database.db.execute(
      sql`select (select json_agg(c) from sign_in_codes c)::text || (select json_agg(s) from sessions s)::text
        || (select json_agg(m) from members m)::text as stored`,
    );
    for (const secret of [`"${code}"`, asha.token, asha.phone.slice(3), asha.hash]) {
      expect(rows[0].stored).not.toContain(secret);
    }
  });
});

describe('code requests from one address', () => {
  const world = useWorld({ CODE_REQUESTS_PER_IP_HOUR: '2' });

  it('are limited across numbers', async () => {
    const replies = [await ask(world.person()), await ask(world.person()), await ask(world.person())];
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 429]);
  });
});
