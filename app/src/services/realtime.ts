import {
  SOCKET_SIGNED_OUT,
  type ClientEvents,
  type Message,
  type MessageRead,
  type MessageSend,
  type SendAck,
  type ServerEvents,
} from '@matchmaking/contract';
import { io, type Socket } from 'socket.io-client';
import { settings } from '../config/settings';
import { expireSession } from '../store/session';
import { ApiError } from './api/ApiError';
import { REPLY_TIMEOUT_MS } from './api/client';
import { isOnline } from './connectivity';

const LONGEST_BACKOFF_MS = 15_000;

export const socket: Socket<ServerEvents, ClientEvents> = io(settings.apiUrl, {
  autoConnect: false,
  // Long polling would need every request to reach the same server process.
  transports: ['websocket'],
  // Queued messages wait this long behind a handshake that stalls.
  timeout: REPLY_TIMEOUT_MS,
  reconnectionDelayMax: LONGEST_BACKOFF_MS,
});

/** Keeps the socket connected with this token until the returned function is called. */
export function openSocket(token: string): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  // Socket.IO reconnects by itself only when the network, not the server, ended the connection.
  const onRejected = (error: Error): void => {
    if (error.message === SOCKET_SIGNED_OUT) expireSession();
    else if (!socket.active) retryTimer = setTimeout(() => socket.connect(), LONGEST_BACKOFF_MS);
  };
  const onDropped = (reason: string): void => {
    if (reason === 'io server disconnect') socket.connect();
  };
  socket.auth = { token };
  socket.on('connect_error', onRejected).on('disconnect', onDropped).connect();
  return () => {
    clearTimeout(retryTimer);
    socket.off('connect_error', onRejected).off('disconnect', onDropped).disconnect();
  };
}

/** Skips what is left of the backoff. */
export function reconnectNow(): void {
  if (socket.active && !socket.connected) socket.disconnect().connect();
}

export async function transmitMessage(payload: MessageSend): Promise<Message> {
  // Socket.IO would buffer it, and might send it later out of the queue's order.
  if (!socket.connected || !isOnline()) throw new ApiError('unreachable');
  const ack: SendAck | undefined = await socket
    .timeout(REPLY_TIMEOUT_MS)
    .emitWithAck('message:send', payload)
    .catch(() => undefined);
  if (!ack) {
    // A connection that died silently, as on leaving Wi-Fi, would otherwise be trusted until its ping is missed.
    if (socket.connected) socket.disconnect().connect();
    throw new ApiError('unreachable');
  }
  if (!ack.ok) throw new ApiError(ack.retry ? 'failed' : 'refused', ack.error);
  return ack.message;
}

export function markRead(payload: MessageRead): void {
  // Buffered, it could go out on the next member's connection.
  if (socket.connected) socket.emit('message:read', payload);
}
