import type { ParsedInput, Route, RouteReply } from '@matchmaking/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Session } from '../../auth/sessions';
import type { MemberWork } from '../../members/member';
import { signedOut } from '../refusal';
import type { Services } from '../services';
import { reading, transact } from '../work';
import { actOnce } from './idempotency';

export interface Call {
  services: Services;
  /** Already checked against the route's `access`; absent on open routes. */
  session: Session | undefined;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** A route of the contract, joined to the code that answers it. */
export interface Binding {
  route: Route;
  answer(call: Call): Promise<unknown>;
}

function inputOf<R extends Route>({ params, query, body }: FastifyRequest): ParsedInput<R> {
  return { params, query, body } as ParsedInput<R>;
}

/** Runs `act` as the calling member: a read plainly, a write in one transaction that acts once per key. */
export function asMember<Reply>(
  { services, session, request }: Call,
  act: (work: MemberWork) => Promise<Reply>,
): Promise<Reply> {
  if (!session?.member) throw signedOut();
  const caller = { member: session.member, sessionId: session.id };
  if (request.method === 'GET' || request.method === 'HEAD') return act({ ...reading(services), ...caller });

  const key = request.headers['idempotency-key'];
  return transact(services, (work) => {
    const run = (): Promise<Reply> => act({ ...work, ...caller });
    if (typeof key !== 'string' || !key) return run();
    const content = [request.method, request.url, request.body];
    return actOnce(work, { memberId: caller.member.id, key, content }, run);
  });
}

export function bind<R extends Route>(
  route: R,
  handler: (work: MemberWork, input: ParsedInput<R>) => Promise<RouteReply<R>>,
): Binding {
  return { route, answer: (call) => asMember(call, (work) => handler(work, inputOf(call.request))) };
}

/** For a handler that opens its own transactions, because it has no member or does slow work between them. */
export function bindCall<R extends Route>(
  route: R,
  handler: (call: Call, input: ParsedInput<R>) => Promise<RouteReply<R> | Buffer>,
): Binding {
  return { route, answer: (call) => handler(call, inputOf(call.request)) };
}
