import type { SmsGateway } from '../../src/platform/services';

/** An SMS gateway that keeps what it is given. */
export class Texts implements SmsGateway {
  readonly sent: { phone: string; text: string }[] = [];
  /** While true, every text is refused. */
  down = false;

  async send(phone: string, text: string) {
    if (this.down) throw new Error('The SMS gateway is down');
    this.sent.push({ phone, text });
  }

  codeFor(phone: string) {
    return this.sent.findLast((sent) => sent.phone === phone)?.text.match(/\b\d{6}\b/)?.[0];
  }
}
