import { api, LIMITS, type Answer, type CarriedRow, type CarriedTab } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import type { Tone } from '../../constants/theme';
import { useIsHidden } from '../../hooks/useOutboxEntries';
import { usePagedRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { Moves, WithdrawButton } from '../approaches/MoveButtons';
import { QuotedNote, StatusLine } from '../approaches/RowParts';
import type { RowStatus } from '../approaches/rowStatus';
import { Card, Chip, EmptyState, PagedList } from '../common';
import { PairLink, pairName, PairSide } from './PairSide';

const ANSWER_TONES: Record<Answer, Tone> = { pending: 'neutral', accepted: 'success', declined: 'error' };

function statusOf({ state, kind, matchedAt }: CarriedRow): RowStatus {
  if (matchedAt) return { label: t('broker.carried.matched'), tone: 'peach' };
  if (state === 'pending' || state === 'open')
    return { label: t(`broker.carried.kind.${kind}`), tone: 'teal' };
  if (state === 'closed') return { label: t('broker.carried.closed'), tone: 'neutral' };
  const isAccepted = state === 'accepted' || state === 'connected';
  return { label: t(`approaches.status.${state}`), tone: isAccepted ? 'success' : 'neutral' };
}

function CarriedCard({ row }: { row: CarriedRow }): ReactElement {
  const { id, kind, a, b, answerA, answerB, expiresAt, matchedAt, createdAt } = row;
  const chipFor = (answer: Answer): ReactElement | null =>
    matchedAt ? null : <Chip label={t(`broker.carried.answer.${answer}`)} tone={ANSWER_TONES[answer]} />;
  return (
    <Card>
      <StatusLine status={statusOf(row)} createdAt={matchedAt ?? createdAt} expiresAt={expiresAt} />
      <PairSide side={a} chip={kind === 'introduction' && chipFor(answerA)} />
      <PairLink label={t(`broker.carried.link.${kind}`)} />
      <PairSide side={b} chip={chipFor(answerB)} />
      <QuotedNote note={row.note} />
      {expiresAt ? (
        <Moves id={id}>
          <WithdrawButton kind={kind} id={id} name={pairName(a, b)} />
        </Moves>
      ) : null}
    </Card>
  );
}

/** The introductions and vouched interests that the broker sent, with each side's answer. */
export function CarriedList({ tab }: { tab: CarriedTab }): ReactElement {
  const carried = usePagedRead(api.carriedApproaches, { query: { tab } });
  const isHidden = useIsHidden();
  return (
    <PagedList
      key={tab}
      query={carried}
      items={carried.items.filter(({ a, b }) => !isHidden(a?.profileId, b?.profileId))}
      keyOf={({ id }) => id}
      renderItem={(row) => <CarriedCard row={row} />}
      empty={
        <EmptyState
          icon={tab === 'matched' ? 'heart-outline' : 'paper-plane-outline'}
          title={t(`broker.carried.empty.${tab}.title`)}
          message={t(`broker.carried.empty.${tab}.message`, { days: LIMITS.approachDays })}
        />
      }
    />
  );
}
