import { dateInIndia, spellOutDate } from '@matchmaking/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { removeContacts } from '../../services/contacts/sync';
import { confirm, toast } from '../../store/overlays';
import { AppText, Button, Notice, Sheet } from '../common';
import { counted } from './counted';

interface SyncedContactsSheetProps {
  visible: boolean;
  onClose: () => void;
  contactCount: number;
  lastSyncedAt: string | null | undefined;
}

export function SyncedContactsSheet({
  visible,
  onClose,
  contactCount,
  lastSyncedAt,
}: SyncedContactsSheetProps): ReactElement {
  const remove = useMutation({
    networkMode: 'always',
    gcTime: 0,
    mutationFn: removeContacts,
    onSuccess: () => {
      toast(t('network.manage.removed'));
      onClose();
    },
  });

  const askToRemove = async (): Promise<void> => {
    const question = {
      title: t('network.manage.question'),
      message: t('network.manage.effect'),
      confirmLabel: t('network.manage.confirm'),
    };
    if (await confirm({ ...question, danger: true, icon: 'trash-outline' })) remove.mutate();
  };

  const date = lastSyncedAt && spellOutDate(dateInIndia(new Date(lastSyncedAt)));
  return (
    <Sheet visible={visible} onClose={onClose} title={t('network.manage.title')}>
      {date ? <AppText>{t('network.manage.held', { ...counted(contactCount), date })}</AppText> : null}
      <AppText color="secondary">{t('network.manage.stored')}</AppText>
      <Notice tone="error" message={remove.error?.message} />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('network.manage.remove')}
        loading={remove.isPending}
        onPress={askToRemove}
      />
    </Sheet>
  );
}
