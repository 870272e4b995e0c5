import type { Server as HttpServer } from 'node:http';
import { SOCKET_SIGNED_OUT, type ServerEvents } from '@matchmaking/contract';
import type { FastifyBaseLogger } from 'fastify';
import { Server, type Socket } from 'socket.io';
import { authenticate, type Session } from '../../auth/sessions';
import { explainFault } from '../http/failures';
import type { Realtime, Services } from '../services';
import { joinCluster } from './cluster';
import { guardPackets } from './token-guard';

/** Room for a message well past its limit, so that the sender is told the limit. */
const MAX_PACKET_BYTES = 64 * 1024;

interface Handshake {
  token: string;
  session: Session;
  /** The ids that were disconnected while the token was being looked up. */
  revoked: Set<string>;
}

type Serve = (services: Services, socket: Socket, session: Session) => void;

/** Each socket is in two rooms, named by its member's id and its session's id. */
export class SocketHub implements Realtime {
  readonly #io = new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
    cors: { origin: '*' },
  });
  readonly #lookups = new Set<Set<string>>();
  readonly #leaveCluster: (() => Promise<void>) | undefined;

  constructor(databaseUrl: string | undefined, log: FastifyBaseLogger) {
    if (databaseUrl) this.#leaveCluster = joinCluster(this.#io, databaseUrl, log);
    this.#io.on('revoke', (id: string) => this.#disconnectHere(id));
  }

  emit<Event extends keyof ServerEvents>(
    memberIds: string[],
    event: Event,
    ...payload: Parameters<ServerEvents[Event]>
  ): void {
    // To Socket.IO, no room means everyone.
    if (memberIds.length > 0) this.#io.to(memberIds).emit<string>(event, ...payload);
  }

  disconnect(memberOrSessionId: string): void {
    this.#disconnectHere(memberOrSessionId);
    if (this.#leaveCluster) this.#io.serverSideEmit('revoke', memberOrSessionId);
  }

  attach(httpServer: HttpServer, services: Services, serve: Serve): void {
    this.#io.attach(httpServer);
    this.#io.use((socket, next) => void this.#shakeHands(services, socket, next));
    this.#io.on('connection', (socket) => {
      const { token, session, revoked } = socket.data as Handshake;
      const rooms = [session.id, ...(session.member ? [session.member.id] : [])];
      if (rooms.some((room) => revoked.has(room))) return void socket.disconnect(true);
      void socket.join(rooms);
      guardPackets(services, socket, token);
      serve(services, socket, session);
    });
  }

  /** Apps take this for a lost connection, and come back, to another node if there is one. */
  dropConnections(): void {
    this.#io.engine.close();
  }

  async close(): Promise<void> {
    await this.#leaveCluster?.();
  }

  async #shakeHands(services: Services, socket: Socket, next: (error?: Error) => void): Promise<void> {
    const revoked = new Set<string>();
    this.#lookups.add(revoked);
    try {
      const token: unknown = socket.handshake.auth.token;
      const session = typeof token === 'string' ? await authenticate(services, token) : undefined;
      socket.data = { token, session, revoked };
      next(session?.scope === 'member' ? undefined : new Error(SOCKET_SIGNED_OUT));
    } catch (error) {
      next(new Error(explainFault(error, services.log).code));
    }
    // By then the socket has joined its rooms.
    setImmediate(() => this.#lookups.delete(revoked));
  }

  #disconnectHere(id: string): void {
    for (const revoked of this.#lookups) revoked.add(id);
    const { adapter, sockets } = this.#io.sockets;
    for (const socketId of [...(adapter.rooms.get(id) ?? [])]) sockets.get(socketId)?.disconnect(true);
  }
}
