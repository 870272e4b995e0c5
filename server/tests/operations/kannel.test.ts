import { spawn } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { api } from '@matchmaking/contract';
import { expect, onTestFinished, test } from 'vitest';
import { kannelGateway } from '../../src/platform/sms';
import { eventually } from '../support/eventually';
import { Person } from '../support/person';
import { endProcess, freePorts, programs } from '../support/programs';
import { embeddedSettings, scratchFolder, serve } from './rig';

function configuration([admin, boxes, centre, sendsms]: number[]) {
  return `group = core
admin-port = ${admin}
admin-interface = 127.0.0.1
admin-password = admin
smsbox-port = ${boxes}
smsbox-interface = 127.0.0.1

group = smsc
smsc = fake
port = ${centre}
our-host = 127.0.0.1
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${sendsms}
sendsms-interface = 127.0.0.1
global-sender = MATCH

group = sendsms-user
username = matchmaking
password = secret
`;
}

async function start(program: string, options: string[], ready: string) {
  const child = spawn(program, options);
  onTestFinished(async () => void (await endProcess(child)));
  const running = { child, output: '' };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (running.output += chunk));
  await eventually(() => running.output.includes(ready), `${program} to start`);
  return running;
}

test.runIf(programs.bearerbox && programs.fakesmsc)(
  'a sign-in code travels through a real Kannel',
  async () => {
    const ports = await freePorts(4);
    const file = join(scratchFolder(), 'kannel.conf');
    writeFileSync(file, configuration(ports));
    const startSmsbox = () =>
      start(join(dirname(programs.bearerbox), 'smsbox'), [file], 'Connected to bearerbox');
    await start(programs.bearerbox, [file], 'Start-up done');
    const smsbox = await startSmsbox();
    const centre = await start(
      programs.fakesmsc,
      ['-H', '127.0.0.1', '-r', `${ports[2]}`, '-m', '0', '1 2 text none'],
      'fakesmsc starting',
    );

    const sendsms = `http://127.0.0.1:${ports[3]}/cgi-bin/sendsms?username=matchmaking&password=`;
    const server = await serve({ ...embeddedSettings(), SMS_GATEWAY_URL: `${sendsms}secret` });
    const asha = new Person(server);
    const body = { phone: asha.phone };
    await expect(kannelGateway(`${sendsms}wrong`).send(asha.phone, 'Hello')).rejects.toThrow('answered 403');

    await endProcess(smsbox.child);
    const whileDown = await asha.attempt(api.requestCode, { body });
    expect([whileDown.status, whileDown.body.message]).toEqual([503, expect.stringMatching(/try again/i)]);

    await startSmsbox();
    await asha.call(api.requestCode, { body });
    const delivered = new RegExp(`<MATCH \\${asha.phone} text (.*)>`);
    const text = await eventually(() => delivered.exec(centre.output)?.[1], 'the text');
    // Kannel cuts a longer text short unless it is told to send several.
    expect(text.length).toBeLessThan(160);
    const [code] = /\d{6}/.exec(text);
    expect(await asha.call(api.verifyCode, { body: { ...body, code } })).toMatchObject({ isNew: true });
    expect(server.output).not.toMatch(new RegExp(`secret|${asha.phone.slice(3)}`));
  },
);
