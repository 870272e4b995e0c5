import { randomUUID } from 'node:crypto';
import {
  messageRead,
  messageSend,
  type ClientEvents,
  type SendAck,
  type ServerEvents,
} from '@matchmaking/contract';
import type { Socket } from 'socket.io';
import type { Session } from '../auth/sessions';
import type { MemberWork } from '../members/member';
import { explainFault } from '../platform/http/failures';
import { invalid, Refusal, signedOut } from '../platform/refusal';
import type { Services } from '../platform/services';
import { transact } from '../platform/work';
import { flooding, sendMessage } from './messages';
import { markRead } from './unread';

const MAX_WAITING_EVENTS = 200;

function failureOf(services: Services, err: unknown): SendAck {
  const refusal = err instanceof Refusal ? err : explainFault(err, services.log, 'chat');
  const mayPass = refusal.status === 429 || refusal.status >= 500;
  return { ok: false, error: refusal.reply, ...(mayPass && { retry: true }) };
}

/** Answers one socket's chat events. They run one at a time, so messages keep the order they were sent in. */
export function serveChat(
  services: Services,
  socket: Socket<ClientEvents, ServerEvents>,
  session: Session,
): void {
  const { member, id: sessionId } = session;
  let previous: Promise<unknown> = Promise.resolve();
  let waiting = 0;

  function inTurn<Result>(act: (work: MemberWork) => Promise<Result>): Promise<Result> {
    if (!member) throw signedOut();
    if (waiting >= MAX_WAITING_EVENTS) throw flooding();
    waiting += 1;
    const result = previous.then(() => transact(services, (work) => act({ ...work, member, sessionId })));
    previous = Promise.allSettled([result]).then(() => (waiting -= 1));
    return result;
  }

  async function send(payload: unknown): Promise<SendAck> {
    // A client that never retries need not name its messages.
    const { data, error } = messageSend.safeParse({
      clientId: randomUUID(),
      ...(typeof payload === 'object' && !Array.isArray(payload) && payload),
    });
    const [issue] = error?.issues ?? [];
    if (!data) throw invalid(String(issue?.path[0] ?? 'body'), issue?.message ?? 'That is not a message.');
    return { ok: true, message: await inTurn((work) => sendMessage(work, data)) };
  }

  async function read(payload: unknown): Promise<void> {
    const { data } = messageRead.safeParse(payload);
    if (data) await inTurn((work) => markRead(work, data));
  }

  // A client can send any arguments at all, with or without an acknowledgement.
  socket.on('message:send', (...args: unknown[]) => {
    const acknowledge = args.at(-1);
    void send(args[0])
      .catch((err: unknown) => failureOf(services, err))
      .then((ack) => typeof acknowledge === 'function' && (acknowledge as (ack: SendAck) => void)(ack));
  });
  socket.on('message:read', (payload: unknown) => {
    read(payload).catch((err: unknown) => failureOf(services, err));
  });
}
