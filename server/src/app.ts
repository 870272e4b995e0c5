import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { approachBindings } from './approaches/routes';
import { authBindings } from './auth/routes';
import { brokerBindings } from './brokers/routes';
import { chatBindings } from './chat/routes';
import { feedBindings } from './feed/routes';
import { memberBindings } from './members/routes';
import { moderationConsole } from './moderation/console';
import { networkBindings } from './network/routes';
import { apiRoutes } from './platform/http/api-routes';
import type { Binding } from './platform/http/binding';
import { sendFailure } from './platform/http/failures';
import { securityHeaders } from './platform/http/security-headers';
import { statusBindings } from './platform/http/status-routes';
import { webApp } from './platform/http/web-app';
import { notFound } from './platform/refusal';
import type { Services } from './platform/services';
import { profileBindings } from './profiles/routes';
import { representationBindings } from './representation/routes';
import { invitePage } from './rewards/invite-page';
import { rewardBindings } from './rewards/routes';
import { safetyBindings } from './safety/routes';

const BODY_BYTES = 128 * 1024;
/** Long enough to upload the largest photo on a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 180_000;

export const bindings: Binding[] = [
  ...statusBindings,
  ...authBindings,
  ...memberBindings,
  ...networkBindings,
  ...profileBindings,
  ...feedBindings,
  ...approachBindings,
  ...representationBindings,
  ...brokerBindings,
  ...chatBindings,
  ...rewardBindings,
  ...safetyBindings,
];

/** Every HTTP route, not yet listening. */
export async function buildApp(services: Services): Promise<FastifyInstance> {
  const { settings } = services;
  const app = Fastify({
    loggerInstance: services.log,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    // An address that the router cannot even read names nothing.
    frameworkErrors: (_error, request, reply) => void sendFailure(notFound(), request, reply),
  });
  app.setErrorHandler(sendFailure);
  app.setNotFoundHandler((request, reply) => sendFailure(notFound(), request, reply));

  // Fastify's own plugin would work the headers out again for every request.
  const secure = helmet(securityHeaders(settings));
  app.addHook('onRequest', (request, reply, done) => secure(request.raw, reply.raw, () => done()));
  await app.register(rateLimit, { global: false });
  await app.register(apiRoutes, { services, bindings });
  await app.register(moderationConsole, { services, prefix: '/moderation' });
  await app.register(invitePage, { services });
  await app.register(webApp, { folder: settings.webAppDir });
  return app;
}
