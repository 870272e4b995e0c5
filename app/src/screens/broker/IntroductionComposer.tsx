import { useState, type ReactElement } from 'react';
import { ClientChoice, ClientList } from '../../components/broker/ClientList';
import { TargetStep, type TargetSearch } from '../../components/broker/TargetStep';
import { VouchStep } from '../../components/broker/VouchStep';
import { LoadingState, Screen, SearchField } from '../../components/common';
import { useParty, type Party } from '../../hooks/useParty';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';

function ClientStep({ onChoose }: { onChoose: (client: Party) => void }): ReactElement {
  const [search, setSearch] = useState('');
  return (
    <Screen
      title={t('broker.composer.title')}
      subtitle={t('broker.composer.chooseClient')}
      scroll={false}
      pinned={<SearchField label={t('broker.clients.search')} onSearch={setSearch} />}
    >
      <ClientList
        search={search}
        renderClient={(client) => <ClientChoice client={client} onChoose={onChoose} />}
      />
    </Screen>
  );
}

export function IntroductionComposer({ route }: ScreenProps<'IntroductionComposer'>): ReactElement {
  const { clientProfileId, targetProfileId } = route.params ?? {};
  const client = useParty(clientProfileId);
  const target = useParty(targetProfileId);
  const [search, setSearch] = useState<TargetSearch>({ source: 'network', filters: {} });
  const changeTarget = (): void => target.choose(null);
  // Suggestions depend on the client, so another client starts without a target.
  const changeClient = (): void => {
    client.choose(null);
    changeTarget();
  };

  if (client.isLoading || target.isLoading) {
    return (
      <Screen title={t('broker.composer.title')}>
        <LoadingState />
      </Screen>
    );
  }
  if (!client.party) return <ClientStep onChoose={client.choose} />;
  if (!target.party) {
    return (
      <TargetStep
        client={client.party}
        search={search}
        onSearch={setSearch}
        onChoose={target.choose}
        onBack={client.party.profileId === clientProfileId ? undefined : changeClient}
      />
    );
  }
  return (
    <VouchStep
      client={client.party}
      target={target.party}
      onChangeClient={changeClient}
      onChangeTarget={changeTarget}
      onBack={target.party.profileId === targetProfileId ? undefined : changeTarget}
    />
  );
}
