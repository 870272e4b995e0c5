import { api, LIMITS } from '@matchmaking/contract';
import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isOutage, Outage } from '../outage';
import { Refusal, refused } from '../refusal';

/** What to tell a member about a failure that no rule foresaw. It is logged here. */
export function explainFault(err: unknown, log: FastifyBaseLogger, route?: string): Refusal {
  log.error({ err, route }, 'A request failed');
  if (!isOutage(err))
    return new Refusal(500, 'server_fault', 'Something went wrong on our side. Please try again.');
  const store = err instanceof Outage ? 'photos' : 'database';
  return new Refusal(
    503,
    'unavailable',
    `The service cannot reach its ${store} just now. Please try again shortly.`,
  );
}

function isUpload({ method, routeOptions }: FastifyRequest): boolean {
  return method === api.addPhoto.method && routeOptions.url === api.addPhoto.path;
}

function tooLarge(request: FastifyRequest): Refusal {
  const { url, bodyLimit } = request.routeOptions;
  let message = `That request is over ${bodyLimit / 1024} KB, the most that is accepted.`;
  if (isUpload(request)) {
    message = `That is too large. Send one photo of at most ${LIMITS.photoBytes / 1024 / 1024} MB.`;
  } else if (url === api.syncContacts.path) {
    message = `That is too large. At most ${LIMITS.contacts.toLocaleString('en-IN')} numbers can be synced.`;
  }
  return new Refusal(413, 'too_large', message);
}

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return tooLarge(request);
  if (error.code === 'FST_ERR_CTP_INVALID_JSON_BODY')
    return refused('invalid', 'The request is not valid JSON.');
  // The multipart parser gives its errors no code.
  if (isUpload(request) && /multipart/i.test(error.message)) {
    return refused('invalid', 'The photo did not arrive whole. Send it as the multipart field “photo”.');
  }
  if (error.statusCode === 403) return new Refusal(403, 'forbidden', 'That is not allowed.');
  if ((error.statusCode ?? 500) < 500 || request.raw.readableAborted)
    return refused('invalid', 'The request could not be read.');
  return explainFault(error, request.log, request.routeOptions.url);
}

export function sendFailure(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const refusal = refusalFor(error, request);
  return reply
    .code(refusal.status)
    .type('application/json')
    .header('cache-control', 'no-store')
    .send(refusal.reply);
}
