import { LIMITS, type Balance } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { AppText, Card, Chip, IconDisc, Notice, Row, Stack } from '../common';
import { dateOf, pointsText, signed } from './rewardText';

export function BalanceCard({ balance }: { balance: Balance }): ReactElement {
  const { available, pending, nextAvailableAt, underReview } = balance;
  return (
    <Card>
      <Row>
        <Stack grow gap="none">
          <AppText variant="label" color="secondary">
            {t('rewards.balance.available')}
          </AppText>
          <AppText variant="display" color="peach">
            {pointsText(available)}
          </AppText>
        </Stack>
        <IconDisc name="sparkles" size={48} />
      </Row>
      {pending > 0 && (
        <Row wrap gap="sm">
          <Chip
            tone="warning"
            icon="time-outline"
            label={t('rewards.balance.pending', { points: signed(pending) })}
          />
          {nextAvailableAt ? (
            <AppText variant="small" color="secondary">
              {t('rewards.balance.availableOn', { date: dateOf(nextAvailableAt) })}
            </AppText>
          ) : null}
        </Row>
      )}
      {underReview && <Notice tone="warning" message={t('rewards.balance.underReview')} />}
      <AppText variant="small" color="muted">
        {t('rewards.balance.howToEarn', { referral: LIMITS.referralPoints, match: LIMITS.matchPoints })}
      </AppText>
    </Card>
  );
}
