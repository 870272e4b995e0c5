import { accountStore } from './deviceStore';

type NamesById = Record<string, string>;

const useNames = accountStore<{ names: NamesById }>('saved-names', { names: {} });

/** Address-book names never reach the server, so the device pairs them with the ids that it returns. */
export function saveNames(names: NamesById): void {
  useNames.setState((saved) => ({ names: { ...saved.names, ...names } }));
}

export function forgetNames(ids: readonly string[]): void {
  const forgotten = new Set(ids);
  useNames.setState((saved) => ({
    names: Object.fromEntries(Object.entries(saved.names).filter(([id]) => !forgotten.has(id))),
  }));
}

export function useSavedNames(): NamesById {
  return useNames((saved) => saved.names);
}
