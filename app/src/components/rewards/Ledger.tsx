import { api, type LedgerEntry } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { AppText, Card, EmptyState, PagedList } from '../common';
import { RewardRow } from './RewardRow';
import { dateOf, signed } from './rewardText';
import { useRewardsList } from './useRewardsList';

const ICONS = {
  referral: 'person-add',
  match_success: 'heart',
  redemption: 'gift',
  reversal: 'arrow-undo',
} as const;

function LedgerRow({
  entry: { kind, delta, createdAt, pendingUntil },
}: {
  entry: LedgerEntry;
}): ReactElement {
  const isGain = delta > 0;
  const gainTone = pendingUntil ? 'warning' : 'success';
  return (
    <Card>
      <RewardRow
        icon={ICONS[kind]}
        title={t(`rewards.ledger.kind.${kind === 'reversal' && isGain ? 'refund' : kind}`)}
        trailing={
          <AppText variant="heading" tone={isGain ? gainTone : 'neutral'}>
            {signed(delta)}
          </AppText>
        }
      >
        <AppText variant="small" color="muted">
          {dateOf(createdAt)}
        </AppText>
        {pendingUntil && isGain ? (
          <AppText variant="small" tone="warning">
            {t('rewards.ledger.pendingUntil', { date: dateOf(pendingUntil) })}
          </AppText>
        ) : null}
      </RewardRow>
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
