import { api, type Person, type ProfileDetail } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { useIsHidden } from '../../hooks/useOutboxEntries';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useSavedNames } from '../../store/savedNames';
import { Card, Icon, IconButton, PersonRow, Section } from '../common';
import { SafetySheet } from '../safety/SafetySheet';

interface Backer extends Person {
  roles: string[];
  isBroker: boolean;
}

/** One entry a person, though the same one often manages a profile, brokers it and vouches for it. */
function backersOf({ managedBy, representatives, introducedBy }: ProfileDetail): Backer[] {
  const backers = new Map<string, Backer>();
  const add = ({ userId, name }: Person, role: string, isBroker: boolean): void => {
    const known = backers.get(userId);
    backers.set(userId, { userId, name, roles: [...(known?.roles ?? []), role], isBroker });
  };
  if (managedBy) add(managedBy, t(`profiles.profileDetail.manager.${managedBy.relation}`), false);
  for (const { role, ...person } of representatives) {
    if (role === 'broker' || person.userId !== managedBy?.userId) {
      add(person, t(`profiles.profileDetail.${role}`), role === 'broker');
    }
  }
  if (introducedBy) add(introducedBy, t('profiles.profileDetail.carrier'), true);
  return [...backers.values()];
}

export function PeopleBehind({ profile }: { profile: ProfileDetail }): ReactElement | null {
  const navigation = useAppNavigation();
  const savedNames = useSavedNames();
  const isHidden = useIsHidden();
  const myId = useRead(api.me).data?.userId;
  const [safety, setSafety] = useState<Person & { isOpen: boolean }>();
  const backers = backersOf(profile).filter(({ userId }) => !isHidden(userId));
  if (backers.length === 0) return null;

  const renderBacker = ({ userId, roles, isBroker, ...backer }: Backer): ReactElement => {
    const name = savedNames[userId] ?? backer.name;
    const row = { name, caption: roles.join(' · ') };
    if (userId === myId) return <PersonRow key={userId} {...row} />;
    const openCard = (): void =>
      navigation.navigate('BrokerCard', { userId, name, viaProfileId: profile.id });
    const label = t('approaches.safety', { name });
    const trailing = isBroker ? (
      <Icon name="chevron-forward" color="muted" />
    ) : (
      <IconButton
        plain
        tone="neutral"
        icon="flag-outline"
        label={label}
        onPress={() => setSafety({ userId, name, isOpen: true })}
      />
    );
    return <PersonRow key={userId} {...row} onPress={isBroker ? openCard : undefined} trailing={trailing} />;
  };

  return (
    <Section title={t('profiles.profileDetail.people')}>
      <Card>{backers.map(renderBacker)}</Card>
      {safety && (
        <SafetySheet
          visible={safety.isOpen}
          onClose={() => setSafety({ ...safety, isOpen: false })}
          target={{ userId: safety.userId }}
          name={safety.name}
        />
      )}
    </Section>
  );
}
