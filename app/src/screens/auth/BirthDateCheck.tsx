import { api, LIMITS } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { confirmOwnBirthDate, possibleBirthDate } from '../../components/auth/ownBirthDate';
import { BirthDateField, Button, Lead, Notice, Screen } from '../../components/common';
import { useForm } from '../../hooks/useForm';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import { signOut } from '../../services/signOut';
import { beginSession } from '../../store/session';
import { turnAwayIfFinal } from '../../store/turnedAway';

const schema = api.confirmBirthDate.body.extend({ birthDate: possibleBirthDate });

export function BirthDateCheck(): ReactElement {
  const form = useForm(schema, { birthDate: '' });
  const check = useWrite(api.confirmBirthDate, { inlineError: true });

  const submit = async (): Promise<void> => {
    const body = form.check();
    if (!body || !(await confirmOwnBirthDate(body.birthDate, t('auth.birthDateCheck.oneTry')))) return;
    const result = await check.run({ body });
    if (result.status === 'sent') beginSession(result.reply.token);
    if (result.status === 'failed') turnAwayIfFinal(result.error);
  };

  return (
    <Screen
      onBack={signOut}
      footer={<Button label={t('common.continue')} loading={check.isPending} onPress={submit} />}
    >
      <Lead
        title={t('auth.birthDateCheck.title')}
        message={t('auth.birthDateCheck.lead', { days: LIMITS.idleDays })}
      />
      <BirthDateField
        label={t('auth.ageGate.birthDate')}
        hint={t('auth.birthDateCheck.oneTry')}
        value={form.values.birthDate}
        onChange={form.set('birthDate')}
        error={form.errors.birthDate}
      />
      <Notice tone="error" message={check.error?.message} />
    </Screen>
  );
}
