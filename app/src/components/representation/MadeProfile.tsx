import { api } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { Card, Icon, PersonRow, QueryState, Screen } from '../common';
import { ProfileBody } from '../profileDetail/ProfileBody';

interface MadeProfileRowProps {
  profileId: string;
  name: string;
  onOpen: () => void;
}

export function MadeProfileRow({ profileId, name, onOpen }: MadeProfileRowProps): ReactElement {
  const profile = useRead(api.profile, { params: { id: profileId } }).data;
  return (
    <Card onPress={onOpen}>
      <PersonRow
        name={name}
        photoId={profile?.photoIds[0]}
        highlight={t('representation.claim.read')}
        trailing={<Icon name="chevron-forward" color="muted" />}
      />
    </Card>
  );
}

/** What someone else wrote about the member. The usual page would offer them a path to themselves, and Block. */
export function MadeProfile({ profileId, onBack }: { profileId: string; onBack: () => void }): ReactElement {
  const query = useRead(api.profile, { params: { id: profileId } });
  useAndroidBack(onBack);
  return (
    <Screen title={t('representation.claim.title')} onBack={onBack}>
      <QueryState query={query}>
        {(profile) => <ProfileBody profile={{ ...profile, degree: null }} />}
      </QueryState>
    </Screen>
  );
}
