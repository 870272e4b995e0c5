import { api, type ClientRow, type Consent } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '../../constants/theme';
import { useIsHidden } from '../../hooks/useOutboxEntries';
import { partyOf, type Party } from '../../hooks/useParty';
import { usePagedRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { Card, Chip, EmptyState, IconButton, PagedList, PersonRow, Row } from '../common';
import { useOpenAsBroker } from './PairSide';

const CONSENT_TONES: Record<Consent, Tone> = {
  own: 'neutral',
  approved: 'success',
  managed: 'neutral',
  waiting: 'warning',
  claimed: 'warning',
};

function canBeIntroduced({ state, consent }: ClientRow): boolean {
  return state === 'published' && consent !== 'waiting' && consent !== 'claimed';
}

interface ClientLinesProps {
  client: ClientRow;
  onPress?: () => void;
  trailing?: ReactElement | false;
}

function ClientLines({ client, ...row }: ClientLinesProps): ReactElement {
  const {
    displayName: name,
    age,
    city,
    photoId,
    consent,
    role,
    state,
    waitingRequests,
    openApproaches,
  } = client;
  const standing = consent === 'managed' && role !== 'holder' ? 'managedByFamily' : consent;
  const facts = [
    t('broker.clients.age', { age }),
    city,
    openApproaches > 0 && t('broker.clients.open', { count: openApproaches }),
  ];
  return (
    <PersonRow {...row} name={name} photoId={photoId} caption={facts.filter(Boolean).join(' · ')}>
      <Row wrap gap="xs" style={styles.chips}>
        {waitingRequests > 0 && <Chip label={t('broker.clients.requests', { count: waitingRequests })} />}
        <Chip label={t(`broker.clients.consent.${standing}`)} tone={CONSENT_TONES[consent]} />
        {state !== 'published' && <Chip label={t(`common.profileState.${state}`)} tone="neutral" />}
      </Row>
    </PersonRow>
  );
}

/** A client on the dashboard: opens their profile, with a shortcut to introducing them. */
export function DeskClient({ client }: { client: ClientRow }): ReactElement {
  const navigation = useAppNavigation();
  const open = useOpenAsBroker();
  const { id, displayName: name, consent } = client;
  return (
    <Card>
      <ClientLines
        client={client}
        onPress={() =>
          consent === 'claimed' ? navigation.navigate('ClaimReview', { profileId: id }) : open(id)
        }
        trailing={
          canBeIntroduced(client) && (
            <IconButton
              icon="paper-plane-outline"
              label={t('broker.clients.introduceName', { name })}
              onPress={() => navigation.navigate('IntroductionComposer', { clientProfileId: id })}
            />
          )
        }
      />
    </Card>
  );
}

/** A client to choose. One who cannot be introduced shows why, and cannot be pressed. */
export function ClientChoice({
  client,
  onChoose,
}: {
  client: ClientRow;
  onChoose: (party: Party) => void;
}): ReactElement {
  const choose = (): void => onChoose(partyOf(client, client.photoId));
  return (
    <Card onPress={canBeIntroduced(client) ? choose : undefined}>
      <ClientLines client={client} />
      {!canBeIntroduced(client) && (
        <Row>
          <Chip icon="lock-closed" tone="neutral" label={t('broker.clients.notReady')} />
        </Row>
      )}
    </Card>
  );
}

interface ClientListProps {
  search: string;
  exceptId?: string;
  renderClient: (client: ClientRow) => ReactElement;
}

export function ClientList({ search, exceptId, renderClient }: ClientListProps): ReactElement {
  const navigation = useAppNavigation();
  const isHidden = useIsHidden();
  const clients = usePagedRead(
    api.brokerClients,
    { query: { search: search || undefined } },
    { keepPrevious: true },
  );
  const emptiness = search ? 'noMatch' : 'empty';
  return (
    <PagedList
      query={clients}
      items={clients.items.filter(({ id }) => id !== exceptId && !isHidden(id))}
      keyOf={({ id }) => id}
      caption={search ? undefined : t('broker.clients.caption')}
      renderItem={renderClient}
      empty={
        <EmptyState
          icon={search ? 'search-outline' : 'people-outline'}
          title={t(`broker.clients.${emptiness}Title`)}
          message={t(`broker.clients.${emptiness}Message`)}
          secondaryAction={{
            label: t('broker.desk.addClient'),
            onPress: () => navigation.navigate('RepresentInvite', { role: 'broker' }),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ chips: { marginTop: space.xs } });
