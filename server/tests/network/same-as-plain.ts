import { expect } from 'vitest';
import type { Graph, Proposal, ProposalQuery } from '../../src/network/graph';
import type { PlainNetwork } from './plain-network';

const ascending = (nodes: number[]) => nodes.toSorted((a, b) => a - b);

export function allProposals(graph: Graph, query: ProposalQuery) {
  const all: Proposal[] = [];
  for (;;) {
    const page = graph.propose({ ...query, after: all.at(-1) });
    all.push(...page);
    if (page.length < query.count) return all;
  }
}

/** Degrees, connectors, links and reach, from one viewer to everyone. */
export function expectSamePaths(graph: Graph, plain: PlainNetwork, viewer: number) {
  const everyone = [...plain.members.keys()];
  const distances = plain.distancesFrom(viewer);
  const degrees = everyone.map((member) => distances.get(member) || null);
  const at = (degree: number) => degrees.filter((found) => found === degree).length;

  expect(graph.degreesFrom(viewer, everyone)).toEqual(degrees);
  expect(ascending(graph.linksOf(viewer))).toEqual(ascending(plain.linksOf(viewer)));
  expect(graph.reachOf(viewer)).toEqual({ first: at(1), second: at(2), third: at(3) });
  expect(everyone.map((member) => ascending(graph.connectorsBetween(viewer, member)))).toEqual(
    everyone.map((member) => ascending(plain.connectors(viewer, member))),
  );
}
