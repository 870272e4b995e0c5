import { useEffect } from 'react';
import { AppState } from 'react-native';
import { refreshContactsIfDue } from '../services/contacts/sync';

// The member did not ask for this one, so a failure is not shown. It has changed nothing.
const refresh = (): void => void refreshContactsIfDue().catch(() => undefined);

export function useDailyContactsSync(): void {
  useEffect(() => {
    refresh();
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && refresh());
    return () => foreground.remove();
  }, []);
}
