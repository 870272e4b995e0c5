import { api, LIMITS } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { Button, Lead, Notice, PhoneField, Screen } from '../../components/common';
import { useForm } from '../../hooks/useForm';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';

export function PhoneEntry(): ReactElement {
  const navigation = useAppNavigation();
  const form = useForm(api.requestCode.body, { phone: '' });
  const request = useWrite(api.requestCode, { inlineError: true });
  const isAboutNumber = request.error?.reply?.field === 'phone';

  const submit = async (): Promise<void> => {
    const body = form.check();
    if (!body) return;
    const result = await request.run({ body });
    if (result.status === 'sent') navigation.navigate('CodeEntry', { ...body, ...result.reply });
    // Someone who came back to check their number can still use the code that is on its way.
    if (result.status === 'failed' && result.error.reply?.code === 'code_just_sent') {
      request.clearError();
      navigation.navigate('CodeEntry', { ...body, resendAfterSeconds: LIMITS.codeResendSeconds });
    }
  };

  return (
    <Screen
      footer={<Button label={t('auth.phoneEntry.send')} loading={request.isPending} onPress={submit} />}
    >
      <Lead title={t('auth.phoneEntry.title')} message={t('auth.phoneEntry.lead')} />
      <PhoneField
        autoFocus
        autoComplete="tel"
        value={form.values.phone}
        error={form.errors.phone ?? (isAboutNumber ? request.error?.message : undefined)}
        onChangeText={(text) => {
          request.clearError();
          form.set('phone')(text);
        }}
        onSubmitEditing={submit}
      />
      <Notice tone="error" message={isAboutNumber ? undefined : request.error?.message} />
      <Button
        variant="quiet"
        compact
        label={t('settings.privacyNotice.title')}
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
    </Screen>
  );
}
