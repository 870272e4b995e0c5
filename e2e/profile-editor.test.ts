import { api, LIMITS } from '@matchmaking/contract';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { bornAgo, eventually, useStage, type Person } from './support';
import { button, field, openFromMore, openTab, radio, shown, untilSheetCloses } from './support/controls';
import { pictured, portrait, SMALL_PHONE } from './support/matches';

const stage = useStage();
const { world } = stage;

const jpeg = (name: string, buffer: Buffer) => ({ name, mimeType: 'image/jpeg', buffer });

async function choose(page: Page, ...files: ReturnType<typeof jpeg>[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Add photos').click()]);
  await chooser.setFiles(files);
}

async function fillBackground(page: Page) {
  await radio(page, 'Never married').click();
  await field(page, 'Feet').fill('५');
  await field(page, 'Inches').fill('4');
  await button(page, 'Pune').click();
  await button(page, 'Hindu').click();
  await button(page, 'Marathi').click();
  await field(page, 'Education').fill('B.Arch');
  await field(page, 'Occupation').fill('Architect');
}

async function onlyProfileOf(person: Person) {
  const [profile, ...others] = await person.list(api.myProfiles);
  expect(others).toEqual([]);
  return person.call(api.managedProfile, { params: { id: profile!.id } });
}

test('a half-filled form and its photos outlast a restart, and are published to the chosen audience', async () => {
  const meera = await world.join('Meera Iyer');
  const colleague = world.person();
  const visit = await stage.signInAs(meera);
  const { page } = visit;
  await button(page, 'Create a profile').click();
  await visit.screenshot('editor-new');
  await radio(page, 'Woman').click();
  await field(page, 'About (optional)').fill('Sings, and sketches old houses.');
  const wide = await sharp(await portrait('Meera', 'female', 1))
    .resize(3000, 2000)
    .png()
    .toBuffer();
  await choose(page, jpeg('me.jpg', await portrait('Meera', 'female')), {
    ...jpeg('wide.png', wide),
    mimeType: 'image/png',
  });
  await button(page, 'Photo 2').waitFor();

  await page.reload();
  await button(page, 'Create a profile').click();
  await shown(page, 'Your unsaved changes are here').waitFor();
  expect(await field(page, 'About (optional)').inputValue()).toBe('Sings, and sketches old houses.');
  await visit.screenshot('editor-restored');
  await button(page, 'Photo 2').click();
  await visit.screenshot('editor-photo-menu');
  await button(page, 'Make it the main photo').click();
  await untilSheetCloses(page);

  await button(page, 'Publish').click();
  const firstFault = shown(page, 'Choose a marital status before publishing.');
  await eventually(
    async () => (await firstFault.boundingBox())!.y < 400,
    'the first fault to be scrolled to',
  );
  await visit.screenshot('editor-faults');
  await fillBackground(page);
  await button(page, 'Publish').click();
  await radio(page, '1st degree only').click();
  await visit.screenshot('editor-before-publishing');
  await button(page, /^Hide me from…/).click();
  await field(page, 'Their mobile number').fill(colleague.phone);
  await page.goBack();
  await shown(page, /^You are not hidden from \+91.* yet$/).waitFor();
  await button(page, 'Stay').click();
  await button(page, 'Hide me from them').click();
  await shown(page, /^You are hidden from/).waitFor();
  await page.goBack();
  await button(page, 'Publish now').click();
  await shown(page, 'Searching for yourself').waitFor();

  const saved = await onlyProfileOf(meera);
  expect(saved).toMatchObject({
    state: 'published',
    visibleDegree: 1,
    displayName: 'Meera Iyer',
    heightCm: 163,
    city: 'Pune',
    seeking: 'male',
  });
  expect(saved.photoIds).toHaveLength(2);
  const main = await meera.attempt(api.photo, { params: { photoId: saved.photoIds[0]! } });
  expect(await sharp(main.bytes).metadata()).toMatchObject({ format: 'jpeg', width: 1280, height: 853 });
  await button(page, 'View your profile').click();
  await button(page, 'Edit profile').waitFor();
  await visit.screenshot('profile-preview');
});

test('unusable files are named, and an upload that fails is kept for another try', async () => {
  const asha = await pictured(world, 'Asha Rao', 'female');
  const [old] = (await onlyProfileOf(asha)).photoIds;
  const visit = await stage.signInAs(asha, SMALL_PHONE);
  const { page } = visit;
  await openFromMore(page, 'Edit my profile');
  const good = await portrait('Asha', 'female', 2);
  await choose(
    page,
    jpeg('notes.jpg', Buffer.from('Not a picture')),
    jpeg('huge.jpg', Buffer.concat([good, Buffer.alloc(LIMITS.photoBytes)])),
    jpeg('good.jpg', good),
  );
  await shown(page, /notes\.jpg is not a picture.*huge\.jpg is over 15 MB/s).waitFor();
  await visit.screenshot('editor-bad-photos');
  await button(page, 'Photo 1, Main').click();
  await button(page, 'Remove photo').click();
  await untilSheetCloses(page);

  await page.route('**/photos', (route) => route.abort(), { times: 1 });
  await button(page, 'Save changes').click();
  await button(page, 'Photo 1, Not sent').waitFor();
  await visit.screenshot('editor-upload-failed');
  await visit.screenshotWhileWaiting('editor-uploading', '**/photos', () =>
    button(page, 'Try the photos again').click(),
  );
  await shown(page, 'Changes saved.').waitFor();
  const { photoIds } = await onlyProfileOf(asha);
  expect(photoIds).toHaveLength(1);
  expect(photoIds).not.toContain(old);
});

test("a mother creates her son's profile, but not for a son under 18", async () => {
  const mother = await world.join('Lakshmi Rao');
  const son = world.person();
  const visit = await stage.signInAs(mother);
  const { page } = visit;
  await button(page, 'Create a profile').click();
  await radio(page, 'My son').click();
  await field(page, 'Their mobile number').fill(son.phone);
  await field(page, 'Name shown').fill('Karthik Rao');
  await page.getByLabel('Birth date').fill(bornAgo(18, -1));
  await fillBackground(page);
  await button(page, 'Save draft').click();
  await shown(page, 'Ask them first, then tick this box.').waitFor();
  await visit.screenshot('editor-for-son');
  await page.getByRole('checkbox', { name: /^They have agreed/ }).click();
  await button(page, 'Save draft').click();
  await shown(page, /adults only/).waitFor();
  await visit.screenshot('editor-under-18');
  expect(await mother.list(api.myProfiles)).toEqual([]);

  await page.getByLabel('Birth date').fill('1997-03-15');
  await button(page, 'Save draft').click();
  await shown(page, 'Acting for Karthik Rao').waitFor();
  await shown(page, 'This profile is a draft').waitFor();
  await visit.screenshot('feed-draft');
  await button(page, /Switch$/).click();
  await radio(page, /^Karthik Rao/).waitFor();
  await visit.screenshot('profile-switcher');
  await button(page, 'Close').click();
  await button(page, 'Finish and publish').click();
  await button(page, 'Publish').click();
  await button(page, 'Publish now').click();
  await shown(page, 'Your son · Published').first().waitFor();
  expect(await onlyProfileOf(mother)).toMatchObject({
    relation: 'son',
    gender: 'male',
    birthDate: '1997-03-15',
    state: 'published',
    consent: 'managed',
  });
  await son.signUp({ birthDate: '1997-03-15' });
  expect(await son.list(api.claims)).toMatchObject([{ displayName: 'Karthik Rao' }]);
});

test('in broker mode, a profile can be created as its broker, though not for her own number', async () => {
  const deepa = await world.join('Deepa Kamath');
  await deepa.call(api.updateMe, { body: { brokerMode: true } });
  const visit = await stage.signInAs(deepa, SMALL_PHONE);
  const { page } = visit;
  await button(page, 'Create a profile').click();
  await radio(page, 'A friend').click();
  await field(page, 'Their mobile number').fill(deepa.phone);
  await page.getByRole('checkbox', { name: /^They have agreed/ }).click();
  await radio(page, /^Broker/).click();
  await field(page, 'Name shown').fill('ಕಾವ್ಯ ಭಟ್');
  await radio(page, 'Woman').click();
  await page.getByLabel('Birth date').fill('1999-08-21');
  await button(page, 'Save draft').click();
  await shown(page, /^That is your own number/).waitFor();
  await visit.screenshot('editor-own-number');
  await field(page, 'Their mobile number').fill(world.person().phone);
  await button(page, 'Save draft').click();
  await shown(page, 'Acting for ಕಾವ್ಯ ಭಟ್').waitFor();
  expect(await onlyProfileOf(deepa)).toMatchObject({
    relation: 'friend',
    actsAsBroker: true,
    state: 'draft',
  });
});

test('a helper edits without the birth date, and leaves alone what the holder changed meanwhile', async () => {
  const asha = await world.join('Asha Rao', 'female');
  const brother = await world.join('Nikhil Rao');
  await brother.represent(asha, 'helper');
  const { page } = await stage.signInAs(brother);
  await openFromMore(page, 'Edit Asha');
  await field(page, 'Occupation').fill('Head teacher');
  expect(await shown(page, /^Birth date$|Remove profile/).count()).toBe(0);
  await asha.call(api.updateProfile, { params: { id: asha.profileId }, body: { education: 'Ph.D' } });
  await button(page, 'Save changes').click();
  await shown(page, 'Changes saved.').waitFor();
  expect(await onlyProfileOf(asha)).toMatchObject({ occupation: 'Head teacher', education: 'Ph.D' });
});

test('a profile is paused, published again after a match, and removed', async () => {
  const asha = await world.join('Asha Rao', 'female');
  const ravi = await world.join('Ravi Menon', 'male');
  await asha.sync(ravi);
  const params = { id: await asha.connectWith(ravi) };
  await asha.call(api.confirmMatch, { params });
  await ravi.call(api.confirmMatch, { params });
  const visit = await stage.signInAs(asha);
  const { page } = visit;
  await button(page, 'Manage profile').click();
  await button(page, /^Publish again.+/).click();
  await button(page, 'Publish again').click();
  await shown(page, 'The profile is published.').waitFor();

  await openFromMore(page, 'Edit my profile');
  await button(page, /^Pause/).scrollIntoViewIfNeeded();
  await visit.screenshot('editor-manage');
  await button(page, /^Pause/).click();
  await button(page, 'Publish').waitFor();
  expect(await onlyProfileOf(asha)).toMatchObject({ state: 'paused' });
  await button(page, /^Remove profile.+/).click();
  await button(page, 'Remove profile').click();
  await openTab(page, 'Feed');
  await button(page, 'Create a profile').waitFor();
  expect(await asha.list(api.myProfiles)).toEqual([]);
});
