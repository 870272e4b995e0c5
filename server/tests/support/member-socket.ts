import { randomUUID } from 'node:crypto';
import type { ClientEvents, SendAck, ServerEvents } from '@matchmaking/contract';
import { io, type Socket } from 'socket.io-client';
import { eventually } from './eventually';

type Payload<Event extends keyof ServerEvents> = Parameters<ServerEvents[Event]>[0];

/** A connected socket that remembers what it heard. */
export class MemberSocket {
  readonly heard: { event: string; payload: unknown }[] = [];

  private constructor(readonly socket: Socket<ServerEvents, ClientEvents>) {
    socket.onAny((event, payload) => this.heard.push({ event, payload }));
  }

  /** Rejects with the server's `connect_error`. */
  static open(url: string, token: unknown) {
    const options = { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true };
    const opened = new MemberSocket(io(url, options));
    return new Promise<MemberSocket>((resolve, reject) => {
      opened.socket.on('connect', () => resolve(opened));
      opened.socket.on('disconnect', (reason) => reject(new Error(`Socket disconnected: ${reason}`)));
      opened.socket.on('connect_error', (error) => {
        opened.close();
        reject(error);
      });
    });
  }

  send(conversationId: string, body: string, clientId: string = randomUUID()): Promise<SendAck> {
    if (!this.socket.connected) return Promise.reject(new Error('The socket is disconnected'));
    return this.socket.timeout(15_000).emitWithAck('message:send', { conversationId, body, clientId });
  }

  /** The payloads of one event so far. */
  all<Event extends keyof ServerEvents>(event: Event) {
    return this.heard
      .filter((entry) => entry.event === event)
      .map(({ payload }) => payload as Payload<Event>);
  }

  /** The first such payload, whether it has come already or is still to come. */
  waitFor<Event extends keyof ServerEvents>(
    event: Event,
    matches: (payload: Payload<Event>) => boolean = () => true,
  ) {
    return eventually(() => this.all(event).find(matches), event);
  }

  async closed() {
    await eventually(() => this.socket.disconnected, 'the socket to close');
  }

  close() {
    this.socket.close();
  }
}
