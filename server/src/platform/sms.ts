import type { SmsGateway } from './services';

const TIMEOUT_MS = 10_000;
/** Kannel's status both for a text that it has passed on and for one that it has queued. */
const ACCEPTED = 202;

export function kannelGateway(sendsmsUrl: string): SmsGateway {
  return {
    async send(phone, text) {
      const url = new URL(sendsmsUrl);
      url.searchParams.set('to', phone);
      url.searchParams.set('text', text);
      const response = await fetch(url, {
        // A kept connection may have been closed unnoticed, and a text cannot safely be sent twice.
        headers: { connection: 'close' },
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await response.arrayBuffer();
      if (response.status !== ACCEPTED) throw new Error(`The SMS gateway answered ${response.status}`);
    },
  };
}

export const terminalGateway: SmsGateway = {
  async send(phone, text) {
    console.log(`Text for the number ending ${phone.slice(-4)}: ${text}`);
  },
};
