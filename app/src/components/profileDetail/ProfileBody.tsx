import type { ProfileDetail } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { AppText, Section } from '../common';
import { ConnectionPath } from '../profiles/ConnectionPath';
import { Facts } from './Facts';
import { Gallery } from './Gallery';
import { PeopleBehind } from './PeopleBehind';
import { Summary } from './Summary';

/** All that a profile shows, the same for others as in its holder's preview. */
export function ProfileBody({ profile }: { profile: ProfileDetail }): ReactElement {
  const { displayName: name, photoIds, about } = profile;
  return (
    <>
      <Gallery name={name} photoIds={photoIds} />
      <Summary profile={profile} />
      <ConnectionPath connection={profile} name={name} photoId={photoIds[0]} managedBy={profile.managedBy} />
      {about ? (
        <Section title={t('profiles.field.about')}>
          <AppText color="secondary">{about}</AppText>
        </Section>
      ) : null}
      <Facts profile={profile} />
      <PeopleBehind profile={profile} />
    </>
  );
}
