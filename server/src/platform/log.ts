import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { pino, type DestinationStream } from 'pino';

// Libraries quote the input that they failed on.
const POSSIBLY_PRIVATE = /["'`].*["'`]|\w+:\/\/\S+|\+?\d{6,}|[\w-]{32,}/gs;

function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint } = error as { code?: unknown; constraint?: unknown };
  const frames = error.stack?.replace(error.message, '').split('\n') ?? [];
  return {
    type: error.constructor.name,
    message: error instanceof DrizzleQueryError ? error.query : error.message.replace(POSSIBLY_PRIVATE, '…'),
    code,
    constraint,
    stack: frames.filter((line) => line.startsWith('    at ')).map((line) => line.trim()),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** JSON lines that name the route and the fault, and never an address, a parameter or a body. */
export function createLog(level: string, destination?: DestinationStream): FastifyBaseLogger {
  return pino(
    {
      level,
      serializers: {
        err: describeError,
        req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
      },
      hooks: {
        // Left alone, pino and Fastify repeat an error's own message as the line's.
        logMethod([details, text, ...rest], write) {
          const error = details instanceof Error ? details : (details as { err?: Error } | undefined)?.err;
          const repeatsError = error && (text === undefined || text === error.message);
          write.call(this, details, repeatsError ? 'Failed' : text, ...rest);
        },
      },
    },
    destination,
  );
}
