import { normalizeIP } from '@fastify/rate-limit';
import type { Route, TokenScope } from '@matchmaking/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { authenticate, type Session } from '../../auth/sessions';
import { forbidden, signedOut, tryLater } from '../refusal';
import type { Services } from '../services';
import { limitRequests } from './request-limit';

declare module 'fastify' {
  interface FastifyRequest {
    tokenSession: Session | undefined;
  }
}

/** A mobile carrier puts many people behind one address. */
const MEMBERS_PER_ADDRESS = 10;

const WRONG_SCOPE: Record<TokenScope, string> = {
  signup: 'Finish signing up first.',
  recheck: 'Confirm your birth date first.',
  member: 'You are already signed in.',
};

type Admit = (route: Route, request: FastifyRequest, reply: FastifyReply) => Promise<void>;

/** Decides from the headers alone, so that the body of a refused request is never read into memory. */
export function createAdmission(app: FastifyInstance, services: Services): Admit {
  app.decorateRequest('tokenSession');
  const perMember = services.settings.requestsPerMemberMinute;
  const countByAddress = limitRequests(app, services, perMember * MEMBERS_PER_ADDRESS, ({ ip }) =>
    normalizeIP(ip),
  );
  const countByMember = limitRequests(
    app,
    services,
    perMember,
    ({ tokenSession }) => tokenSession?.member?.id ?? tokenSession?.id ?? '',
  );

  return async ({ access = 'member' }, request, reply) => {
    const token =
      access === 'open' ? undefined : /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = token ? await authenticate(services, token) : undefined;
    request.tokenSession = session;

    const waitSeconds = await (session ? countByMember : countByAddress)(request);
    if (waitSeconds !== undefined) {
      reply.header('retry-after', waitSeconds);
      throw tryLater('too_many_requests', 'That is too many requests. Wait a minute, then try again.');
    }

    if (access === 'open') return;
    if (!session) throw signedOut();
    if (access !== 'anyToken' && access !== session.scope)
      throw forbidden('wrong_scope', WRONG_SCOPE[session.scope]);
  };
}
