import type { Connection, Degree, Person } from '@matchmaking/contract';
import { sql } from 'drizzle-orm';
import { anyOf, statement } from '../platform/database/statement';
import type { MemberWork } from './member';

const NAMED_CONNECTORS = 5;

const namesInOrder = statement<{ nodes: number[] }, Person>(
  'names_of_nodes',
  ({ nodes }) => sql`
    select id as "userId", name from members
    where node = ${anyOf(nodes, 'int')} order by array_position(${nodes}::int[], node)`,
);

/** How the signed-in member reaches the member at `node`, through connectors who allow being shown. */
export async function connectionTo(
  work: MemberWork,
  node: number,
  degree: Degree | null,
): Promise<Connection> {
  const nodes = degree ? (await work.network()).connectorsBetween(work.member.node, node) : [];
  if (nodes.length === 0) return { degree, connectorCount: 0, connectors: [] };
  const connectors = await namesInOrder(work.db, { nodes: nodes.slice(0, NAMED_CONNECTORS) });
  return { degree, connectorCount: nodes.length, connectors };
}
