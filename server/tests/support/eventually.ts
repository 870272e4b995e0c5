import { setTimeout as sleep } from 'node:timers/promises';

/** Reads again and again until the value is truthy. */
export async function eventually<Value>(
  read: () => Value | Promise<Value>,
  what = 'the expected state',
  limitMs = 15_000,
) {
  for (const end = performance.now() + limitMs; performance.now() < end; await sleep(10)) {
    const value = await read();
    if (value) return value;
  }
  throw new Error(`Gave up waiting for ${what}`);
}
