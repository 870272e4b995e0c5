import { execFileSync } from 'node:child_process';
import { packageFile } from '../../src/package-files';

/** Real processes run the built command, as an operator's do. */
export default function buildServer(): void {
  execFileSync(process.execPath, [packageFile('scripts/build.mjs'), 'server']);
}
