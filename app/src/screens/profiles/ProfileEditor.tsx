import { api, type Me, type MyProfile, type Relation } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { EmptyState, QueryState, Screen } from '../../components/common';
import { EditorForm } from '../../components/profileEditor/EditorForm';
import { isOwnProfile } from '../../components/profiles/profileRole';
import { useActiveProfile } from '../../hooks/useActiveProfile';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { keyForNewProfile } from '../../store/profileDrafts';

function SavedProfile({ me, id }: { me: Me; id: string }): ReactElement {
  const query = useRead(api.managedProfile, { params: { id } });
  const saved = query.error?.kind === 'refused' ? undefined : query.data;
  if (saved?.powers.includes('edit'))
    return <EditorForm me={me} draftKey={id} saved={saved} offersSelf={false} />;
  return (
    <Screen title={t('profiles.profileEditor.editTitle')}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="lock-closed-outline"
            title={t('profiles.profileEditor.notYoursTitle')}
            message={t('profiles.profileEditor.notYoursMessage')}
          />
        )}
      </QueryState>
    </Screen>
  );
}

function NewProfile({
  me,
  mine,
  relation,
}: {
  me: Me;
  mine: MyProfile[];
  relation?: Relation;
}): ReactElement {
  // Settled once: saving adds to `mine` while the form is still on screen.
  const [own] = useState(() => mine.find(isOwnProfile));
  const [draftKey] = useState(() =>
    keyForNewProfile((drafted) =>
      relation && drafted ? drafted === relation : !(own && drafted === 'self'),
    ),
  );
  if (own && relation === 'self') return <SavedProfile me={me} id={own.id} />;
  return (
    <EditorForm
      me={me}
      draftKey={draftKey}
      relation={relation ?? (own ? undefined : 'self')}
      offersSelf={!own}
    />
  );
}

export function ProfileEditor({ route }: ScreenProps<'ProfileEditor'>): ReactElement {
  const { profileId, relation } = route.params ?? {};
  const me = useRead(api.me).data;
  const { query: mine } = useActiveProfile();
  if (me && profileId) return <SavedProfile key={profileId} me={me} id={profileId} />;
  if (me && mine.data) return <NewProfile me={me} mine={mine.data.items} relation={relation} />;
  return (
    <Screen title={t('profiles.profileEditor.newTitle')}>
      <QueryState query={mine}>{() => null}</QueryState>
    </Screen>
  );
}
