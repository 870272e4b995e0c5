import { api } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { EmptyState, PagedList, Screen, UnsentWrites } from '../../components/common';
import { BlockedPerson } from '../../components/privacy/BlockedPerson';
import { SafetySheet } from '../../components/safety/SafetySheet';
import { useBlockedPeople, type NamedBlock } from '../../hooks/useBlockedPeople';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';

export function BlockedList(): ReactElement {
  const navigation = useAppNavigation();
  const { query, people } = useBlockedPeople();
  const [report, setReport] = useState<NamedBlock & { isOpen: boolean }>();
  return (
    <Screen title={t('privacy.blockedList.title')} scroll={false}>
      <PagedList
        query={query}
        items={people}
        keyOf={({ id }) => id}
        header={<UnsentWrites routes={[api.block, api.unblock]} />}
        caption={t('privacy.blockedList.caption')}
        renderItem={(person) => (
          <BlockedPerson
            person={person}
            onReport={person.isMember ? () => setReport({ ...person, isOpen: true }) : undefined}
          />
        )}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t('privacy.blockedList.emptyTitle')}
            message={t('privacy.blockedList.emptyMessage')}
            secondaryAction={{
              label: t('privacy.hideMeFrom.title'),
              onPress: () => navigation.navigate('HideMeFrom'),
            }}
          />
        }
      />
      {report && (
        <SafetySheet
          reportOnly
          visible={report.isOpen}
          onClose={() => setReport({ ...report, isOpen: false })}
          target={report.profileId ? { profileId: report.profileId } : { userId: report.userId ?? '' }}
          name={report.name}
        />
      )}
    </Screen>
  );
}
