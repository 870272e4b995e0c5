import type { CountryCode } from '@matchmaking/contract';
import {
  Contact,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactsPermissionResponse,
} from 'expo-contacts';
import { Platform } from 'react-native';
import { entryOf, type ContactEntry } from './entry';

export const hasAddressBook = Platform.OS !== 'web';

/** `limited`: only the contacts that the member picked. `blocked`: only Settings can change the answer. */
export type Access = 'granted' | 'limited' | 'denied' | 'blocked';

// Android passes a page's ids to SQLite, which takes 999 at most on older phones.
const PAGE_SIZE = 500;
const FIELDS = [ContactField.FULL_NAME, ContactField.PHONES] as const;

function accessOf({ granted, accessPrivileges, canAskAgain }: ContactsPermissionResponse): Access {
  if (granted) return accessPrivileges === 'limited' ? 'limited' : 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}

export function canRead(access: Access): access is 'granted' | 'limited' {
  return access === 'granted' || access === 'limited';
}

export async function currentAccess(): Promise<Access> {
  return accessOf(await getPermissionsAsync());
}

export async function askForAccess(): Promise<Access> {
  return accessOf(await requestPermissionsAsync());
}

function entryFrom(
  { fullName, phones }: { fullName?: string | null; phones?: { number?: string }[] },
  country: CountryCode,
): ContactEntry {
  return entryOf(fullName ?? '', phones?.map(({ number }) => number ?? '') ?? [], country);
}

/** `isWhole` is false when fewer entries came than the phone counted, as when it changed meanwhile. */
export async function readAddressBook(
  country: CountryCode,
  onProgress: (done: number, total: number) => void,
): Promise<{ entries: ContactEntry[]; isWhole: boolean }> {
  const total = await Contact.getCount();
  const entries: ContactEntry[] = [];
  for (let offset = 0; offset < total; offset += PAGE_SIZE) {
    onProgress(offset, total);
    const page = await Contact.getAllDetails(FIELDS, { limit: PAGE_SIZE, offset });
    entries.push(...page.map((details) => entryFrom(details, country)));
  }
  return { entries, isWhole: entries.length === total };
}

/** Opens the phone's own picker. Null when it is closed without a choice. */
export async function pickFromAddressBook(country: CountryCode): Promise<ContactEntry | null> {
  const contact = await Contact.presentPicker();
  return contact ? entryFrom(await contact.getDetails(FIELDS), country) : null;
}
