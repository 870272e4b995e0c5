import { api, type MyProfile, type Person, type ProfileBroker } from '@matchmaking/contract';
import { isOwnProfile } from '../components/profiles/profileRole';
import { t } from '../i18n';
import { queueOrExplain } from '../services/outbox';
import { confirm, toast } from '../store/overlays';
import { useQueuedWrites } from './useOutboxEntries';

/** What a broker has to do with a profile. */
export type BrokerTies = Pick<
  ProfileBroker,
  'disabled' | 'represents' | 'pendingApproaches' | 'pendingRequests'
>;

interface BrokerSwitch {
  isDisabled: boolean;
  isWaitingToSend: boolean;
  change: (disabled: boolean) => Promise<void>;
}

function whatEnds(ties: BrokerTies | undefined): string[] {
  if (!ties) return [t('broker.disable.endsUnknown')];
  const endings = [
    ties.represents && t('broker.disable.endsRepresentation'),
    ties.pendingApproaches > 0 && t('broker.disable.endsApproaches', { count: ties.pendingApproaches }),
    ties.pendingRequests > 0 && t('broker.disable.endsRequests', { count: ties.pendingRequests }),
  ].filter((ending) => typeof ending === 'string');
  return endings.length > 0 ? endings : [t('broker.disable.endsNothing')];
}

/** Disabling holds on this device at once, online or not. `ties` is undefined when it could not be read. */
export function useBrokerSwitch(
  profile: MyProfile,
  { userId, name }: Person,
  ties: BrokerTies | undefined,
): BrokerSwitch {
  const params = { id: profile.id, userId };
  const queued = useQueuedWrites([api.disableBroker, api.enableBroker])
    .filter(({ input }) => input.params.id === profile.id && input.params.userId === userId)
    .filter(({ status }) => status !== 'refused')
    .at(-1);

  const disable = async (): Promise<void> => {
    const isSure = await confirm({
      title: t(`broker.disable.${isOwnProfile(profile) ? 'questionOwn' : 'question'}`, {
        name,
        profile: profile.displayName,
      }),
      message: `${whatEnds(ties).join(' ')}\n\n${t('broker.disable.afterwards')}`,
      confirmLabel: t('broker.disable.confirm'),
      icon: 'hand-left-outline',
      danger: true,
    });
    if (!isSure) return;
    const details = { label: t('broker.disable.switch', { name }), hides: [userId] };
    const { status } = await queueOrExplain(api.disableBroker, { params }, details);
    if (status === 'sent') toast(t('broker.disable.done', { name }));
  };
  const enable = async (): Promise<void> => {
    const label = t('broker.disable.enableLabel', { name });
    const { status } = await queueOrExplain(api.enableBroker, { params }, { label });
    if (status === 'sent') toast(t('broker.disable.enabled', { name }));
  };

  return {
    isDisabled: queued ? queued.route === 'disableBroker' : (ties?.disabled ?? false),
    isWaitingToSend: queued?.status === 'waiting',
    change: (disabled) => (disabled ? disable() : enable()),
  };
}
