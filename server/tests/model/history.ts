import { expect } from 'vitest';
import { actionNames, actions, type ActionName } from './actions';
import type { Option } from './actions/action';
import type { Dice } from './dice';
import { fingerprintOf } from './tables';
import { Auditor } from './invariants/auditor';
import { leakFinder } from './invariants/leaks';
import { breachesIn } from './invariants/stored';
import { checkTransition } from './invariants/transitions';
import { Stage, type Outcome } from './stage';

/** Long enough that nobody meets the limits on sign-in codes. */
const MINUTES_PER_STEP = 15;
const STEPS_BETWEEN_REFUSALS = 8;
/** Added to an action's weight until its first success, and then its second. */
const HEAD_STARTS = [30, 4];

/** Actions that are seldom possible, and those that make them so. These share the head start until then. */
const WAYS_TO: Partial<Record<ActionName, ActionName[]>> = {
  vouchForRequest: ['askBroker'],
  declineRequest: ['askBroker'],
  withdrawRequest: ['askBroker'],
  askBroker: ['approveRepresentation', 'startBrokering', 'publish'],
  proposeBrokeredMatch: ['introduce', 'acceptIntroduction'],
  completeBrokeredMatch: ['acceptIntroduction', 'proposeBrokeredMatch'],
  proposeMatch: ['sendInterest', 'acceptInterest'],
  completeMatch: ['acceptInterest', 'proposeMatch'],
  retractMatch: ['proposeMatch', 'proposeBrokeredMatch'],
  reversePoints: [
    'introduce',
    'acceptIntroduction',
    'proposeBrokeredMatch',
    'completeBrokeredMatch',
    'reportMember',
  ],
  confirmClaim: ['claimWithOtherDate', 'createForAnother'],
  refuseClaim: ['claimWithOtherDate', 'createForAnother'],
  claimWithSameDate: ['createForAnother'],
};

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
  // A brokered match takes the longest chain of actions, which chance alone seldom completes.
  introduce: 2,
  acceptIntroduction: 4,
  proposeBrokeredMatch: 1,
  completeBrokeredMatch: 1,
  reportMember: 1,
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
  return row.displayName ?? row.name ?? row.id ?? row.text ?? value;
}

/** One run of random actions on a fresh server, with every invariant checked after each. */
export class History {
  readonly story: string[] = [];
  /** How often each action succeeded, and each `action need` was the reason for a refusal. */
  readonly #tally = new Map<string, number>();
  readonly #stage: Stage;
  readonly #auditor: Auditor;

  constructor(private readonly dice: Dice) {
    this.#stage = new Stage(dice);
    this.#auditor = new Auditor(this.#stage);
  }

  get neverSucceeded() {
    return actionNames.filter((name) => !this.#tally.has(name));
  }

  /** Goes on for up to four times as long while some action has yet to succeed. */
  async run({ steps, auditEvery }: { steps: number; auditEvery: number }) {
    try {
      await this.#stage.start();
      for (let step = 1; step <= (this.neverSucceeded.length > 0 ? 4 * steps : steps); step++) {
        this.#stage.pass(MINUTES_PER_STEP);
        await this.#takeStep(this.#nextAttempt(OPENING[step - 1]));
        await this.#auditor.audit(step % auditEvery === 0);
        if (step % STEPS_BETWEEN_REFUSALS === 0) await this.#tryWhatIsForbidden(1 + step / 150);
      }
      await this.#auditor.audit(true);
      expect(this.#stage.world.logs.filter((line) => line.startsWith('{"level":50'))).toEqual([]);
    } finally {
      await this.#stage.stop();
    }
  }

  #timesOf(counted: string) {
    return this.#tally.get(counted) ?? 0;
  }

  #attemptsAt(name: ActionName): Attempt[] {
    const { options, needs } = actions[name];
    return options(this.#stage).map((option) => {
      const needed = Object.entries(needs?.(option, this.#stage.facts) ?? {});
      const unmet = needed.filter(([, isMet]) => isMet === false).map(([need]) => need);
      return { name, option, unmet, isOpen: needed.some(([, isMet]) => isMet === undefined) };
    });
  }

  #nextAttempt(planned?: ActionName): Attempt {
    const wanted = new Set(this.neverSucceeded.flatMap((name) => WAYS_TO[name] ?? []));
    const weightOf = (name: ActionName) => {
      const { weight } = actions[name];
      const successes = this.#timesOf(name);
      if (wanted.has(name)) return weight + HEAD_STARTS[0];
      return weight === 0 && successes > 0 ? 0 : weight + (HEAD_STARTS[successes] ?? 0);
    };
    const name = planned ?? this.dice.weighted(actionNames, weightOf);
    const possible = this.#attemptsAt(name).filter(
      ({ unmet }) => unmet.length === 0 || actions[name].signsIn,
    );
    if (possible.length === 0) return this.#nextAttempt();
    const telling = possible.filter(({ option }) => actions[name].isTelling?.(option, this.#stage.facts));
    return this.dice.pick(telling.length > 0 && this.dice.chance(80) ? telling : possible);
  }

  async #takeStep(attempt: Attempt) {
    const stage = this.#stage;
    const { name, option, isOpen } = attempt;
    const before = stage.facts;
    const fingerprint = isOpen && (await fingerprintOf(stage.db));
    const outcome = await this.#act(attempt);
    const after = await stage.readFacts();

    if (outcome.ok) actions[name].ensures?.(option, after, before);
    else if (fingerprint) await this.#expectUnchanged(fingerprint);
    expect(breachesIn(after)).toEqual([]);
    checkTransition(before, after, option.by);
    this.#expectNoLeak(option, outcome);
  }

  /** Mostly attempts that lack just one thing, so that each rule has to refuse on its own. */
  async #tryWhatIsForbidden(timesEach: number) {
    const fingerprint = await fingerprintOf(this.#stage.db);
    for (const name of actionNames.filter((candidate) => !actions[candidate].signsIn)) {
      const forbidden = this.#attemptsAt(name).filter(({ unmet }) => unmet.length > 0);
      const reasons = new Set(forbidden.flatMap(({ unmet }) => (unmet.length === 1 ? unmet : [])));
      const chosen = [...reasons]
        .filter((reason) => this.#timesOf(`${name} ${reason}`) < timesEach)
        .map((reason) => this.dice.pick(forbidden.filter(({ unmet }) => String(unmet) === reason)));
      for (const attempt of [...chosen, ...this.dice.some(forbidden, this.dice.chance(10) ? 1 : 0)]) {
        this.#expectNoLeak(attempt.option, await this.#act(attempt));
      }
    }
    await this.#expectUnchanged(fingerprint);
  }

  async #act({ name, option, unmet, isOpen }: Attempt) {
    const details = Object.entries(option).map(
      ([part, value]) => `${part}=${JSON.stringify(labelOf(value))}`,
    );
    const line = this.story.push(`${this.story.length + 1}. ${name} ${details.join(' ')}`) - 1;
    const outcome = await actions[name].act(option, this.#stage);
    this.story[line] += outcome.ok ? '' : ` -> refused (${unmet}) ${outcome.text}`;

    expect(outcome.status ?? 0, outcome.text).toBeLessThan(500);
    if (unmet.length > 0) expect(outcome.ok, `it must be refused, for want of ${unmet}`).toBe(false);
    else if (!isOpen) expect(outcome.ok, `it must be allowed: ${outcome.text}`).toBe(true);
    if (!outcome.ok) actions[name].refuses?.(option, outcome, this.#stage.facts);

    const counted = outcome.ok ? name : `${name} ${unmet}`;
    this.#tally.set(counted, this.#timesOf(counted) + 1);
    return outcome;
  }

  async #expectUnchanged(fingerprint: object) {
    expect(await fingerprintOf(this.#stage.db), 'a refused write changes nothing').toEqual(fingerprint);
  }

  #expectNoLeak({ by }: Option, { text }: Outcome) {
    const { facts, people } = this.#stage;
    expect(leakFinder(facts, facts.member(by?.id), people)(text), text).toEqual([]);
  }
}
