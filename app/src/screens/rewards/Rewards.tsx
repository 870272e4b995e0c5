import { api } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { QueryState, Screen, SegmentedTabs, Stack } from '../../components/common';
import { BalanceCard } from '../../components/rewards/BalanceCard';
import { Catalogue } from '../../components/rewards/Catalogue';
import { Ledger } from '../../components/rewards/Ledger';
import { Redemptions } from '../../components/rewards/Redemptions';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n';

const TABS = ['cards', 'ledger', 'redemptions'] as const;

export function Rewards(): ReactElement {
  const rewards = useRead(api.rewards);
  const [tab, setTab] = useState<(typeof TABS)[number]>('cards');
  const tabs = TABS.map((value) => ({ value, label: t(`rewards.rewards.tabs.${value}`) }));
  return (
    <Screen title={t('rewards.rewards.title')} scroll={false}>
      <QueryState query={rewards}>
        {(balance) => {
          const header = (
            <Stack>
              <BalanceCard balance={balance} />
              <SegmentedTabs tabs={tabs} value={tab} onChange={setTab} />
            </Stack>
          );
          if (tab === 'ledger') return <Ledger header={header} />;
          if (tab === 'redemptions') return <Redemptions header={header} />;
          return (
            <Catalogue
              header={header}
              available={balance.available}
              onRedeemed={() => setTab('redemptions')}
            />
          );
        }}
      </QueryState>
    </Screen>
  );
}
