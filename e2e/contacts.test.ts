import { api } from '@matchmaking/contract';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { useStage, type Person } from './support';
import { openFromMore, openTab, press, see } from './support/controls';
import { answerPrivacyQuestions, choose, pasteContacts } from './support/joining';

const stage = useStage();
const { world } = stage;

const contactCount = async (person: Person) => (await person.call(api.networkSummary)).contactCount;

async function chooseFile(page: Page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, /^Choose a .vcf file/);
  await (await chooser).setFiles({ name, mimeType: 'text/vcard', buffer });
}

test('acceptance 2: without contacts, the explainer appears and the feed is empty, with Invite', async () => {
  const asha = await world.join('Asha', 'female');
  await (await world.join('Bala', 'male')).sync(asha);
  const visit = await stage.signInAs(asha, { onboarded: false });
  const { page } = visit;
  await see(page, 'Start with the people you know');
  await visit.screenshot('onboarding-contacts');
  await press(page, 'Not now');
  await see(page, 'Your network is empty');
  await page.getByRole('button', { name: 'Retry contacts sync' }).waitFor();
  await visit.screenshot('onboarding-no-contacts');
  await press(page, 'Continue without contacts');
  await answerPrivacyQuestions(page);
  await press(page, 'See my feed');

  await see(page, 'No profiles in your network yet');
  await page.getByRole('button', { name: /^Invite/ }).waitFor();
  expect((await asha.call(api.me)).lastSyncedAt).toBeNull();
});

test('acceptance 3: after a sync, a contact is 1st degree and their contact is 2nd', async () => {
  const asha = await world.join('Asha', 'female');
  const [bala, chetan] = [await world.join('Bala', 'male'), await world.join('Chetan', 'male')];
  await bala.sync(chetan);
  const visit = await stage.signInAs(asha, { onboarded: false });
  const { page } = visit;
  const sent: string[] = [];
  page.on('request', (request) => sent.push(request.url() + request.postData()));

  await press(page, 'Add my contacts');
  await visit.screenshot('contacts-import');
  await visit.screenshotWhileWaiting('contacts-syncing', '**/contacts/sync', () =>
    pasteContacts(page, `Cousin Balu, 020 2612 3456, ${bala.phone.slice(3)}\nGas booking 1906`),
  );
  await see(page, '1 member found');
  await see(page, 'No mobile number in: Gas booking 1906');
  await visit.screenshot('contacts-found');
  await press(page, 'Continue');
  await answerPrivacyQuestions(page);
  await press(page, 'See my feed');

  await page.getByRole('button', { name: /^Bala, 28.*1st degree/ }).waitFor();
  await page.getByRole('button', { name: /^Chetan, 28.*2nd degree/ }).waitFor();
  expect(sent.join()).toContain(bala.hash);
  expect(sent.join()).not.toMatch(new RegExp(`${bala.phone.slice(3)}|Balu`));
});

test('onboarding preselects nothing, resumes after a restart, and shows what waits before offering a profile', async () => {
  const uncle = await world.join('Suresh Patil');
  const helper = await world.join('Kamala Rao');
  await helper.call(api.requestRepresentation, { body: { phoneHash: uncle.hash, role: 'helper' } });
  const visit = await stage.signInAs(uncle, { onboarded: false });
  const { page } = visit;
  await press(page, 'Not now');
  await press(page, 'Continue without contacts');
  await see(page, 'Step 2 of 4');
  expect(await page.getByRole('radio', { checked: true }).count()).toBe(0);
  expect(await page.getByRole('button', { name: 'Continue' }).isDisabled()).toBe(true);
  await visit.screenshot('onboarding-links');
  await choose(page, /^Only people I saved/);
  await see(page, 'Step 3 of 4');

  await page.reload();
  await see(page, 'Step 3 of 4');
  await visit.screenshot('onboarding-connector');
  await choose(page, /^No, keep me unnamed/);
  await see(page, 'Kamala Rao');
  await visit.screenshot('onboarding-waiting');
  await press(page, 'Decide later');
  await see(page, 'Whom are you here for?');
  await visit.screenshot('onboarding-purpose');
  await choose(page, /^Someone else/);
  await page.getByRole('radio', { name: 'Daughter' }).waitFor();
  await visit.screenshot('onboarding-relation');
  await press(page, 'Close');
  await choose(page, /^I am a matchmaker/);
  await page.getByRole('tab', { name: 'Feed' }).waitFor();
  const answers = { onlySavedContacts: true, showAsConnector: false, brokerMode: true, onboarded: true };
  expect(await uncle.call(api.me)).toMatchObject(answers);
});

test('a .vcf file adds its contacts under their saved names, and a bad file or paste erases nothing', async () => {
  const [asha, mother, earlier] = [await world.join('Asha'), await world.join('Lata'), world.person()];
  await mother.call(api.updateMe, { body: { showAsConnector: true } });
  await asha.sync(earlier);
  const visit = await stage.signInAs(asha);
  const { page } = visit;
  await openTab(page, 'Network');
  await see(page, 'No members found yet');
  await visit.screenshot('network-empty');
  await press(page, 'Retry contacts sync');

  await chooseFile(page, 'photo.vcf', Buffer.from([0xff, 0xd8, 0xff, 0xe0]));
  await see(page, 'That is not a contacts file.');
  await chooseFile(page, 'none.vcf', Buffer.from('BEGIN:VCARD\nFN:Bank\nTEL:1800 123 4567\nEND:VCARD'));
  await see(page, 'That file holds no mobile number');
  await pasteContacts(page, 'Asha\t9.87654E+09');
  await see(page, 'The spreadsheet has shortened numbers');
  await pasteContacts(page, Array.from({ length: 10_001 }, (_, index) => 9_700_000_000 + index).join(', '));
  await see(page, 'That is more than 10,000 mobile numbers');
  await press(page, 'Back');
  await see(page, 'Discard the numbers you pasted?');
  await press(page, 'Cancel');
  await pasteContacts(page, '');
  await see(page, 'Paste or type at least one mobile number.');
  expect(await contactCount(asha)).toBe(1);

  await press(page, /^India/);
  await page.getByRole('radio', { name: /^Nepal/ }).waitFor();
  await visit.screenshot('contacts-country');
  await page.getByRole('radio', { name: /^United Arab Emirates/ }).click();
  const cards = [
    ...['BEGIN:VCARD', 'VERSION:2.1', 'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=E0=A4=86=', '=E0=A4=88'],
    ...[`TEL;CELL:${mother.phone}`, 'END:VCARD', 'BEGIN:VCARD', 'FN:Dubai', 'TEL:050 123 4567', 'END:VCARD'],
  ];
  await chooseFile(page, 'contacts.vcf', Buffer.from(`\ufeff${cards.join('\r\n')}`, 'utf16le'));
  await see(page, '2 mobile numbers synced');
  await press(page, 'Done');
  await see(page, 'Joined as Lata');
  await see(page, 'आई');
  expect(await contactCount(asha)).toBe(3);
});

test('My network shows reach and saved names, and adds, blocks and removes', async () => {
  const asha = await world.join('Asha');
  const [broker, cousin, late] = await Promise.all(
    ['Shanta Kulkarni', 'Nikhil Joshi', 'Farah Khan'].map((name) => world.join(name)),
  );
  const further = await Promise.all(['A', 'B', 'C', 'D', 'E'].map((name) => world.join(name)));
  for (const person of [broker!, cousin!, late!])
    await person.call(api.updateMe, { body: { showAsConnector: true, brokerMode: person === broker } });
  await cousin!.sync(...further.slice(0, 2));
  await further[0]!.sync(...further.slice(2));

  const visit = await stage.signInAs(asha);
  const { page } = visit;
  await openTab(page, 'Network');
  await press(page, 'Retry contacts sync');
  await press(page, 'Add my contacts');
  await pasteContacts(page, `Shanta Aunty ${broker!.phone}\nNikku\t${cousin!.phone}`);
  await press(page, 'Done');
  await see(page, '7 members within your reach');
  await visit.screenshot('network');

  await press(page, 'Add a number');
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(late!.phone);
  await page.getByRole('textbox', { name: 'Name (optional)' }).fill('Dr. Farah');
  await visit.screenshot('network-add-number');
  await press(page, 'Add to my network');
  await see(page, '3 of your contacts are members');

  await press(page, /^Shanta Aunty/);
  await press(page, 'Back');
  await page.getByRole('textbox', { name: 'Search by name' }).fill('NIKKU');
  await page.getByText('Shanta Aunty').waitFor({ state: 'hidden' });
  await press(page, 'Report or block Nikku');
  await press(page, /^Block Nikku/);
  await press(page, 'Block');
  await see(page, 'No member has that name');
  await press(page, 'Clear');
  await see(page, '2 members within your reach');

  await openFromMore(page, 'Privacy & brokers');
  await press(page, /^Hide me from…/);
  await press(page, 'Choose from contacts');
  await see(page, 'Dr. Farah');
  await visit.screenshot('contacts-picker');
  await press(page, 'Close');
  await press(page, 'Back');
  await press(page, 'Back');

  await openTab(page, 'Network');
  await press(page, 'Your synced contacts');
  await see(page, '3 numbers are synced');
  await visit.screenshot('network-synced-contacts');
  await press(page, 'Remove my contacts');
  await press(page, 'Remove');
  await see(page, 'Your network is empty');
  expect(await contactCount(asha)).toBe(0);
  expect(await page.evaluate('JSON.stringify(localStorage)')).not.toContain('Aunty');
});
