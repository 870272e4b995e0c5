import { degree, type FeedQuery, type Page, type PageQuery } from '@matchmaking/contract';
import { z } from 'zod';
import type { Acting } from '../access/acting';
import { examineSlots, type Sighting } from '../access/sight';
import type { MemberWork } from '../members/member';
import type { Proposal, Wish } from '../network/graph';
import { mapPage, pageFrom, readCursor } from '../platform/paging';
import { invalid } from '../platform/refusal';
import { whileQuerying } from '../platform/work';
import { slotsHiddenFrom } from './marks';

const rank = z.object({ degree, score: z.int(), slot: z.int() });
/** Proposals are cheap and a second traversal is not, so a few more are asked for than a page needs. */
const SPARE_PROPOSALS = 8;
const LARGEST_BATCH = 1_000;

export function wishOf(work: MemberWork, acting: Acting, query: FeedQuery): Wish {
  const { ageMin, ageMax } = query;
  if (ageMin !== undefined && ageMax !== undefined && ageMin > ageMax) {
    throw invalid('ageMin', `The lowest age (${ageMin}) is above the highest (${ageMax}).`);
  }
  return { ...query, seeking: acting.seeking, today: work.today };
}

export interface Discovered extends Sighting {
  connectorCount: number;
}

interface Discovery {
  acting: Acting;
  wish: Wish;
  query: PageQuery;
  /** A second member whom each profile's visibility must admit. */
  alsoSeenBy?: number;
  /** The access policy's verdict. */
  belongs(profile: Sighting): boolean;
}

/** A page of the member's network: the index proposes, and proposes more for those that the policy drops. */
export async function discover(
  work: MemberWork,
  { acting, wish, query, alsoSeenBy, belongs }: Discovery,
): Promise<Page<Discovered>> {
  let after = readCursor(work, query, rank);
  const graph = await work.network(acting.networkVersion);

  const found = new Map<number, { proposal: Proposal; profile: Discovered }>();
  let waiting: Proposal[] = [];
  let except: Set<number> | undefined;
  let isLastBatch = false;
  for (let round = 0; found.size <= query.limit; round++) {
    const portion = Math.min((query.limit + 1 - found.size) * 2 ** round, LARGEST_BATCH);
    if (waiting.length === 0) {
      if (isLastBatch) break;
      if (round > 0) except ??= await slotsHiddenFrom(work, acting.id);
      const count = portion + SPARE_PROPOSALS;
      waiting = graph.propose({ viewer: work.member.node, wish, alsoSeenBy, except, after, count });
      isLastBatch = waiting.length < count;
      after = waiting.at(-1);
      if (!after) break;
    }

    const proposals = waiting.splice(0, portion);
    const degrees = new Map(proposals.map((proposal) => [proposal.holderNode, proposal.degree]));
    const slots = proposals.map(({ slot }) => slot);
    const [profiles, connectorCounts] = await Promise.all([
      examineSlots(work, slots, acting, (node) => degrees.get(node) ?? null),
      whileQuerying(() =>
        proposals.map(({ holderNode }) => graph.connectorsBetween(work.member.node, holderNode).length),
      ),
    ]);
    for (const [place, proposal] of proposals.entries()) {
      const profile = profiles.get(proposal.slot);
      if (!profile || !belongs(profile)) continue;
      found.set(proposal.slot, {
        proposal,
        profile: Object.assign(profile, { connectorCount: connectorCounts[place] ?? 0 }),
      });
    }
  }
  const page = pageFrom(work, query, [...found.values()], ({ proposal }) => rank.parse(proposal));
  return mapPage(page, ({ profile }) => profile);
}
