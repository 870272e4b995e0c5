import { useState } from 'react';
import { t } from '../i18n';
import { chooseContactsFile, textOf } from '../services/contacts/contactsFile';
import type { ContactEntry } from '../services/contacts/entry';
import { entriesInList, ROUNDED_NUMBER } from '../services/contacts/pastedList';
import { excessIn } from '../services/contacts/sync';
import { entriesInVCard, isVCard } from '../services/contacts/vcard';
import { useDeviceContacts } from '../store/contacts';

const LARGEST_FILE_MB = 100;
const LONGEST_PASTE = 1_000_000;

export interface ContactsImport {
  text: string;
  setText: (text: string) => void;
  pasteFault: string | undefined;
  fileFault: string | undefined;
  submitPaste: () => void;
  chooseFile: () => Promise<void>;
}

const hasNumbers = (entries: ContactEntry[]): boolean => entries.some(({ phones }) => phones.length > 0);

/** The entries of a paste or a file, or else the sentence that says why there are none. */
type Reading = ContactEntry[] | string;

function readPaste(text: string): Reading {
  if (!text.trim()) return t('network.fault.emptyPaste');
  if (text.length > LONGEST_PASTE) return t('network.fault.longPaste');
  if (!isVCard(text) && ROUNDED_NUMBER.test(text)) return t('network.fault.rounded');
  const entries = entriesInList(text, useDeviceContacts.getState().country);
  // Refused here, the form stays; leaving it and coming back would lay out all those lines again.
  return hasNumbers(entries) ? (excessIn(entries) ?? entries) : t('network.fault.noNumbers');
}

async function readFile(file: File): Promise<Reading> {
  if (file.size > LARGEST_FILE_MB * 2 ** 20) return t('network.fault.fileSize', { limit: LARGEST_FILE_MB });
  const text = await textOf(file).catch(() => undefined);
  if (text === undefined) return t('network.fault.fileUnread');
  if (!isVCard(text)) return t('network.fault.notVCard');
  const entries = entriesInVCard(text, useDeviceContacts.getState().country);
  return hasNumbers(entries) ? entries : t('network.fault.fileEmpty');
}

/** The two ways to bring contacts into a browser. `onEntries` is called only when there is a number to send. */
export function useContactsImport(onEntries: (entries: ContactEntry[]) => void): ContactsImport {
  const [text, setText] = useState('');
  const [faults, setFaults] = useState<{ paste?: string; file?: string }>({});
  const take = (source: keyof typeof faults, reading: Reading): void => {
    setFaults(typeof reading === 'string' ? { [source]: reading } : {});
    if (typeof reading !== 'string') onEntries(reading);
  };
  return {
    text,
    setText: (typed) => {
      setText(typed);
      setFaults({});
    },
    pasteFault: faults.paste,
    fileFault: faults.file,
    submitPaste: () => take('paste', readPaste(text)),
    chooseFile: async () => {
      const file = await chooseContactsFile();
      if (file) take('file', await readFile(file));
    },
  };
}
