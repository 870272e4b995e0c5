import { daysAfter, LIMITS, type Degree } from '@matchmaking/contract';
import type { MemberWork } from '../members/member';
import { notFound } from '../platform/refusal';
import { dealingsWith, hasPastTies, openDeclines, type Dealing } from './dealings';
import {
  factsByIds,
  factsBySlots,
  type PairFacts,
  type PairViewpoint,
  type ProfileFacts,
  type Versioned,
} from './facts';

/** `veiled` shows an age and a city, and nothing else. */
type Sight = 'none' | 'veiled' | 'full';

/** A profile as the signed-in member stands with it. Show nothing of it unless `sight` allows. */
export interface Sighting extends ProfileFacts, PairFacts {
  sight: Sight;
  /** The signed-in member's own distance from its holder. */
  degree: Degree | null;
  /** The viewer holds or represents it. */
  isMine: boolean;
  /** Its visibility admits the viewer, and no block stands in the way. */
  admitsViewer: boolean;
  /** The same for the acting profile's holder; true when the viewer acts for none. */
  admitsActing: boolean;
  /** It declined an interest of the acting profile, whose holder was told. No other decline ever is. */
  declinedOpenly: boolean;
}

function viewpointOf({ member, now }: MemberWork, acting: ProfileFacts | undefined): PairViewpoint {
  return {
    viewerId: member.id,
    viewerKey: member.numberKey,
    actingId: acting?.id ?? null,
    // Anyone can make a profile for a member's number, and must not read that member's blocks and declines
    // through it. It reaches nobody until they claim it, which is when those are applied.
    actingSubjectKey: acting && !acting.awaitsSubject ? acting.subjectKey : null,
    actingHolderKey: acting?.holderKey ?? null,
    now,
  };
}

function admits(profile: ProfileFacts & PairFacts, degree: Degree | null | undefined): boolean {
  const listed = profile.state === 'published' && !profile.awaitsSubject && profile.holderActive;
  return (
    listed && !profile.blocksViewer && !profile.blocksActing && !!degree && degree <= profile.visibleDegree
  );
}

/** Undefined when only an approach between the two could show it. */
function sightWithoutDealings(work: MemberWork, profile: Omit<Sighting, 'sight'>): Sight | undefined {
  const { member } = work;
  if (profile.holderId === member.id) return 'full';
  if (!profile.holderActive || profile.blocksViewer) return 'none';
  if (profile.delegateRole) return 'full';
  if (profile.blocksActing) return 'none';
  // A digit can be mistyped: the number's owner previews it only when the birth date is theirs too.
  if (profile.subjectKey === member.numberKey && profile.birthDate === member.birthDate) return 'full';
  return profile.admitsViewer && profile.admitsActing && !profile.markedMeFamily ? 'full' : undefined;
}

/** An introduction must not show someone to a person whom they chose to hide from, until they accept it. */
function sightThrough(dealing: Dealing, profile: Sighting): Sight {
  if (!dealing.isOpenIntroduction || dealing.hasAccepted || dealing.viewerCarries) return 'full';
  return dealing.isSideA && profile.visibleDegree === LIMITS.maxDegree ? 'full' : 'veiled';
}

/** Drops the facts that could only tell a member about a number that they typed themselves. */
function forgetUnproven(
  work: MemberWork,
  acting: ProfileFacts | undefined,
  profile: ProfileFacts & PairFacts,
): void {
  const sameHolder = profile.holderId === acting?.holderId;
  if (profile.holderId === work.member.id) profile.blocksViewer = false;
  if (sameHolder) profile.blocksActing = false;
  if (sameHolder || profile.awaitsSubject) profile.declinedMe = profile.iDeclined = false;
}

async function openDecliners(
  work: MemberWork,
  acting: ProfileFacts | undefined,
  profiles: (ProfileFacts & PairFacts)[],
): Promise<string[]> {
  const ids = profiles.filter(({ declinedMe }) => declinedMe).map(({ id }) => id);
  if (!acting || ids.length === 0) return [];
  const { holderId, subjectKey } = acting;
  const since = daysAfter(work.now, -LIMITS.declineRestDays);
  return (await openDeclines(work.db, { holderId, subjectKey, ids, since })).map(({ id }) => id);
}

async function judge(
  work: MemberWork,
  acting: ProfileFacts | undefined,
  profiles: (ProfileFacts & PairFacts & Versioned)[],
  knownDegrees?: (Degree | null)[],
): Promise<{ sightings: Sighting[]; undecided: Sighting[] }> {
  for (const profile of profiles) forgetUnproven(work, acting, profile);
  const decliners = await openDecliners(work, acting, profiles);
  const graph = await work.network(profiles[0]?.networkVersion);
  const nodes = profiles.map((profile) => profile.holderNode);
  const degrees = knownDegrees ?? graph.degreesFrom(work.member.node, nodes);
  const forAnother = acting && acting.holderId !== work.member.id;
  const holderDegrees = forAnother ? graph.degreesFrom(acting.holderNode, nodes) : degrees;

  const undecided: Sighting[] = [];
  const sightings = profiles.map((profile, place) => {
    const sighting = Object.assign(profile, {
      sight: 'none' as Sight,
      degree: degrees[place] ?? null,
      isMine: profile.holderId === work.member.id || profile.delegateRole !== null,
      admitsViewer: admits(profile, degrees[place]),
      admitsActing: !acting || admits(profile, holderDegrees[place]),
      declinedOpenly: decliners.includes(profile.id),
    });
    const sight = sightWithoutDealings(work, sighting);
    if (sight) sighting.sight = sight;
    else undecided.push(sighting);
    return sighting;
  });
  return { sightings, undecided };
}

/** The one policy on who may see a profile, its photos included. Removed and unknown ids are left out. */
export async function examine(
  work: MemberWork,
  ids: readonly string[],
  acting?: ProfileFacts,
): Promise<Map<string, Sighting>> {
  if (ids.length === 0) return new Map();
  const profiles = await factsByIds(work.db, { ...viewpointOf(work, acting), ids });
  const { sightings, undecided } = await judge(work, acting, profiles);
  const byId = new Map(sightings.map((sighting) => [sighting.id, sighting]));
  if (undecided.length === 0) return byId;

  const viewer = { viewerId: work.member.id, now: work.now };
  for (const dealing of await dealingsWith(work.db, { ...viewer, ids: undecided.map(({ id }) => id) })) {
    const sighting = byId.get(dealing.profileId);
    if (sighting && sighting.sight !== 'full') sighting.sight = sightThrough(dealing, sighting);
  }
  return byId;
}

/**
 * The same policy for cards that the index proposes, by slot. Approaches under way show no one in a
 * feed, so they are not consulted. `degreeOf` gives the viewer's distance from a holder's node.
 */
export async function examineSlots(
  work: MemberWork,
  slots: readonly number[],
  acting: ProfileFacts,
  degreeOf: (holderNode: number) => Degree | null,
): Promise<Map<number, Sighting>> {
  const profiles = await factsBySlots(work.db, { ...viewpointOf(work, acting), slots });
  const degrees = profiles.map((profile) => degreeOf(profile.holderNode));
  const { sightings } = await judge(work, acting, profiles, degrees);
  return new Map(sightings.map((sighting) => [sighting.slot, sighting]));
}

/** Whether a profile belongs in the acting profile's feed, filters and `seeking` apart. */
export function belongsInFeed(work: MemberWork, profile: Sighting): boolean {
  const hiddenByMark = profile.markedMeFamily || (profile.myMark !== null && profile.myMark !== 'shortlist');
  const isViewer = profile.subjectKey === work.member.numberKey;
  return profile.admitsViewer && profile.admitsActing && !hiddenByMark && !isViewer;
}

/** A profile that the member may see in full; anything else is not found. */
export async function see(work: MemberWork, id: string, acting?: ProfileFacts): Promise<Sighting> {
  const sighting = (await examine(work, [id], acting)).get(id);
  if (sighting?.sight !== 'full') throw notFound();
  return sighting;
}

/** Admits a profile that the member sees or has dealt with, a removed one too. Returns its name if they see it. */
export async function recall(work: MemberWork, id: string): Promise<{ name: string | null }> {
  const sighting = (await examine(work, [id])).get(id);
  if (sighting?.sight === 'full') return { name: sighting.displayName };
  if (sighting?.sight !== 'veiled' && !(await hasPastTies(work, id))) throw notFound();
  return { name: null };
}
