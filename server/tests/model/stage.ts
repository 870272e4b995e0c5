import { randomUUID } from 'node:crypto';
import { api, type Route } from '@matchmaking/contract';
import { Moderator } from '../moderation/moderator';
import { bornAgo, World, type MemberSocket, type Person } from '../support';
import type { Dice } from './dice';
import { factsAt, type Facts, type Member } from './facts';
import { readTables, type Tables } from './tables';
import { uniqueWord } from './words';

const PEOPLE = 16;
const START = new Date('2030-02-20T04:30:00Z');

/** What came of an action, over HTTP or a socket. */
export interface Outcome {
  ok: boolean;
  text: string;
  status?: number;
}

interface Write {
  memberId: string;
  madeAt: Date;
  text: string;
  repeat(): Promise<Outcome>;
}

type Input = NonNullable<Parameters<Person['send']>[1]>;

/** A server whose clock stands still between steps, and the people whose numbers it may come to know. */
export class Stage {
  readonly world = new World();
  readonly sockets = new Map<string, MemberSocket>();
  /** The writes that succeeded, for replaying. */
  readonly writes: Write[] = [];
  now = START;
  people: Person[] = [];
  /** As they stood after the last step. */
  facts!: Facts;
  #tables!: Tables;
  #moderator!: Moderator;
  #moderatorSince = START;

  constructor(readonly dice: Dice) {}

  async start() {
    Object.assign(this.world.clock, { now: () => this.now });
    await this.world.start();
    this.#moderator = await Moderator.signedIn(this.world);
    this.people = Array.from({ length: PEOPLE }, (_, place) =>
      Object.assign(this.world.person(uniqueWord('Person')), {
        birthDate: bornAgo(19 + place, place, START),
      }),
    );
    await this.readFacts();
  }

  async stop() {
    for (const socket of this.sockets.values()) socket.close();
    await this.world.stop();
  }

  get db() {
    return this.world.services.database.db;
  }

  async readFacts() {
    this.#tables = await readTables(this.db);
    return (this.facts = factsAt(this.now, this.#tables));
  }

  pass(minutes: number) {
    this.now = new Date(+this.now + minutes * 60_000);
    this.facts = factsAt(this.now, this.#tables);
  }

  numberOf(person: Person) {
    return this.world.services.secrets.numberKey(person.hash);
  }

  personWith(numberKey: string) {
    return this.people.find((person) => this.numberOf(person) === numberKey) as Person;
  }

  personOf(member: Member) {
    return this.people.find(({ userId }) => userId === member.id) as Person;
  }

  /** Opens the socket of someone who has just signed in. */
  async connect(person: Person) {
    this.sockets.get(person.userId)?.close();
    this.sockets.set(person.userId, await person.openSocket());
  }

  async signInAgain(member: Member) {
    const person = this.personOf(member);
    if ((await person.signIn()).needsBirthDate) {
      person.token = (
        await person.call(api.confirmBirthDate, { body: { birthDate: member.birthDate } })
      ).token;
    }
    await this.connect(person);
  }

  socketOf(member: Member) {
    return this.sockets.get(member.id) as MemberSocket;
  }

  /** Submits one of the console's forms. */
  async moderate(path: string, fields: Record<string, string>): Promise<Outcome> {
    if (+this.now - +this.#moderatorSince > 11 * 3_600_000) {
      await this.#moderator.signIn();
      this.#moderatorSince = this.now;
    }
    const { status, headers, error = '' } = await this.#moderator.submit(path, fields);
    return { ok: !!headers.get('location')?.includes('done='), status, text: error };
  }

  /** Sends a write as the app does, with an idempotency key. */
  write(by: Member, route: Route, input: Input = {}) {
    const person = this.personOf(by);
    const headers = { 'idempotency-key': randomUUID() };
    return this.repeatably(by, async () => {
      const reply = await person.send(route, { ...input, headers });
      // A sync answers with the members found at that moment, so its replay may rightly differ.
      return route === api.syncContacts && reply.ok ? { ...reply, text: '' } : reply;
    });
  }

  async repeatably(by: Member, repeat: () => Promise<Outcome>) {
    const outcome = await repeat();
    if (outcome.ok) this.writes.push({ memberId: by.id, madeAt: this.now, text: outcome.text, repeat });
    return outcome;
  }

  /** Tokens die after 90 idle days, so everyone opens the app after a long wait. */
  async keepSignedIn() {
    await Promise.all(this.facts.activeMembers.map((member) => this.personOf(member).call(api.me)));
  }
}
