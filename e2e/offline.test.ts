import { api } from '@matchmaking/contract';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { eventually, useStage } from './support';
import {
  bubble,
  couple,
  openChat,
  say,
  send,
  shownOrder,
  storedBodies,
  untilStored,
} from './support/chatting';
import { button, openFromMore, openTab } from './support/controls';
import { Line } from './support/line';

const stage = useStage();
const { world } = stage;

const offlineBar = (page: Page) => page.getByRole('status').getByText('Offline', { exact: true });
const notSent = (page: Page, text: string) =>
  bubble(page, text).getByRole('button', { name: 'Not sent – retry' });
const delivered = (page: Page, text: string) =>
  bubble(page, text).getByRole('img', { name: 'Sent', exact: true });

/** Asha, in her chat with Ravi, on a line that can be cut. */
async function inChat() {
  const pair = await couple(world);
  await say(pair.ravi, pair.conversationId, 'Hello Asha');
  const visit = await stage.signInAs(pair.asha);
  const line = await Line.to(visit);
  await openChat(visit.page, 'Ravi');
  await eventually(async () => (await pair.asha.call(api.attention)).unreadMessages === 0);
  return { ...pair, visit, page: visit.page, line };
}

test('acceptance 12: in flight mode the feed shows saved cards under the Offline bar, and a message waits', async () => {
  const { asha, ravi, conversationId } = await couple(world);
  await say(ravi, conversationId, 'Have a safe flight');
  const visit = await stage.signInAs(asha);
  const { page, context } = visit;
  await button(page, /^Ravi, 28/).waitFor();
  await untilStored(page, 'saved-reads', (reads) => reads.includes('Have a safe flight'));

  await context.setOffline(true);
  await offlineBar(page).waitFor();
  expect(await button(page, /^Ravi, 28/).isVisible()).toBe(true);
  await visit.screenshot('offline-feed');
  await openChat(page, 'Ravi');
  await bubble(page, 'Have a safe flight').waitFor();
  await send(page, 'Just boarded');
  await notSent(page, 'Just boarded').waitFor();
  await visit.screenshot('offline-chat');

  await context.setOffline(false);
  await delivered(page, 'Just boarded').waitFor();
  await offlineBar(page).waitFor({ state: 'hidden' });
  expect(await storedBodies(ravi, conversationId)).toEqual(['Have a safe flight', 'Just boarded']);
});

test('a cold start without the server shows the feed and chats, and the queue then delivers once and in order', async () => {
  const { page, line, ravi, conversationId } = await inChat();
  await untilStored(page, 'saved-reads', (reads) => reads.includes(api.messages.path));
  line.cut();
  await offlineBar(page).waitFor();
  await send(page, 'First');
  await send(page, 'Second');

  await page.reload();
  await button(page, /^Ravi, 28/).waitFor();
  await offlineBar(page).waitFor();
  await openChat(page, 'Ravi');
  await send(page, 'Third');
  for (const text of ['First', 'Second', 'Third']) await notSent(page, text).waitFor();
  await say(ravi, conversationId, 'Meanwhile');

  line.mend();
  await delivered(page, 'Third').waitFor();
  const whole = ['Hello Asha', 'Meanwhile', 'First', 'Second', 'Third'];
  expect(await storedBodies(ravi, conversationId)).toEqual(whole);
  expect(await shownOrder(page, whole)).toEqual(whole);
  expect(line.sends).toHaveLength(3);
});

test('a message whose acknowledgement is lost three times is one message', async () => {
  const { page, line, ravi, conversationId } = await inChat();
  line.acknowledgementsToLose = 3;
  await send(page, 'Only once');
  await untilStored(page, 'outbox', (queue) => !queue.includes('Only once'));
  expect(line.sends).toHaveLength(4);
  expect(await bubble(page, 'Only once').count()).toBe(1);
  expect(await storedBodies(ravi, conversationId)).toEqual(['Hello Asha', 'Only once']);
});

test('when the socket drops just after a send, the text is kept with a retry', async () => {
  const { page, line, ravi, conversationId } = await inChat();
  line.breaksOnSend = true;
  await send(page, 'Lost on the way');
  await notSent(page, 'Lost on the way').click();
  await notSent(page, 'Lost on the way').waitFor();
  expect(await storedBodies(ravi, conversationId)).toEqual(['Hello Asha']);
  line.mend();
  await delivered(page, 'Lost on the way').waitFor();
});

test('a queued message whose sender was blocked meanwhile is refused once, and never retried', async () => {
  const { page, visit, line, asha, ravi } = await inChat();
  line.cut();
  await offlineBar(page).waitFor();
  await send(page, 'Too late');
  await ravi.call(api.block, { body: { profileId: asha.profileId } });
  line.mend();
  await bubble(page, 'Too late').getByText('This conversation is closed.').waitFor();
  await visit.screenshot('chat-refused');

  const caughtUp = page.waitForResponse(/\/me\/attention/);
  await page.reload();
  await caughtUp;
  await openChat(page, 'Closed chat');
  await bubble(page, 'Too late').getByRole('button', { name: 'Discard' }).click();
  expect(line.sends).toHaveLength(1);
});

test('a block made offline applies at once, and is sent before what was queued earlier', async () => {
  const { page, line, ravi, conversationId } = await inChat();
  line.cut();
  await offlineBar(page).waitFor();
  await send(page, 'Written before the block');
  await button(page, 'Report or block').click();
  await button(page, /^Block Ravi/).click();
  await button(page, 'Block').click();
  await page.getByText('This chat is closed.').filter({ visible: true }).waitFor();
  await page.reload();
  await page.getByText('No profiles in your network yet').waitFor();
  await offlineBar(page).waitFor();

  line.mend();
  await openChat(page, 'Closed chat');
  await bubble(page, 'Written before').getByText('This conversation is closed.').waitFor();
  expect(await storedBodies(ravi, conversationId)).toEqual(['Hello Asha']);
});

test('a dead token returns to sign-in, and the queue waits for the same member', async () => {
  const { page, visit, line, asha, ravi, conversationId } = await inChat();
  line.cut();
  await offlineBar(page).waitFor();
  await send(page, 'Still mine');
  await asha.call(api.signOut);
  line.mend();
  await untilStored(page, 'session', (session) => !session.includes(asha.token!));
  await page.getByRole('list', { name: 'Messages' }).waitFor({ state: 'detached' });
  await untilStored(page, 'saved-reads', (reads) => !reads.includes('Hello Asha'));

  await asha.signIn();
  await visit.signInAs(asha);
  await eventually(async () => (await storedBodies(ravi, conversationId)).includes('Still mine'));
});

test('signing out asks before discarding what is unsent, and then leaves nothing on the device', async () => {
  const { page, visit, line } = await inChat();
  line.cut();
  await offlineBar(page).waitFor();
  await send(page, 'Never sent');
  await button(page, 'Back').click();
  await openTab(page, 'More');
  await page.getByRole('switch', { name: 'Messages' }).click();
  await page.getByRole('switch', { name: 'Messages', checked: false }).waitFor();
  await openFromMore(page, 'Sign out');
  await page.getByText("2 messages, drafts or changes on this device haven't been sent.").waitFor();
  await visit.screenshot('sign-out-question');
  await button(page, 'Discard and sign out').click();
  await untilStored(page, null, (all) => !/Never sent|Asha|Ravi/.test(all));
  expect(await page.getByRole('tab').count()).toBe(0);
});
