import { join } from 'node:path';
import { api } from '@matchmaking/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { openS3Store } from '../../src/platform/photos/s3-store';
import { readSettings } from '../../src/platform/settings';
import { eventually } from '../support/eventually';
import { Person } from '../support/person';
import { programs } from '../support/programs';
import { startSeaweed } from '../support/seaweed';
import { runCommand } from '../support/server-process';
import { expectCoupleIntact, seedCouple } from './couple';
import { embeddedSettings, ownPostgres, scratchFolder, serve } from './rig';

describe.runIf(programs.weed)('photos in an S3-compatible store', () => {
  let seaweed: Awaited<ReturnType<typeof startSeaweed>>;
  beforeAll(async () => void (seaweed = await startSeaweed()));
  afterAll(() => seaweed.stop());

  test('are stored, read, removed and listed past the first page', async () => {
    const store = await openS3Store(readSettings(await seaweed.bucket('listing')).s3);
    const names = Array.from({ length: 1010 }, (_, n) => `${n}.jpg`);
    // On a busy machine SeaweedFS can stall past the store's timeout while it makes a new volume.
    const stored = (name) =>
      store.put(name, Buffer.from(name)).then(
        () => true,
        () => false,
      );
    for (const name of names) await eventually(() => stored(name), name, 120_000);
    expect(String(await store.get('7.jpg'))).toBe('7.jpg');

    await store.remove('0.jpg');
    await store.remove('0.jpg');
    expect(await store.get('0.jpg')).toBeUndefined();
    const listed = [];
    for await (const name of store.names()) listed.push(name);
    expect(listed.sort()).toEqual(names.slice(1).sort());
  });

  test('a wrong key or bucket is found at the start', async () => {
    const bucket = await seaweed.bucket('guarded');
    for (const mistake of [
      { S3_SECRET_ACCESS_KEY: 'wrong' },
      { S3_BUCKET_URL: `${bucket.S3_BUCKET_URL}-not` },
    ]) {
      await expect(openS3Store(readSettings({ ...bucket, ...mistake }).s3)).rejects.toThrow('S3_BUCKET_URL');
    }
  });

  test.runIf(programs.initdb)(
    'are seen by every node, go into a backup, and are missed with a clear error',
    async () => {
      const settings = { ...(await ownPostgres()).settings, ...(await seaweed.bucket('shared')) };
      const [first, second] = await Promise.all([
        serve(settings),
        serve({ ...settings, ...embeddedSettings() }),
      ]);
      const seeded = await seedCouple(first);
      await expectCoupleIntact(second, seeded);

      const file = join(scratchFolder(), 'backup.tar.gz');
      const elsewhere = { ...embeddedSettings(), ...(await seaweed.bucket('restored')) };
      expect((await runCommand(['backup', file], settings)).status).toBe(0);
      expect((await runCommand(['restore', file], elsewhere)).status).toBe(0);
      await expectCoupleIntact(await serve(elsewhere), seeded);

      await seaweed.stop();
      const bala = Object.assign(new Person(first), seeded.bala);
      const { status, body } = await bala.attempt(api.photo, { params: { photoId: seeded.photoId } });
      expect([status, body.message]).toEqual([503, expect.stringContaining('photos')]);
    },
  );
});
