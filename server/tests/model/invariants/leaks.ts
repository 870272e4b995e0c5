import type { Person } from '../../support';
import type { Facts, Member } from '../facts';
import { areLinked } from '../oracle/network';
import { delegateRoleOf, holdsOrHelps } from '../oracle/roles';
import { sightOf } from '../oracle/sight';

/** Every name, note and message in these tests is a word of its own, so finding the word finds a leak. */
type Withheld = [what: string, text: string | null];

function numbersWithheld(facts: Facts, reader: Member | undefined, people: Person[]): Withheld[] {
  const others = people.filter(({ userId }) => userId !== reader?.id);
  const keys = [
    ...facts.members.map(({ numberKey }) => numberKey),
    ...facts.profiles.map((row) => row.subjectKey),
  ];
  return [
    ...others.map(({ phone }): Withheld => ['a number', phone.slice(-10)]),
    ...others.map(({ hash }): Withheld => ['a hashed number', hash]),
    ...keys.map((key): Withheld => ['a number key', key]),
  ];
}

function birthDatesWithheld(facts: Facts, reader: Member | undefined): Withheld[] {
  const known = [reader, ...facts.profiles.filter(({ holder }) => holder === reader)].map(
    (row) => row?.birthDate,
  );
  return [...facts.members, ...facts.profiles]
    .filter(({ birthDate }) => !known.includes(birthDate))
    .map(({ birthDate }) => ['a birth date', birthDate]);
}

function profilesWithheld(facts: Facts, reader: Member | undefined): Withheld[] {
  return facts.profiles.flatMap((profile) => {
    const sight = reader ? sightOf(facts, reader, profile) : 'none';
    if (sight === 'full' || profile.holder === reader) return [];
    // While its holder is suspended, a delegate's list of representations still names it.
    const name = reader && delegateRoleOf(facts, reader, profile) ? null : profile.displayName;
    const shown = [name, profile.occupation, ...profile.photoIds];
    const texts = sight === 'none' ? [...shown, profile.city] : shown;
    return texts.map((text): Withheld => [`part of ${profile.displayName}, whose sight is ${sight}`, text]);
  });
}

function wordsWithheld(facts: Facts, reader: Member | undefined): Withheld[] {
  const messages = facts.messages.filter(({ conversationId }) => {
    const { memberA, memberB } = facts.conversation(conversationId);
    return memberA !== reader?.id && memberB !== reader?.id;
  });
  const requests = facts.requests.filter(
    ({ brokerId, profileId }) =>
      !reader || (brokerId !== reader.id && !holdsOrHelps(facts, reader, facts.profile(profileId))),
  );
  const approaches = facts.approaches.filter(({ carrierId, kind, a, b }) => {
    if (!reader || carrierId === reader.id) return !reader;
    const isVeiled =
      kind === 'introduction' && [a, b].some((side) => sightOf(facts, reader, side) !== 'full');
    return isVeiled || ![a, b].some((side) => holdsOrHelps(facts, reader, side));
  });
  return [
    ...messages.map(({ body }): Withheld => ["a message of someone else's conversation", body]),
    ...requests.map(({ note }): Withheld => ['a note to a broker', note]),
    ...approaches.map(({ note }): Withheld => ['the note of an approach', note]),
  ];
}

function hiddenConnectorsIn(facts: Facts, reader: Member | undefined, text: string) {
  const named = [...text.matchAll(/"connectors":(\[.*?\])/g)].flatMap(([, list]) => JSON.parse(list));
  return named
    .map(({ userId }) => facts.member(userId))
    .filter((connector) => !reader || !connector.showAsConnector || !areLinked(facts, reader, connector))
    .map(({ name }) => `a hidden connector: ${name}`);
}

/** Returns a function that lists what a text shows but must be kept from this reader. */
export function leakFinder(facts: Facts, reader: Member | undefined, people: Person[]) {
  // The blocked list keeps the name that the member saw when they blocked.
  const remembered = facts.blocks
    .filter((row) => row.blockerKey === reader?.numberKey)
    .map(({ name }) => name);
  const withheld = [
    ...numbersWithheld(facts, reader, people),
    ...birthDatesWithheld(facts, reader),
    ...profilesWithheld(facts, reader),
    ...wordsWithheld(facts, reader),
  ];
  return (text: string) => [
    ...withheld
      .filter(([, secret]) => secret && text.includes(secret))
      .filter(([, secret]) => !(remembered.includes(secret) && text.includes(`"name":"${secret}"`)))
      .map(([what, secret]) => `${what}: ${secret}`),
    ...hiddenConnectorsIn(facts, reader, text),
  ];
}
