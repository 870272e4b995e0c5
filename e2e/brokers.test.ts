import { api } from '@matchmaking/contract';
import { expect, test } from 'vitest';
import { eventually, useStage } from './support';
import { introduce } from './support/approaching';
import { answerDialog, button, openFromMore, openTab, see } from './support/controls';
import { SMALL_PHONE } from './support/matches';

const stage = useStage();
const { world } = stage;

const TURNED_OFF = 'This member has turned off introductions from you.';

/** Devika represents Asha, and knows Bharat. */
async function circle() {
  const devika = await world.join('Devika Joshi');
  const asha = await world.join('Asha Kulkarni', 'female');
  const bharat = await world.join('Bharat Rao', 'male', { city: 'Mumbai', occupation: 'Architect' });
  await devika.sync(asha, bharat);
  await devika.represent(asha);
  return { devika, asha, bharat };
}

async function openDesk(broker, options?) {
  const visit = await stage.signInAs(broker, options);
  await openFromMore(visit.page, 'Broker dashboard');
  return visit;
}

async function openIntroductions(person) {
  const visit = await stage.signInAs(person);
  await openTab(visit.page, 'Interests');
  await openTab(visit.page, 'Introductions');
  return visit;
}

const vouchTick = ({ page }) => page.getByRole('checkbox', { name: 'I vouch for this introduction' });
const disableSwitch = ({ page }) => page.getByRole('switch', { name: /^Disable Devika Joshi/ });

test('acceptance 7: Send stays disabled without the vouch tick; with it, both sides see the broker named', async () => {
  const { devika, asha, bharat } = await circle();
  const [hers, his] = [await openIntroductions(asha), await openIntroductions(bharat)];
  const desk = await openDesk(devika);

  await button(desk.page, 'New introduction').click();
  await button(desk.page, /^Asha Kulkarni/).waitFor();
  await desk.screenshot('composer-client');
  await button(desk.page, /^Asha Kulkarni/).click();
  await button(desk.page, /^Bharat, 28/).waitFor();
  await desk.screenshot('composer-target');
  await button(desk.page, /^Bharat, 28/).click();
  await desk.page
    .getByRole('textbox', { name: 'Note (optional)' })
    .fill('I have known both families for years.');
  expect(await button(desk.page, 'Send').isDisabled()).toBe(true);
  await desk.screenshot('composer-unvouched');
  await vouchTick(desk).click();
  await button(desk.page, 'Send').click();

  for (const visit of [hers, his]) await button(visit.page, 'Vouched by Devika Joshi').waitFor();
  await his.screenshot('interests-introduction');
  await button(hers.page, 'Accept Bharat').click();
  await see(his.page, 'They accepted');
  await openTab(desk.page, 'Introductions');
  await see(desk.page, /^Accepted$/);
  await see(desk.page, 'Not answered');
  await desk.screenshot('desk-introductions');

  await button(his.page, 'Accept Asha').click();
  await answerDialog(his.page, 'Later');
  await button(hers.page, 'Open chat with Bharat').waitFor();
  await see(desk.page, 'No open introductions');
});

test('acceptance 8: disabling a broker rejects their new introduction and removes the pending one', async () => {
  const { devika, asha, bharat } = await circle();
  const charu = await world.join('Charu', 'female');
  await devika.represent(charu);
  await introduce(devika, asha, bharat);
  const [phone, tablet] = [await openIntroductions(bharat), await openIntroductions(bharat)];
  await button(tablet.page, 'Vouched by Devika Joshi').waitFor();
  const desk = await openDesk(devika);
  await openTab(desk.page, 'Clients');
  await button(desk.page, 'Introduce Charu').click();
  await button(desk.page, /^Bharat, 28/).click();
  await vouchTick(desk).click();

  await button(phone.page, 'Vouched by Devika Joshi').click();
  await see(phone.page, 'matches made');
  await phone.screenshot('broker-card');
  await disableSwitch(phone).click();
  await see(phone.page, 'Their 1 pending introduction or interest will be closed and hidden.');
  await phone.screenshot('broker-disable');
  await answerDialog(phone.page, 'Disable');

  await see(tablet.page, 'No introductions yet');
  await button(desk.page, 'Send').click();
  await desk.page.getByRole('alert').getByText(TURNED_OFF, { exact: true }).waitFor();
  await desk.screenshot('composer-turned-off');
  expect(await bharat.inbox('introductions')).toEqual([]);
});

test('a broker disabled offline is off on that device at once, and on the server after reconnecting', async () => {
  const { devika, asha, bharat } = await circle();
  await introduce(devika, asha, bharat);
  const hers = await openIntroductions(asha);
  await button(hers.page, 'Vouched by Devika Joshi').waitFor();
  await openFromMore(hers.page, 'Privacy & brokers');
  await disableSwitch(hers).scrollIntoViewIfNeeded();
  await hers.context.setOffline(true);

  await disableSwitch(hers).click();
  await see(hers.page, 'They will stop representing this profile.');
  await answerDialog(hers.page, 'Disable');
  await see(hers.page, 'Applied on this device');
  expect(await disableSwitch(hers).isChecked()).toBe(true);
  await hers.screenshot('broker-switches');
  await button(hers.page, 'Back').click();
  await openTab(hers.page, 'Interests');
  await see(hers.page, 'No introductions yet');
  expect(await hers.page.getByRole('tab', { name: /, \d/ }).count()).toBe(0);

  await hers.context.setOffline(false);
  await eventually(async () => (await devika.list(api.brokerClients)).length === 0);
});

test('a request to a broker stays hidden from its target until the broker vouches for it', async () => {
  const devika = await world.join('Devika Joshi');
  const [asha, bharat] = [await world.join('Asha', 'female'), await world.join('Bharat', 'male')];
  await devika.call(api.updateMe, { body: { brokerMode: true, showAsConnector: true } });
  await devika.sync(bharat);
  await asha.sync(devika);
  const [hers, desk] = [await stage.signInAs(asha), await openDesk(devika)];

  await button(hers.page, /^Bharat, 28/).click();
  await button(hers.page, 'Ask a broker to introduce').click();
  await hers.page.getByRole('radio', { name: /^Devika Joshi/ }).click();
  await see(hers.page, 'Asking also approves Devika Joshi as a broker');
  await hers.page.getByRole('textbox', { name: /Note for the broker/ }).fill('Do you know his parents well?');
  await hers.screenshot('ask-broker');
  await button(hers.page, 'Approve and ask').click();
  await see(hers.page, 'A broker has been asked');
  await button(hers.page, 'Back').click();
  await openTab(hers.page, 'Interests');
  await openTab(hers.page, 'Sent');
  await see(hers.page, 'With the broker');
  await hers.screenshot('interests-request');
  expect(await bharat.inbox()).toEqual([]);

  await see(desk.page, 'Do you know his parents well?');
  await desk.screenshot('desk-today');
  await button(desk.page, 'Vouch for Asha and Bharat').click();
  await desk.page.getByRole('textbox', { name: 'Note (optional)' }).fill('A kind family.');
  expect(await button(desk.page, 'Send').isDisabled()).toBe(true);
  await vouchTick(desk).click();
  await desk.screenshot('desk-vouch');
  await button(desk.page, 'Send').click();

  await button(hers.page, 'Vouched by Devika Joshi').waitFor();
  await see(desk.page, 'No request is waiting for you.');
  expect(await bharat.inbox()).toMatchObject([{ note: 'A kind family.', broker: { name: 'Devika Joshi' } }]);
});

test('a side that the other may not see yet is veiled, and a withdrawn introduction is no longer available', async () => {
  const { devika, asha, bharat } = await circle();
  await bharat.call(api.updatePrivacy, { params: { id: bharat.profileId }, body: { visibleDegree: 1 } });
  await introduce(devika, asha, bharat, 'Bharat is a family friend.');
  const hers = await openIntroductions(asha);
  await see(hers.page, 'Shown in full once they accept');
  expect(await hers.page.getByText('Bharat').count()).toBe(0);
  await hers.screenshot('interests-veiled');

  const desk = await openDesk(devika);
  await button(desk.page, /Open introductions/).click();
  await button(desk.page, 'Withdraw: Asha and Bharat').click();
  await answerDialog(desk.page, 'Withdraw');
  await see(hers.page, /^No longer available$/);
  await hers.screenshot('interests-gone');
});

test('a broker acting for a client introduces them from a profile, and can filter for someone else', async () => {
  const { devika, asha, bharat } = await circle();
  const farhan = await world.join('Farhan', 'male', { city: 'Nashik' });
  await devika.sync(asha, bharat, farhan);
  const desk = await stage.signInAs(devika, SMALL_PHONE);
  await button(desk.page, /^Bharat, 28/).click();
  await button(desk.page, 'Introduce').waitFor();
  await desk.screenshot('profile-for-client-small');
  await button(desk.page, 'Introduce').click();
  await button(desk.page, 'Change Bharat').click();

  await button(desk.page, 'Filters').click();
  await desk.page.getByRole('textbox', { name: 'City' }).fill('Nashik');
  await button(desk.page, 'View the profile of Bharat').waitFor({ state: 'detached' });
  await answerDialog(desk.page, 'Close');
  await button(desk.page, /^Farhan, 28/).click();
  await vouchTick(desk).click();
  await desk.screenshot('composer-small');
  await button(desk.page, 'Send').click();
  await eventually(async () => (await farhan.inbox('introductions')).length === 1);
});

test('a broker who holds both profiles is told why, and offered an invite instead of Send', async () => {
  const devika = await world.join('Devika Joshi');
  await devika.call(api.updateMe, { body: { brokerMode: true } });
  for (const [displayName, gender] of [
    ['Isha', 'female'],
    ['Kabir', 'male'],
  ] as const) {
    const subject = { subjectHash: world.person().hash, subjectAgreed: true };
    await devika.publish(gender, { displayName, relation: 'friend', role: 'broker', ...subject });
  }
  const desk = await openDesk(devika);
  await openTab(desk.page, 'Clients');
  await button(desk.page, 'Introduce Isha').click();
  await openTab(desk.page, 'Other clients');
  await button(desk.page, /^Kabir, 28/).click();

  await see(desk.page, 'one person cannot accept for both');
  await button(desk.page, 'Invite one to claim').waitFor();
  expect(await button(desk.page, 'Send').count()).toBe(0);
  await desk.screenshot('composer-same-holder');
});

test('clients are paged and searched, for both sides of an introduction, on a small phone too', async () => {
  const { devika, bharat } = await circle();
  for (let client = 10; client < 40; client++) {
    const subject = { subjectHash: world.person().hash, subjectAgreed: true };
    const displayName = `Venkatalakshmi Subramaniam ${client}`;
    await devika.publish('female', { displayName, relation: 'friend', role: 'broker', ...subject });
  }
  const desk = await openDesk(devika, SMALL_PHONE);
  await button(desk.page, /^31\s*Clients/).waitFor();
  await desk.screenshot('desk-today-small');
  await button(desk.page, /^31\s*Clients/).click();
  await see(desk.page, /^Approved$/);
  await desk.screenshot('desk-clients-small');

  await desk.page.mouse.move(160, 400);
  await eventually(async () => {
    await desk.page.mouse.wheel(0, 1500);
    return button(desk.page, /^Introduce .* 39$/).count();
  });
  await desk.page.getByRole('textbox', { name: 'Search by name or city' }).fill('  asha ');
  await button(desk.page, 'Introduce Asha Kulkarni').waitFor();
  await eventually(async () => (await button(desk.page, /^Introduce /).count()) === 1);

  await devika.represent(bharat);
  await button(desk.page, 'Introduce Asha Kulkarni').click();
  await openTab(desk.page, 'Other clients');
  await desk.page.getByRole('textbox', { name: 'Search by name or city' }).fill('rao');
  await button(desk.page, /^Bharat Rao/).click();
  await button(desk.page, /^Asha Kulkarni, 28/).waitFor();
  await vouchTick(desk).click();
  await button(desk.page, 'Send').click();
  await eventually(async () => (await bharat.inbox('introductions')).length === 1);
});

test('switching broker mode off says what it closes, and switching on brings the dashboard back', async () => {
  const { devika, asha, bharat } = await circle();
  await introduce(devika, asha, bharat);
  const desk = await openDesk(devika);
  await desk.page.getByRole('switch', { name: /^Broker mode/ }).click();
  await see(desk.page, 'Your 1 open introduction or interest will close.');
  await answerDialog(desk.page, 'Switch off');
  await button(desk.page, 'Switch on broker mode').waitFor();
  await desk.screenshot('desk-off');
  expect(await bharat.inbox('introductions')).toMatchObject([{ state: 'closed' }]);

  await button(desk.page, 'Switch on broker mode').click();
  await button(desk.page, /^1\s*Clients/).waitFor();
});
