import { api } from '@matchmaking/contract';
import { expect, test } from 'vitest';
import { drawPortrait } from '../server/src/demo/portraits/portrait';
import { addStaff } from '../server/src/moderation/staff';
import { chatting, say } from '../server/tests/chat/couples';
import { useStage, type Visit } from './support';

const stage = useStage();
const { world } = stage;

const link = ({ page }: Visit, name: string) => page.getByRole('link', { name, exact: true }).first();
const press = ({ page }: Visit, name: string) => page.getByRole('button', { name, exact: true }).click();
const outcome = ({ page }: Visit, text: string) => page.getByRole('status').getByText(text).waitFor();

async function signInToConsole(viewport = { width: 1200, height: 900 }) {
  const password = await addStaff(world.services, 'Mira');
  const visit = await stage.open('/moderation', { viewport });
  await visit.page.getByLabel('Name').fill('Mira');
  await visit.page.getByLabel('Password').fill(password);
  await visit.screenshot(`console-sign-in-${viewport.width}`);
  await press(visit, 'Sign in');
  await visit.page.getByRole('heading', { name: 'Open reports' }).waitFor();
  return visit;
}

test('a report goes through the console to a suspension, and back to reinstatement', async () => {
  const { him, her, id } = await chatting(world, ['Vikram Rao', 'Bhavna Shah']);
  const photo = await drawPortrait({ name: him.name, gender: 'male', religion: 'Hindu' });
  await him.call(api.addPhoto, { params: { id: him.profileId }, photo });
  await say(him, id, 'Send me your address. <script>alert(1)</script>');
  await say(her, id, 'Please do not write to me again.');
  await her.call(api.report, {
    body: { profileId: him.profileId, conversationId: id, reason: 'harassment', text: 'He will not stop.' },
  });
  const socket = await him.openSocket();

  const visit = await signInToConsole();
  const { page } = visit;
  await visit.screenshot('console-queue');
  await link(visit, 'Harassment').click();
  await page.getByText('Send me your address. <script>alert(1)</script>').waitFor();
  await page.getByText('Suspend the member…').click();
  await visit.screenshot('console-report');
  await press(visit, 'Suspend the member');
  await outcome(visit, 'Suspended the member');

  await socket.closed();
  expect((await him.attempt(api.me)).status).toBe(401);
  expect(await her.feed()).toEqual([]);
  await link(visit, 'Back to the queue').click();
  await page.getByText('No reports are waiting.').waitFor();

  await link(visit, 'Members').click();
  await page.getByLabel('Find a member by mobile number').fill(`0${him.phone.slice(3)}`);
  await visit.screenshot('console-members');
  await press(visit, 'Find');
  await page.getByRole('heading', { name: 'Vikram Rao' }).waitFor();
  await visit.screenshot('console-member');
  await press(visit, 'Reinstate the member');
  await outcome(visit, 'Reinstated the member');
  expect(await her.feed()).toHaveLength(1);

  await link(visit, 'Audit log').click();
  await link(visit, 'Suspended the member').waitFor();
  await visit.screenshot('console-audit');
  await press(visit, 'Sign out');
  await page.getByRole('heading', { name: 'Sign in' }).waitFor();
});

test('from a phone, dismissing asks first, and a refused paste of codes is kept to be put right', async () => {
  const { him, her } = await chatting(world);
  await her.call(api.report, { body: { profileId: him.profileId, reason: 'fake' } });
  const visit = await signInToConsole({ width: 320, height: 900 });
  const { page } = visit;
  await link(visit, 'Fake profile').click();
  await page.getByText('Dismiss the report…').click();
  await page.getByText('The report cannot be reopened.').waitFor();
  await press(visit, 'Dismiss the report');
  await link(visit, 'Back to the queue').click();
  await link(visit, 'Settled').click();
  expect((await link(visit, 'Fake profile').boundingBox())!.height).toBeGreaterThanOrEqual(44);
  await visit.screenshot('console-settled');
  await page.goto('/moderation/nowhere');
  await visit.screenshot('console-failure');
  await link(visit, 'Go to the reports').click();

  await link(visit, 'Gift cards').click();
  await page.getByLabel('Brand').fill('Kagaz Books');
  await page.getByLabel('Value in rupees').fill('500');
  await page.getByLabel('Cost in points').fill('500');
  await press(visit, 'Add the gift card');

  const codes = page.getByLabel('Codes, one a line');
  await page.getByRole('combobox').selectOption({ label: 'Kagaz Books ₹500' });
  await codes.fill('\nKB-1\nKB-2\nKB-1');
  await press(visit, 'Add the codes');
  expect(await page.getByRole('alert').textContent()).toBe('Line 4 repeats line 2. Nothing was added.');
  expect(await codes.inputValue()).toBe('\nKB-1\nKB-2\nKB-1');
  await visit.screenshot('console-gift-cards');
  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);

  await codes.fill('KB-1\nKB-2');
  await press(visit, 'Add the codes');
  await page.getByRole('cell', { name: /^Codes in stock\s*2$/ }).waitFor();
});

test('an invite link shows its code and the ways in', async () => {
  const { referralCode } = await (await world.join('Radha')).call(api.me);
  const visit = await stage.open(`/join/${referralCode}`);
  expect(await link(visit, 'Join in this browser').getAttribute('href')).toBe(`/?ref=${referralCode}`);
  await visit.screenshot('invite-page');
});
