import { createCipheriv, createDecipheriv, createHash, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Everything derived from the secret key, which is kept outside the database. */
export class Secrets {
  /** Public: devices prefix it to a number before hashing. */
  readonly contactSalt: string;
  /** Stored in the database, to recognise the key that wrote it. */
  readonly fingerprint: string;
  readonly #numberKey: Buffer;
  readonly #signingKey: Buffer;
  readonly #sealingKey: Buffer;

  constructor(secretKeyHex: string) {
    const derive = (purpose: string): Buffer =>
      Buffer.from(hkdfSync('sha256', Buffer.from(secretKeyHex, 'hex'), '', purpose, 32));
    this.contactSalt = derive('contact salt').toString('hex', 0, 16);
    this.fingerprint = derive('fingerprint').toString('hex');
    this.#numberKey = derive('numbers');
    this.#signingKey = derive('signing');
    this.#sealingKey = derive('sealing');
  }

  /** How a number is stored: 128 bits of the HMAC of the digest that devices send, shaped as a UUID. */
  numberKey(digest: string): string {
    const hex = createHmac('sha256', this.#numberKey).update(digest).digest('hex');
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20, 32)}`;
  }

  /** The digest that a device would send for an E.164 number. */
  digestOfPhone(phone: string): string {
    return createHash('sha256')
      .update(this.contactSalt + phone)
      .digest('hex');
  }

  keyOfPhone(phone: string): string {
    return this.numberKey(this.digestOfPhone(phone));
  }

  /** A keyed hash, for values that are compared but never read back. */
  sign(text: string): string {
    return createHmac('sha256', this.#signingKey).update(text).digest('base64url');
  }

  seal(text: string): string {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv('aes-256-gcm', this.#sealingKey, iv);
    const sealed = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
    return Buffer.concat([iv, cipher.getAuthTag(), sealed]).toString('base64url');
  }

  /** Throws unless `seal` made the text under this key. */
  open(sealed: string): string {
    const bytes = Buffer.from(sealed, 'base64url');
    const decipher = createDecipheriv('aes-256-gcm', this.#sealingKey, bytes.subarray(0, IV_BYTES), {
      authTagLength: TAG_BYTES,
    });
    decipher.setAuthTag(bytes.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
    return Buffer.concat([
      decipher.update(bytes.subarray(IV_BYTES + TAG_BYTES)),
      decipher.final(),
    ]).toString();
  }
}
