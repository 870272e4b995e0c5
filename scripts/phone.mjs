// Serves the demo to the local network, and the app to a phone through Expo.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { root, run } from './run.mjs';

const addresses = Object.values(networkInterfaces())
  .flat()
  .filter(({ family, internal }) => family === 'IPv4' && !internal);
for (const { address } of addresses)
  console.log(`On a phone on this network, open exp://${address}:8081 in Expo Go.`);

// In development the app looks for its server on this port of the computer that runs Expo.
const demo = spawn(join(root, 'bin/matchmaking-network'), ['demo'], {
  cwd: root,
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { ...process.env, HOST: '0.0.0.0', PORT: '3000' },
});
process.on('exit', () => demo.kill());
run('npm', ['start', '--workspace=app']);
demo.kill();
