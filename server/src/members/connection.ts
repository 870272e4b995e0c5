import type { Connection, Degree } from '@matchmaking/contract';
import { inArray } from 'drizzle-orm';
import type { MemberWork } from './member';
import { members } from './tables';

const NAMED_CONNECTORS = 5;

/** How the signed-in member reaches the member at `node`, through connectors who allow being shown. */
export async function connectionTo(
  work: MemberWork,
  node: number,
  degree: Degree | null,
): Promise<Connection> {
  const nodes = degree ? (await work.network()).connectorsBetween(work.member.node, node) : [];
  if (nodes.length === 0) return { degree, connectorCount: 0, connectors: [] };
  const strongest = nodes.slice(0, NAMED_CONNECTORS);
  const named = await work.db
    .select({ userId: members.id, name: members.name, node: members.node })
    .from(members)
    .where(inArray(members.node, strongest));
  named.sort((one, other) => strongest.indexOf(one.node) - strongest.indexOf(other.node));
  return {
    degree,
    connectorCount: nodes.length,
    connectors: named.map(({ userId, name }) => ({ userId, name })),
  };
}
