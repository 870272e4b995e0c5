import type { Degree } from '@matchmaking/contract';
import type { Db } from '../platform/database/database';

/** The links between members, who are named by their `node`. */
export interface Graph {
  /** Each target's distance from the viewer: null beyond three steps, and for the viewer. */
  degreesFrom(viewer: number, targets: readonly number[]): (Degree | null)[];
  /** The viewer's links on a shortest path who allow being shown, strongest tie first. None at 1st degree. */
  connectorsBetween(viewer: number, target: number): number[];
}

export interface NetworkIndex {
  /** Catches up with every committed change, through the caller's handle. Rejects if it cannot. */
  current(db: Db): Promise<Graph>;
}
