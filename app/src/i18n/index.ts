import { createInstance } from 'i18next';
import approaches from './en/approaches.json';
import auth from './en/auth.json';
import broker from './en/broker.json';
import chat from './en/chat.json';
import common from './en/common.json';
import network from './en/network.json';
import onboarding from './en/onboarding.json';
import privacy from './en/privacy.json';
import profiles from './en/profiles.json';
import representation from './en/representation.json';
import rewards from './en/rewards.json';
import safety from './en/safety.json';
import settings from './en/settings.json';

const translation = {
  approaches,
  auth,
  broker,
  chat,
  common,
  network,
  onboarding,
  privacy,
  profiles,
  representation,
  rewards,
  safety,
  settings,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

// Hermes has no Intl.PluralRules. For a bare language code, i18next then uses `_one` and `_other`, as English does.
const i18n = createInstance({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  showSupportNotice: false,
  // Text is never parsed as markup, so escaping would only garble names such as D'Souza.
  interpolation: { escapeValue: false },
});
void i18n.init();

export const t = i18n.t.bind(i18n);
