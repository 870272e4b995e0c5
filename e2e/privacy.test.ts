import { api } from '@matchmaking/contract';
import { expect, test } from 'vitest';
import { eventually, useStage } from './support';
import { acquaintances } from './support/chatting';
import { button, field, openFromMore, radio, shown } from './support/controls';
import { SMALL_PHONE } from './support/matches';

const stage = useStage();
const { world } = stage;

test('a number that was hidden from never sees the profile after joining, until it is unblocked', async () => {
  const asha = await world.join('Asha Rao', 'female');
  const colleague = world.person('Manoj');
  const visit = await stage.signInAs(asha);
  const { page } = visit;
  await openFromMore(page, 'Privacy & brokers');
  await button(page, /^Hide me from…/).click();
  await field(page, 'Their mobile number').fill(asha.phone);
  await button(page, 'Hide me from them').click();
  await shown(page, /You cannot block yourself/)
    .first()
    .waitFor();
  await field(page, 'Their mobile number').fill(colleague.phone);
  await button(page, 'Hide me from them').click();
  await button(page, /^Unblock \+91/).waitFor();
  await visit.screenshot('hide-me-from');

  await colleague.signUp();
  await colleague.publish('male');
  await colleague.sync(asha);
  expect(await colleague.feed()).toEqual([]);

  await button(page, 'Back').click();
  await button(page, /^Blocked/).click();
  await button(page, /^Unblock \+91/).click();
  await button(page, 'Unblock').click();
  await shown(page, 'No one is blocked').waitFor();
  await visit.screenshot('blocked-empty');
  await eventually(async () => (await colleague.feed()).length === 1);
});

test('someone who is blocked can still be reported', async () => {
  const { asha, ravi } = await acquaintances(world);
  await asha.call(api.block, { body: { profileId: ravi.profileId } });
  const visit = await stage.signInAs(asha, SMALL_PHONE);
  const { page } = visit;
  await openFromMore(page, 'Privacy & brokers');
  await visit.screenshot('privacy-small');
  await button(page, /^Blocked/).click();
  await button(page, 'Report Ravi Menon').waitFor();
  await visit.screenshot('blocked');
  await button(page, 'Report Ravi Menon').click();
  await radio(page, 'Harassment').click();
  await button(page, 'Send report').click();
  await shown(page, 'Report sent.').waitFor();
});

test("a member's own choices need no profile, and a helper is told that the rest is the holder's", async () => {
  const uncle = await world.join('Suresh Rao');
  const visit = await stage.signInAs(uncle);
  const { page } = visit;
  await openFromMore(page, 'Privacy & brokers');
  await shown(page, /^Once you have a profile/).waitFor();
  await page.getByRole('switch', { name: 'Show me as a mutual connector' }).click();
  await page.getByRole('switch', { name: 'Only people I saved' }).click();
  await expect
    .poll(() => uncle.call(api.me), { timeout: 15_000 })
    .toMatchObject({ showAsConnector: true, onlySavedContacts: true });

  await uncle.represent(await world.join('Asha Rao', 'female'), 'helper');
  await shown(page, /^Only its holder can change/).waitFor();
  expect(await button(page, /^Who can see/).count()).toBe(0);
  await visit.screenshot('privacy-helper');
});
