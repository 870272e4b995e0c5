import type { ReactElement } from 'react';
import { useActiveProfile } from '../../hooks/useActiveProfile';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { Section, SettingsGroup, SettingsRow } from '../common';
import { ActingForStrip } from '../profiles/ActingForStrip';
import { isOwnProfile } from '../profiles/profileRole';

export function MyProfiles(): ReactElement {
  const navigation = useAppNavigation();
  const { profile, can } = useActiveProfile();
  return (
    <Section title={t('settings.more.profiles')}>
      <ActingForStrip />
      <SettingsGroup>
        {profile && can('edit') && (
          <SettingsRow
            icon="create-outline"
            title={
              isOwnProfile(profile)
                ? t('settings.more.editOwnProfile')
                : t('settings.more.editProfile', { name: profile.displayName })
            }
            onPress={() => navigation.navigate('ProfileEditor', { profileId: profile.id })}
          />
        )}
        <SettingsRow
          icon="add"
          title={t('settings.more.addProfile')}
          caption={t('settings.more.addProfileCaption')}
          onPress={() => navigation.navigate('ProfileEditor')}
        />
        <SettingsRow
          icon="shield-checkmark-outline"
          title={t('privacy.privacyAndBrokers.title')}
          caption={t('settings.more.privacyCaption')}
          onPress={() => navigation.navigate('PrivacyAndBrokers')}
        />
      </SettingsGroup>
    </Section>
  );
}
