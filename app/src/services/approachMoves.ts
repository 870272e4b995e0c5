import { api, LIMITS, type ApproachKind } from '@matchmaking/contract';
import { t } from '../i18n';
import { confirm, toast } from '../store/overlays';
import { celebrate } from './haptics';
import { queueOrExplain } from './outbox';
import { useOutbox } from './outbox/entries';

/** A pending interest or introduction, as one of its sides sees it. */
export interface Answerable {
  id: string;
  kind: ApproachKind;
  /** The side that answers. */
  profileId: string;
  otherName: string;
}

const WITHDRAWALS = {
  interest: api.withdrawInterest,
  introduction: api.withdrawIntroduction,
  request: api.withdrawBrokerRequest,
};

/** The writes that settle an approach, request or representation, whose id is their `params.id`. */
export const MOVE_ROUTES = [
  api.acceptInterest,
  api.acceptIntroduction,
  api.declineInterest,
  api.declineIntroduction,
  api.vouchForRequest,
  api.declineBrokerRequest,
  api.endRepresentation,
  ...Object.values(WITHDRAWALS),
];

function isBeingSettled(id: string): boolean {
  return useOutbox
    .getState()
    .entries.some(
      (entry) => entry.kind === 'write' && entry.status !== 'refused' && entry.input.params?.id === id,
    );
}

/** Resolves to the conversation that the member chose to open, if accepting began one. */
export async function acceptApproach({ id, kind, profileId, otherName }: Answerable): Promise<string | null> {
  if (isBeingSettled(id)) return null;
  const details = { label: t('approaches.accept.label', { name: otherName }) };
  const delivery = await (kind === 'interest'
    ? queueOrExplain(api.acceptInterest, { params: { id } }, details)
    : queueOrExplain(api.acceptIntroduction, { params: { id }, body: { profileId } }, details));
  if (delivery.status !== 'sent') return null;

  celebrate();
  const { conversationId } = delivery.reply;
  if (!conversationId) {
    toast(t('approaches.accept.waiting'));
    return null;
  }
  const opensNow = await confirm({
    title: t('approaches.accept.connectedTitle', { name: otherName }),
    message: t('approaches.accept.connectedMessage'),
    confirmLabel: t('approaches.openChat'),
    cancelLabel: t('approaches.accept.later'),
    icon: 'heart',
  });
  return opensNow ? conversationId : null;
}

export async function declineApproach({ id, kind, profileId, otherName: name }: Answerable): Promise<void> {
  const isSure = await confirm({
    title: t('approaches.decline.question', { name }),
    message: t(`approaches.decline.${kind}`, { days: LIMITS.declineRestDays }),
    confirmLabel: t('approaches.decline.button'),
    icon: 'close',
    danger: true,
  });
  if (!isSure) return;
  const details = { label: t('approaches.decline.label', { name }) };
  const { status } = await (kind === 'interest'
    ? queueOrExplain(api.declineInterest, { params: { id } }, details)
    : queueOrExplain(api.declineIntroduction, { params: { id }, body: { profileId } }, details));
  if (status === 'sent') toast(t('approaches.decline.done'));
}

export async function withdrawApproach(
  kind: keyof typeof WITHDRAWALS,
  id: string,
  name: string,
): Promise<void> {
  const isSure = await confirm({
    title: t(`approaches.withdraw.${kind}.question`),
    message: t(`approaches.withdraw.${kind}.effect`),
    confirmLabel: t('approaches.withdraw.button'),
    cancelLabel: t('approaches.withdraw.keep'),
    icon: 'arrow-undo',
    danger: true,
  });
  if (!isSure) return;
  const label = t('approaches.withdraw.label', { name });
  const { status } = await queueOrExplain(WITHDRAWALS[kind], { params: { id } }, { label });
  if (status === 'sent') toast(t('approaches.withdraw.done'));
}

export async function declineBrokerRequest(id: string, name: string): Promise<void> {
  const isSure = await confirm({
    title: t('broker.requests.declineQuestion'),
    message: t('broker.requests.declineEffect'),
    confirmLabel: t('approaches.decline.button'),
    icon: 'close',
    danger: true,
  });
  if (!isSure) return;
  const label = t('approaches.decline.label', { name });
  const { status } = await queueOrExplain(api.declineBrokerRequest, { params: { id } }, { label });
  if (status === 'sent') toast(t('approaches.decline.done'));
}
