import type { FastifyReply, FastifyRequest } from 'fastify';
import { tryLater } from '../refusal';

const MEGABYTE = 1024 * 1024;
const PER_PROCESS = 256 * MEGABYTE;
const PER_MEMBER = 48 * MEGABYTE;

/** Caps the memory that photos and contact lists take while they arrive and are worked on. */
export class BodyBudget {
  #held = 0;
  readonly #heldBy = new Map<string, number>();

  /** Holds room for the body until the reply has gone. A body of unstated length counts as `limit`. */
  reserve(request: FastifyRequest, reply: FastifyReply, limit: number): void {
    // The caller may have hung up while the token was looked up, and then no close event is to come.
    if (reply.raw.closed) return;
    const owner = request.tokenSession?.member?.id ?? '';
    const bytes = Math.min(Number(request.headers['content-length'] ?? limit), limit);
    if (this.#held + bytes > PER_PROCESS || (this.#heldBy.get(owner) ?? 0) + bytes > PER_MEMBER) {
      throw tryLater('busy', 'Too much is being uploaded just now. Try again in a moment.');
    }
    this.#add(owner, bytes);
    reply.raw.once('close', () => this.#add(owner, -bytes));
  }

  #add(owner: string, bytes: number): void {
    this.#held += bytes;
    const owned = (this.#heldBy.get(owner) ?? 0) + bytes;
    if (owned > 0) this.#heldBy.set(owner, owned);
    else this.#heldBy.delete(owner);
  }
}
