import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { askToSignOut } from '../../services/signOut';
import { SettingsGroup, SettingsRow } from '../common';

export function AccountRows(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <SettingsGroup title={t('settings.more.account')}>
      <SettingsRow
        icon="document-text-outline"
        title={t('settings.terms.title')}
        onPress={() => navigation.navigate('Terms')}
      />
      <SettingsRow
        icon="lock-closed-outline"
        title={t('settings.privacyNotice.title')}
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
      <SettingsRow
        icon="log-out-outline"
        title={t('common.signOut')}
        trailing={false}
        onPress={askToSignOut}
      />
      <SettingsRow
        danger
        icon="trash-outline"
        title={t('settings.accountDeletion.title')}
        onPress={() => navigation.navigate('AccountDeletion')}
      />
    </SettingsGroup>
  );
}
