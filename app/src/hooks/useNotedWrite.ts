import { note as noteRule, type Route, type RouteInput } from '@matchmaking/contract';
import { useState } from 'react';
import { t } from '../i18n';
import type { ApiError } from '../services/api/ApiError';
import { useDraftNote } from '../store/approachNotes';
import { toast } from '../store/overlays';
import { useQueuedWrite } from './useWrite';

export interface NoteInput {
  value: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
}

interface NotedWrite<R extends Route> {
  note: NoteInput;
  /** True once it is sent or queued. Otherwise the note stays, and `note.error` or `refusal` says why. */
  send: (
    withNote: (note: string) => RouteInput<R>,
    words: { label: string; done: string },
  ) => Promise<boolean>;
  isSending: boolean;
  refusal: ApiError | null;
}

/** Sends an interest, request or introduction together with the note drafted under `draftKey`. */
export function useNotedWrite<R extends Route>(route: R, draftKey: string): NotedWrite<R> {
  const [value, setNote] = useDraftNote(`${route.path} ${draftKey}`);
  const [error, setError] = useState<string>();
  const write = useQueuedWrite(route, { inlineError: true });
  const onChangeText = (text: string): void => {
    setNote(text);
    setError(undefined);
  };

  const send: NotedWrite<R>['send'] = async (withNote, { label, done }) => {
    const checked = noteRule.safeParse(value);
    setError(checked.error?.issues[0]?.message);
    if (!checked.success) return false;
    const { status } = await write.run(withNote(checked.data), { label });
    if (status === 'refused' || status === 'ignored') return false;
    setNote('');
    if (status === 'sent') toast(done);
    else toast(t('approaches.queued'), 'warning');
    return true;
  };
  return { note: { value, onChangeText, error }, send, isSending: write.isPending, refusal: write.error };
}
