import type { FastifyBaseLogger } from 'fastify';
import type { PushGateway } from './services';

/** Notes each alert in the log and sends nothing: reaching a closed app takes Apple's or Google's service. */
export function localPushGateway(log: FastifyBaseLogger): PushGateway {
  return {
    async send(_deviceToken, { kind }) {
      log.info({ kind }, 'Push alert');
    },
  };
}
