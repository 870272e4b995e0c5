import { expect, test } from 'vitest';
import { createLog } from '../../src/platform/log';
import { readSettings } from '../../src/platform/settings';
import { openStorage } from '../../src/platform/storage';
import { brokenInvariants } from '../model/invariants/stored';
import { eventually } from '../support/eventually';
import { programs } from '../support/programs';
import { embeddedSettings, ownPostgres, serve } from './rig';
import { Traffic } from './traffic';

const ROUNDS = Number(process.env.ROUNDS ?? 3);
const timeout = ROUNDS * 120_000;

async function crashRepeatedly(settings, alsoCrash?: (round: number) => Promise<unknown>) {
  const server = await serve(settings);
  const rounds: Traffic[] = [];
  for (let round = 0; round < ROUNDS; round++) {
    const traffic = new Traffic(server);
    rounds.push(traffic);
    // Each round is cut at another point of the stories.
    const cutAt = 60 + ((round * 53) % 140);
    await eventually(() => traffic.failures.length > 0 || traffic.acknowledged >= cutAt, 'load', 90_000);
    expect(traffic.failures, server.output).toEqual([]);

    await Promise.all([server.stop('SIGKILL'), alsoCrash?.(round), traffic.stop()]);
    await traffic.check(await server.start());
  }
  for (const traffic of rounds) await traffic.check(server);
  await server.stop('SIGKILL');
  const { database } = await openStorage(readSettings(settings), createLog('error'));
  expect(await brokenInvariants(database.db).finally(() => database.close())).toEqual([]);
  const writes = rounds.reduce((sum, traffic) => sum + traffic.acknowledged, 0);
  console.log(`${ROUNDS} rounds, ${writes} acknowledged writes, none lost`);
}

test('kill -9 under load loses no acknowledged write on the embedded database', { timeout }, async () => {
  await crashRepeatedly(embeddedSettings());
});

test.runIf(programs.initdb)(
  'kill -9 under load loses no acknowledged write on PostgreSQL',
  { timeout },
  async () => {
    const { postgres, settings } = await ownPostgres();
    await crashRepeatedly(settings, async (round) => {
      if (round % 2 === 0) return;
      await postgres.stop('immediate');
      await postgres.start();
    });
  },
);
