import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { chown, mkdtemp, realpath, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { queryOnce } from './databases';
import { eventually } from './eventually';
import { endProcess, freePorts, programs } from './programs';

const NOBODY = 65_534;
// PostgreSQL refuses to run as root.
const owner = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;

/** A PostgreSQL of the test's own on loopback, which it may stop and start. */
export class LocalPostgres {
  readonly url: string;
  #child?: ChildProcess;

  private constructor(
    private readonly folder: string,
    private readonly port: number,
  ) {
    this.url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  }

  static async create() {
    const folder = await mkdtemp(join(tmpdir(), 'matchmaking-postgres-'));
    if (owner) await chown(folder, owner.uid, owner.gid);
    const options = ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync'];
    await promisify(execFile)(programs.initdb!, options, { ...owner, cwd: folder });
    const [port] = await freePorts(1);
    return new LocalPostgres(folder, port!).start();
  }

  async start() {
    const postgres = join(dirname(await realpath(programs.initdb!)), 'postgres');
    const options = ['-D', this.folder, '-h', '127.0.0.1', '-p', String(this.port), '-k', '', '-N', '300'];
    this.#child = spawn(postgres, options, { ...owner, cwd: this.folder, stdio: 'ignore' });
    await eventually(() => queryOnce(this.url, 'select 1').catch(() => undefined), 'PostgreSQL', 60_000);
    return this;
  }

  /** `fast` is an ordinary restart; `immediate` is a crash, with recovery at the next start. */
  async stop(mode: 'fast' | 'immediate' = 'fast') {
    await endProcess(this.#child, mode === 'fast' ? 'SIGINT' : 'SIGQUIT');
  }

  async dispose() {
    await this.stop('immediate');
    await rm(this.folder, { recursive: true, force: true });
  }
}
