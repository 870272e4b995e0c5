import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { create, extract } from 'tar';
import {
  copyPhotos,
  loadSnapshot,
  readSnapshot,
  writeSnapshot,
  type Snapshot,
} from '../platform/backup/snapshot';
import { dataPaths } from '../platform/data-folder';
import { syncPath, writeDurably } from '../platform/durable-file';
import { createLog } from '../platform/log';
import { OperatorError } from '../platform/operator-error';
import { openDiskStore } from '../platform/photos/disk-store';
import { badSetting, type Settings } from '../platform/settings';
import { openStorage, type Storage } from '../platform/storage';

async function withStorage(settings: Settings, use: (storage: Storage) => Promise<void>): Promise<void> {
  const storage = await openStorage(settings, createLog(settings.logLevel));
  await use(storage).finally(() => storage.database.close());
}

/** Beside the data rather than in the system's temporary folder, which is often small. */
async function withScratchFolder(parent: string, use: (folder: string) => Promise<void>): Promise<void> {
  const folder = await mkdir(parent, { recursive: true, mode: 0o700 })
    .then(() => mkdtemp(join(parent, '.scratch-')))
    .catch(({ code }: NodeJS.ErrnoException) => {
      throw new OperatorError(`${parent} cannot be written to (${code}).`);
    });
  await use(folder).finally(() => rm(folder, { recursive: true, force: true }));
}

function assertEmbeddedExists({ dataDir }: Settings): void {
  if (!existsSync(dataPaths(dataDir).database)) throw badSetting('DATA_DIR', `${dataDir} holds no database.`);
}

export async function backUp(settings: Settings, file: string): Promise<void> {
  const archive = resolve(file);
  if (existsSync(archive)) throw new OperatorError(`${archive} already exists. Choose another name.`);
  if (!settings.databaseUrl) assertEmbeddedExists(settings);

  await withScratchFolder(dirname(archive), async (folder) => {
    // Rows first: a photo is stored before its row, so none that a row names is missed.
    await withStorage(settings, async (storage) => {
      await writeSnapshot(storage, folder);
      await copyPhotos(storage.photos, await openDiskStore(join(folder, 'photos')));
    });
    const contents = await readdir(folder);
    const draft = join(folder, 'archive');
    await writeDurably(draft, '');
    await create({ file: draft, cwd: folder, gzip: true, portable: true, strict: true }, contents);
    await syncPath(draft);
    await rename(draft, archive);
    await syncPath(dirname(archive));
  });
  console.log(`Backed up to ${archive}. It holds the secret key: guard it like the server itself.`);
}

async function unpack(file: string, folder: string): Promise<Snapshot> {
  try {
    // Synchronously, because otherwise files are still being written after a failure is reported.
    extract({ file, cwd: folder, strict: true, sync: true });
    return await readSnapshot(folder);
  } catch (error) {
    throw new OperatorError(`${file} cannot be read as a whole backup (${(error as Error).message}).`);
  }
}

export async function restore(settings: Settings, file: string): Promise<void> {
  await withScratchFolder(settings.dataDir, async (folder) => {
    const snapshot = await unpack(file, folder);
    const { secretKey } = snapshot;
    if (settings.secretKey && settings.secretKey.toLowerCase() !== secretKey.toLowerCase()) {
      throw badSetting('SECRET_KEY', `The backup has another. Read it with: tar -xzOf ${file} secret.key`);
    }
    await withStorage({ ...settings, secretKey }, (target) =>
      loadSnapshot(snapshot, target, async () => {
        if (!settings.secretKey) await writeDurably(dataPaths(settings.dataDir).key, `${secretKey}\n`);
        await copyPhotos(await openDiskStore(join(folder, 'photos')), target.photos);
      }),
    );
  });
  console.log(`Restored ${file}.`);
}

export async function moveToPostgres(settings: Settings): Promise<void> {
  if (!settings.databaseUrl) throw badSetting('DATABASE_URL', 'It must name the empty database to move to.');
  assertEmbeddedExists(settings);

  await withStorage({ ...settings, databaseUrl: undefined, s3: undefined }, (source) =>
    withScratchFolder(settings.dataDir, async (folder) => {
      const snapshot = await writeSnapshot(source, folder);
      await withStorage(settings, (target) =>
        loadSnapshot(snapshot, target, async () => {
          if (settings.s3) await copyPhotos(source.photos, target.photos);
        }),
      );
    }),
  );
  console.log('Moved. Serve with these same settings from now on. The embedded database is left as it was.');
}
