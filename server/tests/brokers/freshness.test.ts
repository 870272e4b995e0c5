import { api } from '@matchmaking/contract';
import { expect, it } from 'vitest';
import { useWorld } from '../support';
import { at, brokeredPair } from '../support/scenes';

const world = useWorld();

it('a broker’s dashboard is told when a client pauses', async () => {
  const { arjun, devika } = await brokeredPair(world);
  const socket = await devika.openSocket();
  await arjun.call(api.updateProfile, { ...at(arjun), body: { state: 'paused' } });
  expect((await socket.waitFor('changed')).topics).toContain(api.brokerClients.topic);
  socket.close();
});

it('a broker’s dashboard is told when their points change', async () => {
  const devika = await world.join('Devika');
  const invitee = await world.person().signUp({ referralCode: (await devika.call(api.me)).referralCode });
  const socket = await devika.openSocket();
  await invitee.publish('female');
  expect((await socket.waitFor('changed')).topics).toContain(api.brokerSummary.topic);
  socket.close();
});
