import { api, firstNameOf, type MyProfile, type ProfileDetail } from '@matchmaking/contract';
import type { ComponentType, ReactElement } from 'react';
import { useActiveProfile } from '../../hooks/useActiveProfile';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { QueryState, Screen } from '../common';
import { isOwnProfile } from '../profiles/profileRole';

export interface RecipientProps {
  sender: MyProfile;
  detail: ProfileDetail;
  /** The recipient's first name. */
  name: string;
  header: { title: string; subtitle?: string };
}

interface WithRecipientProps {
  title: string;
  profileId: string;
  form: ComponentType<RecipientProps>;
}

/** Shows a form for approaching a profile, once that profile has been read for the active one. */
export function WithRecipient({ title, profileId, form: Form }: WithRecipientProps): ReactElement {
  const { profile: sender } = useActiveProfile();
  const query = useRead(api.profile, sender ? { params: { id: profileId }, query: { as: sender.id } } : null);
  if (!sender || !query.data || query.error?.kind === 'refused') {
    return (
      <Screen title={title}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }
  const subtitle = isOwnProfile(sender)
    ? undefined
    : t('common.actingFor.other', { name: sender.displayName });
  const name = firstNameOf(query.data.displayName);
  return <Form sender={sender} detail={query.data} name={name} header={{ title, subtitle }} />;
}
