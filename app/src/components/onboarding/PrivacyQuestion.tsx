import { api, type Me } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import { goToStep } from '../../store/onboarding';
import { Button, RadioCards } from '../common';
import { StepScreen } from './StepScreen';

const QUESTIONS = {
  links: {
    setting: 'onlySavedContacts',
    next: 'connector',
    answers: [
      { value: false, icon: 'people-outline', text: 'links.anyone' },
      { value: true, icon: 'lock-closed-outline', text: 'links.saved' },
    ],
  },
  connector: {
    setting: 'showAsConnector',
    next: 'waiting',
    answers: [
      { value: true, icon: 'git-network-outline', text: 'connector.yes' },
      { value: false, icon: 'eye-off-outline', text: 'connector.no' },
    ],
  },
} as const;

/** Nothing is selected until the member has chosen. */
export function PrivacyQuestion({ step, me }: { step: keyof typeof QUESTIONS; me: Me }): ReactElement {
  const { setting, next, answers } = QUESTIONS[step];
  const [answer, setAnswer] = useState(me[setting]);
  const save = useWrite(api.updateMe);

  const submit = async (): Promise<void> => {
    const { status } = await save.run({ body: { [setting]: answer } });
    if (status === 'sent') goToStep(next);
  };

  return (
    <StepScreen
      step={step}
      footer={
        <Button
          label={t('common.continue')}
          disabled={answer === null}
          loading={save.isPending}
          onPress={submit}
        />
      }
    >
      <RadioCards
        hideLabel
        label={t(`onboarding.${step}.title`)}
        options={answers.map(({ text, ...option }) => ({
          ...option,
          label: t(`onboarding.${text}`),
          caption: t(`onboarding.${text}Caption`),
        }))}
        value={answer}
        onChange={setAnswer}
      />
    </StepScreen>
  );
}
