import { api } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import {
  Button,
  EmptyState,
  IconButton,
  Notice,
  PagedList,
  Screen,
  SearchField,
  Stack,
} from '../../components/common';
import { AddNumberSheet } from '../../components/network/AddNumberSheet';
import { EmptyNetwork } from '../../components/network/EmptyNetwork';
import { MemberRow } from '../../components/network/MemberRow';
import { ReachCard } from '../../components/network/ReachCard';
import { SyncedContactsSheet } from '../../components/network/SyncedContactsSheet';
import { SafetySheet } from '../../components/safety/SafetySheet';
import { useNetworkMembers, type NamedMember } from '../../hooks/useNetworkMembers';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { hasAddressBook } from '../../services/contacts/addressBook';
import { useDeviceContacts } from '../../store/contacts';

function SyncAgain(): ReactElement {
  const navigation = useAppNavigation();
  const isFollowing = useDeviceContacts((contacts) => contacts.followsAddressBook);
  const onPress = (): void => navigation.navigate('ContactsSync');
  const label = t(hasAddressBook ? 'network.network.syncAgain' : 'network.network.addContacts');
  if (hasAddressBook && !isFollowing)
    return <Notice message={t('network.network.notFollowing')} action={{ label, onPress }} />;
  return <Button variant="secondary" compact icon="sync-outline" label={label} onPress={onPress} />;
}

function NoMembers({ isSearching, hasSynced }: { isSearching: boolean; hasSynced: boolean }): ReactElement {
  if (isSearching)
    return (
      <EmptyState
        icon="search"
        title={t('network.network.noMatch')}
        message={t('network.network.noMatchHelp')}
      />
    );
  if (!hasSynced) return <EmptyNetwork />;
  return <EmptyNetwork title={t('network.found.none')} message={t('network.found.noneHelp')} />;
}

export function Network(): ReactElement {
  const [search, setSearch] = useState('');
  const [sheet, setSheet] = useState<'add' | 'synced' | 'safety'>();
  const [chosen, setChosen] = useState<NamedMember>();
  const lastSyncedAt = useRead(api.me).data?.lastSyncedAt;
  const summary = useRead(api.networkSummary);
  const { query, members } = useNetworkMembers(search);
  const hasMembers = query.items.length > 0;
  const close = (): void => setSheet(undefined);

  const reach = lastSyncedAt && !search ? summary.data?.reach : undefined;
  return (
    <Screen
      title={t('network.network.title')}
      scroll={false}
      pinned={
        (hasMembers || search !== '') && (
          <SearchField label={t('network.network.search')} onSearch={setSearch} />
        )
      }
      actions={
        <>
          <IconButton
            icon="person-add-outline"
            label={t('network.addNumber.title')}
            onPress={() => setSheet('add')}
          />
          {lastSyncedAt ? (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('network.manage.title')}
              onPress={() => setSheet('synced')}
            />
          ) : null}
        </>
      }
    >
      <PagedList
        query={{ ...query, refetch: () => Promise.all([query.refetch(), summary.refetch()]) }}
        items={members}
        keyOf={({ userId }) => userId}
        caption={
          search
            ? undefined
            : t('network.network.members', { count: summary.data?.memberCount ?? members.length })
        }
        header={
          reach && reach.first > 0 ? (
            <Stack>
              <ReachCard reach={reach} />
              {hasMembers && <SyncAgain />}
            </Stack>
          ) : null
        }
        empty={<NoMembers isSearching={search !== ''} hasSynced={Boolean(lastSyncedAt)} />}
        renderItem={(member) => (
          <MemberRow
            member={member}
            onOptions={() => {
              setChosen(member);
              setSheet('safety');
            }}
          />
        )}
      />
      <AddNumberSheet visible={sheet === 'add'} onClose={close} />
      <SyncedContactsSheet
        visible={sheet === 'synced'}
        onClose={close}
        contactCount={summary.data?.contactCount ?? 0}
        lastSyncedAt={lastSyncedAt}
      />
      <SafetySheet
        visible={sheet === 'safety'}
        onClose={close}
        target={{ userId: chosen?.userId ?? '' }}
        name={chosen?.knownAs ?? ''}
      />
    </Screen>
  );
}
