import { execFileSync } from 'node:child_process';
import { api, LIMITS } from '@matchmaking/contract';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { Person } from '../support/person';
import { embeddedSettings, serve } from './rig';

const GROWTH_CAP_MB = 400;

test('gigabytes of oversized input are refused under a cap on memory', async () => {
  const server = await serve(embeddedSettings());
  // Making the database leaves garbage that would hide any growth.
  await server.stop();
  await server.start();
  const asha = await Person.join(server, 'Asha', 'female');
  const residentMb = () => Number(execFileSync('ps', ['-o', 'rss=', '-p', String(server.pid)])) / 1024;
  const before = residentMb();
  let peak = before;
  const watch = setInterval(() => (peak = Math.max(peak, residentMb())), 250);
  onTestFinished(() => clearInterval(watch));

  const params = { id: asha.profileId };
  const create = { width: 16_000, height: 16_000, channels: 3, background: 'white' } as const;
  const hugePixels = await sharp({ create }).png().toBuffer();
  const hugeFile = Buffer.alloc(LIMITS.photoBytes * 2);
  const hugeText = 'a'.repeat(10_000_000);
  const sends = [
    () => asha.attempt(api.addPhoto, { params, photo: hugePixels }),
    () => asha.attempt(api.addPhoto, { params, photo: hugeFile }),
    () => asha.attempt(api.syncContacts, { body: { hashes: [hugeText] } }),
    () => asha.attempt(api.requestCode, { body: { phone: hugeText } }),
  ];

  const statuses = new Set();
  for (let wave = 0; wave < 5; wave++) {
    // The server may hang up on a sender who keeps sending.
    const replies = await Promise.allSettled(sends.flatMap((send) => Array.from({ length: 10 }, send)));
    for (const reply of replies) if (reply.status === 'fulfilled') statuses.add(reply.value.status);
  }
  console.log(`Resident memory grew by ${Math.round(peak - before)} MB`);
  expect([...statuses].filter((status) => status !== 429)).toEqual([413]);
  expect(peak - before).toBeLessThan(GROWTH_CAP_MB);
  expect((await asha.attempt(api.me)).status).toBe(200);
});
