import { fileURLToPath } from 'node:url';

/** A file that ships in the package. This module and the bundle made from it both sit two folders deep. */
export function packageFile(path: string): string {
  return fileURLToPath(new URL(`../../${path}`, import.meta.url));
}
