import { api, type MyProfile, type ProfileDetail } from '@matchmaking/contract';
import type { ReactElement, ReactNode } from 'react';
import { useActiveProfile } from '../../hooks/useActiveProfile';
import { useQueuedWrites } from '../../hooks/useOutboxEntries';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import type { Queued } from '../../services/outbox/entries';
import { AppText, Button, SendStatus } from '../common';
import { AcceptButton, DeclineButton, Moves, WithdrawButton } from './MoveButtons';
import { largestScale } from '../../constants/theme';

interface ApproachActionsProps {
  detail: ProfileDetail;
  name: string;
}

type PartProps = ApproachActionsProps & { acting: MyProfile };

/** What can be done about a profile, for the active one. The server lists the actions. */
export function ApproachActions({ detail, name }: ApproachActionsProps): ReactElement | null {
  const { profile: acting } = useActiveProfile();
  const queued = useQueuedOpening(acting?.id, detail.id);
  if (!acting || !detail.standing) return null;
  const { status } = detail.standing;
  if (status !== 'none' && status !== 'resting' && !(status === 'asked' && acting.actsAsBroker))
    return <UnderWay detail={detail} name={name} acting={acting} />;
  return queued ? <SendStatus entry={queued} /> : <Openings detail={detail} name={name} acting={acting} />;
}

/** An interest, request or introduction between the two that is still in the outbox. */
function useQueuedOpening(fromId: string | undefined, toId: string): Queued | undefined {
  return useQueuedWrites([api.sendInterest, api.askBroker, api.introduce]).find(({ input }) => {
    const values: unknown[] = Object.values(input.body);
    return values.includes(fromId) && values.includes(toId);
  });
}

function Explanation({ children }: { children: ReactNode }): ReactElement {
  return (
    <AppText variant="small" color="secondary" center maxFontSizeMultiplier={largestScale.bar}>
      {children}
    </AppText>
  );
}

function Openings({ detail: { id, actions, obstacle }, acting }: PartProps): ReactElement {
  const navigation = useAppNavigation();
  const canSend = actions.includes('sendInterest');
  const canIntroduce = actions.includes('introduce');
  return (
    <>
      {obstacle && !canIntroduce ? <Explanation>{obstacle}</Explanation> : null}
      {canIntroduce && (
        <Button
          icon="people"
          label={t('approaches.actions.introduce')}
          onPress={() =>
            navigation.navigate('IntroductionComposer', { clientProfileId: acting.id, targetProfileId: id })
          }
        />
      )}
      {canSend && (
        <Button
          variant={canIntroduce ? 'secondary' : 'primary'}
          compact={canIntroduce}
          icon="heart"
          label={t('approaches.actions.send')}
          onPress={() => navigation.navigate('SendInterest', { profileId: id })}
        />
      )}
      {actions.includes('askBroker') && (
        <Button
          variant="secondary"
          compact
          label={t('approaches.actions.ask')}
          onPress={() => navigation.navigate('AskBroker', { profileId: id })}
        />
      )}
    </>
  );
}

function UnderWay({ detail: { standing, actions }, name, acting }: PartProps): ReactElement | null {
  const navigation = useAppNavigation();
  if (!standing || standing.status === 'none' || standing.status === 'resting') return null;
  const { status, refId: id } = standing;
  if (id && actions.includes('chat')) {
    return (
      <Button
        icon="chatbubbles"
        label={t('approaches.openChat')}
        onPress={() => navigation.navigate('ChatThread', { conversationId: id })}
      />
    );
  }

  const kind = status === 'introduced' ? 'introduction' : 'interest';
  const isForHolder = status === 'received' && !actions.includes('answer');
  const canMove = status === 'asked' || actions.includes('answer') || actions.includes('withdraw');
  const approach = id && ({ id, kind, profileId: acting.id, otherName: name } as const);
  return (
    <>
      <Explanation>
        {t(`approaches.standing.${status}`, { name })}
        {isForHolder && ` ${t('approaches.standing.holderAnswers', { name: acting.displayName })}`}
      </Explanation>
      {approach && canMove ? (
        <Moves id={approach.id}>
          {actions.includes('answer') ? (
            <>
              <DeclineButton approach={approach} />
              <AcceptButton approach={approach} />
            </>
          ) : (
            <WithdrawButton kind={status === 'asked' ? 'request' : kind} id={approach.id} name={name} />
          )}
        </Moves>
      ) : null}
    </>
  );
}
