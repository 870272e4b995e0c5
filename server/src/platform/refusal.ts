import type { ErrorReply } from '@matchmaking/contract';

type Details = Omit<ErrorReply, 'code' | 'message'>;

/** A request that a rule turns down. Throwing one rolls back its transaction. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }

  get reply(): ErrorReply {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export function signedOut(): Refusal {
  return new Refusal(401, 'signed_out', 'Please sign in again.');
}

export function forbidden(code: string, message: string): Refusal {
  return new Refusal(403, code, message);
}

/** One reply for everything absent or withheld, so that the two cannot be told apart. */
export function notFound(): Refusal {
  return new Refusal(404, 'not_found', 'This is not available.');
}

export function refused(code: string, message: string, details?: Details): Refusal {
  return new Refusal(422, code, message, details);
}

export function invalid(field: string, message: string): Refusal {
  return refused('invalid', message, { field });
}

export function tryLater(code: string, message: string): Refusal {
  return new Refusal(429, code, message);
}
