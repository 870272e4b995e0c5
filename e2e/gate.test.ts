import { api, spellOutDate } from '@matchmaking/contract';
import { expect, test } from 'vitest';
import { members } from '../server/src/members/tables';
import { transact } from '../server/src/platform/work';
import { bornAgo, useStage } from './support';
import { askForCode, fillAgeGate, signIn, signUp } from './support/joining';
import { press, see } from './support/controls';

const stage = useStage();
const { world } = stage;

const countAccounts = () => transact(world.services, (work) => work.db.$count(members));

test('acceptance 1: a 17-year-old is told "adults only", and no account is created', async () => {
  const minor = Object.assign(world.person('Rhea'), { birthDate: bornAgo(17) });
  const accountsBefore = await countAccounts();
  const visit = await stage.open();
  const { page } = visit;
  await see(page, 'Find a spouse through people you know');
  await visit.screenshot('gate-welcome');
  await signIn(page, minor);
  await fillAgeGate(page, minor);
  await visit.screenshot('gate-about-you');
  await press(page, 'Create my account');
  await see(page, `Were you born on ${spellOutDate(minor.birthDate)}?`);
  await visit.screenshot('gate-confirm-date');
  await press(page, "Yes, that's right");
  await page.getByRole('heading', { name: 'Adults only' }).waitFor();
  await visit.screenshot('gate-adults-only');

  await page.reload();
  await signUp(page, Object.assign(minor, { birthDate: bornAgo(25) }));
  await page.getByRole('heading', { name: 'Adults only' }).waitFor();
  expect(await countAccounts()).toBe(accountsBefore);
});

test('a landline, a gateway that is down and a wrong code each get their cause, and lose nothing', async () => {
  const asha = await world.join('Asha');
  const visit = await stage.open();
  const { page } = visit;
  await press(page, 'Continue with your number');
  await press(page, 'Privacy notice');
  await page.getByRole('heading', { name: 'Privacy notice' }).waitFor();
  await press(page, 'Back');
  const number = page.getByRole('textbox', { name: 'Mobile number' });
  await number.fill('020 2612 3456');
  await press(page, 'Send code');
  await see(page, 'Enter a valid mobile number');

  world.sms.down = true;
  await number.fill(asha.phone.slice(3));
  await press(page, 'Send code');
  await see(page, 'The text message could not be sent');
  world.sms.down = false;
  await visit.screenshot('gate-phone');
  await press(page, 'Send code');

  // Going back to look at the number does not cost the code that was sent.
  await press(page, 'Change number');
  await press(page, 'Send code');
  const boxes = page.getByRole('textbox', { name: 'Sign-in code' });
  const code = world.codeFor(asha.phone)!;
  await boxes.pressSequentially(code === '111111' ? '222222' : '111111');
  await see(page, 'That code is wrong. You have 4 more tries.');
  await visit.screenshot('gate-code');
  await boxes.pressSequentially(code);
  await see(page, 'Step 1 of 4');
});

test.each([
  ['in Devanagari digits', (code: string) => code.replace(/\d/g, (digit) => '०१२३४५६७८९'[Number(digit)]!)],
  ['with a space', (code: string) => `${code.slice(0, 3)} ${code.slice(3)}`],
  ['with the whole message', (code: string) => `${code} is your sign-in code. It lasts 10 minutes.`],
])('a code pasted %s signs in', async (_, write) => {
  const { page } = await stage.open();
  const code = await askForCode(page, world.person());
  await page.getByRole('textbox', { name: 'Sign-in code' }).pressSequentially('9');
  await page.keyboard.insertText(write(code));
  await expect
    .poll(() => page.getByRole('heading', { name: 'About you' }).count(), { timeout: 20_000 })
    .toBe(1);
});

test.each([
  ['Asia/Kolkata', '2000-01-01'],
  ['America/Los_Angeles', '2000-01-01'],
  ['Asia/Kolkata', '1962-03-15'],
])('a birth date picked in %s is stored as %s', async (timezoneId, birthDate) => {
  const person = Object.assign(world.person('मीरा नायर'), { birthDate });
  const { page } = await stage.open('/', { timezoneId });
  await signUp(page, person);
  await see(page, 'Step 1 of 4');
  await person.signIn();
  expect(await person.call(api.me)).toMatchObject({ name: 'मीरा नायर', birthDate });
});

test('the gate needs a birth date and the pledge, and takes the referral code from the link', async () => {
  const { referralCode } = await (await world.join('Kiran')).call(api.me);
  const person = world.person('Dev');
  const visit = await stage.open(`/?ref=${referralCode}`, { viewport: { width: 320, height: 640 } });
  const { page } = visit;
  await signIn(page, person);
  await page.getByRole('textbox', { name: 'Your name' }).fill(person.name);
  await press(page, 'Create my account');
  await see(page, 'Choose a birth date.');
  await see(page, 'Take the marriage-only pledge to continue.');
  await visit.screenshot('gate-about-you-faults');

  const referral = page.getByRole('textbox', { name: 'Referral code (optional)' });
  expect(await referral.inputValue()).toBe(referralCode);
  await fillAgeGate(page, person);
  await press(page, 'Terms');
  await press(page, 'Back');
  await referral.fill('NOSUCH');
  await press(page, 'Create my account');
  await press(page, "Yes, that's right");
  await see(page, 'We do not know that referral code.');
  await referral.fill(referralCode.toLowerCase());
  await press(page, 'Create my account');
  await press(page, "Yes, that's right");
  await see(page, 'Step 1 of 4');
});

test('after 90 idle days, sign-in takes the birth date too, and a wrong one goes to a moderator', async () => {
  const [owner, reissued] = [await world.join('Owner'), await world.join('Earlier owner')];
  await owner.call(api.updateMe, { body: { onboarded: true } });
  world.clock.advance({ days: 91 });

  const giveBirthDate = async (person: typeof owner, birthDate: string) => {
    const visit = await stage.open();
    await signIn(visit.page, person);
    await visit.page.getByLabel('Your birth date').fill(birthDate);
    await visit.screenshot('gate-idle-check');
    await press(visit.page, 'Continue');
    await press(visit.page, "Yes, that's right");
    return visit;
  };

  await (await giveBirthDate(owner, owner.birthDate)).page.getByRole('tab', { name: 'Feed' }).waitFor();
  const stranger = await giveBirthDate(reissued, '1980-06-01');
  await see(stranger.page, 'This account is being checked');
  await stranger.screenshot('gate-under-review');
  await expect(reissued.signIn()).rejects.toThrow(/moderator/);
});
