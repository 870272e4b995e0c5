import type { MyProfile } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { Notice } from '../common';

const LOOKS = {
  draft: { tone: 'peach', icon: 'create-outline' },
  paused: { tone: 'warning', icon: 'pause-circle-outline' },
  matched: { tone: 'success', icon: 'heart' },
  waiting: { tone: 'peach', icon: 'hourglass-outline' },
  claimed: { tone: 'warning', icon: 'key-outline' },
} as const;

/** Says why others cannot find a profile, and what would change that. Nothing when they can. */
export function StateNotice({ profile }: { profile: MyProfile }): ReactElement | null {
  const navigation = useAppNavigation();
  const { id: profileId, displayName: name, consent, state, powers } = profile;
  const reason = consent === 'waiting' || consent === 'claimed' ? consent : state;
  if (reason === 'published' || reason === 'removed') return null;

  const act = (): void =>
    reason === 'claimed'
      ? navigation.navigate('Requests')
      : navigation.navigate('ProfileEditor', { profileId });
  const canAct = reason !== 'waiting' && powers.includes('edit');
  return (
    <Notice
      {...LOOKS[reason]}
      title={t(`profiles.notice.${reason}.title`, { name })}
      message={t(`profiles.notice.${reason}.message`, { name })}
      action={canAct ? { label: t(`profiles.notice.${reason}.action`), onPress: act } : undefined}
    />
  );
}
