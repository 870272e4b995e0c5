import type { Country } from '../components/contacts/countries';
import type { NamedNumbers } from '../services/contacts/entry';
import { accountStore } from './deviceStore';

interface DeviceContacts {
  /** The country of numbers that were saved without a country code. */
  country: Country;
  hasChosenCountry: boolean;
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
  country: 'IN',
  hasChosenCountry: false,
  ...NO_CONTACTS,
});

export function chooseCountry(country: Country): void {
  useDeviceContacts.setState({ country, hasChosenCountry: true });
}
