// The oracle is the product's rules in their plainest form. It shares no code with the server's policy.
import type { Facts, Member } from '../facts';

export function areBlocked(facts: Facts, numbers: string[], others: string[]) {
  return numbers.some((one) =>
    others.some((other) => facts.blockedPairs.has(one + other) || facts.blockedPairs.has(other + one)),
  );
}

export function areLinked(facts: Facts, one: Member, other: Member) {
  const oneSaved = one.saved.has(other.numberKey);
  const otherSaved = other.saved.has(one.numberKey);
  return (
    one !== other &&
    one.isActive &&
    other.isActive &&
    (oneSaved || otherSaved) &&
    (oneSaved || !one.onlySavedContacts) &&
    (otherSaved || !other.onlySavedContacts) &&
    !areBlocked(facts, [one.numberKey], [other.numberKey])
  );
}

const searches = new WeakMap<Member, Map<Member, number>>();

function search(facts: Facts, start: Member) {
  const found = new Map([[start, 0]]);
  for (const [member, steps] of found) {
    if (steps === 3) break;
    for (const next of facts.members) {
      if (!found.has(next) && areLinked(facts, member, next)) found.set(next, steps + 1);
    }
  }
  searches.set(start, found);
  return found;
}

/** 1 to 3; null for oneself and for anyone further away. */
export function degreeOf(facts: Facts, from: Member, to: Member) {
  return (searches.get(from) ?? search(facts, from)).get(to) || null;
}

export function isWithin(facts: Facts, from: Member, to: Member, limit: number) {
  return (degreeOf(facts, from, to) ?? Infinity) <= limit;
}

/** The viewer's own links on a shortest path who allow being shown. */
export function connectorsOf(facts: Facts, viewer: Member, to: Member) {
  const degree = degreeOf(facts, viewer, to) ?? 0;
  return facts.members.filter(
    (link) =>
      link.showAsConnector && areLinked(facts, viewer, link) && degreeOf(facts, link, to) === degree - 1,
  );
}

/** The account that has this number now. */
export function ownerOf(facts: Facts, numberKey: string | null) {
  return facts.members.find((member) => member.numberKey === numberKey && member.status !== 'deleted');
}

/** Comparing as text makes someone born on 29 February a year older on 1 March. */
export function yearsOld(birthDate: string, today: string) {
  const hasHadBirthday = today.slice(5) >= birthDate.slice(5);
  return parseInt(today) - parseInt(birthDate) - (hasHadBirthday ? 0 : 1);
}
