import type { Route, TokenScope } from '@matchmaking/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { authenticate, type Session } from '../../auth/sessions';
import { forbidden, signedOut, tryLater } from '../refusal';
import type { Services } from '../services';

declare module 'fastify' {
  interface FastifyRequest {
    tokenSession: Session | undefined;
  }
}

/** A mobile carrier puts many people behind one address. */
const MEMBERS_PER_ADDRESS = 10;
const CALLERS_REMEMBERED = 50_000;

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
  const window = { timeWindow: 60_000, cache: CALLERS_REMEMBERED };
  const countByAddress = app.createRateLimit({ ...window, max: perMember * MEMBERS_PER_ADDRESS });
  const countByMember = app.createRateLimit({
    ...window,
    max: perMember,
    keyGenerator: ({ tokenSession }) => tokenSession?.member?.id ?? tokenSession?.id ?? '',
  });

  return async ({ access = 'member' }, request, reply) => {
    const token =
      access === 'open' ? undefined : /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = token ? await authenticate(services, token) : undefined;
    request.tokenSession = session;

    const count = await (session ? countByMember : countByAddress)(request);
    if (!count.isAllowed && count.isExceeded) {
      reply.header('retry-after', count.ttlInSeconds);
      throw tryLater('too_many_requests', 'That is too many requests. Wait a minute, then try again.');
    }

    if (access === 'open') return;
    if (!session) throw signedOut();
    if (access !== 'anyToken' && access !== session.scope)
      throw forbidden('wrong_scope', WRONG_SCOPE[session.scope]);
  };
}
