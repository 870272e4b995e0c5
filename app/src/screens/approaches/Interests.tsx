import { api, type InboxTab, type MyProfile } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { ApproachCard, SentRequestCard } from '../../components/approaches/InboxCards';
import {
  EmptyState,
  PagedList,
  QueryState,
  Screen,
  SegmentedTabs,
  Stack,
  UnsentWrites,
  useIsCramped,
} from '../../components/common';
import { ActingForStrip } from '../../components/profiles/ActingForStrip';
import { useSharedSafetySheet } from '../../components/safety/SafetyButton';
import { useActiveProfile } from '../../hooks/useActiveProfile';
import { useInbox } from '../../hooks/useInbox';
import { useQueuedWrites } from '../../hooks/useOutboxEntries';
import { t } from '../../i18n';
import { useAppNavigation, type TabProps } from '../../navigation/routes';

const TABS = ['received', 'sent', 'introductions'] as const;
const ICONS = {
  received: 'heart-outline',
  sent: 'paper-plane-outline',
  introductions: 'people-outline',
} as const;
const SENDS = [api.sendInterest, api.askBroker, api.introduce];

function captionOf({ role, displayName: name }: MyProfile, tab: InboxTab): string | undefined {
  if (role === 'broker') return t('approaches.interests.caption.carriedOnly', { name });
  if (tab === 'sent') return undefined;
  return t(`approaches.interests.caption.${role === 'helper' ? 'holderAnswers' : tab}`, { name });
}

function EmptyInbox({ profile, tab }: Omit<InboxProps, 'onTab'>): ReactElement {
  const navigation = useAppNavigation();
  // A broker's empty list says nothing of what the client has received.
  if (profile.role === 'broker') {
    return (
      <EmptyState
        icon={ICONS[tab]}
        title={t('approaches.interests.empty.carried')}
        message={captionOf(profile, tab)}
        action={{ label: t('broker.desk.title'), onPress: () => navigation.navigate('BrokerDesk') }}
      />
    );
  }
  return (
    <EmptyState
      icon={ICONS[tab]}
      title={t(`approaches.interests.empty.${tab}.title`)}
      message={t(`approaches.interests.empty.${tab}.message`)}
      action={{
        label: t('approaches.interests.empty.action'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Feed' }),
      }}
    />
  );
}

interface InboxProps {
  profile: MyProfile;
  tab: InboxTab;
  onTab: (tab: InboxTab) => void;
}

function Inbox({ profile, tab, onTab }: InboxProps): ReactElement {
  // With very large text, the strip scrolls away with the rows to leave them room.
  const isCramped = useIsCramped();
  const { entries, counts, query } = useInbox(profile.id, tab);
  const hasUnsent = useQueuedWrites(SENDS).some(({ status }) => status !== 'sent');
  const [onSafety, safetySheet] = useSharedSafetySheet();
  const tabs = TABS.map((value) => ({ value, label: t(`approaches.tabs.${value}`), count: counts[value] }));
  return (
    <Screen
      title={t('approaches.interests.title')}
      scroll={false}
      pinned={
        <>
          {!isCramped && <ActingForStrip />}
          <SegmentedTabs tabs={tabs} value={tab} onChange={onTab} />
        </>
      }
    >
      <PagedList
        key={`${profile.id} ${tab}`}
        query={query}
        items={entries}
        keyOf={({ id }) => id}
        caption={captionOf(profile, tab)}
        header={
          isCramped || hasUnsent ? (
            <Stack>
              {isCramped && <ActingForStrip />}
              <UnsentWrites routes={SENDS} />
            </Stack>
          ) : null
        }
        renderItem={(row) =>
          'kind' in row ? (
            <ApproachCard row={row} acting={profile} onSafety={onSafety} />
          ) : (
            <SentRequestCard row={row} acting={profile} onSafety={onSafety} />
          )
        }
        empty={<EmptyInbox profile={profile} tab={tab} />}
      />
      {safetySheet}
    </Screen>
  );
}

export function Interests({ route: { params } }: TabProps<'Interests'>): ReactElement {
  const navigation = useAppNavigation();
  const { profile, query } = useActiveProfile();
  // The member's choice stands until another screen asks for a tab.
  const [choice, setChoice] = useState({ tab: params?.tab ?? 'received', params });
  if (params !== choice.params) setChoice({ tab: params?.tab ?? choice.tab, params });
  if (profile)
    return <Inbox profile={profile} tab={choice.tab} onTab={(tab) => setChoice({ tab, params })} />;
  return (
    <Screen title={t('approaches.interests.title')}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="heart-outline"
            title={t('approaches.interests.noProfile.title')}
            message={t('approaches.interests.noProfile.message')}
            action={{
              label: t('profiles.feed.createProfile'),
              onPress: () => navigation.navigate('ProfileEditor'),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
