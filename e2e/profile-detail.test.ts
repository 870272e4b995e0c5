import { api } from '@matchmaking/contract';
import { expect, test } from 'vitest';
import { bornAgo, useStage } from './support';
import { button, shown } from './support/controls';
import { card, connector, pictured, portrait, SMALL_PHONE } from './support/matches';

const stage = useStage();
const { world } = stage;

test('the path names those who allow it, as the device saved them, and nobody else', async () => {
  const asha = await pictured(world, 'Asha Rao', 'female');
  const ravi = await pictured(world, 'Ravi Menon', 'male', { community: 'Nair' }, 3);
  const sunita = await connector(world, 'Sunita Deshpande');
  const farhan = await connector(world, 'Farhan Ali');
  const shy = await world.join('Shyam Private');
  await asha.sync(sunita, farhan, shy);
  await ravi.sync(sunita, farhan, shy);
  await farhan.represent(ravi);
  const visit = await stage.signInAs(asha);
  const { page } = visit;
  const names = JSON.stringify({ state: { names: { [sunita.userId]: 'Sunita Mausi' } }, version: 0 });
  await page.evaluate(`localStorage.setItem('saved-names', ${JSON.stringify(names)})`);
  await page.reload();

  await card(page, 'Ravi').click();
  await button(page, 'Send interest').waitFor();
  await visit.screenshot('profile-detail');
  const story = shown(page, /^You and Ravi both know/);
  expect(await story.innerText()).toMatch(/(Sunita Mausi and Farhan Ali|Farhan Ali and Sunita Mausi)\.$/);
  expect(await page.getByText(/Shyam/).count()).toBe(0);
  await story.scrollIntoViewIfNeeded();
  await visit.screenshot('profile-path');

  await shown(page, '5 ft 5 in (165 cm)').waitFor();
  await button(page, 'Block Ravi').scrollIntoViewIfNeeded();
  await visit.screenshot('profile-detail-end');
  await button(page, /^Farhan Ali.*Broker for this profile/).click();
  await button(page, 'Send interest').waitFor({ state: 'hidden' });

  expect(page.url()).toBe(`${world.url}/`);
  await page.goBack();
  await button(page, 'Send interest').waitFor();
});

test("a managed profile's path leads to the family, and a man under 21 carries a notice", async () => {
  const asha = await pictured(world, 'Asha Rao', 'female');
  const mother = await world.join('Lakshmi Venkataraman');
  const between = await world.join('Unnamed');
  const cousins = await Promise.all(
    ['Uma', 'Vikram Joshi', 'Anantharamakrishnan Iyer', 'Zoya'].map((name) => connector(world, name)),
  );
  await asha.sync(...cousins);
  await between.sync(mother, ...cousins);
  const id = await mother.publish('male', {
    relation: 'son',
    displayName: 'Karthik Venkataraman',
    birthDate: bornAgo(20, 30),
    subjectHash: world.person().hash,
    subjectAgreed: true,
  });
  await mother.call(api.addPhoto, { params: { id }, photo: await portrait('Karthik', 'male') });

  const visit = await stage.signInAs(asha, SMALL_PHONE);
  const { page } = visit;
  expect(await card(page, 'Karthik').innerText()).toMatch(/via 4 mutual contacts.*Managed by family/s);
  await card(page, 'Karthik').click();
  await shown(page, 'In India a man may marry at 21').scrollIntoViewIfNeeded();
  await visit.screenshot('profile-managed');
  await shown(page, /knows Lakshmi\. Lakshmi manages Karthik's profile\./).waitFor();
  await shown(page, /^2 more$/).scrollIntoViewIfNeeded();
  await visit.screenshot('profile-path-managed');
  await shown(page, 'Manages it for their son').waitFor();
  expect(await page.getByText('Unnamed').count()).toBe(0);
});

test('an introduction from beyond three degrees names its broker and shows no path', async () => {
  const asha = await world.join('Asha Rao', 'female');
  const ravi = await world.join('Ravi Menon', 'male');
  const deepa = await world.join('Deepa Kamath');
  await deepa.sync(ravi);
  await deepa.represent(asha);
  await deepa.call(api.introduce, {
    body: { profileAId: asha.profileId, profileBId: ravi.profileId, vouched: true },
  });
  const visit = await stage.signInAs(ravi);
  const { page } = visit;
  await page.getByRole('tab', { name: /^Interests/ }).click();
  await page.getByRole('tab', { name: /^Introductions/ }).click();
  await card(page, 'Asha').click();
  await shown(page, 'Introduced by Deepa Kamath').last().waitFor();
  await page.getByRole('heading', { name: 'Details' }).waitFor();
  expect(await shown(page, /degree|How you're connected/).count()).toBe(0);
  await visit.screenshot('profile-introduced');
});

test('a profile that was paused meanwhile is said to be unavailable', async () => {
  const asha = await world.join('Asha Rao', 'female');
  const ravi = await world.join('Ravi Menon', 'male');
  await asha.sync(ravi);
  const visit = await stage.signInAs(asha);
  const { page } = visit;
  await card(page, 'Ravi').waitFor();
  await ravi.call(api.updateProfile, { params: { id: ravi.profileId }, body: { state: 'paused' } });
  await card(page, 'Ravi').click();
  await shown(page, "This profile isn't available").waitFor();
  await visit.screenshot('profile-unavailable');
  await button(page, 'Report this member').click();
  await page.getByRole('radio', { name: 'Fake profile' }).click();
  await button(page, 'Send report').click();
  await shown(page, 'Report sent.').waitFor();
  await button(page, 'Go back').click();
  await shown(page, 'No profiles in your network yet').waitFor();
});
