import { api, type ClaimRow } from '@matchmaking/contract';
import { valuesToCopy } from '../components/profileEditor/editorValues';
import { t } from '../i18n';
import { useAppNavigation } from '../navigation/routes';
import { ApiError } from '../services/api/ApiError';
import { call } from '../services/api/client';
import { actFor } from '../store/activeProfile';
import { confirm, toast } from '../store/overlays';
import { startDraft } from '../store/profileDrafts';
import { useWrite } from './useWrite';

export interface ClaimAnswers {
  claim: (claim: ClaimRow, keepCreator: boolean) => Promise<void>;
  remove: () => Promise<void>;
  handOver: (claim: ClaimRow) => Promise<void>;
  refuse: (claim: ClaimRow) => Promise<void>;
  isPending: boolean;
  /** Why the profile cannot be claimed, once that was tried. */
  refusal: string | undefined;
}

/** The subject's and the creator's answers to a claim. Each leaves the screen when it is done. */
export function useClaimAnswers(profileId: string): ClaimAnswers {
  const navigation = useAppNavigation();
  const params = { profileId };
  const claiming = useWrite(api.claimProfile, { inlineError: true });
  const removing = useWrite(api.disownProfile);
  const confirming = useWrite(api.confirmClaim);
  const refusing = useWrite(api.refuseClaim);
  const leave = (message?: string): void => {
    if (message) toast(message);
    if (navigation.isFocused()) navigation.goBack();
  };

  const claim: ClaimAnswers['claim'] = async ({ person: { name } }, keepCreator) => {
    const answer = await claiming.run({ params, body: { keepCreator } });
    if (answer.status !== 'sent') return;
    const isMine = answer.reply.state === 'claimed';
    if (isMine) actFor(profileId);
    leave(t(`representation.claim.${isMine ? 'claimed' : 'needsConfirmation'}`, { name }));
  };

  const remove: ClaimAnswers['remove'] = async () => {
    const isSure = await confirm({
      title: t('representation.claim.removeQuestion'),
      message: t('representation.claim.removeEffect'),
      confirmLabel: t('representation.claim.remove'),
      danger: true,
    });
    if (isSure && (await removing.run({ params })).status === 'sent')
      leave(t('profiles.profileEditor.removed'));
  };

  const handOver: ClaimAnswers['handOver'] = async ({ person: { name }, displayName: profile }) => {
    const isSure = await confirm({
      title: t('representation.confirmation.confirmQuestion', { name }),
      message: t('representation.confirmation.confirmEffect', { profile }),
      confirmLabel: t('representation.confirmation.handOver'),
    });
    if (isSure && (await confirming.run({ params })).status === 'sent')
      leave(t('representation.confirmation.confirmed', { name }));
  };

  const refuse: ClaimAnswers['refuse'] = async ({ displayName: profile, relation }) => {
    if ((await refusing.run({ params })).status !== 'sent') return;
    leave();
    const startsAgain = await confirm({
      title: t('representation.confirmation.wrongNumberTitle'),
      message: t('representation.confirmation.wrongNumber', { profile }),
      confirmLabel: t('representation.confirmation.makeAgain'),
      cancelLabel: t('representation.confirmation.later'),
      icon: 'call-outline',
    });
    if (!startsAgain) return;
    try {
      startDraft(valuesToCopy(await call(api.managedProfile, { params: { id: profileId } })));
    } catch (error) {
      toast(ApiError.from(error).message, 'error');
    }
    navigation.navigate('ProfileEditor', { relation });
  };

  const isPending = [claiming, removing, confirming, refusing].some((write) => write.isPending);
  return { claim, remove, handOver, refuse, isPending, refusal: claiming.error?.message };
}
