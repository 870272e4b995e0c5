import type { Reach } from '../graph';
import { bitOf, setBit } from './node-set';
import type { Rings } from './rings';
import type { Shares } from './shares';
import { TIE_SHIFT } from './ties';

/** Enough for an estimate within about 1%. */
const MEMBERS_ASKED = 16_000;

function countByLinks(shares: Shares): number {
  shares.listAll();
  const { rows, rings } = shares;
  const { pool } = rings.links;
  const { starts, lengths } = rows;
  const seen = rings.near.slice();
  let count = 0;
  for (let row = 0, fetched = 0; row < rows.count; row++) {
    if (row === fetched) fetched = rows.fetch(row);
    for (let at = starts[row]!, stop = at + lengths[row]!; at < stop; at++) {
      const node = pool[at]! >> TIE_SHIFT;
      count += 1 - bitOf(seen, node);
      setBit(seen, node);
    }
  }
  return count;
}

/** Asks every `stride`th member, which is exact when that is 1. */
function countByAsking(rings: Rings, stride: number): number {
  let count = 0;
  for (let node = 0; node < rings.links.size; node += stride)
    if (!bitOf(rings.near, node) && rings.linksToNear(node)) count++;
  return stride === 1 ? count : Number((count * stride).toPrecision(3));
}

/** Past twice the ranking budget, a hub's third ring is estimated from an even sample of the members. */
export function reachWithin(shares: Shares): Reach {
  const { rings, budget } = shares;
  const stride = Math.ceil(rings.links.size / MEMBERS_ASKED);
  return {
    first: rings.secondStart - rings.firstStart,
    second: rings.widen() - rings.secondStart,
    third: rings.linksFromSecond() <= 2 * budget ? countByLinks(shares) : countByAsking(rings, stride),
  };
}
