import { api } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useShareInvite } from '../../services/sharing';
import { usePurpose } from '../../store/onboarding';
import { Button, EmptyState, LoadingState } from '../common';

export function NobodyInNetwork(): ReactElement {
  const navigation = useAppNavigation();
  const shareInvite = useShareInvite();
  const hasContacts = Boolean(useRead(api.networkSummary).data?.contactCount);
  return (
    <EmptyState
      icon="people-outline"
      title={t('profiles.feed.emptyTitle')}
      message={t(hasContacts ? 'profiles.feed.emptySynced' : 'profiles.feed.emptyUnsynced')}
      action={{ label: t('profiles.feed.invite'), onPress: shareInvite }}
      secondaryAction={{ label: t('profiles.feed.sync'), onPress: () => navigation.navigate('ContactsSync') }}
    />
  );
}

/** A profile would show no one while the network is empty, so then the network comes first. */
export function NoProfileYet(): ReactElement {
  const navigation = useAppNavigation();
  const shareInvite = useShareInvite();
  const network = useRead(api.networkSummary);
  const hasSynced = Boolean(useRead(api.me).data?.lastSyncedAt);
  const { onlyConnects } = usePurpose();
  const invite = { label: t('profiles.feed.invite'), onPress: shareInvite };
  const create = {
    label: t('profiles.feed.createProfile'),
    onPress: () => navigation.navigate('ProfileEditor'),
  };
  if (hasSynced && network.isPending) return <LoadingState />;
  if (!hasSynced || network.data?.reach.first === 0) {
    return (
      <>
        <NobodyInNetwork />
        <Button {...create} variant="secondary" icon="add" />
      </>
    );
  }
  if (onlyConnects) {
    return (
      <EmptyState
        icon="git-network-outline"
        title={t('profiles.feed.connectingTitle')}
        message={t('profiles.feed.connectingMessage')}
        action={invite}
        secondaryAction={create}
      />
    );
  }
  return (
    <EmptyState
      icon="heart-outline"
      title={t('profiles.feed.noProfileTitle')}
      message={t('profiles.feed.noProfileMessage')}
      action={create}
      secondaryAction={invite}
    />
  );
}

export function NoResults({ onClear }: { onClear: () => void }): ReactElement {
  return (
    <EmptyState
      icon="search-outline"
      title={t('profiles.feed.noResultsTitle')}
      message={t('profiles.feed.noResultsMessage')}
      action={{ label: t('profiles.filters.clearAll'), onPress: onClear }}
    />
  );
}
