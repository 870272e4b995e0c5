import { api } from '@matchmaking/contract';
import { expect, test } from 'vitest';
import { bornAgo, eventually, useStage } from './support';
import { button, field, openFromMore, radio, shown, untilSheetCloses } from './support/controls';
import {
  card,
  clippedLabels,
  connector,
  namesShown,
  pictured,
  SMALL_PHONE,
  ZOOMED_PHONE,
} from './support/matches';

const stage = useStage();
const { world } = stage;
const SOON = { timeout: 15_000 };

/** Asha saved Bharat, who saved Chirag, who saved Dev, who saved Eshan. */
async function chain() {
  const asha = await pictured(world, 'Asha Rao', 'female');
  const bharat = await pictured(world, 'Bharat Kulkarni', 'male', { occupation: 'Architect' });
  const chirag = await pictured(world, 'Chirag Shah', 'male', {
    city: 'Bangalore',
    religion: 'Jain',
    birthDate: bornAgo(34, 9),
  });
  const dev = await pictured(world, 'Dev Nair', 'male', {
    city: 'Kochi',
    maritalStatus: 'widowed',
    birthDate: bornAgo(41, 9),
  });
  const eshan = await world.join('Eshan Roy', 'male');
  await bharat.call(api.updateMe, { body: { showAsConnector: true } });
  await asha.sync(bharat);
  await bharat.sync(chirag);
  await chirag.sync(dev);
  await dev.sync(eshan);
  return { asha, bharat, chirag, dev };
}

test('acceptance 3: a contact is 1st degree, their contact 2nd, and nobody past the 3rd appears', async () => {
  const { asha, bharat, chirag } = await chain();
  await bharat.call(api.sendInterest, {
    body: { fromProfileId: bharat.profileId, toProfileId: asha.profileId },
  });
  await asha.call(api.setMark, {
    params: { id: asha.profileId, kind: 'shortlist', targetId: chirag.profileId },
  });
  const visit = await stage.signInAs(asha);
  const { page } = visit;
  await expect.poll(() => namesShown(page), SOON).toEqual(['Bharat', 'Chirag', 'Dev']);
  expect(await card(page, 'Bharat').innerText()).toMatch(/1st degree.*Pune.*Sent you an interest/s);
  expect(await card(page, 'Chirag').innerText()).toMatch(/2nd degree\s+via 1 mutual contact/);
  expect(await card(page, 'Dev').innerText()).toContain('3rd degree');
  await visit.screenshot('feed');
  await page.setViewportSize(SMALL_PHONE.viewport);
  await visit.screenshot('feed-small');

  await page.setViewportSize(ZOOMED_PHONE.viewport);
  await expect.poll(() => clippedLabels(page), SOON).toEqual([]);
});

test('acceptance 4: a profile set to 1st degree only leaves the feed of someone at the 2nd', async () => {
  const { asha, chirag } = await chain();
  const { page } = await stage.signInAs(asha);
  await card(page, 'Chirag').waitFor();

  const his = await stage.signInAs(chirag);
  await openFromMore(his.page, 'Privacy & brokers');
  await button(his.page, /^Who can see this profile.*Up to 3rd degree · 4 members/).click();
  await radio(his.page, /^1st degree only.*2 members/).waitFor();
  await his.screenshot('privacy-visibility');
  await radio(his.page, /^1st degree only/).click();
  await button(his.page, /^Who can send interests.*2 members, as only they can see it/).waitFor();
  await eventually(async () => (await asha.feed()).length === 2);
  await his.screenshot('privacy');
  await button(his.page, /^Who can send interests/).click();
  await radio(his.page, /^Nobody/).click();
  await expect
    .poll(() => chirag.call(api.managedProfile, { params: { id: chirag.profileId } }), SOON)
    .toMatchObject({ visibleDegree: 1, contactableDegree: 0 });

  await button(page, 'Refresh').click();
  await expect.poll(() => namesShown(page), SOON).toEqual(['Bharat', 'Dev']);
});

test('filters narrow the feed, outlast a restart, and can be cleared one by one', async () => {
  const { asha } = await chain();
  const visit = await stage.signInAs(asha);
  const { page } = visit;
  await button(page, 'Filters').click();
  const youngest = page.getByRole('slider', { name: 'Youngest age' });
  await youngest.waitFor();
  await visit.screenshot('feed-filters');
  const oldest = page.getByRole('slider', { name: 'Oldest age' });
  const drag = async (slider: typeof oldest, from: number, to: number) => {
    const track = (await slider.boundingBox())!;
    const xOf = (age: number) => track.x + 10 + ((track.width - 20) * (age - 18)) / 52;
    await page.mouse.move(xOf(from), track.y + track.height / 2);
    await page.mouse.down();
    await page.mouse.move(xOf(to), track.y + track.height / 2, { steps: 4 });
    await page.mouse.up();
  };
  await drag(oldest, 70, 25);
  await drag(youngest, 18, 30);
  await shown(page, /^30 years$/).waitFor();
  await drag(oldest, 30, 44);
  await oldest.press('ArrowRight');
  await shown(page, '30 to 45 years').waitFor();
  await field(page, 'City').fill('banga');
  await visit.screenshot('feed-filters-chosen');
  await button(page, 'Bengaluru').click();
  await button(page, 'Close').click();
  await expect.poll(() => namesShown(page), SOON).toEqual(['Chirag']);

  await page.reload();
  await expect.poll(() => namesShown(page), SOON).toEqual(['Chirag']);
  await visit.screenshot('feed-filtered');
  await button(page, 'Remove filter: Bengaluru').click();
  await expect.poll(() => namesShown(page), SOON).toEqual(['Chirag', 'Dev']);

  await button(page, 'Filters, 1').click();
  await button(page, 'Reset').click();
  await shown(page, 'Any age').waitFor();
  await radio(page, '2nd degree').click();
  await radio(page, 'Widowed').click();
  await button(page, 'Show profiles').click();
  await shown(page, 'No one fits these filters').waitFor();
  await visit.screenshot('feed-no-results');
  await button(page, 'Clear filters').click();
  await expect.poll(() => namesShown(page), SOON).toEqual(['Bharat', 'Chirag', 'Dev']);
});

test('marks can be undone at once, or later from their lists', async () => {
  const { asha, bharat, dev } = await chain();
  const marked = async (kind: 'shortlist' | 'family') =>
    (await asha.list(api.marks, { params: { id: asha.profileId, kind } })).map(({ profileId }) => profileId);
  const visit = await stage.signInAs(asha);
  const { page } = visit;
  await button(page, 'Shortlist: Bharat').click();
  await button(page, 'Shortlisted: Bharat').waitFor();
  await button(page, 'More about Bharat').click();
  await button(page, /^Not interested/).click();
  await untilSheetCloses(page);
  await expect.poll(() => namesShown(page), SOON).toEqual(['Chirag', 'Dev']);
  await visit.screenshot('feed-undo');
  await button(page, 'Undo').click();
  await button(page, 'Shortlisted: Bharat').waitFor();

  await button(page, 'More about Dev').click();
  await visit.screenshot('feed-menu');
  await button(page, /^Family: don't suggest/).click();
  await expect.poll(() => marked('family'), SOON).toEqual([dev.profileId]);
  expect(await marked('shortlist')).toEqual([bharat.profileId]);
  expect(await dev.feed()).toEqual([]);

  await button(page, 'Open the shortlist').click();
  await button(page, 'Remove from shortlist: Bharat').waitFor();
  await visit.screenshot('shortlist');
  await button(page, 'Hidden profiles').click();
  await page.getByRole('tab', { name: 'Family' }).click();
  await button(page, 'Restore: Dev').waitFor();
  await visit.screenshot('hidden-profiles');
  await button(page, 'Restore: Dev').click();
  await shown(page, 'No one is hidden').waitFor();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect.poll(() => namesShown(page), SOON).toEqual(['Bharat', 'Chirag', 'Dev']);
});

test('someone can be blocked from their card', async () => {
  const { asha } = await chain();
  const { page } = await stage.signInAs(asha);
  await button(page, 'More about Dev').click();
  await button(page, /^Report or block/).click();
  await button(page, /^Block Dev/).click();
  await button(page, 'Block').click();
  await expect.poll(() => namesShown(page), SOON).toEqual(['Bharat', 'Chirag']);
  await untilSheetCloses(page);
});

test('the feed loads further pages as it is scrolled', async () => {
  const asha = await world.join('Asha', 'female');
  const men = await Promise.all(
    [...'abcdefghijklmnopqrstuvw'].map((letter) => world.join(`Kabir${letter}`, 'male')),
  );
  await asha.sync(...men);
  const feed = await asha.feed();
  const { page } = await stage.signInAs(asha);
  await card(page, feed[0]!.firstName).hover();
  await eventually(async () => {
    await page.mouse.wheel(0, 900);
    return card(page, feed.at(-1)!.firstName).isVisible();
  });
});

test('without a profile, the feed asks for contacts first and then for a profile', async () => {
  const meera = await world.join('Meera Iyer');
  const visit = await stage.signInAs(meera, SMALL_PHONE);
  const { page } = visit;
  await shown(page, 'No profiles in your network yet').waitFor();
  await button(page, 'Invite').waitFor();
  await visit.screenshot('feed-empty');

  await meera.sync(await connector(world, 'Uma'));
  await page.reload();
  await shown(page, 'Whom are you looking for?').waitFor();
  await visit.screenshot('feed-no-profile');
});
