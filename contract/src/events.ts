import { z } from 'zod';
import { LIMITS } from './limits';
import type { Topic } from './route';
import type { Message } from './routes/chat';
import { id, type ErrorReply } from './shapes';
import { paragraphs } from './text';

export const messageSend = z.object({
  conversationId: id,
  body: paragraphs('A message', LIMITS.messageLength).min(1, 'Write a message first.'),
  /** Chosen by the sender. Sending it again returns the same message. */
  clientId: z.string().regex(/^[\x21-\x7e]{1,100}$/, 'A client id is 1 to 100 plain characters.'),
});
export type MessageSend = z.output<typeof messageSend>;

/** Everything up to and including this message has been read. */
export const messageRead = z.object({ conversationId: id, messageId: id });
export type MessageRead = z.output<typeof messageRead>;

/** `retry` marks a failure that is not final: a flood, or a fault in the server. */
export type SendAck = { ok: true; message: Message } | { ok: false; error: ErrorReply; retry?: boolean };

export interface ClientEvents {
  'message:send': (payload: MessageSend, acknowledge: (ack: SendAck) => void) => void;
  'message:read': (payload: MessageRead) => void;
}

export interface ServerEvents {
  'message:new': (message: Message) => void;
  'message:read': (payload: MessageRead) => void;
  'conversation:closed': (payload: { conversationId: string }) => void;
  /** Carries no data: the client fetches these families again, through the access policy. */
  changed: (payload: { topics: Topic[] }) => void;
}

/** The message of the `connect_error` that a dead or sign-up token gets. */
export const SOCKET_SIGNED_OUT = 'signed_out';
