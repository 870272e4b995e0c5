import { api, type CarriedTab } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { Row, Section, SettingsGroup, SettingsRow, UnsentWrites } from '../common';
import { WaitingConsent } from '../representation/WaitingConsent';
import { BrokerModeSwitch, type BrokerSummary } from './BrokerMode';
import { Figure } from './Figure';
import { WaitingRequests } from './WaitingRequests';

const SENDS = [api.introduce, api.requestRepresentation];

interface DeskOverviewProps {
  summary: BrokerSummary;
  onShowClients: () => void;
  onShowCarried: (tab: CarriedTab) => void;
}

export function DeskOverview({ summary, onShowClients, onShowCarried }: DeskOverviewProps): ReactElement {
  const navigation = useAppNavigation();
  const { clients, openApproaches, matches, points, invitesWaiting } = summary;
  const pending = points.pending.toLocaleString('en-IN');
  return (
    <>
      <UnsentWrites routes={SENDS} />
      <Row wrap gap="sm" align="stretch">
        <Figure
          icon="people"
          value={clients}
          label={t('broker.desk.figures.clients')}
          onPress={onShowClients}
        />
        <Figure
          icon="paper-plane"
          value={openApproaches}
          label={t('broker.desk.figures.open')}
          onPress={() => onShowCarried('open')}
        />
        <Figure
          icon="heart"
          value={matches}
          label={t('broker.desk.figures.matches')}
          onPress={() => onShowCarried('matched')}
        />
        <Figure
          icon="gift"
          value={points.available}
          label={t(`broker.desk.figures.${points.pending > 0 ? 'pointsPending' : 'points'}`, {
            points: pending,
          })}
          onPress={() => navigation.navigate('Rewards')}
        />
      </Row>
      <Section title={t('broker.requests.title')}>
        <WaitingConsent />
        <WaitingRequests />
      </Section>
      <SettingsGroup title={t('broker.desk.manage')}>
        <SettingsRow
          icon="person-add-outline"
          title={t('broker.desk.addClient')}
          caption={t('broker.desk.addClientCaption')}
          onPress={() => navigation.navigate('RepresentInvite', { role: 'broker' })}
        />
        {invitesWaiting > 0 && (
          <SettingsRow
            icon="hourglass-outline"
            title={t('broker.desk.invites')}
            caption={t('broker.desk.invitesCaption')}
            count={invitesWaiting}
            onPress={() => navigation.navigate('Requests', { tab: 'outgoing' })}
          />
        )}
        <BrokerModeSwitch summary={summary} />
      </SettingsGroup>
    </>
  );
}
