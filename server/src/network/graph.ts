import type { Degree, FeedFilters, Seeking } from '@matchmaking/contract';
import type { Db } from '../platform/database/database';

/** A place in a feed: nearer degrees come first, then higher scores, then higher slots. */
export interface Rank {
  degree: Degree;
  score: number;
  slot: number;
}

/** A profile that may belong in a feed. Only the access policy can say that it does. */
export interface Proposal extends Rank {
  holderNode: number;
}

export interface Wish extends FeedFilters {
  seeking: Seeking;
  /** The date on which ages are counted. */
  today: string;
}

export interface ProposalQuery {
  viewer: number;
  wish: Wish;
  /** A second member whom each profile's visibility must admit. */
  alsoSeenBy?: number;
  /** Slots to leave out. */
  except?: ReadonlySet<number>;
  after?: Rank;
  count: number;
}

/** How many members stand at exactly each degree. For a hub in a large network, `third` is an estimate. */
export interface Reach {
  first: number;
  second: number;
  third: number;
}

/** The links between members, who are named by their `node`. */
export interface Graph {
  /** Each target's distance from the viewer: null beyond three steps, and for the viewer. */
  degreesFrom(viewer: number, targets: readonly number[]): (Degree | null)[];
  /** The viewer's links on a shortest path who allow being shown, strongest tie first. None at 1st degree. */
  connectorsBetween(viewer: number, target: number): number[];
  linksOf(viewer: number): number[];
  reachOf(viewer: number): Reach;
  /** The next profiles in feed order. Fewer than `count` means that there are no more. */
  propose(query: ProposalQuery): Proposal[];
}

export interface NetworkIndex {
  /**
   * Catches up with every committed change, through the caller's handle. Rejects if it cannot.
   * A caller who has just read `NETWORK_VERSION` passes it, which usually spares a query.
   */
  current(db: Db, versionSeen?: number): Promise<Graph>;
  /** A search is coming: starts on it while the caller waits for the database. */
  expect(viewer: number, filters: FeedFilters): void;
}
