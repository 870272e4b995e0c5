import type { BrokerRequestState, Counterpart, InboxRow } from '@matchmaking/contract';
import type { Tone } from '../../constants/theme';
import { t } from '../../i18n';

export interface RowStatus {
  label: string;
  tone: Tone;
}

export function approachStatus({ state, myAnswer, otherAccepted, kind, actions }: InboxRow): RowStatus {
  if (state === 'accepted' || state === 'connected')
    return { label: t(`approaches.status.${state}`), tone: 'success' };
  if (myAnswer === 'declined') return { label: t('approaches.status.youDeclined'), tone: 'neutral' };
  if (state !== 'pending' && state !== 'open')
    return { label: t(`approaches.status.${state}`), tone: 'neutral' };
  if (myAnswer === 'accepted')
    return { label: t(`approaches.status.${kind === 'interest' ? 'waiting' : 'youAccepted'}`), tone: 'teal' };
  if (otherAccepted) return { label: t('approaches.status.theyAccepted'), tone: 'success' };
  return {
    label: t(`approaches.status.${actions.includes('accept') ? 'toAnswer' : 'holderToAnswer'}`),
    tone: 'peach',
  };
}

export function requestStatus(state: BrokerRequestState): RowStatus {
  return { label: t(`approaches.request.${state}`), tone: state === 'pending' ? 'teal' : 'neutral' };
}

export function nameInSentence(other: Counterpart): string {
  return other?.veiled === false ? other.firstName : t('approaches.thisMember');
}
