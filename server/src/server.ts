import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { buildApp } from './app';
import { sweepApproaches } from './approaches/lifecycle';
import { sweepSignIns } from './auth/sweep';
import { serveChat } from './chat/socket';
import { sweepNetworkChanges } from './network/change-log';
import { loadNetworkIndex } from './network/network-index';
import { prepareDatabase } from './platform/database/migrations';
import { createLog } from './platform/log';
import { localPushGateway } from './platform/push';
import { SocketHub } from './platform/realtime/socket-hub';
import { Secrets } from './platform/secrets';
import type { Services } from './platform/services';
import { badSetting, originOf, type Settings } from './platform/settings';
import { kannelGateway, terminalGateway } from './platform/sms';
import { openStorage, type Storage } from './platform/storage';
import { inTransaction, sweepAllowancesAndKeys, type Sweep } from './platform/sweeps';
import { sweepErasures } from './safety/erasure';

const DRAIN_MS = 20_000;
const BACKLOG = 4096;

export const sweeps: Sweep[] = [
  ...[sweepSignIns, sweepApproaches, sweepNetworkChanges, sweepAllowancesAndKeys].map(inTransaction),
  sweepErasures,
];

export type Substitutes = Partial<Pick<Services, 'clock' | 'log' | 'sms' | 'push'> & { storage: Storage }>;

export interface Server {
  services: Services;
  /** Resolves to the address that it listens on. */
  listen(): Promise<string>;
  /** Finishes the requests in hand, then closes the database. */
  close(): Promise<void>;
}

async function listen(app: FastifyInstance, settings: Settings): Promise<string> {
  const { host, port } = settings;
  await app.ready();
  await app.listen({ host, port, backlog: BACKLOG }).catch(({ code }: NodeJS.ErrnoException) => {
    if (code === 'EADDRINUSE') throw badSetting('PORT', `Another program is listening on port ${port}.`);
    throw badSetting(
      code === 'EACCES' ? 'PORT' : 'HOST',
      `Cannot listen on ${originOf(host, port)} (${code}).`,
    );
  });
  const url = originOf(host, (app.server.address() as AddressInfo).port);
  if (settings.publicUrl === originOf(host, 0)) settings.publicUrl = url;
  return url;
}

async function drain(app: FastifyInstance, hub: SocketHub): Promise<void> {
  // A kept-alive connection would otherwise stay open long after its last reply.
  const closeIdle = setInterval(() => {
    hub.dropConnections();
    app.server.closeIdleConnections();
  }, 20);
  const giveUp = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
  await app.close();
  clearInterval(closeIdle);
  clearTimeout(giveUp);
}

/** Opens and migrates the database and loads the network, without listening yet. */
export async function openServer(settings: Settings, substitutes: Substitutes = {}): Promise<Server> {
  const log = substitutes.log ?? createLog(settings.logLevel);
  const { database, photos, secretKey } = substitutes.storage ?? (await openStorage(settings, log));
  let opened: SocketHub | undefined;
  const release = async (): Promise<void> => {
    await opened?.close();
    await database.close();
  };

  try {
    const secrets = new Secrets(secretKey);
    await prepareDatabase(database, secrets);
    const hub = (opened = new SocketHub(settings.databaseUrl, log));
    const services: Services = {
      settings,
      log,
      database,
      secrets,
      photos,
      realtime: hub,
      network: await loadNetworkIndex(database),
      clock: substitutes.clock ?? (() => new Date(Date.now())),
      sms:
        substitutes.sms ?? (settings.smsGatewayUrl ? kannelGateway(settings.smsGatewayUrl) : terminalGateway),
      push: substitutes.push ?? localPushGateway(log),
    };
    const app = await buildApp(services);
    hub.attach(app.server, services, serveChat);
    return { services, listen: () => listen(app, settings), close: () => drain(app, hub).finally(release) };
  } catch (error) {
    await release();
    throw error;
  }
}
