import type { BrokerRequestRow, Counterpart, InboxRow, MyProfile } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { BrokerLink } from '../broker/BrokerLink';
import { AppText, Button, Card } from '../common';
import { CounterpartRow } from '../profiles/CounterpartRow';
import { SafetyButton, type OpenSafety } from '../safety/SafetyButton';
import { AcceptButton, DeclineButton, Moves, WithdrawButton } from './MoveButtons';
import { QuotedNote, StatusLine } from './RowParts';
import { approachStatus, nameInSentence, requestStatus } from './rowStatus';

interface InboxCardProps<Row> {
  row: Row;
  acting: MyProfile;
  onSafety: OpenSafety;
}

interface OtherSideProps {
  other: Counterpart;
  /** With it, someone who can no longer be seen can still be reported or blocked. */
  approach?: Pick<InboxRow, 'id' | 'otherProfileId'>;
  highlight?: string;
  onSafety: OpenSafety;
}

function OtherSide({ other, approach, highlight, onSafety }: OtherSideProps): ReactElement {
  const navigation = useAppNavigation();
  const profileId = other?.profileId ?? approach?.otherProfileId;
  if (!profileId) return <CounterpartRow other={null} />;
  const safety = (
    <SafetyButton
      target={{ profileId }}
      approachId={approach?.id}
      name={nameInSentence(other)}
      onOpen={onSafety}
    />
  );
  if (!other) return <CounterpartRow other={null} trailing={safety} />;
  return (
    <CounterpartRow
      other={other}
      highlight={other.veiled ? t('approaches.veiled') : highlight}
      onPress={other.veiled ? undefined : () => navigation.navigate('ProfileDetail', { profileId })}
      trailing={safety}
    >
      {!other.veiled && other.managedByFamily && (
        <AppText variant="small" color="muted">
          {t('profiles.managedByFamily')}
        </AppText>
      )}
    </CounterpartRow>
  );
}

export function ApproachCard({ row, acting, onSafety }: InboxCardProps<InboxRow>): ReactElement {
  const navigation = useAppNavigation();
  const { id, kind, other, broker, helper, actions, conversationId } = row;
  const name = nameInSentence(other);
  const approach = { id, kind, profileId: acting.id, otherName: name };
  const isOnlyThroughBroker = broker && other?.veiled === false && other.degree === null;
  return (
    <Card>
      <StatusLine {...row} status={approachStatus(row)} />
      <OtherSide
        other={other}
        approach={row}
        highlight={isOnlyThroughBroker ? t('approaches.introducedBy', { name: broker.name }) : undefined}
        onSafety={onSafety}
      />
      {broker && <BrokerLink broker={broker} />}
      {helper && (
        <BrokerLink
          broker={helper}
          viaProfileId={other?.profileId}
          icon="people"
          label={t('approaches.sentByHelper', { name: helper.name })}
        />
      )}
      <QuotedNote note={row.note} />
      {actions.length > 0 && (
        <Moves id={id}>
          {actions.includes('withdraw') && <WithdrawButton kind={kind} id={id} name={name} />}
          {actions.includes('decline') && <DeclineButton approach={approach} compact />}
          {actions.includes('accept') && <AcceptButton approach={approach} compact />}
        </Moves>
      )}
      {conversationId ? (
        <Button
          variant="secondary"
          compact
          icon="chatbubbles-outline"
          label={t('approaches.openChat')}
          spokenLabel={t('approaches.openChatWith', { name })}
          onPress={() => navigation.navigate('ChatThread', { conversationId })}
        />
      ) : null}
    </Card>
  );
}

export function SentRequestCard({ row, acting, onSafety }: InboxCardProps<BrokerRequestRow>): ReactElement {
  const { id, state, target, broker } = row;
  return (
    <Card>
      <StatusLine {...row} status={requestStatus(state)} />
      <OtherSide other={target} onSafety={onSafety} />
      <BrokerLink
        broker={broker}
        icon="people"
        label={t('approaches.request.asked', { name: broker.name })}
      />
      <QuotedNote note={row.note} />
      {state === 'pending' && acting.role !== 'broker' && (
        <Moves id={id}>
          <WithdrawButton kind="request" id={id} name={nameInSentence(target)} />
        </Moves>
      )}
    </Card>
  );
}
