import { api, LIMITS } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { CodeBoxes } from '../../components/auth/CodeBoxes';
import { Button, Lead, Notice, Screen, Stack } from '../../components/common';
import { spacedNumber } from '../../components/contacts/spacedNumber';
import { useCountdown } from '../../hooks/useCountdown';
import { useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { toast } from '../../store/overlays';
import { beginSession } from '../../store/session';
import { turnAwayIfFinal } from '../../store/turnedAway';

export function CodeEntry({ route, navigation }: ScreenProps<'CodeEntry'>): ReactElement {
  const { phone, resendAfterSeconds } = route.params;
  const [code, setCode] = useState('');
  const { secondsLeft, restart } = useCountdown(resendAfterSeconds);
  const sendsSms = useRead(api.config).data?.sendsSms ?? true;
  const verify = useWrite(api.verifyCode, { inlineError: true });
  const resend = useWrite(api.requestCode, { inlineError: true });
  const isRefused = verify.error?.kind === 'refused';

  const submit = async (typed: string): Promise<void> => {
    const result = await verify.run({ body: { phone, code: typed } });
    if (result.status === 'failed') turnAwayIfFinal(result.error);
    if (result.status !== 'sent') return;
    const { token, isNew, needsBirthDate } = result.reply;
    if (isNew) beginSession(token, 'signup');
    else beginSession(token, needsBirthDate ? 'recheck' : 'member');
  };

  const change = (typed: string): void => {
    if (verify.isPending || typed === code) return;
    setCode(typed);
    verify.clearError();
    if (typed.length === LIMITS.codeDigits) void submit(typed);
  };

  const sendAgain = async (): Promise<void> => {
    const result = await resend.run({ body: { phone } });
    if (result.status !== 'sent') return;
    restart(result.reply.resendAfterSeconds);
    change('');
    toast(t('auth.codeEntry.resent'));
  };

  const facts = { digits: LIMITS.codeDigits, minutes: LIMITS.codeMinutes, phone: spacedNumber(phone) };
  return (
    <Screen>
      <Lead title={t('auth.codeEntry.title')} message={t('auth.codeEntry.lead', facts)} />
      <CodeBoxes code={code} onChange={change} error={isRefused ? verify.error?.message : undefined} />
      {verify.isPending && <Notice icon="hourglass-outline" message={t('auth.codeEntry.checking')} />}
      <Notice
        tone="error"
        message={isRefused ? undefined : verify.error?.message}
        action={{ label: t('common.retry'), onPress: () => submit(code) }}
      />
      <Notice tone="error" message={resend.error?.message} />
      {!sendsSms && <Notice icon="terminal-outline" message={t('auth.codeEntry.inTerminal')} />}
      <Stack gap="xs">
        <Button
          variant="secondary"
          label={
            secondsLeft > 0
              ? t('auth.codeEntry.resendIn', { seconds: secondsLeft })
              : t('auth.codeEntry.resend')
          }
          disabled={secondsLeft > 0}
          loading={resend.isPending}
          onPress={sendAgain}
        />
        <Button variant="quiet" label={t('auth.codeEntry.changeNumber')} onPress={navigation.goBack} />
      </Stack>
    </Screen>
  );
}
