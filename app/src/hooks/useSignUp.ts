import { api, signUpForm } from '@matchmaking/contract';
import { confirmOwnBirthDate, possibleBirthDate } from '../components/auth/ownBirthDate';
import { t } from '../i18n';
import { signOut } from '../services/signOut';
import { confirm } from '../store/overlays';
import { beginSession, useSession } from '../store/session';
import { turnAwayIfFinal } from '../store/turnedAway';
import { useForm } from './useForm';
import { useWrite } from './useWrite';

const schema = signUpForm.extend({ birthDate: possibleBirthDate });

interface Answers {
  name: string;
  birthDate: string;
  pledgeVersion: number | undefined;
  referralCode: string;
}

interface SignUp {
  values: Answers;
  field: <Name extends keyof Answers>(name: Name) => { set: (value: Answers[Name]) => void; error?: string };
  /** A failure that belongs to no one field. */
  failure: string | undefined;
  isPending: boolean;
  submit: () => Promise<void>;
  leave: () => Promise<void>;
}

/** `showFault` is told the first field that needs another look. */
export function useSignUp(showFault: (field: unknown) => void): SignUp {
  const referralCode = useSession((session) => session.referralCode) ?? '';
  const empty: Answers = { name: '', birthDate: '', pledgeVersion: undefined, referralCode };
  const form = useForm(schema, empty);
  const write = useWrite(api.signUp, { inlineError: true });
  const refusedField = write.error?.reply?.field;

  const submit = async (): Promise<void> => {
    const body = form.check();
    if (!body) return showFault(schema.safeParse(form.values).error?.issues[0]?.path[0]);
    if (!(await confirmOwnBirthDate(body.birthDate, t('auth.ageGate.final')))) return;
    const result = await write.run({ body });
    if (result.status === 'sent') beginSession(result.reply.token);
    if (result.status !== 'failed') return;
    showFault(result.error.reply?.field);
    turnAwayIfFinal(result.error);
  };

  const leave = async (): Promise<void> => {
    const question = {
      title: t('auth.ageGate.leave.title'),
      message: t('auth.ageGate.leave.message'),
      confirmLabel: t('auth.ageGate.leave.confirm'),
    };
    if (await confirm(question)) signOut();
  };

  return {
    values: form.values,
    field: (name) => ({
      error: form.errors[name] ?? (refusedField === name ? write.error?.message : undefined),
      set: (value) => {
        write.clearError();
        form.set(name)(value);
      },
    }),
    failure: refusedField && refusedField in empty ? undefined : write.error?.message,
    isPending: write.isPending,
    submit,
    leave,
  };
}
