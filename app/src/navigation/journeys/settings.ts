import { AccountDeletion } from '../../screens/settings/AccountDeletion';
import { PrivacyNotice } from '../../screens/settings/PrivacyNotice';
import { Terms } from '../../screens/settings/Terms';

export type SettingsParams = {
  Terms: undefined;
  PrivacyNotice: undefined;
  AccountDeletion: undefined;
};

/** Open to everyone, signed in or not. */
export const legalScreens = { Terms, PrivacyNotice };

export const settingsScreens = { AccountDeletion };
