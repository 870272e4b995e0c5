import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import formBody from '@fastify/formbody';
import view from '@fastify/view';
import { Eta } from 'eta';
import type { FastifyError, FastifyPluginAsync, FastifyPluginCallback, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { explainFault } from '../platform/http/failures';
import { forbidden, notFound, Refusal, refused } from '../platform/refusal';
import type { Services } from '../platform/services';
import { reading } from '../platform/work';
import { photoFileName } from '../profiles/photo-files';
import { isReportedPhoto } from './cases';
import { CONSOLE, formIn, idIn, render, servePage } from './pages';
import { consolePages } from './routes';
import { signInStaff, signOutStaff, STAFF_SESSION_SECONDS, staffNameFor } from './staff';

// The build puts the views beside the bundle, as they are beside this file.
const VIEWS = fileURLToPath(new URL('views', import.meta.url));
const SESSION_COOKIE = 'staff_session';
const NO_SCRIPTS =
  "default-src 'none'; style-src 'self'; img-src 'self'; form-action 'self'; frame-ancestors 'none'; base-uri 'none'";

const signInForm = z.object({
  name: z.string('Enter your name.').max(200),
  password: z.string('Enter your password.').max(200),
});

function tokenIn(request: FastifyRequest): string {
  return request.cookies[SESSION_COOKIE] ?? '';
}

function refusalOf(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 403)
    return forbidden('stale_form', 'This form has expired. Go back, reload it and try again.');
  if (statusCode < 500)
    return refused('invalid', 'That form was too large, or could not be read. Nothing changed.');
  return explainFault(error, request.log, request.routeOptions.url);
}

const staffOnly: FastifyPluginCallback<{ services: Services }> = (app, { services }, done) => {
  app.addHook('onRequest', async (request, reply) => {
    const name = await staffNameFor(reading(services), tokenIn(request));
    if (!name) return reply.redirect(`${CONSOLE}/sign-in`, 303);
    request.staffName = name;
  });
  for (const page of consolePages) servePage(app, services, page);

  app.get('/photos/:id', async (request, reply) => {
    const photoId = idIn(request);
    const allowed = await isReportedPhoto(reading(services), photoId);
    const bytes = allowed && (await services.photos.get(photoFileName(photoId, 'full')));
    if (!bytes) throw notFound();
    return reply.type('image/jpeg').send(bytes);
  });
  app.post('/sign-out', async (request, reply) => {
    await signOutStaff(reading(services), tokenIn(request));
    return reply.clearCookie(SESSION_COOKIE, { path: CONSOLE }).redirect(`${CONSOLE}/sign-in`, 303);
  });
  // Left to the web app's own catch-all, a mistyped address would be answered in JSON.
  app.get('/*', () => {
    throw notFound();
  });
  done();
};

/** Server-rendered pages for staff. It runs no script, and a member's token opens none of it. */
export const moderationConsole: FastifyPluginAsync<{ services: Services }> = async (app, { services }) => {
  const secure = services.settings.publicUrl.startsWith('https:');
  const cookieOpts = { path: CONSOLE, httpOnly: true, sameSite: 'strict', secure } as const;
  await app.register(formBody);
  await app.register(cookie);
  await app.register(csrfProtection, { cookieKey: 'staff_csrf', cookieOpts });
  await app.register(view, { engine: { eta: new Eta({ cache: true }) }, root: VIEWS, production: true });

  app.decorateRequest('staffName', '');
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'content-security-policy': NO_SCRIPTS });
  });
  app.addHook('preHandler', (request, reply, done) =>
    request.method === 'POST' ? app.csrfProtection(request, reply, done) : done(),
  );
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const { status, message } = refusalOf(error, request);
    return render(services, reply.code(status), 'failure', { message });
  });

  const stylesheet = await readFile(join(VIEWS, 'console.css'));
  app.get('/console.css', (_request, reply) => reply.type('text/css; charset=utf-8').send(stylesheet));
  app.get('/sign-in', (_request, reply) => render(services, reply, 'sign-in', {}));
  app.post('/sign-in', async (request, reply) => {
    try {
      const token = await signInStaff(services, { ...formIn(request, signInForm), address: request.ip });
      reply.setCookie(SESSION_COOKIE, token, { ...cookieOpts, maxAge: STAFF_SESSION_SECONDS });
      return await reply.redirect(CONSOLE, 303);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return render(services, reply.code(error.status), 'sign-in', { error: error.message });
    }
  });
  await app.register(staffOnly, { services });
};
