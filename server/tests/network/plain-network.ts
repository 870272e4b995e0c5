import { ageOn, termKey, type Gender, type MaritalStatus } from '@matchmaking/contract';
import type { Wish } from '../../src/network/graph';

export interface PlainMember {
  active: boolean;
  onlySaved: boolean;
  connector: boolean;
  saved: Set<number>;
}

export interface PlainProfile {
  slot: number;
  holder: number;
  gender: Gender;
  visibleDegree: number;
  birthDate: string;
  city: string;
  maritalStatus: MaritalStatus;
}

/** The network's rules, written as slowly and plainly as possible. */
export class PlainNetwork {
  readonly members = new Map<number, PlainMember>();
  readonly blocks = new Set<string>();
  readonly profiles = new Map<number, PlainProfile>();

  isBlocked(a: number, b: number) {
    return this.blocks.has(`${a} ${b}`) || this.blocks.has(`${b} ${a}`);
  }

  linksOf(a: number) {
    const mine = this.members.get(a);
    return [...this.members]
      .filter(([b, theirs]) => {
        if (a === b || !mine?.active || !theirs.active || this.isBlocked(a, b)) return false;
        const [iSaved, theySaved] = [mine.saved.has(b), theirs.saved.has(a)];
        return (iSaved || theySaved) && (iSaved || !mine.onlySaved) && (theySaved || !theirs.onlySaved);
      })
      .map(([b]) => b);
  }

  /** A breadth-first search, three steps deep. */
  distancesFrom(viewer: number) {
    const distances = new Map([[viewer, 0]]);
    for (const [member, distance] of distances) {
      if (distance === 3) break;
      for (const next of this.linksOf(member)) if (!distances.has(next)) distances.set(next, distance + 1);
    }
    return distances;
  }

  connectors(viewer: number, target: number) {
    const degree = this.distancesFrom(viewer).get(target) ?? 0;
    const leadsThere = (link: number) => this.distancesFrom(link).get(target) === degree - 1;
    return degree < 2
      ? []
      : this.linksOf(viewer).filter((link) => this.#weight(link) > 0 && leadsThere(link));
  }

  feed(viewer: number, wish: Wish, alsoSeenBy = viewer) {
    const [distances, otherDistances] = [this.distancesFrom(viewer), this.distancesFrom(alsoSeenBy)];
    return [...this.profiles.values()]
      .flatMap((profile) => {
        const [degree, other] = [distances.get(profile.holder), otherDistances.get(profile.holder)];
        const age = ageOn(profile.birthDate, wish.today);
        const isEligible =
          degree &&
          other &&
          Math.max(degree, other) <= profile.visibleDegree &&
          degree === (wish.degree ?? degree) &&
          ['anyone', profile.gender].includes(wish.seeking) &&
          age >= (wish.ageMin ?? 0) &&
          age <= (wish.ageMax ?? Infinity) &&
          termKey('city', wish.city ?? profile.city) === termKey('city', profile.city) &&
          (wish.maritalStatus ?? profile.maritalStatus) === profile.maritalStatus;
        if (!isEligible) return [];
        const score = this.#score(viewer, profile.holder, Math.max(degree, 2));
        return [{ degree, score, slot: profile.slot, holderNode: profile.holder }];
      })
      .sort((a, b) => a.degree - b.degree || b.score - a.score || b.slot - a.slot);
  }

  #weight(member: number) {
    return this.members.get(member)?.connector ? Math.ceil(256 / Math.sqrt(this.linksOf(member).length)) : 0;
  }

  /** Over all walks of that many steps, the product of the weights of the members passed. */
  #score(from: number, to: number, steps: number): number {
    if (steps === 1) return Number(this.linksOf(from).includes(to));
    return this.linksOf(from).reduce(
      (sum, via) => sum + this.#weight(via) * this.#score(via, to, steps - 1),
      0,
    );
  }
}
