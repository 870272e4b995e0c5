import { api, LIMITS, line, phoneNumber } from '@matchmaking/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import type { ContactEntry } from '../../services/contacts/entry';
import { addContacts } from '../../services/contacts/sync';
import { toast } from '../../store/overlays';
import { AppText, Button, Notice, PhoneField, Sheet, TextField } from '../common';

export function AddNumberSheet({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose: () => void;
}): ReactElement {
  const ownNumber = useRead(api.me).data?.phone;
  const schema = z.object({
    phone: phoneNumber().refine((phone) => phone !== ownNumber, t('common.phone.own')),
    name: line(t('network.addNumber.name'), LIMITS.nameLength),
  });
  const form = useForm(schema, { phone: '', name: '' });
  const add = useMutation({
    networkMode: 'always',
    gcTime: 0,
    mutationFn: (entry: ContactEntry) => addContacts([entry]),
    onSuccess: ({ found }) => {
      toast(t(found.length > 0 ? 'network.addNumber.member' : 'network.addNumber.added'));
      form.set('phone')('');
      form.set('name')('');
      onClose();
    },
  });

  const submit = (): void => {
    const typed = form.check();
    if (typed) add.mutate({ name: typed.name, phones: [typed.phone] });
  };

  return (
    <Sheet visible={visible} onClose={onClose} title={t('network.addNumber.title')}>
      <AppText color="secondary">{t('network.addNumber.help')}</AppText>
      <PhoneField value={form.values.phone} onChangeText={form.set('phone')} error={form.errors.phone} />
      <TextField
        label={t('network.addNumber.name')}
        hint={t('network.addNumber.nameHint')}
        autoCapitalize="words"
        autoComplete="off"
        value={form.values.name}
        onChangeText={form.set('name')}
        error={form.errors.name}
        onSubmitEditing={submit}
      />
      <Notice tone="error" message={add.error?.message} />
      <Button label={t('network.addNumber.add')} loading={add.isPending} onPress={submit} />
    </Sheet>
  );
}
