import { api, type Gender } from '@matchmaking/contract';
import type { Person, ProfileEntries } from './person';
import type { World } from './world';

/** Arjun has saved Bhavna. */
export async function linkedPair(world: World) {
  const arjun = await world.join('Arjun', 'male');
  const bhavna = await world.join('Bhavna', 'female');
  await arjun.sync(bhavna);
  return { arjun, bhavna };
}

/** The broker Devika has saved Arjun and Bhavna, and represents Arjun. */
export async function brokeredPair(world: World) {
  const arjun = await world.join('Arjun', 'male');
  const bhavna = await world.join('Bhavna', 'female');
  const devika = await world.join('Devika');
  await devika.sync(arjun, bhavna);
  const representationId = await devika.represent(arjun);
  return { arjun, bhavna, devika, representationId };
}

type WithProfile = { profileId: string };

export function interest(
  from: WithProfile,
  to: WithProfile,
  rest: { note?: string; vouched?: boolean } = {},
) {
  return { body: { fromProfileId: from.profileId, toProfileId: to.profileId, ...rest } };
}

export function introduction(a: WithProfile, b: WithProfile, vouched = true) {
  return {
    body: { profileAId: a.profileId, profileBId: b.profileId, note: 'Bhavna and Arjun, meet.', vouched },
  };
}

/** One side's answer to an introduction. */
export function answering(id: string, { profileId }: WithProfile) {
  return { params: { id }, body: { profileId } };
}

export function at({ profileId }: WithProfile) {
  return { params: { id: profileId } };
}

export function switchFor(holder: WithProfile, broker: Person) {
  return { params: { id: holder.profileId, userId: broker.userId } };
}

export function formFor(subject: Person, gender: Gender, fields: ProfileEntries = {}) {
  const forOther = { relation: 'relative', subjectHash: subject.hash, subjectAgreed: true } as const;
  return { body: subject.profileForm(gender, { ...forOther, ...fields }) };
}

/** Publishes a profile for someone else, which becomes that subject's `profileId`. */
export async function publishFor(creator: Person, subject: Person, gender: Gender, fields?: ProfileEntries) {
  subject.profileId = (await creator.call(api.createProfile, formFor(subject, gender, fields))).id;
  return subject;
}

/** The status and code of a reply, for comparing in one line. */
export async function refusalOf(attempt: Promise<{ status: number; body?: { code: string } }>) {
  const { status, body } = await attempt;
  return `${status} ${body?.code ?? ''}`.trim();
}
