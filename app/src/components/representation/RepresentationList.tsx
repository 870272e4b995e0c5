import { api, type RepresentationRow, type RepresentationState } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import type { Tone } from '../../constants/theme';
import { useIsHidden } from '../../hooks/useOutboxEntries';
import { usePagedRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { endRepresentation } from '../../services/representationEnding';
import { useSavedNames } from '../../store/savedNames';
import { Moves, moveStyles } from '../approaches/MoveButtons';
import { shortDate } from '../approaches/RowParts';
import { AppText, Button, Card, Chip, EmptyState, PagedList, PersonRow } from '../common';

const STATE_TONES: Record<RepresentationState, Tone> = {
  requested: 'warning',
  active: 'success',
  declined: 'neutral',
  revoked: 'neutral',
};

function EndButton({ row, name }: { row: RepresentationRow; name: string }): ReactElement {
  const words = row.state === 'requested' ? 'takeBack' : 'end';
  return (
    <Moves id={row.id}>
      <Button
        variant="secondary"
        compact
        label={t(`representation.${words}.button`)}
        spokenLabel={t(`representation.${words}.label`, { name })}
        onPress={() => endRepresentation(row, name)}
        style={moveStyles.button}
      />
    </Moves>
  );
}

function DelegateCard({ row }: { row: RepresentationRow }): ReactElement {
  const navigation = useAppNavigation();
  const { delegate, profile } = row;
  const role = t(`representation.role.${row.role}.name`);
  return (
    <Card>
      <PersonRow
        name={delegate.name}
        highlight={profile ? t('representation.requests.roleFor', { role, name: profile.displayName }) : role}
        caption={t(`representation.role.${row.role}.summary`)}
        onPress={() => navigation.navigate('BrokerCard', delegate)}
      />
      <EndButton row={row} name={delegate.name} />
    </Card>
  );
}

function PrincipalCard({ row }: { row: RepresentationRow }): ReactElement {
  const navigation = useAppNavigation();
  const { id, state, profile, heldByDelegate, createdAt } = row;
  const savedName = useSavedNames()[id];
  const name = profile?.displayName ?? savedName ?? t('representation.requests.unnamed');
  const role = t(`representation.role.${row.role}.name`);
  return (
    <Card>
      <PersonRow
        name={name}
        chip={<Chip label={t(`representation.requests.state.${state}`)} tone={STATE_TONES[state]} />}
        caption={`${role} · ${shortDate(createdAt)}`}
        onPress={
          profile
            ? () => navigation.navigate('ProfileDetail', { profileId: profile.id, as: null })
            : undefined
        }
      />
      {heldByDelegate && (
        <AppText variant="small" color="secondary">
          {t('representation.requests.held')}
        </AppText>
      )}
      {!heldByDelegate && state !== 'declined' && <EndButton row={row} name={name} />}
    </Card>
  );
}

/** Who acts for the member's profiles (`incoming`), or whom the member acts for or has asked to. */
export function RepresentationList({ direction }: Pick<RepresentationRow, 'direction'>): ReactElement {
  const navigation = useAppNavigation();
  const isHidden = useIsHidden();
  const isIncoming = direction === 'incoming';
  const query = usePagedRead(api.representations, {
    query: { direction, state: isIncoming ? 'active' : undefined },
  });
  const invite = {
    label: t('representation.invite.title'),
    onPress: () => navigation.navigate('RepresentInvite'),
  };
  return (
    <PagedList
      key={direction}
      query={query}
      items={query.items.filter(
        ({ state, delegate, profile }) => state !== 'revoked' && !isHidden(delegate.userId, profile?.id),
      )}
      keyOf={({ id }) => id}
      renderItem={(row) => (isIncoming ? <DelegateCard row={row} /> : <PrincipalCard row={row} />)}
      empty={
        <EmptyState
          icon="people-outline"
          title={t(`representation.requests.empty.${direction}.title`)}
          message={t(`representation.requests.empty.${direction}.message`)}
          action={isIncoming ? undefined : invite}
        />
      }
    />
  );
}
