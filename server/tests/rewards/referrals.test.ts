import { api, LIMITS } from '@matchmaking/contract';
import { describe, expect, test } from 'vitest';
import { useWorld, type Person } from '../support';

const world = useWorld();

async function referrer() {
  const person = await world.join('Radha');
  return { person, referralCode: (await person.call(api.me)).referralCode };
}
const available = async (person: Person) => (await person.call(api.rewards)).available;
const forRelative = () => ({
  relation: 'relative' as const,
  subjectHash: world.person().hash,
  subjectAgreed: true,
});

describe('a referral', () => {
  test('pays on the first publishing only, however the code was typed', async () => {
    const { person, referralCode } = await referrer();
    const typed = ` ${referralCode.slice(0, 4)}-${referralCode.slice(4)} `.toLowerCase();
    const invitee = await world.person().signUp({ referralCode: typed });
    const id = await invitee.publish('female', { state: 'draft' });
    expect(await available(person)).toBe(0);
    await invitee.call(api.updateProfile, { params: { id }, body: { state: 'published' } });
    await invitee.publish('male', forRelative());
    expect(await person.list(api.ledger)).toMatchObject([
      { kind: 'referral', delta: 50, pendingUntil: null },
    ]);
  });

  test('with an unknown code is refused, and sign-up can go on without it', async () => {
    const invitee = world.person();
    await invitee.signIn();
    const { status, body } = await invitee.attempt(api.signUp, {
      body: invitee.signUpForm({ referralCode: 'NOSUCH' }),
    });
    expect([status, body.field]).toEqual([422, 'referralCode']);
    expect((await invitee.attempt(api.signUp, { body: invitee.signUpForm() })).ok).toBe(true);
  });

  test('pays once for a number, even after it was erased and rejoined', async () => {
    const [first, second] = [await referrer(), await referrer()];
    const invitee = await world.person().signUp({ referralCode: first.referralCode });
    await invitee.publish('female');
    await invitee.call(api.deleteMe);
    world.clock.advance({ days: LIMITS.erasureDays });
    await world.sweep();
    await invitee.signUp({ referralCode: second.referralCode });
    await invitee.publish('female');
    expect([await available(first.person), await available(second.person)]).toEqual([50, 0]);
  });

  test('pays 20 times in a calendar month in India, also when invitees publish at once', async () => {
    const year = new Date().getFullYear() + 2;
    world.clock.set(`${year}-01-31T23:00:00+05:30`);
    const { person, referralCode } = await referrer();
    const invitees = [];
    while (invitees.length < 23) invitees.push(await world.person().signUp({ referralCode }));
    const [late, ...prompt] = invitees;
    await Promise.all(prompt.map((invitee) => invitee.publish('female')));
    expect(await available(person)).toBe(1000);

    world.clock.set(`${year}-02-01T00:00:01+05:30`);
    for (const invitee of prompt) await invitee.publish('male', forRelative());
    expect(await available(person)).toBe(1000);
    await late!.publish('female');
    expect(await available(person)).toBe(1050);
  });
});

describe('an invite', () => {
  test('reads joined only after a sign-up with the code, whichever came first', async () => {
    const { person, referralCode } = await referrer();
    const invite = (invitee: Person) => person.call(api.recordInvite, { body: { phoneHash: invitee.hash } });
    const [withCode, withoutCode] = [world.person(), world.person()];
    const first = await invite(withCode);
    expect(await invite(withCode)).toEqual(first);
    await invite(withoutCode);
    await withCode.signUp({ referralCode });
    await withoutCode.signUp();
    await invite(await world.join('Already a member'));
    await invite(await world.person().signUp({ referralCode }));
    expect((await person.list(api.invites)).map(({ state }) => state)).toEqual([
      'joined',
      'invited',
      'invited',
      'joined',
    ]);
    expect((await person.attempt(api.recordInvite, { body: { phoneHash: person.hash } })).status).toBe(422);
  });

  test('links to a page that leads into the app with the code, and names nobody', async () => {
    const { person, referralCode } = await referrer();
    const html = await (await fetch((await person.call(api.me)).inviteUrl.toLowerCase())).text();
    expect(html).toContain(`href="/?ref=${referralCode}"`);
    expect(html).toContain(`href="matchmaking://?ref=${referralCode}"`);
    expect(html).not.toContain('Radha');
  });

  test('with an unknown code still offers a way in, and repeats nothing of the link', async () => {
    const page = await fetch(`${world.url}/join/${encodeURIComponent('<i>odd')}`);
    const html = await page.text();
    expect(page.status).toBe(404);
    expect(html).toContain('href="/"');
    expect(html).not.toMatch(/odd/i);
  });
});
