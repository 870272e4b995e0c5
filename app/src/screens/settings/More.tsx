import { api } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { PersonRow, Screen, SettingsGroup, SettingsRow, UnsentWrites } from '../../components/common';
import { spacedNumber } from '../../components/contacts/spacedNumber';
import { AccountRows } from '../../components/settings/AccountRows';
import { MyProfiles } from '../../components/settings/MyProfiles';
import { NotificationSwitches } from '../../components/settings/NotificationSwitches';
import { useQueuedWrites } from '../../hooks/useOutboxEntries';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';

export function More(): ReactElement {
  const navigation = useAppNavigation();
  const me = useRead(api.me).data;
  const attention = useRead(api.attention).data;
  // A write that goes straight through must not make the page jump.
  const hasStuckWrites = useQueuedWrites().some(({ status }) => status === 'waiting' || status === 'refused');
  return (
    <Screen title={t('settings.more.title')}>
      {me && <PersonRow name={me.name} caption={spacedNumber(me.phone)} />}
      {hasStuckWrites && <UnsentWrites />}
      <MyProfiles />
      <SettingsGroup title={t('settings.more.others')}>
        <SettingsRow
          icon="mail-outline"
          title={t('settings.more.requests')}
          caption={t('settings.more.requestsCaption')}
          count={attention?.requests}
          onPress={() => navigation.navigate('Requests')}
        />
        <SettingsRow
          icon="people-outline"
          title={t('representation.invite.title')}
          caption={t('settings.more.representCaption')}
          onPress={() => navigation.navigate('RepresentInvite')}
        />
        <SettingsRow
          icon="briefcase-outline"
          title={t('broker.desk.title')}
          caption={t(me?.brokerMode ? 'settings.more.brokerOn' : 'settings.more.brokerOff')}
          count={attention?.brokerRequests}
          onPress={() => navigation.navigate('BrokerDesk')}
        />
      </SettingsGroup>
      <SettingsGroup title={t('settings.more.points')}>
        <SettingsRow
          icon="gift-outline"
          title={t('rewards.rewards.title')}
          caption={t('settings.more.rewardsCaption')}
          onPress={() => navigation.navigate('Rewards')}
        />
        <SettingsRow
          icon="person-add-outline"
          title={t('rewards.invite.title')}
          caption={t('settings.more.inviteCaption')}
          onPress={() => navigation.navigate('Invite')}
        />
      </SettingsGroup>
      {me && <NotificationSwitches saved={me.notifications} />}
      <AccountRows />
    </Screen>
  );
}
