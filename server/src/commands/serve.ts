import { loadDemo } from '../demo/load-demo';
import { assertCodesCanBeDelivered, demoSettings, type Settings } from '../platform/settings';
import { scheduleSweeps } from '../platform/sweeps';
import type { Services } from '../platform/services';
import { openServer, sweeps } from '../server';

/** The handlers stay, because npm passes on a signal that the terminal has already sent. */
function stopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

/** `prepare` runs before the port opens, and returns lines to print under the address. */
async function run(settings: Settings, prepare?: (services: Services) => Promise<string[]>): Promise<void> {
  assertCodesCanBeDelivered(settings);
  const server = await openServer(settings);
  try {
    const notes = (await prepare?.(server.services)) ?? [];
    const url = await server.listen();
    const stopping = stopSignal();
    console.log([`Matchmaking Network is ready at ${url}`, ...notes].join('\n'));
    const stopSweeps = scheduleSweeps(server.services, sweeps);
    await stopping;
    await stopSweeps();
  } finally {
    await server.close();
  }
}

export function serve(settings: Settings): Promise<void> {
  return run(settings);
}

export function demo(settings: Settings): Promise<void> {
  return run(demoSettings(settings), loadDemo);
}
