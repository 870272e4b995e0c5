import { api } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { ShowMore } from '../../components/approaches/ShowMore';
import { EmptyState, IconButton, QueryState, Screen, SegmentedTabs } from '../../components/common';
import { RepresentationList } from '../../components/representation/RepresentationList';
import { WaitingConsent } from '../../components/representation/WaitingConsent';
import { useRead } from '../../hooks/useRead';
import { useClaims, useRequestsToRepresent } from '../../hooks/useWaitingConsent';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';

const TABS = ['waiting', 'incoming', 'outgoing'] as const;

function ToAnswer(): ReactElement {
  const claims = useClaims();
  const requests = useRequestsToRepresent();
  if (claims.items.length + requests.items.length > 0) {
    return (
      <>
        <WaitingConsent all />
        <ShowMore query={claims.hasNextPage ? claims : requests} />
      </>
    );
  }
  return (
    <QueryState query={claims.data ? requests : claims}>
      {() => (
        <EmptyState
          icon="checkmark-done-outline"
          title={t('representation.requests.empty.waiting.title')}
          message={t('representation.requests.empty.waiting.message')}
        />
      )}
    </QueryState>
  );
}

export function Requests({ route, navigation }: ScreenProps<'Requests'>): ReactElement {
  const tab = route.params?.tab ?? 'waiting';
  const waitingCount = useRead(api.attention).data?.requests;
  const tabs = TABS.map((value) => ({
    value,
    label: t(`representation.requests.tabs.${value}`),
    count: value === 'waiting' ? waitingCount : undefined,
  }));
  return (
    <Screen
      title={t('representation.requests.title')}
      scroll={tab === 'waiting'}
      actions={
        <IconButton
          icon="person-add-outline"
          label={t('representation.invite.title')}
          onPress={() => navigation.navigate('RepresentInvite')}
        />
      }
      pinned={
        <SegmentedTabs tabs={tabs} value={tab} onChange={(next) => navigation.setParams({ tab: next })} />
      }
    >
      {tab === 'waiting' ? <ToAnswer /> : <RepresentationList direction={tab} />}
    </Screen>
  );
}
