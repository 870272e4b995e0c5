import { api } from '@matchmaking/contract';
import type { Page } from 'playwright-core';
import { beforeAll, expect, test } from 'vitest';
import { transact } from '../server/src/platform/work';
import { addGiftCard, loadCodes } from '../server/src/rewards/catalogue';
import { useStage, type Person } from './support';
import { introducedCouple, openChat, say } from './support/chatting';
import { button, openFromMore } from './support/controls';
import { signIn } from './support/joining';

const stage = useStage();
const { world } = stage;
const withClipboard = { permissions: ['clipboard-read', 'clipboard-write'] };
const clipboard = (page: Page) => page.evaluate<string>('navigator.clipboard.readText()');

beforeAll(() =>
  transact(world.services, async (work) => {
    const books = await addGiftCard(work, { brand: 'Paperback Books', valueInr: 250, pointsCost: 250 });
    await loadCodes(work, books.id, 'BOOK-4821-7730');
    await addGiftCard(work, { brand: 'Corner Tea', valueInr: 50, pointsCost: 50 });
    await addGiftCard(work, { brand: 'Silk House', valueInr: 1000, pointsCost: 500 });
  }),
);

async function earnByInviting(member: Person, invitees: number) {
  const { referralCode } = await member.call(api.me);
  for (let count = 0; count < invitees; count++) {
    await (await world.person('Guest').signUp({ referralCode })).publish('female');
  }
}

test('acceptance 11: with 300 points a 500-point card cannot be redeemed, and no points are for sale', async () => {
  const member = await world.join('Meera Iyer');
  await earnByInviting(member, 6);
  const visit = await stage.signInAs(member, withClipboard);
  const { page } = visit;
  await openFromMore(page, 'Rewards');
  await page.getByText('300 points').waitFor();
  expect(await button(page, 'Redeem Silk House ₹1,000').isDisabled()).toBe(true);
  await page.getByText('200 more needed').waitFor();
  expect(await page.getByText(/buy|purchase|top.up|pay/i).count()).toBe(0);
  await visit.screenshot('rewards');

  await button(page, 'Redeem Corner Tea ₹50').click();
  await button(page, 'Redeem').click();
  await page.getByText('Failed').waitFor();
  expect(await member.call(api.rewards)).toMatchObject({ available: 300 });

  await page.getByRole('tab', { name: 'Gift cards' }).click();
  await button(page, 'Redeem Paperback Books ₹250').click();
  await page.getByText('This uses 250 points and leaves you 50 points.').waitFor();
  await visit.screenshot('rewards-confirm');
  await button(page, 'Redeem').click();
  await button(page, 'Copy the Paperback Books ₹250 code').click();
  expect(await clipboard(page)).toBe('BOOK-4821-7730');
  await visit.screenshot('rewards-redemptions');

  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByText('Points returned').waitFor();
  await page.setViewportSize({ width: 320, height: 640 });
  await visit.screenshot('rewards-history');
});

test('an invite link leads to sign-up with its code filled in, and the contact turns from Invited to Joined', async () => {
  const member = await world.join('Meera Iyer');
  const guest = world.person('Nisha Shah');
  const { referralCode } = await member.call(api.me);
  const host = await stage.signInAs(member, withClipboard);
  const uploads: string[] = [];
  host.page.on('request', (request) => uploads.push(request.postData() ?? ''));
  await openFromMore(host.page, 'Invite');
  await button(host.page, 'Copy code').click();
  expect(await clipboard(host.page)).toBe(referralCode);

  await button(host.page, 'Invite a contact').click();
  const number = host.page.getByRole('textbox', { name: 'Their mobile number' });
  await number.fill(member.phone);
  await button(host.page, 'Share invite').click();
  await host.page.getByText('That is your own number.').waitFor();
  await number.fill(guest.phone);
  await host.screenshot('invite-contact');
  await button(host.page, 'Share invite').click();
  await host.page.getByText('Invite copied.').waitFor();
  await host.page.getByText('Invited', { exact: true }).waitFor();
  expect(uploads.join()).not.toContain(guest.phone.slice(3));

  const link = new URL(/http\S+/.exec(await clipboard(host.page))![0]);
  expect(link.pathname).toBe(`/join/${referralCode}`);
  const { page } = await stage.open(link.pathname);
  await page.getByRole('link', { name: 'Join in this browser' }).click();
  await signIn(page, guest);
  expect(await page.getByRole('textbox', { name: /^Referral code/ }).inputValue()).toBe(referralCode);

  await guest.signUp({ referralCode });
  await host.page.getByText('Joined', { exact: true }).waitFor();
  await host.page.getByText(guest.phone.slice(-5)).waitFor();
  await host.screenshot('invite');
});

test('acceptance 10: a match that both confirm gives its broker 500 pending points, available after 14 days', async () => {
  const broker = await world.join('Deepa Kulkarni');
  const { asha, ravi, conversationId } = await introducedCouple(world, broker);
  await say(ravi, conversationId, 'Our parents have agreed on a date!');
  const small = { viewport: { width: 320, height: 640 } };
  const [hers, his, brokers] = await Promise.all([
    stage.signInAs(asha),
    stage.signInAs(ravi, small),
    stage.signInAs(broker),
  ]);
  await Promise.all([
    openChat(hers.page, 'Ravi'),
    openChat(his.page, 'Asha'),
    openFromMore(brokers.page, 'Rewards'),
  ]);
  await button(hers.page, 'Vouched by Deepa Kulkarni').waitFor();

  const sayIt = async () => {
    await button(hers.page, "We're getting married").click();
    await button(hers.page, 'Yes, confirm').click();
    await button(his.page, 'Confirm').waitFor();
  };
  await sayIt();
  await hers.screenshot('match-waiting');
  await button(hers.page, 'Take back').click();
  await button(his.page, "We're getting married").waitFor();
  await sayIt();
  await his.screenshot('match-asked');
  await button(his.page, 'Confirm').click();
  await his.screenshot('match-question');
  await button(his.page, 'Yes, confirm').click();
  await hers.page.getByText('Congratulations!').waitFor();
  await hers.screenshot('match-made');

  await brokers.page.getByText('+500 pending').waitFor();
  await brokers.page.getByText(/^Available from \d+ \w+ \d{4}$/).waitFor();
  expect(await button(brokers.page, /^Redeem Silk House/).isDisabled()).toBe(true);
  await brokers.screenshot('rewards-pending');

  world.clock.advance({ days: 14 });
  await button(brokers.page, 'Refresh').click();
  await brokers.page.getByText('+500 pending').waitFor({ state: 'hidden' });
  expect(await button(brokers.page, /^Redeem Silk House/).isEnabled()).toBe(true);
});
