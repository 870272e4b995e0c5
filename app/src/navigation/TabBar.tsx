import { api } from '@matchmaking/contract';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, CountBadge, Icon, Row, Tappable, useIsCramped } from '../components/common';
import { colors, gradients, largestScale, sizes, space } from '../constants/theme';
import { useActiveProfile } from '../hooks/useActiveProfile';
import { useUnreadBehindBlocks } from '../hooks/useConversations';
import { useInboxCounts } from '../hooks/useInbox';
import { useRead } from '../hooks/useRead';
import { t } from '../i18n';
import type { TabParams } from './routes';

type TabName = keyof TabParams;

const ICONS = {
  Feed: 'home',
  Interests: 'heart',
  Chats: 'chatbubbles',
  Network: 'git-network',
  More: 'grid',
} as const;

function useTabCounts(): Partial<Record<TabName, number>> {
  const { profile } = useActiveProfile();
  const attention = useRead(api.attention).data;
  const inbox = useInboxCounts(profile?.id);
  const blockedUnread = useUnreadBehindBlocks();
  return {
    Interests: inbox.received + inbox.introductions,
    Chats: attention && Math.max(attention.unreadMessages - blockedUnread, 0),
    More: attention && attention.requests + attention.brokerRequests,
  };
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const counts = useTabCounts();
  const isCramped = useIsCramped();
  return (
    <View style={{ paddingBottom: Math.max(insets.bottom, space.xs), backgroundColor: colors.page }}>
      <LinearGradient colors={gradients.hairline} start={[0, 0]} end={[1, 0]} style={styles.line} />
      <Row role="tablist" gap="none">
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const label = t(`common.tabs.${name}`);
          const count = counts[name];
          const isActive = index === state.index;
          const color = isActive ? 'peach' : 'muted';
          const open = (): void => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(name);
          };
          return (
            <Tappable
              key={route.key}
              role="tab"
              aria-selected={isActive}
              aria-label={count ? t('common.withCount', { label, count }) : label}
              onPress={open}
              style={[styles.tab, !isCramped && styles.equalWidth]}
            >
              <Icon
                name={isActive ? ICONS[name] : `${ICONS[name]}-outline`}
                color={color}
                size={sizes.iconLarge}
              />
              <AppText
                variant="caption"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={largestScale.bar}
              >
                {label}
              </AppText>
              <LinearGradient
                colors={gradients.underline}
                start={[0, 0]}
                end={[1, 0]}
                style={[styles.underline, !isActive && styles.idle]}
              />
              <CountBadge count={count} style={styles.badge} />
            </Tappable>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { height: 1 },
  equalWidth: { flexBasis: 0 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 3,
    paddingTop: space.sm + 2,
    paddingBottom: space.xs,
  },
  underline: { width: 32, height: 2 },
  idle: { opacity: 0 },
  badge: { position: 'absolute', top: space.xs, left: '50%', marginLeft: space.xs + 2 },
});
