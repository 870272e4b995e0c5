import type { SendAck } from '@matchmaking/contract';
import type { Socket } from 'socket.io';
import { authenticate } from '../../auth/sessions';
import { explainFault } from '../http/failures';
import type { Services } from '../services';

const MAX_WAITING_PACKETS = 1000;

/**
 * Checks the token again for each packet, in order. Word of a sign-out on another node takes a moment
 * to arrive, and nothing may be done with the token in that moment.
 */
export function guardPackets(services: Services, socket: Socket, token: string): void {
  let line = Promise.resolve();
  let waiting = 0;

  socket.use((packet, next) => {
    if (++waiting > MAX_WAITING_PACKETS) return void socket.conn.close();
    line = line.then(async () => {
      waiting--;
      if (!socket.connected) return;
      try {
        if (await authenticate(services, token)) next();
        else socket.disconnect(true);
      } catch (error) {
        const acknowledge: unknown = packet.at(-1);
        const ack: SendAck = { ok: false, error: explainFault(error, services.log).reply, retry: true };
        if (typeof acknowledge === 'function') acknowledge(ack);
      }
    });
  });
}
