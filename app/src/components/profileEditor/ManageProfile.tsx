import { api, type ManagedProfile } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { useQueuedWrite, useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { confirm, toast } from '../../store/overlays';
import { discardDraft } from '../../store/profileDrafts';
import { SettingsGroup, SettingsRow } from '../common';
import type { WantedState } from './useFieldSending';

interface ManageProfileProps {
  profile: ManagedProfile;
  onSave: (state: WantedState) => void;
}

export function ManageProfile({ profile, onSave }: ManageProfileProps): ReactElement | null {
  const navigation = useAppNavigation();
  const update = useQueuedWrite(api.updateProfile);
  const removal = useWrite(api.removeProfile);
  const { id, state, displayName: name } = profile;
  const governs = profile.powers.includes('govern');
  if (!governs && state !== 'published') return null;

  // Apart from the form, so that a half-made edit never stands in the way of hiding a profile.
  const pause = async (): Promise<void> => {
    const label = t('profiles.marks.forName', { action: t('profiles.profileEditor.pause'), name });
    const { status } = await update.run({ params: { id }, body: { state: 'paused' } }, { label });
    if (status === 'sent') toast(t('profiles.profileEditor.saved.paused'));
    if (status === 'queued') toast(t('profiles.profileEditor.pauseQueued'), 'warning');
  };
  const republish = async (): Promise<void> => {
    const isSure = await confirm({
      title: t('profiles.profileEditor.republishQuestion'),
      message: t('profiles.profileEditor.republishEffect'),
      confirmLabel: t('profiles.profileEditor.republish'),
    });
    if (isSure) onSave('published');
  };
  const remove = async (): Promise<void> => {
    const isSure = await confirm({
      title: t('profiles.profileEditor.removeQuestion', { name }),
      message: t('profiles.profileEditor.removeEffect'),
      confirmLabel: t('profiles.profileEditor.remove'),
      danger: true,
      icon: 'trash-outline',
    });
    if (!isSure || (await removal.run({ params: { id } })).status !== 'sent') return;
    discardDraft(id);
    toast(t('profiles.profileEditor.removed'));
    navigation.popToTop();
  };

  return (
    <SettingsGroup title={t('profiles.profileEditor.manage')}>
      {state === 'published' && (
        <SettingsRow
          icon="pause-outline"
          title={t('profiles.profileEditor.pause')}
          caption={t('profiles.profileEditor.pauseCaption')}
          onPress={pause}
        />
      )}
      {state === 'matched' && (
        <SettingsRow
          icon="refresh"
          title={t('profiles.profileEditor.republish')}
          caption={t('profiles.profileEditor.republishCaption')}
          onPress={republish}
        />
      )}
      {governs && (
        <SettingsRow
          icon="trash-outline"
          danger
          title={t('profiles.profileEditor.remove')}
          caption={t('profiles.profileEditor.removeCaption')}
          onPress={remove}
        />
      )}
    </SettingsGroup>
  );
}
