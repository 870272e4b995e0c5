import { api } from '@matchmaking/contract';
import type { Person, World } from '../support';

/** A member without a profile, who allows being shown as a connector. */
export async function connector(world: World, name = 'Connector') {
  const person = await world.join(name);
  await person.call(api.updateMe, { body: { showAsConnector: true } });
  return person;
}

/** Each saves the next, keeping their earlier contacts. */
export async function chain(...people: Person[]) {
  for (const [at, next] of people.slice(1).entries()) {
    await people[at]!.call(api.syncContacts, { body: { hashes: [next.hash], mode: 'add' } });
  }
}

export async function namesInFeed(viewer: Person, query?: Parameters<Person['feed']>[0]) {
  return (await viewer.feed(query)).map((card) => card.firstName);
}
