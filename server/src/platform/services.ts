import type { NotificationChoices, ServerEvents } from '@matchmaking/contract';
import type { FastifyBaseLogger } from 'fastify';
import type { NetworkIndex } from '../network/graph';
import type { Database } from './database/database';
import type { Secrets } from './secrets';
import type { Settings } from './settings';

export interface SmsGateway {
  /** Rejects when the text was not accepted for delivery. */
  send(phone: string, text: string): Promise<void>;
}

/** Its text names nobody, since it shows on a locked screen. */
export interface Alert {
  kind: keyof NotificationChoices;
  text: string;
}

export interface PushGateway {
  send(deviceToken: string, alert: Alert): Promise<void>;
}

export interface PhotoStore {
  put(name: string, bytes: Buffer): Promise<void>;
  get(name: string): Promise<Buffer | undefined>;
  /** Succeeds when the name is already gone. */
  remove(name: string): Promise<void>;
  names(): AsyncIterable<string>;
}

/** Reaches members' sockets on every node. */
export interface Realtime {
  emit<Event extends keyof ServerEvents>(
    memberIds: string[],
    event: Event,
    ...payload: Parameters<ServerEvents[Event]>
  ): void;
  /** Closes the sockets of a member id or of a session id. */
  disconnect(memberOrSessionId: string): void;
}

/** What a running server is made of. Tests swap the clock and the gateways. */
export interface Services {
  settings: Settings;
  clock: () => Date;
  log: FastifyBaseLogger;
  database: Database;
  secrets: Secrets;
  sms: SmsGateway;
  push: PushGateway;
  photos: PhotoStore;
  network: NetworkIndex;
  realtime: Realtime;
}
