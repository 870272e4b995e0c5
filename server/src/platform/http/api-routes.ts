import compress from '@fastify/compress';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import { api, LIMITS, type Route } from '@matchmaking/contract';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../services';
import { createAdmission } from './admission';
import type { Binding } from './binding';
import { BodyBudget } from './body-budget';
import { validateRequest } from './validation';

/** Three times the longest allowed list, so that a list that is too long is told its own limit. */
const SYNC_BODY_BYTES = 2 * 1024 * 1024;
/** Below this, compressing costs the server more time than it saves the phone. */
const COMPRESS_FROM_BYTES = 8 * 1024;

function largeBodyLimit(route: Route): number | undefined {
  if (route.file === 'upload') return LIMITS.photoBytes;
  return route === api.syncContacts ? SYNC_BODY_BYTES : undefined;
}

/** Whatever the content type says, a body is JSON, and an empty one is none. */
function readBodiesAsJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, text, done) => {
    if (text.trim()) void parseJson(request, text, done);
    else done(null, undefined);
  });
}

export async function apiRoutes(
  app: FastifyInstance,
  { services, bindings }: { services: Services; bindings: Binding[] },
): Promise<void> {
  // Any origin may call: a request is worth only the bearer token that it carries.
  await app.register(cors, { methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: COMPRESS_FROM_BYTES,
    globalDecompression: false,
  });
  readBodiesAsJson(app);
  await app.register(multipart, {
    limits: { fileSize: LIMITS.photoBytes, files: 1, parts: 5, fieldSize: 1024 },
  });
  const admit = createAdmission(app, services);
  const budget = new BodyBudget();

  for (const { route, answer } of bindings) {
    const bodyLimit = largeBodyLimit(route);
    app.route({
      method: route.method,
      url: route.path,
      bodyLimit,
      async onRequest(request, reply) {
        await admit(route, request, reply);
        if (bodyLimit) budget.reserve(request, reply, bodyLimit);
      },
      async handler(request, reply) {
        validateRequest(route, request);
        reply.header('cache-control', 'no-store');
        const result = await answer({ services, session: request.tokenSession, request, reply });
        if (route.file === 'download') return reply.type('image/jpeg').send(result);
        // Parsing drops every field that the contract does not list.
        return route.reply ? reply.send(route.reply.parse(result)) : reply.code(204).send();
      },
    });
  }
}
