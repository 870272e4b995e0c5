import { api, type Me } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { useQueuedWrites } from '../../hooks/useOutboxEntries';
import { t } from '../../i18n';
import { queueOrExplain } from '../../services/outbox';
import { SettingsGroup, SwitchRow } from '../common';

const SWITCHES = [
  { setting: 'showAsConnector', text: 'connector', icon: 'git-network-outline' },
  { setting: 'onlySavedContacts', text: 'onlySaved', icon: 'book-outline' },
] as const;

export function NetworkSwitches({ me }: { me: Me }): ReactElement {
  const queued = useQueuedWrites([api.updateMe]).filter(({ status }) => status !== 'refused');
  const chosen: Me = Object.assign({}, me, ...queued.map(({ input }) => input.body));
  return (
    <SettingsGroup
      title={t('privacy.privacyAndBrokers.memberGroup')}
      caption={t('privacy.privacyAndBrokers.memberCaption')}
    >
      {SWITCHES.map(({ setting, text, icon }) => {
        const title = t(`privacy.${text}.title`);
        return (
          <SwitchRow
            key={setting}
            icon={icon}
            title={title}
            caption={t(`privacy.${text}.caption`)}
            value={chosen[setting] ?? false}
            onChange={(isOn) =>
              void queueOrExplain(api.updateMe, { body: { [setting]: isOn } }, { label: title })
            }
          />
        );
      })}
    </SettingsGroup>
  );
}
