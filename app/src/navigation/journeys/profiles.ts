import type { Relation } from '@matchmaking/contract';
import { HiddenProfiles } from '../../screens/profiles/HiddenProfiles';
import { ProfileDetail } from '../../screens/profiles/ProfileDetail';
import { ProfileEditor } from '../../screens/profiles/ProfileEditor';
import { Shortlist } from '../../screens/profiles/Shortlist';

export type ProfilesParams = {
  ProfileEditor: { profileId?: string; relation?: Relation } | undefined;
  /** `as` is the profile to view it for: the active one unless given, and none when null. */
  ProfileDetail: { profileId: string; as?: string | null };
  Shortlist: undefined;
  HiddenProfiles: undefined;
};

export const profilesScreens = { ProfileEditor, ProfileDetail, Shortlist, HiddenProfiles };
