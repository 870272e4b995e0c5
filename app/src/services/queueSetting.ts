import type { Route, RouteInput } from '@matchmaking/contract';
import { toast } from '../store/overlays';
import { queueWrite } from './outbox';
import type { WriteDetails } from './outbox/entries';

/** Queues a change that may come straight after another of its kind, where each tap must count. */
export function queueSetting<R extends Route>(route: R, input: RouteInput<R>, details: WriteDetails): void {
  void queueWrite(route, input, details).then((delivery) => {
    if (delivery.status === 'refused') toast(delivery.error.message, 'error');
  });
}
