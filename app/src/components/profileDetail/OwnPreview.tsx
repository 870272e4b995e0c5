import { api, type ProfileDetail } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { Button, Screen } from '../common';
import { StateNotice } from '../profiles/StateNotice';
import { ProfileBody } from './ProfileBody';

/** A profile that the member holds, as others see it. */
export function OwnPreview({ profile }: { profile: ProfileDetail }): ReactElement {
  const navigation = useAppNavigation();
  const managed = useRead(api.managedProfile, { params: { id: profile.id } }).data;
  const edit = (): void => navigation.navigate('ProfileEditor', { profileId: profile.id });
  return (
    <Screen
      title={t('profiles.profileDetail.previewTitle')}
      subtitle={t('profiles.profileDetail.previewCaption')}
      footer={
        managed?.powers.includes('edit') && (
          <Button icon="create-outline" label={t('profiles.profileDetail.edit')} onPress={edit} />
        )
      }
    >
      {managed && <StateNotice profile={managed} />}
      <ProfileBody profile={profile} />
    </Screen>
  );
}
