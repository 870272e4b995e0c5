import { expect, test } from 'vitest';
import { eventually, useStage } from './support';
import { couple, openChat, send } from './support/chatting';
import { openTab, press, see } from './support/controls';

const stage = useStage();
const { world } = stage;

test('a crash report from the real Sentry client holds no number, token, name or message', async () => {
  const { asha } = await couple(world);
  const { page, context, faults } = await stage.signInAs(asha);
  const dsn = `${world.url.replace('//', '//key@')}/1`;
  const reports: string[] = [];
  // The DSN is fixed when the app is built, so this puts one into the build's config.
  await context.route('**/index-*.js', async (route) => {
    const script = await (await route.fetch()).text();
    const body = script.replace('\\"extra\\":{}', `\\"extra\\":{\\"sentryDsn\\":\\"${dsn}\\"}`);
    await route.fulfill({ body, contentType: 'text/javascript' });
  });
  await context.route('**/envelope/**', (route) => {
    reports.push(route.request().postData() ?? '');
    return route.abort();
  });
  await page.reload();
  await openChat(page, 'Ravi');
  await eventually(() => page.evaluate('Boolean(window.onerror)'), 'Sentry to start');

  await send(page, 'See you at six');
  const secrets = JSON.stringify(`${asha.phone} ${asha.token} See you at six`);
  await page.evaluate(`console.log(${secrets}); setTimeout(() => { throw new RangeError(${secrets}); })`);
  await eventually(() => reports.some((report) => report.includes('RangeError')), 'the report');
  expect(reports.join()).toContain('"category":"console"');
  for (const secret of [asha.phone.slice(3), asha.token, 'See you', 'Asha', 'Ravi']) {
    expect(reports.join()).not.toContain(secret);
  }

  // The error thrown here is the only one: a report that cannot be delivered is dropped silently.
  expect(faults.splice(0)).toEqual([expect.stringContaining('RangeError')]);
});

test('a screen that crashes says so, and can be tried again', async () => {
  const visit = await stage.signInAs((await couple(world)).asha);
  const { page, faults } = visit;
  await see(page, 'Ravi, 28');
  await page.evaluate(`Number.prototype.toLocaleString = () => { throw new RangeError('On purpose'); }; 0`);
  await openTab(page, 'Network');
  await see(page, 'This screen ran into a problem.');
  await page.evaluate('delete Number.prototype.toLocaleString');
  await visit.screenshot('crashed');
  await press(page, 'Try again');
  await see(page, 'Ravi, 28');
  expect(faults.splice(0).join()).toContain('On purpose');
});
