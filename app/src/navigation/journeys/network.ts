import { ContactsSync } from '../../screens/network/ContactsSync';

export type NetworkParams = {
  ContactsSync: undefined;
};

export const networkScreens = { ContactsSync };
