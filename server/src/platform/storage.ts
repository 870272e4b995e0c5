import type { FastifyBaseLogger } from 'fastify';
import { dataPaths, keyOfDataFolder, lockDataFolder } from './data-folder';
import type { Database } from './database/database';
import { openEmbedded } from './database/embedded';
import { openPostgres } from './database/postgres';
import { openDiskStore } from './photos/disk-store';
import { openS3Store } from './photos/s3-store';
import type { PhotoStore } from './services';
import type { Settings } from './settings';

/** Everything that outlives the process. The database is not migrated yet. */
export interface Storage {
  database: Database;
  photos: PhotoStore;
  secretKey: string;
}

async function openDatabase(settings: Settings, log: FastifyBaseLogger): Promise<Omit<Storage, 'photos'>> {
  const { databaseUrl, dataDir } = settings;
  if (databaseUrl && settings.secretKey) {
    const database = await openPostgres(databaseUrl, settings.databaseConnections, log);
    return { database, secretKey: settings.secretKey };
  }
  const unlock = lockDataFolder(dataDir);
  try {
    const secretKey = settings.secretKey ?? (await keyOfDataFolder(dataDir));
    const database = await openEmbedded(dataPaths(dataDir).database);
    return { database: { ...database, close: () => database.close().finally(unlock) }, secretKey };
  } catch (error) {
    unlock();
    throw error;
  }
}

export async function openStorage(settings: Settings, log: FastifyBaseLogger): Promise<Storage> {
  const opened = await openDatabase(settings, log);
  try {
    const photos = await (settings.s3
      ? openS3Store(settings.s3)
      : openDiskStore(dataPaths(settings.dataDir).photos));
    return { ...opened, photos };
  } catch (error) {
    await opened.database.close();
    throw error;
  }
}
