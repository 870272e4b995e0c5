import { api, type NotificationChoices } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { useQueuedWrites } from '../../hooks/useOutboxEntries';
import { t } from '../../i18n';
import { queueOrExplain } from '../../services/outbox';
import { SettingsGroup, SwitchRow } from '../common';

const ICONS = {
  approaches: 'heart-outline',
  messages: 'chatbubble-outline',
  requests: 'mail-outline',
  rewards: 'gift-outline',
} as const;

type Kind = keyof NotificationChoices;

function choose(kind: Kind, isOn: boolean): void {
  const label = t('settings.notifications.queuedLabel', { kind: t(`settings.notifications.${kind}`) });
  void queueOrExplain(api.updateMe, { body: { notifications: { [kind]: isOn } } }, { label });
}

export function NotificationSwitches({ saved }: { saved: NotificationChoices }): ReactElement {
  const choices = useQueuedWrites([api.updateMe])
    .filter(({ status }) => status !== 'refused')
    .reduce((before, { input }) => ({ ...before, ...input.body.notifications }), saved);
  return (
    <SettingsGroup title={t('settings.notifications.title')} caption={t('settings.notifications.caption')}>
      {(Object.keys(ICONS) as Kind[]).map((kind) => (
        <SwitchRow
          key={kind}
          icon={ICONS[kind]}
          title={t(`settings.notifications.${kind}`)}
          value={choices[kind]}
          onChange={(isOn) => choose(kind, isOn)}
        />
      ))}
    </SettingsGroup>
  );
}
