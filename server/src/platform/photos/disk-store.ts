import { mkdir, opendir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { writeDurably } from '../durable-file';
import type { PhotoStore } from '../services';

export async function openDiskStore(folder: string): Promise<PhotoStore> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const fileOf = (name: string): string => join(folder, encodeURIComponent(name));
  return {
    put: (name, bytes) => writeDurably(fileOf(name), bytes),
    get: (name) =>
      readFile(fileOf(name)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return undefined;
        throw error;
      }),
    remove: (name) => rm(fileOf(name), { force: true }),
    async *names() {
      for await (const { name } of await opendir(folder)) {
        if (!name.startsWith('.')) yield decodeURIComponent(name);
      }
    },
  };
}
