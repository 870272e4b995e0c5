import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../../src/platform/settings';
import { openServer } from '../../src/server';
import { runCommand } from '../support/server-process';
import { Texts } from '../support/texts';
import { expectCoupleIntact } from './couple';
import { embeddedSettings } from './rig';

const folder = join(import.meta.dirname, 'releases');

test.each(readdirSync(folder))('the data of release %s still opens', async (version) => {
  const settings = { ...embeddedSettings(), PORT: '0' };
  const restored = await runCommand(['restore', join(folder, version, 'backup.tar.gz')], settings);
  expect(restored).toMatchObject({ status: 0, output: expect.stringContaining('Restored') });

  // On the day it was frozen, so that its token has not lapsed.
  const { frozenAt, seeded } = JSON.parse(readFileSync(join(folder, version, 'contents.json'), 'utf8'));
  const sms = new Texts();
  const server = await openServer(readSettings(settings), { sms, clock: () => new Date(frozenAt) });
  onTestFinished(server.close);
  const { contactSalt } = server.services.secrets;
  await expectCoupleIntact(
    { url: await server.listen(), contactSalt, codeFor: (phone) => sms.codeFor(phone) },
    seeded,
  );
});
