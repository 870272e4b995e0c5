import { api, SOCKET_SIGNED_OUT } from '@matchmaking/contract';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { sessions } from '../../src/auth/tables';
import { MemberSocket, useWorld } from '../support';

const world = useWorld();

test("only a member's token opens a socket", async () => {
  const { token: signUpToken } = await world.person().signIn();
  for (const token of [undefined, 'made-up', { length: 1 }, signUpToken]) {
    await expect(MemberSocket.open(world.url, token)).rejects.toThrow(SOCKET_SIGNED_OUT);
  }
});

test("signing out closes that device's socket and leaves the other's", async () => {
  const phone = await world.join('Asha');
  const laptop = phone.at(world);
  await laptop.signIn();
  const [onPhone, onLaptop] = [await phone.openSocket(), await laptop.openSocket()];
  await phone.call(api.signOut);
  await onPhone.closed();
  world.services.realtime.emit([phone.userId], 'changed', { topics: ['me'] });
  expect(await onLaptop.waitFor('changed')).toEqual({ topics: ['me'] });
});

test('an event for nobody reaches nobody', async () => {
  const asha = await world.join('Asha');
  const socket = await asha.openSocket();
  world.services.realtime.emit([], 'changed', { topics: ['feed'] });
  world.services.realtime.emit([asha.userId], 'changed', { topics: ['me'] });
  expect(await socket.waitFor('changed')).toEqual({ topics: ['me'] });
});

test('a token that is revoked while it is being looked up does not stay connected', async () => {
  const asha = await world.join('Asha');
  const { services } = world;
  // The lookup reads the clock just before its query, which still finds the token.
  services.clock = () => {
    services.clock = world.clock.now;
    services.realtime.disconnect(asha.userId);
    return world.clock.now();
  };
  const opened = await asha.openSocket();
  await opened.closed();
  expect(opened.socket.active).toBe(false);
});

test('a token that ended unannounced can send nothing more', async () => {
  const [asha, bala] = [await world.join('Asha', 'female'), await world.join('Bala', 'male')];
  await asha.sync(bala);
  const id = await asha.connectWith(bala);
  const socket = await asha.openSocket();
  await world.services.database.db.delete(sessions).where(eq(sessions.memberId, asha.userId));
  await expect(socket.send(id, 'Hello')).rejects.toThrow('disconnected');
  expect(await bala.list(api.messages, { params: { id } })).toEqual([]);
});

test('an oversized packet ends the connection', async () => {
  const socket = await (await world.join('Asha')).openSocket();
  await expect(socket.send('any', 'a'.repeat(100_000))).rejects.toThrow('disconnected');
});
