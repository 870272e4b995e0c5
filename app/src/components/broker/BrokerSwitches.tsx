import { api, type MyProfile, type ProfileBroker } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { useBlockedIds } from '../../hooks/useOutboxEntries';
import { usePagedRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { ShowMore } from '../approaches/ShowMore';
import { Notice, QueryState, SearchField, Section, SettingsGroup, SettingsRow } from '../common';
import { DisableSwitch } from './DisableSwitch';

const MOST_WITHOUT_SEARCH = 5;

function describeTies({ represents, hasApproached, inNetwork }: ProfileBroker): string {
  return [represents, hasApproached && ('approached' as const), inNetwork && ('network' as const)]
    .flatMap((tie) => (tie ? t(`broker.switches.ties.${tie}`) : []))
    .join(' · ');
}

/** Every broker who has a part in the profile, or could have, each with a Disable switch. */
export function BrokerSwitches({ profile }: { profile: MyProfile }): ReactElement {
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const brokers = usePagedRead(
    api.profileBrokers,
    { params: { id: profile.id }, query: { search: search || undefined } },
    { keepPrevious: search !== '' },
  );
  // Not `useIsHidden`: a queued disable hides a broker elsewhere, but their switch has to stay.
  const blocked = useBlockedIds();
  const shown = brokers.items.filter(({ userId }) => !blocked.includes(userId));

  return (
    <Section title={t('broker.switches.title')} caption={t('broker.switches.caption')}>
      {(search !== '' || shown.length > MOST_WITHOUT_SEARCH) && (
        <SearchField label={t('broker.switches.search')} onSearch={setSearch} />
      )}
      <QueryState query={brokers}>
        {() =>
          shown.length === 0 ? (
            <Notice tone="neutral" message={t(`broker.switches.${search ? 'noMatch' : 'none'}`)} />
          ) : (
            shown.map(({ userId, name, ...ties }) => (
              <SettingsGroup key={userId}>
                <SettingsRow
                  icon="people-outline"
                  title={name}
                  caption={describeTies({ userId, name, ...ties })}
                  onPress={() => navigation.navigate('BrokerCard', { userId, name })}
                />
                <DisableSwitch profile={profile} broker={{ userId, name }} ties={ties} />
              </SettingsGroup>
            ))
          )
        }
      </QueryState>
      <ShowMore query={brokers} />
    </Section>
  );
}
