import { api } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { useQueuedWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import { ApiError } from '../../services/api/ApiError';
import { hashNumber } from '../../services/contacts/hashing';
import { useShareInvite } from '../../services/sharing';
import { AppText, Button, Sheet } from '../common';
import { NumberChooser, type ChosenNumber } from '../contacts/NumberChooser';
import { spacedNumber } from '../contacts/spacedNumber';

export function InviteContactSheet({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose: () => void;
}): ReactElement {
  const [contact, setContact] = useState<ChosenNumber | null>(null);
  const [error, setError] = useState<string>();
  const record = useQueuedWrite(api.recordInvite, { inlineError: true });
  const share = useShareInvite();

  const invite = async ({ phone, name: savedAs }: ChosenNumber): Promise<void> => {
    const name = savedAs || spacedNumber(phone);
    const delivery = await record.run(
      { body: { phoneHash: await hashNumber(phone) } },
      { label: t('rewards.invite.queuedLabel', { name }), savedName: name },
    );
    if (delivery.status === 'refused') throw delivery.error;
    if (delivery.status === 'ignored') return;
    setContact(null);
    onClose();
    await share();
  };
  const submit = (): void => {
    if (contact) invite(contact).catch((thrown: unknown) => setError(ApiError.from(thrown).message));
    else setError(t('rewards.invite.contactMissing'));
  };

  return (
    <Sheet visible={visible} onClose={onClose} title={t('rewards.invite.contact')}>
      <AppText variant="small" color="secondary">
        {t('rewards.invite.contactHint')}
      </AppText>
      <NumberChooser
        label={t('common.phone.theirs')}
        error={error}
        value={contact}
        onChange={(chosen) => {
          setContact(chosen);
          setError(undefined);
        }}
      />
      <Button
        icon="share-social-outline"
        label={t('rewards.invite.send')}
        loading={record.isPending}
        onPress={submit}
      />
    </Sheet>
  );
}
