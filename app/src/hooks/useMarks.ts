import { api, type MarkKind, type ProfileCard } from '@matchmaking/contract';
import { useState } from 'react';
import { t } from '../i18n';
import { queueOrExplain } from '../services/outbox';
import { useQueuedWrites } from './useOutboxEntries';

export type Marked = Pick<ProfileCard, 'profileId' | 'firstName'>;
export type HidingMark = Exclude<MarkKind, 'shortlist'>;

export interface Marks {
  /** A profile's mark, counting what is still queued. `saved` is the server's last word. */
  markOf: (profileId: string, saved: MarkKind | null) => MarkKind | null;
  clear: (target: Marked, kind: MarkKind) => void;
  hide: (target: Marked, kind: HidingMark, wasShortlisted: boolean) => void;
  /** The profile that was hidden last, for as long as that can be undone in one tap. */
  lastHidden: { message: string; undo: () => void; dismiss: () => void } | undefined;
}

function queueMark(
  route: typeof api.setMark | typeof api.clearMark,
  id: string,
  { profileId: targetId, firstName: name }: Marked,
  kind: MarkKind,
): void {
  const action = t(route === api.setMark ? `profiles.marks.${kind}` : 'profiles.marks.undo');
  const label = t('profiles.marks.forName', { action, name });
  void queueOrExplain(route, { params: { id, kind, targetId } }, { label });
}

export function setShortlisted(id: string, target: Marked, isShortlisted: boolean): void {
  queueMark(isShortlisted ? api.setMark : api.clearMark, id, target, 'shortlist');
}

/** The private marks of one profile. They show at once, and wait in the outbox when offline. */
export function useMarks(id: string): Marks {
  const queued = useQueuedWrites([api.setMark, api.clearMark]).filter(
    ({ status, input }) => status !== 'refused' && input.params.id === id,
  );
  const [last, setLast] = useState<{ target: Marked; kind: HidingMark; wasShortlisted: boolean }>();

  const set = (target: Marked, kind: MarkKind): void => queueMark(api.setMark, id, target, kind);
  const clear = (target: Marked, kind: MarkKind): void => queueMark(api.clearMark, id, target, kind);
  const dismiss = (): void => setLast(undefined);

  return {
    clear,
    markOf: (profileId, saved) => {
      const latest = queued.filter(({ input }) => input.params.targetId === profileId).at(-1);
      if (!latest) return saved;
      return latest.route === 'setMark' ? latest.input.params.kind : null;
    },
    hide: (target, kind, wasShortlisted) => {
      set(target, kind);
      setLast({ target, kind, wasShortlisted });
    },
    lastHidden: last && {
      message: t(`profiles.marks.hidden.${last.kind}`, { name: last.target.firstName }),
      dismiss,
      undo: () => {
        // Hiding took the shortlist's place, so undoing gives it back.
        if (last.wasShortlisted) set(last.target, 'shortlist');
        else clear(last.target, last.kind);
        dismiss();
      },
    },
  };
}
