import { api } from '@matchmaking/contract';
import { expect, test } from 'vitest';
import { eventually, useStage } from './support';
import { bubble, couple, openChat, send, storedBodies, untilStored } from './support/chatting';
import { button, openFromMore } from './support/controls';

const stage = useStage();

test('two tabs share one queue, and signing out in one signs out the other', async () => {
  const { asha, conversationId } = await couple(stage.world);
  const { page: first, context } = await stage.signInAs(asha);
  await openChat(first, 'Ravi');
  const second = await context.newPage();
  await second.goto('/');
  await openChat(second, 'Ravi');

  await context.setOffline(true);
  await second.getByText('Offline', { exact: true }).last().waitFor();
  await send(second, 'From the second tab');
  await bubble(first, 'From the second tab').waitFor();
  await second.close();
  await send(first, 'From the first tab');
  await untilStored(first, 'outbox', (queue) => /second tab.*first tab/.test(queue));
  await context.setOffline(false);
  await eventually(async () => (await storedBodies(asha, conversationId)).length === 2);
  expect(await storedBodies(asha, conversationId)).toEqual(['From the second tab', 'From the first tab']);

  const third = await context.newPage();
  await third.goto('/');
  // The server never hears of it, so only the browser can tell the first tab.
  await third.route(`**${api.signOut.path}`, (route) => route.abort());
  await openFromMore(third, 'Sign out');
  await button(first, 'Continue with your number').waitFor();
});
