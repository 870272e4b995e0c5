import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { ApiError } from '../services/api/ApiError';
import {
  askForAccess,
  canRead,
  currentAccess,
  hasAddressBook,
  type Access,
} from '../services/contacts/addressBook';
import type { ContactEntry } from '../services/contacts/entry';
import { addContacts, syncAddressBook, type SyncProgress, type SyncResult } from '../services/contacts/sync';
import { useCountryQuestion } from './useCountryQuestion';

type SyncStep =
  | { name: 'explaining' | 'importing' | 'denied' | 'blocked' }
  | { name: 'working'; progress: SyncProgress }
  | { name: 'found'; result: SyncResult; isLimited: boolean };

interface ContactsSyncFlow {
  step: SyncStep;
  /** Why the last attempt changed nothing. */
  failure: string | undefined;
  /** Asks the phone for its contacts; in a browser, opens the import form. */
  start: () => void;
  importEntries: (entries: ContactEntry[]) => void;
  /** Sends nothing, like a denied permission. */
  decline: () => void;
}

export function useContactsSync(opensOnImport: boolean): ContactsSyncFlow {
  const askCountry = useCountryQuestion();
  const [step, setStep] = useState<SyncStep>({
    name: opensOnImport && !askCountry ? 'importing' : 'explaining',
  });
  const [failure, setFailure] = useState<string>();
  const isRunning = useRef(false);
  const onProgress = (progress: SyncProgress): void => setStep({ name: 'working', progress });

  const attempt = async (work: () => Promise<SyncStep>): Promise<void> => {
    if (isRunning.current) return;
    isRunning.current = true;
    setFailure(undefined);
    try {
      setStep(await work());
    } catch (error) {
      setFailure(ApiError.from(error).message);
      setStep({ name: hasAddressBook ? 'explaining' : 'importing' });
    }
    isRunning.current = false;
  };

  const syncWith = (findAccess: () => Promise<Access>): void =>
    void attempt(async () => {
      const access = await findAccess();
      if (!canRead(access)) return { name: access };
      onProgress({ stage: 'sending', done: 0, total: 0 });
      return {
        name: 'found',
        result: await syncAddressBook(access, onProgress),
        isLimited: access === 'limited',
      };
    });

  const resumeAfterSettings = useEffectEvent(() => syncWith(currentAccess));
  const isBlocked = step.name === 'blocked';
  useEffect(() => {
    if (!isBlocked) return undefined;
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && resumeAfterSettings(),
    );
    return () => foreground.remove();
  }, [isBlocked]);

  return {
    step,
    failure,
    start: async () => {
      if (askCountry) await askCountry();
      if (hasAddressBook) syncWith(askForAccess);
      else setStep({ name: 'importing' });
    },
    importEntries: (entries) =>
      void attempt(async () => {
        onProgress({ stage: 'sending', done: 0, total: 0 });
        return { name: 'found', result: await addContacts(entries, onProgress), isLimited: false };
      }),
    decline: () => {
      setFailure(undefined);
      setStep({ name: 'denied' });
    },
  };
}
