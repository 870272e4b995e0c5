import { DEFAULT_COUNTRY, type CountryCode } from '@matchmaking/contract';
import type { NamedNumbers } from '../services/contacts/entry';
import { accountStore } from './deviceStore';

interface DeviceContacts {
  /** The country of numbers that were saved without a country code. */
  country: CountryCode;
  /** Typed, pasted or imported here. Each sync sends them again, so that replacing never drops them. */
  added: NamedNumbers;
  /** True once the member has asked this device to sync its address book. */
  followsAddressBook: boolean;
  /** When all that this device knows was last sent, in milliseconds. */
  refreshedAt: number;
  /** The members whose saved names came from a sync. */
  namedIds: string[];
}

export const NO_CONTACTS = { added: {}, followsAddressBook: false, refreshedAt: 0, namedIds: [] };

export const useDeviceContacts = accountStore<DeviceContacts>('contacts', {
  country: DEFAULT_COUNTRY,
  ...NO_CONTACTS,
});
