import { api, type CarriedTab } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { BrokerModeOffer } from '../../components/broker/BrokerMode';
import { CarriedList } from '../../components/broker/CarriedList';
import { ClientList, DeskClient } from '../../components/broker/ClientList';
import { DeskOverview } from '../../components/broker/DeskOverview';
import {
  Button,
  ChoiceChips,
  IconButton,
  QueryState,
  Screen,
  SearchField,
  SegmentedTabs,
} from '../../components/common';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';

const TABS = ['overview', 'clients', 'introductions'] as const;
const CARRIED_TABS = ['open', 'matched', 'finished'] as const;

function Desk(): ReactElement {
  const navigation = useAppNavigation();
  const summary = useRead(api.brokerSummary);
  const [tab, setTab] = useState<(typeof TABS)[number]>('overview');
  const [carriedTab, setCarriedTab] = useState<CarriedTab>('open');
  const [search, setSearch] = useState('');
  const show = (next: typeof tab): void => {
    if (next !== tab) setSearch('');
    setTab(next);
  };
  const showCarried = (next: CarriedTab): void => {
    setCarriedTab(next);
    show('introductions');
  };
  const tabs = TABS.map((value) => ({
    value,
    label: t(`broker.desk.tabs.${value}`),
    count: value === 'overview' ? summary.data?.requestsWaiting : undefined,
  }));

  return (
    <Screen
      title={t('broker.desk.title')}
      scroll={tab === 'overview'}
      actions={
        <IconButton
          icon="person-add-outline"
          label={t('broker.desk.addClient')}
          onPress={() => navigation.navigate('RepresentInvite', { role: 'broker' })}
        />
      }
      pinned={
        <>
          <SegmentedTabs tabs={tabs} value={tab} onChange={show} />
          {tab === 'clients' && <SearchField label={t('broker.clients.search')} onSearch={setSearch} />}
          {tab === 'introductions' && (
            <ChoiceChips
              hideLabel
              label={t('broker.carried.show')}
              options={CARRIED_TABS.map((value) => ({ value, label: t(`broker.carried.tabs.${value}`) }))}
              value={carriedTab}
              onChange={setCarriedTab}
            />
          )}
        </>
      }
      footer={
        tab !== 'clients' && (
          <Button
            label={t('broker.desk.compose')}
            onPress={() => navigation.navigate('IntroductionComposer')}
          />
        )
      }
    >
      {tab === 'overview' && (
        <QueryState query={summary}>
          {(data) => (
            <DeskOverview summary={data} onShowClients={() => show('clients')} onShowCarried={showCarried} />
          )}
        </QueryState>
      )}
      {tab === 'clients' && (
        <ClientList search={search} renderClient={(client) => <DeskClient client={client} />} />
      )}
      {tab === 'introductions' && <CarriedList tab={carriedTab} />}
    </Screen>
  );
}

export function BrokerDesk(): ReactElement {
  if (useRead(api.me).data?.brokerMode) return <Desk />;
  return (
    <Screen title={t('broker.desk.title')}>
      <BrokerModeOffer />
    </Screen>
  );
}
