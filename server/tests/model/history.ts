import { expect } from 'vitest';
import { actionNames, actions, type ActionName } from './actions';
import type { Option } from './actions/action';
import type { Dice } from './dice';
import { fingerprintOf } from './tables';
import { Auditor } from './invariants/auditor';
import { leakFinder } from './invariants/leaks';
import { breachesIn } from './invariants/stored';
import { checkTransition } from './invariants/transitions';
import { Stage } from './stage';

/** Long enough that nobody meets the limits on sign-in codes. */
const MINUTES_PER_STEP = 15;
const REFUSED_PERCENT = 28;
const WEIGHT_UNTIL_FIRST_SUCCESS = 12;

/** A small community to start from, made by the same actions. */
const OPENING = Object.entries({
  join: 10,
  syncContacts: 14,
  createOwnProfile: 6,
  startBrokering: 3,
  chooseConnector: 4,
  createForAnother: 5,
  askToRepresent: 5,
  approveRepresentation: 4,
}).flatMap(([name, times]) => Array<ActionName>(times).fill(name as ActionName));

interface Attempt {
  name: ActionName;
  option: Option;
  /** The needs that it does not meet. */
  unmet: string[];
  /** The rules leave open whether it succeeds. */
  isOpen: boolean;
}

function labelOf(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(labelOf);
  const row = Object(value);
  if (row.a) return `${row.kind ?? 'chat'} of ${row.a.displayName} and ${row.b?.displayName} (${row.state})`;
  return row.displayName ?? row.name ?? row.id ?? value;
}

/** One run of random actions on a fresh server, with every invariant checked after each. */
export class History {
  readonly story: string[] = [];
  /** How often each action succeeded, and each `action need` was the reason for a refusal. */
  readonly tally = new Map<string, number>();
  readonly #stage: Stage;
  readonly #auditor: Auditor;

  constructor(private readonly dice: Dice) {
    this.#stage = new Stage(dice);
    this.#auditor = new Auditor(this.#stage);
  }

  async run({ steps, auditEvery }: { steps: number; auditEvery: number }) {
    try {
      await this.#stage.start();
      for (let step = 1; step <= steps; step++) {
        this.#stage.pass(MINUTES_PER_STEP);
        const opening = step <= OPENING.length ? this.#attemptAt(OPENING[step - 1], true) : undefined;
        await this.#perform(opening ?? this.#randomAttempt());
        await this.#auditor.audit(step % auditEvery === 0 || step === steps);
      }
      expect(this.#stage.world.logs.filter((line) => line.startsWith('{"level":50'))).toEqual([]);
    } finally {
      await this.#stage.stop();
    }
  }

  #randomAttempt() {
    const weightOf = (name: ActionName) =>
      Math.max(actions[name].weight, this.tally.has(name) ? 0 : WEIGHT_UNTIL_FIRST_SUCCESS);
    const allowed = !this.dice.chance(REFUSED_PERCENT);
    for (;;) {
      const attempt = this.#attemptAt(this.dice.weighted(actionNames, weightOf), allowed);
      if (attempt) return attempt;
    }
  }

  /** A refused attempt lacks just one thing, the least tried, so that each rule is tested on its own. */
  #attemptAt(name: ActionName, allowed: boolean): Attempt | undefined {
    const { options, needs } = actions[name];
    const attempts = options(this.#stage)
      .map((option) => {
        const needed = Object.entries(needs?.(option, this.#stage.facts) ?? {});
        const unmet = needed.filter(([, isMet]) => isMet === false).map(([need]) => need);
        return { name, option, unmet, isOpen: needed.some(([, isMet]) => isMet === undefined) };
      })
      .filter(({ unmet }) => unmet.length === (allowed ? 0 : 1));
    const tries = ({ unmet }: Attempt) => this.tally.get(`${name} ${unmet}`) ?? 0;
    const fewest = Math.min(...attempts.map(tries));
    const leastTried = attempts.filter((attempt) => tries(attempt) === fewest);
    return leastTried.length > 0 ? this.dice.pick(leastTried) : undefined;
  }

  async #perform({ name, option, unmet, isOpen }: Attempt) {
    const stage = this.#stage;
    const { act, ensures, refuses, signsIn } = actions[name];
    const before = stage.facts;
    const mayBeRefused = (unmet.length > 0 || isOpen) && !signsIn;
    const fingerprint = mayBeRefused && (await fingerprintOf(stage.db));

    const details = Object.entries(option).map(
      ([part, value]) => `${part}=${JSON.stringify(labelOf(value))}`,
    );
    const line = this.story.push(`${this.story.length + 1}. ${name} ${details.join(' ')}`) - 1;
    const outcome = await act(option, stage);
    this.story[line] += outcome.ok ? '' : ` -> refused (${unmet}) ${outcome.text}`;
    const after = await stage.readFacts();

    expect(outcome.status ?? 0, outcome.text).toBeLessThan(500);
    if (unmet.length > 0) expect(outcome.ok, `it must be refused, for want of ${unmet}`).toBe(false);
    else if (!isOpen) expect(outcome.ok, `it must be allowed: ${outcome.text}`).toBe(true);

    if (outcome.ok) ensures?.(option, after, before);
    else refuses?.(option, outcome, before);
    if (!outcome.ok && fingerprint) {
      expect(await fingerprintOf(stage.db), 'a refused write changes nothing').toEqual(fingerprint);
    }
    expect(breachesIn(after)).toEqual([]);
    checkTransition(before, after, option.by);
    const leaksIn = leakFinder(after, after.member(option.by?.id), stage.people);
    expect(leaksIn(outcome.text), outcome.text).toEqual([]);

    const counted = outcome.ok ? name : `${name} ${unmet}`;
    this.tally.set(counted, (this.tally.get(counted) ?? 0) + 1);
  }
}
