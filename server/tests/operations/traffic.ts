import { randomUUID } from 'node:crypto';
import { api } from '@matchmaking/contract';
import { expect } from 'vitest';
import { Person, type Site } from '../support/person';

const MESSAGES = 6;

/** Two people who meet, talk and part. It notes each write that the server acknowledged. */
class Story {
  asha?: Person;
  bala?: Person;
  linked = false;
  interestKey = randomUUID();
  interestId?: string;
  conversationId?: string;
  messageIds: string[] = [];
  blocking = false;
  blocked = false;

  async play(site: Site, acknowledged: () => void) {
    const noting = async <Reply>(write: Promise<Reply>) => {
      const reply = await write;
      acknowledged();
      return reply;
    };
    const asha = (this.asha = await noting(Person.join(site, 'Asha', 'female')));
    const bala = (this.bala = await noting(Person.join(site, 'Bala', 'male')));
    this.linked = Boolean(await noting(asha.sync(bala)));
    const id = (this.interestId = (await noting(this.#sendInterest(asha))).id);
    const { conversationId } = await noting(bala.call(api.acceptInterest, { params: { id } }));
    this.conversationId = conversationId;

    const socket = await asha.openSocket();
    try {
      while (this.messageIds.length < MESSAGES) {
        const ack = await socket.send(conversationId, `Message ${this.messageIds.length}`);
        if (!ack.ok) throw new Error(`message:send: ${JSON.stringify(ack)}`);
        this.messageIds.push(ack.message.id);
        acknowledged();
      }
    } finally {
      socket.close();
    }
    this.blocking = true;
    this.blocked = Boolean(await noting(bala.call(api.block, { body: { userId: asha.userId } })));
  }

  /** What was acknowledged is there, and what was under way happened wholly or not at all. */
  async check(site: Site) {
    const [asha, bala] = [this.asha?.at(site), this.bala?.at(site)];
    for (const person of [asha, bala].filter(Boolean)) {
      expect(await person.list(api.myProfiles)).toMatchObject([{ id: person.profileId, state: 'published' }]);
    }
    if (!this.linked) return;

    const blocked = (await bala.list(api.blocks)).length === 1;
    expect(blocked ? this.blocking : !this.blocked).toBe(true);
    const sight = await asha.attempt(api.profile, { params: { id: bala.profileId } });
    expect([sight.status, sight.body.degree]).toEqual(blocked ? [404, undefined] : [200, 1]);

    // The retry that an app would make: it finds the first interest if that was stored, and makes it if not.
    const { id } = await this.#sendInterest(asha);
    expect(id).toBe((this.interestId ??= id));
    const conversations = await asha.list(api.conversations);
    if (!blocked) {
      expect(await asha.inbox('sent')).toMatchObject([
        { id, state: conversations.length ? 'accepted' : 'pending' },
      ]);
    }
    if (!this.conversationId) return;

    expect(conversations).toMatchObject([{ id: this.conversationId, state: blocked ? 'closed' : 'active' }]);
    const messages = (await asha.list(api.messages, { params: { id: this.conversationId } })).reverse();
    expect(messages.slice(0, this.messageIds.length).map((message) => message.id)).toEqual(this.messageIds);
    expect(messages.map(({ seq }) => seq)).toEqual(messages.map((_, index) => index + 1));
  }

  #sendInterest(asha: Person) {
    const body = { fromProfileId: asha.profileId, toProfileId: this.bala.profileId };
    return asha.call(api.sendInterest, { body, headers: { 'idempotency-key': this.interestKey } });
  }
}

/** Several stories at a time, one after another, until stopped. */
export class Traffic {
  acknowledged = 0;
  readonly failures: string[] = [];
  readonly #stories: Story[] = [];
  readonly #players: Promise<void>[];
  #stopped = false;

  constructor(site: Site, players = 8) {
    this.#players = Array.from({ length: players }, async () => {
      while (!this.#stopped) {
        const story = new Story();
        this.#stories.push(story);
        await story
          .play(site, () => this.acknowledged++)
          .catch(async (error) => {
            this.failures.push(error.message);
            await new Promise((resolve) => setTimeout(resolve, 50));
          });
      }
    });
  }

  async stop() {
    this.#stopped = true;
    await Promise.all(this.#players);
  }

  async check(site: Site) {
    for (const story of this.#stories) await story.check(site);
  }
}
