import { api, LIMITS } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import {
  AppText,
  Button,
  Checkbox,
  Notice,
  Screen,
  SettingsGroup,
  SettingsRow,
  Stack,
} from '../../components/common';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import { confirm, toast } from '../../store/overlays';
import { forgetAccount } from '../../store/session';

const EFFECTS = [
  { name: 'profiles', icon: 'eye-off-outline' },
  { name: 'chats', icon: 'chatbubbles-outline' },
  { name: 'points', icon: 'gift-outline' },
  { name: 'erasure', icon: 'trash-outline' },
] as const;

export function AccountDeletion(): ReactElement {
  const [isUnderstood, setUnderstood] = useState(false);
  const deletion = useWrite(api.deleteMe);

  const askToDelete = async (): Promise<void> => {
    const isSure = await confirm({
      danger: true,
      icon: 'trash',
      title: t('settings.accountDeletion.question'),
      confirmLabel: t('settings.accountDeletion.confirm'),
      cancelLabel: t('settings.accountDeletion.cancel'),
    });
    if (!isSure || (await deletion.run()).status !== 'sent') return;
    forgetAccount();
    toast(t('settings.accountDeletion.done'));
  };

  return (
    <Screen title={t('settings.accountDeletion.title')}>
      <Stack>
        <AppText role="heading" aria-level={2} variant="title">
          {t('settings.accountDeletion.heading')}
        </AppText>
        <Notice message={t('settings.accountDeletion.alternative')} />
      </Stack>
      <SettingsGroup>
        {EFFECTS.map(({ name, icon }) => (
          <SettingsRow
            key={name}
            icon={icon}
            title={t(`settings.accountDeletion.effects.${name}.title`, { erasureDays: LIMITS.erasureDays })}
            caption={t(`settings.accountDeletion.effects.${name}.caption`)}
          />
        ))}
      </SettingsGroup>
      <Checkbox
        label={t('settings.accountDeletion.understood')}
        checked={isUnderstood}
        onChange={setUnderstood}
      />
      <Button
        variant="danger"
        label={t('settings.accountDeletion.submit')}
        disabled={!isUnderstood}
        loading={deletion.isPending}
        onPress={askToDelete}
      />
    </Screen>
  );
}
