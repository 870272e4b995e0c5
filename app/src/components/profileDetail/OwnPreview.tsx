import { api, firstNameOf, type ProfileDetail } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { Button, IconButton, Screen } from '../common';
import { StateNotice } from '../profiles/StateNotice';
import { SafetySheet } from '../safety/SafetySheet';
import { ProfileBody } from './ProfileBody';

/** A profile that the member holds or represents, as others see it. */
export function OwnPreview({ profile }: { profile: ProfileDetail }): ReactElement {
  const navigation = useAppNavigation();
  const managed = useRead(api.managedProfile, { params: { id: profile.id } }).data;
  const edit = (): void => navigation.navigate('ProfileEditor', { profileId: profile.id });
  const [isSafetyOpen, setSafetyOpen] = useState(false);
  const name = firstNameOf(profile.displayName);
  const isAnotherMembers = managed && managed.role !== 'holder';
  return (
    <Screen
      title={isAnotherMembers ? name : t('profiles.profileDetail.previewTitle')}
      subtitle={t('profiles.profileDetail.previewCaption')}
      actions={
        isAnotherMembers && (
          <IconButton
            tone="neutral"
            icon="flag-outline"
            label={t('safety.title')}
            onPress={() => setSafetyOpen(true)}
          />
        )
      }
      footer={
        managed?.powers.includes('edit') && (
          <Button icon="create-outline" label={t('profiles.profileDetail.edit')} onPress={edit} />
        )
      }
    >
      {managed && <StateNotice profile={managed} />}
      <ProfileBody profile={profile} />
      <SafetySheet
        visible={isSafetyOpen}
        onClose={() => setSafetyOpen(false)}
        target={{ profileId: profile.id }}
        name={name}
        onBlocked={navigation.goBack}
      />
    </Screen>
  );
}
