import { api } from '@matchmaking/contract';
import { expect, test } from 'vitest';
import { eventually, useStage } from './support';
import { bubble, couple, openChat, say, untilStored } from './support/chatting';
import { button, openFromMore, openTab } from './support/controls';

const GRIEVANCE_CONTACT = 'Grievance Officer, grievances@example.org';
const stage = useStage({ GRIEVANCE_CONTACT });
const { world } = stage;

test('the device registers for alerts, and a switch that is turned off stops that kind', async () => {
  const { asha, ravi, conversationId } = await couple(world);
  const visit = await stage.signInAs(asha);
  const { page } = visit;
  await Promise.all([page.waitForResponse(`**${api.registerPush.path}`), page.reload()]);
  await say(ravi, conversationId, 'Are you there?');
  await eventually(() => world.pushes.some(({ kind }) => kind === 'messages'));
  await openTab(page, 'More');
  await button(page, 'Edit my profile').waitFor();
  await visit.screenshot('more');

  await page.getByRole('switch', { name: 'Messages' }).click();
  await eventually(async () => !(await asha.call(api.me)).notifications.messages);
  await button(page, 'Delete account').scrollIntoViewIfNeeded();
  await visit.screenshot('more-end');
  world.pushes.length = 0;
  await say(ravi, conversationId, 'Quietly');
  await (
    await world.join('Deepa')
  ).call(api.requestRepresentation, { body: { phoneHash: asha.hash, role: 'helper' } });
  await button(page, /^Requests.*1$/).waitFor();
  await eventually(() => world.pushes.length);
  expect(world.pushes.map(({ kind }) => kind)).toEqual(['requests']);
});

test('the terms and the privacy notice state the real limits and the grievance contact', async () => {
  const visit = await stage.signInAs(await world.join('Meera Iyer'), {
    viewport: { width: 320, height: 640 },
  });
  const { page } = visit;
  for (const [name, fact] of [
    ['Terms', 'You must be 18 or over'],
    ['Privacy notice', 'erased within 30 days'],
  ] as const) {
    await openFromMore(page, name);
    await page.getByText(fact).waitFor();
    await page.getByText(GRIEVANCE_CONTACT).waitFor();
    expect(await page.getByText(/\{\{|anonym/i).count()).toBe(0);
    await visit.screenshot(name.toLowerCase().replace(' ', '-'));
    await button(page, 'Back').click();
  }
  await button(page, /^Add a profile/).scrollIntoViewIfNeeded();
  await visit.screenshot('more-small');
});

test('signing out ends the token on the server', async () => {
  const member = await world.join('Meera Iyer');
  const { page } = await stage.signInAs(member);
  await openFromMore(page, 'Sign out');
  await page.getByRole('tablist').waitFor({ state: 'detached' });
  await eventually(async () => (await member.attempt(api.me)).status === 401);
});

test('deleting the account empties the device, and leaves the other side only their own messages', async () => {
  const { asha, ravi, conversationId } = await couple(world);
  await say(asha, conversationId, 'Words of Asha');
  await say(ravi, conversationId, 'Words of Ravi');
  const [hers, his] = await Promise.all([stage.signInAs(asha), stage.signInAs(ravi)]);
  await openChat(his.page, 'Asha');
  await bubble(his.page, 'Words of Asha').waitFor();

  await openFromMore(hers.page, 'Delete account');
  expect(await button(hers.page, 'Delete my account').isDisabled()).toBe(true);
  await hers.page.getByRole('checkbox').click();
  await hers.screenshot('account-deletion');
  await button(hers.page, 'Delete my account').click();
  await button(hers.page, 'Delete for good').click();
  await hers.page.getByText('Your account is deleted.').waitFor();
  await untilStored(hers.page, null, (all) => !new RegExp(`Asha|Ravi|${asha.userId}`).test(all));
  expect((await asha.attempt(api.me)).status).toBe(401);

  await his.page.getByText('This chat is closed.').filter({ visible: true }).waitFor();
  await bubble(his.page, 'Words of Asha').waitFor({ state: 'detached' });
  expect(await bubble(his.page, 'Words of Ravi').count()).toBe(1);
});
