import { expect } from 'vitest';
import type { Member } from '../facts';
import { degreeOf } from '../oracle/network';
import type { Stage } from '../stage';
import { leakFinder } from './leaks';
import { glancesOf, viewsOf, type Reader } from './views';

const UNCHANGED_VIEWS_PER_STEP = 3;

/** Compares what members can see with what the oracle expects, and searches every reply for leaks. */
export class Auditor {
  readonly #expectations = new Map<string, string | undefined>();

  constructor(private readonly stage: Stage) {}

  /** Reads every view that the last step should have changed, and a few of the others, or all. */
  async audit(everything: boolean) {
    const { facts, dice } = this.stage;
    await this.#checkDegrees();
    this.#checkSockets();

    const all = facts.activeMembers.flatMap((viewer) =>
      [...viewsOf(facts, viewer), ...glancesOf(facts, viewer)].map((view) => {
        const key = viewer.id + view.name;
        const expectation = JSON.stringify(view.expected);
        const hasChanged = (this.#expectations.get(key) ?? expectation) !== expectation;
        this.#expectations.set(key, expectation);
        return { viewer, view, hasChanged };
      }),
    );
    const sample = dice.some(all, UNCHANGED_VIEWS_PER_STEP);
    const due = all.filter((entry) => everything || entry.hasChanged || sample.includes(entry));
    await Promise.all(
      [...new Set(due.map(({ viewer }) => viewer))].map(async (viewer) => {
        const get = this.#readerFor(viewer);
        for (const { view } of due.filter((entry) => entry.viewer === viewer)) {
          expect(await view.read(get), `${viewer.name} looks at ${view.name}`).toEqual(view.expected);
        }
      }),
    );
  }

  async #checkDegrees() {
    const { facts, world, db } = this.stage;
    const graph = await world.services.network.current(db);
    const nodes = facts.members.map(({ node }) => node);
    const indexed = nodes.map((node) => graph.degreesFrom(node, nodes));
    const searched = facts.members.map((one) => facts.members.map((other) => degreeOf(facts, other, one)));
    expect(indexed, 'degrees equal a plain search from the far end').toEqual(searched);
  }

  #checkSockets() {
    const { facts, people } = this.stage;
    for (const member of facts.activeMembers) {
      const heard = this.stage
        .socketOf(member)
        .heard.splice(0)
        .filter(({ event }) => event !== 'changed');
      if (heard.length === 0) continue;
      expect(leakFinder(facts, member, people)(JSON.stringify(heard)), `${member.name}'s socket`).toEqual([]);
      for (const { payload } of heard) {
        const { memberA, memberB } = facts.conversation(
          (payload as { conversationId: string }).conversationId,
        );
        expect([memberA, memberB], 'only its two holders hear of a conversation').toContain(member.id);
      }
    }
  }

  #readerFor(viewer: Member): Reader {
    const { facts, people } = this.stage;
    const person = this.stage.personOf(viewer);
    const leaksIn = leakFinder(facts, viewer, people);
    const get: Reader = async (route, params, query) => {
      const reply = await person.send(route, { params: { ...params }, query: { ...query } });
      const what = `${viewer.name} reads ${route.path} ${JSON.stringify([params, query])}: ${reply.body && reply.text}`;
      expect(reply.status, what).toBeLessThan(500);
      if (!reply.ok) return reply.status;
      if (!reply.body) return undefined;
      expect(leaksIn(reply.text), what).toEqual([]);
      const { items, nextCursor: cursor } = JSON.parse(reply.text);
      return cursor ? [...items, ...(await get(route, params, { ...query, cursor }))] : (items ?? reply.body);
    };
    return get;
  }
}
