import { fstatSync, fsyncSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { openEmbedded } from '../../src/platform/database/embedded';
import { scratchFolder } from './rig';

vi.mock('node:fs', async (original) => {
  const fs = await original<typeof import('node:fs')>();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

test('the embedded database syncs its write-ahead log before each commit returns', async () => {
  const folder = join(scratchFolder(), 'database');
  const { db, close } = await openEmbedded(folder);
  await db.execute(sql`create table tally (n int)`);
  const logFiles = readdirSync(join(folder, 'pg_wal')).map(
    (name) => statSync(join(folder, 'pg_wal', name)).ino,
  );

  for (let n = 0; n < 10; n++) {
    vi.mocked(fsyncSync).mockClear();
    await db.execute(sql`insert into tally values (${n})`);
    const synced = vi.mocked(fsyncSync).mock.calls.map(([descriptor]) => fstatSync(descriptor).ino);
    expect(synced.filter((file) => logFiles.includes(file))).toHaveLength(1);
  }
  await close();
});
