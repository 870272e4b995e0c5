import { useSession } from '../store/session';
import { useOutbox } from './outbox/entries';

/** Tabs share one storage. Unheeded, one would overwrite another's queue, or go on showing a member who left. */
export function followOtherTabs(): void {
  window.addEventListener('storage', ({ key, newValue }) => {
    if (key === useOutbox.persist.getOptions().name) void useOutbox.persist.rehydrate();
    if (key !== useSession.persist.getOptions().name) return;
    const token: unknown = JSON.parse(newValue ?? '{}').state?.token ?? null;
    if (token !== useSession.getState().token) window.location.reload();
  });
}
