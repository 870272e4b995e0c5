import { expect, test } from 'vitest';
import { useStage } from './support';
import { answerPrivacyQuestions, choose, pasteContacts, signUp } from './support/joining';
import { press, see } from './support/controls';

const stage = useStage();
const { world } = stage;

test('a new member goes from Welcome to an accepted interest, all through the screens', async () => {
  const cousin = await world.join('Kavya Nair');
  const rohan = await world.join('Rohan', 'male');
  await cousin.sync(rohan);
  await rohan.sync(cousin);
  const meera = world.person('Meera Iyer');

  const visit = await stage.open();
  const { page } = visit;
  await signUp(page, meera);
  await press(page, 'Add my contacts');
  await pasteContacts(page, `Kavya ${cousin.phone}`);
  await press(page, 'Continue');
  await answerPrivacyQuestions(page);
  await choose(page, /^Myself/);

  await page.getByRole('radio', { name: 'Woman' }).click();
  await page.getByRole('radio', { name: 'Never married' }).click();
  const details = {
    City: 'Kochi',
    Religion: 'Hindu',
    'Mother tongue': 'Tamil',
    Education: 'B.Arch',
    Occupation: 'Architect',
    Feet: '5',
    Inches: '4',
  };
  for (const [name, value] of Object.entries(details))
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  await press(page, 'Publish');
  await press(page, 'Publish now');
  await see(page, "You're all set");
  await visit.screenshot('onboarding-ready');
  await press(page, 'See my feed');

  await press(page, /^Rohan, 28.*2nd degree/);
  await press(page, 'Send interest');
  await press(page, 'Send interest');

  const other = (await stage.signInAs(rohan)).page;
  await other.getByRole('tab', { name: /^Interests/ }).click();
  await press(other, /^Accept/);
  await page.getByRole('button', { name: /^Open chat/ }).waitFor();
  expect(await rohan.inbox()).toMatchObject([{ state: 'accepted' }]);
});
