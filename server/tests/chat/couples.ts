import { api } from '@matchmaking/contract';
import type { MemberSocket, Person, World } from '../support';
import { answering, introduction } from '../support/scenes';

/** A man and a woman who are linked, and the chat that their accepted interest opened. */
export async function chatting(world: World, names = ['Arjun', 'Bhavna']) {
  const [him, her] = [await world.join(names[0]!, 'male'), await world.join(names[1]!, 'female')];
  await him.sync(her);
  await her.sync(him);
  return { him, her, id: await him.connectWith(her) };
}

/** The broker introduces two profiles, and both accept. Returns the conversation's id. */
export async function introduce(broker: Person, a: Person, b: Person) {
  const { id } = await broker.call(api.introduce, introduction(a, b));
  await a.call(api.acceptIntroduction, answering(id, a));
  return (await b.call(api.acceptIntroduction, answering(id, b))).conversationId!;
}

export async function brokered(world: World, known?: Person) {
  const broker = known ?? (await world.join('Devika'));
  const [him, her] = [await world.join('Arjun', 'male'), await world.join('Bhavna', 'female')];
  await him.sync(broker);
  await her.sync(broker);
  await broker.represent(him);
  return { broker, him, her, id: await introduce(broker, him, her) };
}

export async function marry(id: string, ...holders: Person[]) {
  for (const holder of holders) await holder.call(api.confirmMatch, { params: { id } });
}

export async function matched(world: World, broker?: Person) {
  const couple = await brokered(world, broker);
  await marry(couple.id, couple.him, couple.her);
  return couple;
}

/** A match that goes to a moderator, because its broker holds the groom's profile. */
export async function doubtfulMatch(world: World, broker: Person) {
  const her = await world.join('Bhavna', 'female');
  await her.sync(broker);
  await broker.call(api.updateMe, { body: { brokerMode: true } });
  const subject = { subjectHash: world.person().hash, subjectAgreed: true };
  await broker.publish('male', { ...subject, relation: 'son', displayName: 'Nikhil', role: 'broker' });
  await marry(await introduce(broker, broker, her), broker, her);
}

export async function delivered(socket: MemberSocket, id: string, body: string, clientId?: string) {
  const ack = await socket.send(id, body, clientId);
  if (!ack.ok) throw new Error(ack.error.message);
  return ack.message;
}

export async function say(person: Person, id: string, ...lines: string[]) {
  const socket = await person.openSocket();
  for (const line of lines) await delivered(socket, id, line);
  socket.close();
}

export async function transcript(person: Person, id: string) {
  return (await person.list(api.messages, { params: { id } })).map(({ body }) => body).reverse();
}
