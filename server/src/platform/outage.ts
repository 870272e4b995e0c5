/** A store that the server depends on cannot be reached. The request may be tried again. */
export class Outage extends Error {}

// PostgreSQL's classes for lost connections, shutdown and "too many clients", and the system's own.
const UNREACHABLE_CODE = /^(08...|57P0[1-3]|53300|ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN)$/;
// The driver gives these no code.
const UNREACHABLE_MESSAGE = /^(Connection terminated|timeout exceeded when trying|Client .* not queryable)/;

export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    error instanceof Outage ||
    UNREACHABLE_CODE.test((error as NodeJS.ErrnoException).code ?? '') ||
    UNREACHABLE_MESSAGE.test(error.message) ||
    isOutage(error.cause)
  );
}
