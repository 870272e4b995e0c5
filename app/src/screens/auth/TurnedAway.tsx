import { api } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { AppText, EmptyState, Screen } from '../../components/common';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { useTurnedAway } from '../../store/turnedAway';

const ICONS = {
  adults_only: 'hand-left-outline',
  under_review: 'hourglass-outline',
  suspended: 'ban',
} as const;

export function TurnedAway(): ReactElement | null {
  const refusal = useTurnedAway((state) => state.refusal);
  const contact = useRead(api.config).data?.grievanceContact;
  if (!refusal) return null;
  const { reason, message } = refusal;
  return (
    <Screen>
      <EmptyState
        icon={ICONS[reason]}
        title={t(`auth.turnedAway.${reason}`)}
        message={reason === 'adults_only' ? `${message} ${t('auth.turnedAway.noAccount')}` : message}
        action={{ label: t('common.close'), onPress: () => useTurnedAway.setState({ refusal: null }) }}
      />
      {contact ? (
        <AppText selectable variant="small" color="muted" center>
          {t('auth.turnedAway.contact', { contact })}
        </AppText>
      ) : null}
    </Screen>
  );
}
