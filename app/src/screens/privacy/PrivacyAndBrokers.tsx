import { api, type MyProfile } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { BrokerSwitches } from '../../components/broker/BrokerSwitches';
import {
  Notice,
  QueryState,
  Screen,
  SettingsGroup,
  SettingsRow,
  UnsentWrites,
} from '../../components/common';
import { AudienceRows } from '../../components/privacy/AudienceRows';
import { NetworkSwitches } from '../../components/privacy/NetworkSwitches';
import { ActingForStrip } from '../../components/profiles/ActingForStrip';
import { useActiveProfile } from '../../hooks/useActiveProfile';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';

function ProfilePrivacy({ profile }: { profile: MyProfile }): ReactElement {
  const governs = profile.powers.includes('govern');
  const managed = useRead(api.managedProfile, governs ? { params: { id: profile.id } } : null);
  if (governs)
    return <QueryState query={managed}>{(settings) => <AudienceRows profile={settings} />}</QueryState>;
  return (
    <Notice
      icon="lock-closed-outline"
      title={t('privacy.privacyAndBrokers.holderOnlyTitle')}
      message={t('privacy.privacyAndBrokers.holderOnly')}
    />
  );
}

export function PrivacyAndBrokers(): ReactElement {
  const navigation = useAppNavigation();
  const { profile, can, query } = useActiveProfile();
  const me = useRead(api.me).data;
  return (
    <Screen title={t('privacy.privacyAndBrokers.title')} pinned={profile && <ActingForStrip />}>
      <QueryState query={query}>
        {() =>
          profile ? (
            <ProfilePrivacy profile={profile} />
          ) : (
            <Notice message={t('privacy.privacyAndBrokers.noProfile')} />
          )
        }
      </QueryState>
      {me && <NetworkSwitches me={me} />}
      <UnsentWrites routes={[api.updatePrivacy, api.updateMe]} />
      <SettingsGroup title={t('privacy.privacyAndBrokers.peopleGroup')}>
        <SettingsRow
          icon="eye-off-outline"
          title={t('privacy.hideMeFrom.title')}
          caption={t('privacy.hideMeFrom.rowCaption')}
          onPress={() => navigation.navigate('HideMeFrom')}
        />
        <SettingsRow
          icon="ban"
          title={t('privacy.blockedList.title')}
          caption={t('privacy.blockedList.rowCaption')}
          onPress={() => navigation.navigate('BlockedList')}
        />
      </SettingsGroup>
      {profile && can('govern') && <BrokerSwitches profile={profile} />}
    </Screen>
  );
}
