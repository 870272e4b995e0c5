import { api, type BrokerCard as Card, type MyProfile, type Person } from '@matchmaking/contract';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { DisableSwitch } from '../../components/broker/DisableSwitch';
import { Figure } from '../../components/broker/Figure';
import {
  AppText,
  Avatar,
  Notice,
  QueryState,
  Row,
  Screen,
  SettingsGroup,
  SettingsRow,
  Stack,
} from '../../components/common';
import { ConnectionPath } from '../../components/profiles/ConnectionPath';
import { isOwnProfile } from '../../components/profiles/profileRole';
import { SafetySheet, useBlock } from '../../components/safety/SafetySheet';
import { useActiveProfile } from '../../hooks/useActiveProfile';
import { usePagedRead, useRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';

const NO_TIES = { disabled: false, represents: null, pendingApproaches: 0, pendingRequests: 0 };

function TrackRecord({ card, isMe }: { card: Card; isMe: boolean }): ReactElement {
  const { name, matches, memberSince, degree } = card;
  return (
    <>
      <Row wrap align="stretch">
        <Figure icon="heart" value={matches} label={t('broker.card.matches', { count: matches })} />
        <Figure icon="calendar" value={dayjs(memberSince).format('YYYY')} label={t('broker.card.since')} />
      </Row>
      {isMe || !degree ? (
        <Notice tone="neutral" message={t(`broker.card.${isMe ? 'you' : 'outside'}`, { name })} />
      ) : (
        <ConnectionPath connection={card} name={name} />
      )}
    </>
  );
}

function Disabling({ profile, broker }: { profile: MyProfile; broker: Person }): ReactElement {
  const { items, data, hasNextPage } = usePagedRead(api.profileBrokers, {
    params: { id: profile.id },
    query: { search: broker.name },
  });
  const listed = items.find(({ userId }) => userId === broker.userId);
  return (
    <SettingsGroup
      title={t(`broker.card.${isOwnProfile(profile) ? 'forOwnProfile' : 'forProfile'}`, {
        name: profile.displayName,
      })}
    >
      <DisableSwitch
        profile={profile}
        broker={broker}
        ties={listed ?? (data && !hasNextPage ? NO_TIES : undefined)}
      />
    </SettingsGroup>
  );
}

function Safety({ broker: { userId, name } }: { broker: Person }): ReactElement {
  const navigation = useAppNavigation();
  const block = useBlock();
  const [isReporting, setReporting] = useState(false);
  const subject = { target: { userId }, name };
  const blockAndLeave = async (): Promise<void> => {
    if (await block(subject)) navigation.goBack();
  };
  return (
    <>
      <SettingsGroup title={t('broker.card.safety')}>
        <SettingsRow
          icon="flag-outline"
          title={t('safety.reportName', { name })}
          onPress={() => setReporting(true)}
        />
        <SettingsRow icon="ban" danger title={t('safety.blockName', { name })} onPress={blockAndLeave} />
      </SettingsGroup>
      <SafetySheet {...subject} reportOnly visible={isReporting} onClose={() => setReporting(false)} />
    </>
  );
}

export function BrokerCard({ route }: ScreenProps<'BrokerCard'>): ReactElement {
  const { userId, viaProfileId } = route.params;
  const card = useRead(api.brokerCard, { params: { userId }, query: { via: viaProfileId } });
  const isMe = useRead(api.me).data?.userId === userId;
  const active = useActiveProfile();
  // A parent's chats are for several profiles, and the one that led here need not be the active one.
  const profile =
    active.query.data?.items.find(({ id, role }) => id === viaProfileId && role === 'holder') ??
    active.profile;
  const name = card.data?.name ?? route.params.name;
  const broker = name && !isMe ? { userId, name } : undefined;
  return (
    <Screen title={t('broker.card.title')}>
      {name ? (
        <Stack align="center">
          <Avatar name={name} size={88} />
          <AppText role="heading" aria-level={2} variant="title" center>
            {name}
          </AppText>
        </Stack>
      ) : null}
      {broker && card.error && !card.data ? (
        <Notice
          tone="neutral"
          message={card.error.message}
          action={{ label: t('common.retry'), onPress: card.refetch }}
        />
      ) : (
        <QueryState query={card}>{(data) => <TrackRecord card={data} isMe={isMe} />}</QueryState>
      )}
      {broker && profile?.powers.includes('govern') && <Disabling profile={profile} broker={broker} />}
      {broker && <Safety broker={broker} />}
    </Screen>
  );
}
