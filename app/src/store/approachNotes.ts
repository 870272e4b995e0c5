import { accountStore } from './deviceStore';

export const useNotes = accountStore<{ notes: Record<string, string> }>('approach-notes', { notes: {} });

/** An unsent note, kept on the device under `key` so that leaving its screen loses nothing. */
export function useDraftNote(key: string): [note: string, setNote: (note: string) => void] {
  const note = useNotes(({ notes }) => notes[key] ?? '');
  const setNote = (text: string): void =>
    useNotes.setState(({ notes }) => ({
      notes: Object.fromEntries(Object.entries({ ...notes, [key]: text }).filter(([, kept]) => kept !== '')),
    }));
  return [note, setNote];
}
