import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { api } from '@matchmaking/contract';
import { expect, test } from 'vitest';
import { eventually } from '../support/eventually';
import { Person } from '../support/person';
import { programs } from '../support/programs';
import { neighbours } from './couple';
import { embeddedSettings, ownPostgres, serve } from './rig';
import { Traffic } from './traffic';

test('SIGTERM finishes the request in hand, sends sockets elsewhere, and exits cleanly', async () => {
  const server = await serve(embeddedSettings());
  const asha = await Person.join(server, 'Asha');
  const { socket } = await asha.openSocket();
  const dropped = new Promise((resolve) => socket.on('disconnect', resolve));
  const headers = { authorization: `Bearer ${asha.token}`, expect: '100-continue' };
  const slow = request(`${server.url}/me`, { method: 'PATCH', headers });
  await once(slow, 'continue');

  const stopped = server.stop('SIGTERM');
  expect(await dropped).toBe('transport close');
  await eventually(
    () =>
      asha.attempt(api.health).then(
        () => false,
        () => true,
      ),
    'the port to close',
  );
  const [response] = await once(slow.end('{"name": "Asha Rao"}'), 'response');
  expect(await json(response)).toMatchObject({ name: 'Asha Rao' });
  expect(await stopped).toBe(0);

  await server.start();
  expect(await asha.call(api.me)).toMatchObject({ name: 'Asha Rao' });
});

test.runIf(programs.initdb)('while PostgreSQL restarts the server says so, and then carries on', async () => {
  const { postgres, settings } = await ownPostgres();
  const server = await serve({ ...settings, DATABASE_CONNECTIONS: '4' });
  const { asha, bala } = await neighbours(server);
  const traffic = new Traffic(server);
  const moreWrites = () => {
    const target = traffic.acknowledged + 40;
    return eventually(() => traffic.acknowledged >= target, 'writes', 60_000);
  };

  // More restarts than the pool has connections, so that losing one each time would show.
  for (const mode of ['fast', 'immediate', 'fast', 'immediate', 'fast'] as const) {
    await moreWrites();
    await postgres.stop(mode);
    const feed = await asha.attempt(api.feed, { params: { id: asha.profileId } });
    expect([feed.status, feed.body.message]).toEqual([503, expect.stringContaining('database')]);
    expect((await asha.attempt(api.health)).status).toBe(503);
    await postgres.start();
  }
  await moreWrites();
  await traffic.stop();

  const expected = /"unavailable"|^unavailable$|"retry":true|disconnected|operation has timed out/;
  expect(traffic.failures.filter((failure) => !expected.test(failure))).toEqual([]);
  await traffic.check(server);
  expect(await asha.feed()).toHaveLength(1);
  await bala.call(api.block, { body: { userId: asha.userId } });
  expect(await asha.feed()).toEqual([]);
  expect(await server.stop()).toBe(0);
});
