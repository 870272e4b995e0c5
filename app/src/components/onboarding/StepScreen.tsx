import type { ReactElement, ReactNode } from 'react';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { t } from '../../i18n';
import { signOut } from '../../services/signOut';
import { goToStep, type JoiningStep } from '../../store/onboarding';
import { confirm } from '../../store/overlays';
import { IconButton, Lead, Row, Screen, Stack, StepBar } from '../common';

// Not everyone has something waiting, so that shares the last step's place.
const PLACES: Record<JoiningStep, { number: number; before?: JoiningStep }> = {
  contacts: { number: 1 },
  links: { number: 2, before: 'contacts' },
  connector: { number: 3, before: 'links' },
  waiting: { number: 4, before: 'connector' },
  purpose: { number: 4, before: 'connector' },
};

async function leave(): Promise<void> {
  const question = { title: t('onboarding.leave.title'), message: t('onboarding.leave.message') };
  if (await confirm({ ...question, confirmLabel: t('common.signOut') })) signOut();
}

export function StepHeader({ step }: { step: JoiningStep }): ReactElement {
  const { number, before } = PLACES[step];
  useAndroidBack(before && (() => goToStep(before)));
  return (
    <Row gap="lg">
      {before ? (
        <IconButton icon="chevron-back" label={t('common.back')} onPress={() => goToStep(before)} />
      ) : (
        <IconButton icon="close" label={t('common.signOut')} onPress={leave} />
      )}
      <Stack grow>
        <StepBar step={number} total={PLACES.purpose.number} />
      </Stack>
    </Row>
  );
}

interface StepScreenProps {
  step: Exclude<JoiningStep, 'contacts'>;
  footer: ReactNode;
  children: ReactNode;
}

export function StepScreen({ step, footer, children }: StepScreenProps): ReactElement {
  return (
    <Screen pinned={<StepHeader step={step} />} footer={footer}>
      <Lead title={t(`onboarding.${step}.title`)} message={t(`onboarding.${step}.lead`)} />
      {children}
    </Screen>
  );
}
