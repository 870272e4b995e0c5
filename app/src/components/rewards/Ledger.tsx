import { api, type LedgerEntry } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { AppText, Card, EmptyState, PagedList, Row, Stack } from '../common';
import { dateOf, signed } from './rewardText';
import { useRewardsList } from './useRewardsList';

function LedgerRow({
  entry: { kind, delta, createdAt, pendingUntil },
}: {
  entry: LedgerEntry;
}): ReactElement {
  const isGain = delta > 0;
  const gainTone = pendingUntil ? 'warning' : 'success';
  return (
    <Card>
      <Row>
        <Stack grow gap="none">
          <AppText variant="strong">
            {t(`rewards.ledger.kind.${kind === 'reversal' && isGain ? 'refund' : kind}`)}
          </AppText>
          <AppText variant="small" color="muted">
            {dateOf(createdAt)}
          </AppText>
          {pendingUntil && isGain ? (
            <AppText variant="small" tone="warning">
              {t('rewards.ledger.pendingUntil', { date: dateOf(pendingUntil) })}
            </AppText>
          ) : null}
        </Stack>
        <AppText variant="heading" tone={isGain ? gainTone : 'neutral'}>
          {signed(delta)}
        </AppText>
      </Row>
    </Card>
  );
}

export function Ledger({ header }: { header: ReactElement }): ReactElement {
  const navigation = useAppNavigation();
  const ledger = useRewardsList(api.ledger);
  return (
    <PagedList
      header={header}
      query={ledger}
      items={ledger.items}
      keyOf={({ id }) => id}
      renderItem={(entry) => <LedgerRow entry={entry} />}
      empty={
        <EmptyState
          icon="sparkles-outline"
          title={t('rewards.ledger.emptyTitle')}
          message={t('rewards.ledger.emptyMessage')}
          action={{ label: t('rewards.balance.invite'), onPress: () => navigation.navigate('Invite') }}
        />
      }
    />
  );
}
