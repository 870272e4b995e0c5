import type { MyProfile } from '@matchmaking/contract';
import { t } from '../../i18n';

export function isOwnProfile(profile: MyProfile): boolean {
  return profile.consent === 'own';
}

function roleOf(profile: MyProfile): string {
  if (isOwnProfile(profile)) return t('common.role.self');
  if (profile.actsAsBroker) return t('common.role.broker');
  // For another member's profile, `relation` is theirs to its creator and says nothing of the viewer.
  return t(`common.role.${profile.role === 'holder' ? profile.relation : 'helper'}`);
}

/** As in "Your daughter · Draft". */
export function describeRole(profile: MyProfile): string {
  const state = profile.consent === 'waiting' ? 'waiting' : profile.state;
  return `${roleOf(profile)} · ${t(`common.profileState.${state}`)}`;
}
