import { randomUUID } from 'node:crypto';
import { api, SOCKET_SIGNED_OUT } from '@matchmaking/contract';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { useWorld, type MemberSocket } from '../support';
import { buildScene, MEMBERS, VISITORS, type Role, type Scene } from './scene';

const OUTSIDERS = MEMBERS.filter((role) => role !== 'holder' && role !== 'counterpart');
const world = useWorld();
const sockets = {} as Record<Role, MemberSocket>;
let scene: Scene;

beforeAll(async () => {
  scene = await buildScene(world);
  for (const role of MEMBERS) sockets[role] = await scene.cast[role].openSocket();
});
afterAll(() => Object.values(sockets).forEach((socket) => socket.close()));

/** A socket's events are handled and delivered in order, so an answer shows that all before it are done. */
const settle = (role: Role) => sockets[role].send(randomUUID(), 'Is anyone there?');
const history = () => scene.cast.holder.list(api.messages, { params: { id: scene.ids.conversation } });

it.each(VISITORS)('turns away a socket with %s', async (role) => {
  await expect(scene.cast[role].openSocket()).rejects.toThrow(SOCKET_SIGNED_OUT);
});

it.each(OUTSIDERS)('answers a message from the %s as if the conversation did not exist', async (role) => {
  const before = await history();
  const ack = await sockets[role].send(scene.ids.conversation, 'Hello');
  expect(ack).toMatchObject({ ok: false, error: { code: 'not_found' } });
  expect(ack).toEqual(await settle(role));
  expect(await history()).toEqual(before);
});

it.each(OUTSIDERS)('ignores a read receipt from the %s', async (role) => {
  sockets[role].socket.emit('message:read', {
    conversationId: scene.ids.conversation,
    messageId: scene.ids.message,
  });
  await settle(role);
  expect((await history()).map(({ readAt }) => readAt)).toEqual([null]);
});

it('tells the two holders of messages, receipts and closing, and nobody else', async () => {
  const { conversation: conversationId, message: messageId } = scene.ids;
  sockets.holder.socket.emit('message:read', { conversationId, messageId });
  await sockets.counterpart.waitFor('message:read');
  for (const role of ['holder', 'counterpart'] as const) {
    expect(await sockets[role].send(conversationId, `From the ${role}`)).toMatchObject({ ok: true });
  }
  await scene.cast.holder.call(api.block, { body: { userId: scene.cast.counterpart.userId } });

  for (const role of ['holder', 'counterpart'] as const) {
    await sockets[role].waitFor('conversation:closed');
    expect(sockets[role].all('message:new').map(({ body }) => body)).toEqual([
      'From the holder',
      'From the counterpart',
    ]);
  }
  for (const role of OUTSIDERS) {
    await settle(role);
    expect(
      sockets[role].heard.filter(({ event }) => event !== 'changed'),
      role,
    ).toEqual([]);
  }
  for (const role of ['disabledBroker', 'neighbour', 'stranger', 'blocked'] as const) {
    expect(sockets[role].heard, `the ${role} is not even told that something changed`).toEqual([]);
  }
});
