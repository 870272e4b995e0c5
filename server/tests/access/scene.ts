import { api, type Gender } from '@matchmaking/contract';
import { startSession } from '../../src/auth/sessions';
import { transact } from '../../src/platform/work';
import { addGiftCard } from '../../src/rewards/catalogue';
import { smallPhoto, uniqueProfileText, uniqueWord } from '../model/words';
import { bornAgo, type Person, type World } from '../support';
import { at, interest, publishFor, switchFor } from '../support/scenes';

/** How each stands to one profile, the holder's, which is visible to the 2nd degree. */
export const MEMBERS = [
  'holder',
  'helper',
  'broker',
  // Its broker until disabled, and three steps away.
  'disabledBroker',
  // Outside the network, but the other side of its approaches and its conversation.
  'counterpart',
  // Sees it through the network, and has no part in it.
  'neighbour',
  'stranger',
  // Its helper until blocked, and still two steps away.
  'blocked',
] as const;
export const VISITORS = ['signUpToken', 'idleToken', 'noToken'] as const;
export type Role = (typeof MEMBERS)[number] | (typeof VISITORS)[number];

export async function buildScene(world: World) {
  const people: Person[] = [];
  const someone = () => {
    const person = Object.assign(world.person(uniqueWord('Person')), {
      birthDate: bornAgo(25, people.length),
    });
    people.push(person);
    return person;
  };
  const member = async (gender?: Gender, referralCode?: string) => {
    const person = await someone().signUp({ referralCode });
    if (gender) await person.publish(gender, uniqueProfileText());
    return person;
  };
  const sonOf = (parent: Person) => publishFor(parent, someone(), 'male', uniqueProfileText());

  const holder = await member('female');
  const neighbour = await member('male', (await holder.call(api.me)).referralCode);
  const [helper, broker, disabledBroker] = [await member(), await member(), await member()];
  const [counterpart, stranger, blocked] = [await member('male'), await member('male'), await member('male')];
  await holder.sync(neighbour, counterpart);
  await neighbour.sync(helper, broker, blocked);
  await helper.sync(disabledBroker);
  for (const person of [broker, disabledBroker, counterpart, stranger, blocked]) await person.sync();

  await helper.represent(holder, 'helper');
  await blocked.represent(holder, 'helper');
  await disabledBroker.represent(holder);
  const representation = await broker.represent(holder);
  const { photoIds } = await holder.call(api.addPhoto, { ...at(holder), photo: smallPhoto });

  const note = () => ({ note: uniqueWord('Note') });
  const conversation = await counterpart.connectWith(holder);
  const socket = await counterpart.openSocket();
  const ack = await socket.send(conversation, uniqueWord('Message'));
  socket.close();
  const received = await counterpart.call(
    api.sendInterest,
    interest(await sonOf(counterpart), holder, note()),
  );
  const sent = await holder.call(api.sendInterest, interest(holder, await sonOf(counterpart), note()));
  const introduced = { profileAId: holder.profileId, profileBId: (await sonOf(counterpart)).profileId };
  const introduction = await broker.call(api.introduce, {
    body: { ...introduced, ...note(), vouched: true },
  });
  const asking = { profileId: holder.profileId, targetProfileId: (await sonOf(neighbour)).profileId };
  const request = await holder.call(api.askBroker, {
    body: { ...asking, ...note(), brokerUserId: broker.userId },
  });
  const offer = await neighbour.call(api.requestRepresentation, {
    body: { phoneHash: holder.hash, role: 'helper' },
  });

  // The holder made a profile for the helper, with another birth date, and the helper has claimed it.
  const mistyped = { ...uniqueProfileText(), birthDate: bornAgo(40) };
  const { profileId: claimed } = await publishFor(holder, helper, 'female', mistyped);
  await helper.call(api.claimProfile, { params: { profileId: claimed }, body: { keepCreator: true } });

  await holder.call(api.disableBroker, switchFor(holder, disabledBroker));
  const block = await holder.call(api.block, { body: { userId: blocked.userId } });
  await holder.call(api.updatePrivacy, { ...at(holder), body: { visibleDegree: 2 } });
  await holder.sync(neighbour);

  const [signUpToken, idleToken, noToken] = [someone(), await member(), someone()];
  await signUpToken.signIn();
  const giftCard = await transact(world.services, async (work) => {
    idleToken.token = await startSession(work, { scope: 'recheck', memberId: idleToken.userId });
    return addGiftCard(work, { brand: 'Bookshop', valueInr: 50, pointsCost: 50 });
  });

  const members = { holder, helper, broker, disabledBroker, counterpart, neighbour, stranger, blocked };
  return {
    people,
    cast: { ...members, signUpToken, idleToken, noToken },
    ids: {
      profile: holder.profileId,
      photo: photoIds[0],
      /** The neighbour's profile, with which nothing is under way. */
      target: neighbour.profileId,
      received: received.id,
      sent: sent.id,
      introduction: introduction.id,
      request: request.id,
      conversation,
      message: ack.ok ? ack.message.id : '',
      representation,
      /** The neighbour's unanswered request to represent the holder. */
      offer: offer.id,
      claimed,
      broker: broker.userId,
      disabledBroker: disabledBroker.userId,
      block: block.id,
      giftCard: giftCard.id,
    },
  };
}

export type Scene = Awaited<ReturnType<typeof buildScene>>;
export type Ids = Scene['ids'];
