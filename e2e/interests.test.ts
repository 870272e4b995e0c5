import { api, LIMITS } from '@matchmaking/contract';
import { expect, test } from 'vitest';
import { eventually, useStage } from './support';
import { sendInterest } from './support/approaching';
import { answerDialog, button, openTab, see } from './support/controls';
import { pictured, SMALL_PHONE } from './support/matches';

const stage = useStage();
const { world } = stage;

async function acquaintances() {
  const [asha, bharat] = [
    await world.join('Asha Kulkarni', 'female'),
    await world.join('Bharat Rao', 'male'),
  ];
  await asha.sync(bharat);
  await bharat.sync(asha);
  return { asha, bharat };
}

async function openInterestForm(visit, name) {
  await button(visit.page, new RegExp(`^${name}, 28`)).click();
  await button(visit.page, 'Send interest').click();
  await see(visit.page, /interests left today/);
}

test('an interest arrives live with its note, and accepting it leads into the chat', async () => {
  const { asha, bharat } = await acquaintances();
  const [hers, his] = [await stage.signInAs(asha), await stage.signInAs(bharat)];
  await openTab(his.page, 'Interests');
  await see(his.page, 'No interests received yet');
  await his.screenshot('interests-empty');

  await openInterestForm(hers, 'Bharat');
  await see(hers.page, '20 of 20 interests left today. Resets at 12:00 am.');
  const note = hers.page.getByRole('textbox', { name: 'Note (optional)' });
  await note.fill('x'.repeat(LIMITS.noteLength + 1));
  await button(hers.page, 'Send interest').click();
  await see(hers.page, 'A note can be at most 500 characters.');
  await note.fill('We both read on trains. Our families know each other from Pune.');
  await button(hers.page, 'Back').click();
  await button(hers.page, 'Send interest').click();
  expect(await note.inputValue()).toContain('We both read on trains');
  await hers.screenshot('interest-send');
  await button(hers.page, 'Send interest').click();
  await see(hers.page, 'Waiting for Bharat to answer');

  await see(his.page, 'We both read on trains');
  await see(his.page, '30 days left');
  await his.page.getByRole('tab', { name: 'Received, 1' }).waitFor();
  await his.screenshot('interests-received');
  await button(his.page, 'Accept Asha').click();
  await see(his.page, 'You can now chat with Asha');
  await his.screenshot('interest-accepted');
  await answerDialog(his.page, 'Open chat');
  await his.page.getByRole('textbox', { name: /message/i }).waitFor();
  await button(hers.page, 'Open chat').waitFor();
});

test('declining and withdrawing each ask first, and the other side sees the result', async () => {
  const { asha, bharat } = await acquaintances();
  const chetan = await world.join('Chetan', 'male');
  await asha.sync(bharat, chetan);
  await sendInterest(asha, bharat);
  await sendInterest(asha, chetan);
  const [hers, his] = [await stage.signInAs(asha), await stage.signInAs(bharat)];
  await openTab(hers.page, 'Interests');
  await openTab(hers.page, 'Sent');

  await openTab(his.page, 'Interests');
  await button(his.page, 'Decline Asha').click();
  await see(his.page, 'cannot approach this profile again for 90 days');
  await answerDialog(his.page, 'Decline');
  await see(his.page, 'You declined');
  await see(hers.page, /^Declined$/);
  await hers.screenshot('interests-sent');

  await button(hers.page, 'Withdraw: Chetan').click();
  await answerDialog(hers.page, 'Withdraw');
  await see(hers.page, /^Withdrawn$/);
  expect((await chetan.inbox()).map(({ state }) => state)).toEqual(['withdrawn']);
});

test('a sender can be blocked from their row even after withdrawing and hiding, and it leaves the inbox at once', async () => {
  const bharat = await world.join('Bharat', 'male');
  const sender = await pictured(world, 'Venkatalakshmi Subramaniam', 'female', {
    city: 'Thiruvananthapuram',
    occupation: 'Senior research officer in marine biology',
  });
  await sender.sync(bharat);
  const id = await sendInterest(
    sender,
    bharat,
    'Our grandmothers were at school together, and mine still talks of it.',
  );
  const his = await stage.signInAs(bharat, SMALL_PHONE);
  await openTab(his.page, 'Interests');
  await button(his.page, 'Accept Venkatalakshmi').waitFor();
  await his.screenshot('interests-small');

  await button(his.page, 'Report or block Venkatalakshmi').waitFor();
  await sender.call(api.updatePrivacy, { params: { id: sender.profileId }, body: { visibleDegree: 0 } });
  await sender.call(api.withdrawInterest, { params: { id } });
  await button(his.page, 'Report or block this member').waitFor();
  await his.screenshot('interests-sender-gone');
  await button(his.page, 'Report or block this member').click();
  await button(his.page, /^Block this member/).click();
  await answerDialog(his.page, 'Block');
  await see(his.page, 'No interests received yet');
});

test('an interest that would cross a pending one leads to that one, and accepts nothing', async () => {
  const { asha, bharat } = await acquaintances();
  const hers = await stage.signInAs(asha);
  await openInterestForm(hers, 'Bharat');
  await sendInterest(bharat, asha);

  await see(hers.page, 'Bharat got there first');
  await hers.screenshot('interest-crossed');
  await button(hers.page, 'See their interest').click();
  await see(hers.page, 'Waiting for you');
  expect((await asha.inbox()).map(({ state }) => state)).toEqual(['pending']);
});

test('an interest written offline waits as "Not sent – retry", then goes once', async () => {
  const { asha, bharat } = await acquaintances();
  const hers = await stage.signInAs(asha);
  await openInterestForm(hers, 'Bharat');
  await hers.context.setOffline(true);
  await hers.page.getByRole('textbox', { name: 'Note (optional)' }).fill('Written on the train');
  await button(hers.page, 'Send interest').click();
  await button(hers.page, 'Not sent – retry').waitFor();
  await button(hers.page, 'Back').click();
  await openTab(hers.page, 'Interests');
  await see(hers.page, 'Interest to Bharat');
  await hers.screenshot('interests-unsent');

  await hers.context.setOffline(false);
  await eventually(async () => (await bharat.inbox()).length > 0);
  expect(await bharat.inbox()).toMatchObject([{ note: 'Written on the train' }]);
  await button(hers.page, 'Not sent – retry').waitFor({ state: 'hidden' });
});

test('acceptance 6: a 21st interest on the same day is refused with a daily limit message', async () => {
  const asha = await world.join('Asha', 'female');
  const others = await Promise.all(
    Array.from({ length: LIMITS.interestsPerDay }, () => world.join('Rohan', 'male')),
  );
  const zubin = await world.join('Zubin', 'male');
  await asha.sync(...others, zubin);
  for (const other of others) {
    await sendInterest(asha, other);
    await asha.call(api.setMark, {
      params: { id: asha.profileId, kind: 'not_interested', targetId: other.profileId },
    });
  }

  const hers = await stage.signInAs(asha);
  await openInterestForm(hers, 'Zubin');
  await see(hers.page, '0 of 20 interests left today');
  await button(hers.page, 'Send interest').click();
  await hers.page.getByRole('alert').getByText('The daily limit of 20 interests has been reached').waitFor();
  await hers.screenshot('interest-daily-limit');
  expect(await zubin.inbox()).toEqual([]);
});
