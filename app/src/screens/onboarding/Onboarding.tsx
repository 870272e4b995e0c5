import { api, type Me } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { Button, QueryState } from '../../components/common';
import { ContactsFlow } from '../../components/contacts/ContactsFlow';
import { PrivacyQuestion } from '../../components/onboarding/PrivacyQuestion';
import { PurposeStep } from '../../components/onboarding/PurposeStep';
import { StepHeader, StepScreen } from '../../components/onboarding/StepScreen';
import { WaitingConsent } from '../../components/representation/WaitingConsent';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { goToStep, useJoiningStep, type JoiningStep } from '../../store/onboarding';

function firstUnanswered({ onlySavedContacts, showAsConnector }: Me): JoiningStep {
  if (onlySavedContacts === null) return 'contacts';
  return showAsConnector === null ? 'connector' : 'waiting';
}

/** A profile that family already made comes before the offer of a new one. */
function WaitingStep(): ReactElement {
  const later = (
    <Button variant="secondary" label={t('onboarding.waiting.later')} onPress={() => goToStep('purpose')} />
  );
  return (
    <QueryState query={useRead(api.attention)}>
      {({ requests }) =>
        requests === 0 ? (
          <PurposeStep />
        ) : (
          <StepScreen step="waiting" footer={later}>
            <WaitingConsent />
          </StepScreen>
        )
      }
    </QueryState>
  );
}

function CurrentStep({ me }: { me: Me }): ReactElement {
  const step = useJoiningStep((saved) => saved.step) ?? firstUnanswered(me);
  switch (step) {
    case 'contacts':
      return (
        <ContactsFlow
          frame={{ pinned: <StepHeader step={step} /> }}
          finishLabel={t('common.continue')}
          onFinish={() => goToStep('links')}
        />
      );
    case 'links':
    case 'connector':
      return <PrivacyQuestion key={step} step={step} me={me} />;
    case 'waiting':
      return <WaitingStep />;
    case 'purpose':
      return <PurposeStep />;
  }
}

export function Onboarding(): ReactElement {
  return <QueryState query={useRead(api.me)}>{(me) => <CurrentStep me={me} />}</QueryState>;
}
