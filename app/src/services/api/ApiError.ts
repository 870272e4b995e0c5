import { errorReply, type ErrorReply } from '@matchmaking/contract';
import { t } from '../../i18n';

/** Only `refused` is final. After any other kind, the same request may yet succeed. */
type FailureKind = 'refused' | 'unreachable' | 'failed' | 'signedOut';

const GATEWAY_STATUSES = [502, 503, 504];

export class ApiError extends Error {
  readonly kind: FailureKind;
  /** The server's own account of it: its code, and the field or state at fault. */
  readonly reply: ErrorReply | undefined;
  readonly status: number | undefined;

  constructor(kind: FailureKind, reply?: ErrorReply, status?: number) {
    super(reply?.message ?? t(`common.errorMessage.${kind}`));
    this.kind = kind;
    this.reply = reply;
    this.status = status;
  }

  static from(error: unknown): ApiError {
    return error instanceof ApiError ? error : new ApiError('failed');
  }

  static fromResponse(status: number, body: unknown): ApiError {
    const reply = errorReply.safeParse(body).data;
    if (status === 401) return new ApiError('signedOut', reply, status);
    // A proxy answered in the server's place.
    if (!reply && GATEWAY_STATUSES.includes(status)) return new ApiError('unreachable');
    const isFinal = reply !== undefined && status < 500 && status !== 429;
    return new ApiError(isFinal ? 'refused' : 'failed', reply, status);
  }
}
