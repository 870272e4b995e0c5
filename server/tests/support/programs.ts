import { existsSync, readdirSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { once } from 'node:events';
import type { ChildProcess } from 'node:child_process';
import { delimiter, join } from 'node:path';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';
const postgresFolders = existsSync(DEBIAN_POSTGRES)
  ? readdirSync(DEBIAN_POSTGRES).map((version) => join(DEBIAN_POSTGRES, version, 'bin'))
  : [];

function find(name: string, alsoIn: string[] = []) {
  const folders = [...(process.env.PATH ?? '').split(delimiter), ...alsoIn];
  return folders.map((folder) => join(folder, name)).find(existsSync);
}

/** Where the programs that some tests need are, if they are on this machine. */
export const programs = {
  chromium: process.env.CHROMIUM || (find('chromium') ?? find('chromium-browser') ?? find('google-chrome')),
  initdb: find('initdb', postgresFolders.reverse()),
  weed: find('weed'),
  bearerbox: find('bearerbox', ['/usr/sbin']),
  fakesmsc: find('fakesmsc', ['/usr/lib/kannel/test']),
};

/** Distinct ports that were free a moment ago. */
export async function freePorts(count: number) {
  const probes = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(probes.map((probe) => once(probe, 'listening')));
  const ports = probes.map((probe) => (probe.address() as AddressInfo).port);
  await Promise.all(probes.map((probe) => once(probe.close(), 'close')));
  return ports;
}

/** Signals a child and waits for it to end. Returns its exit code. */
export async function endProcess(child: ChildProcess | undefined, signal: NodeJS.Signals = 'SIGKILL') {
  if (child && child.exitCode === null && child.signalCode === null) {
    child.kill(signal);
    await once(child, 'exit');
  }
  return child?.exitCode;
}
