import type { FeedCard } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors, sizes, space } from '../../constants/theme';
import { t } from '../../i18n';
import {
  AppText,
  Avatar,
  Card,
  Chip,
  Icon,
  IconButton,
  Row,
  Stack,
  Tappable,
  type IconName,
} from '../common';
import { StandingChip } from '../profiles/StandingChip';

const LARGEST_PHOTO = 112;
const PHOTO_SHARE_OF_WIDTH = 0.28;

function pathHint({ degree, connectorCount: count }: FeedCard): string {
  if (degree === 1) return t('profiles.hint.direct');
  return count > 0 ? t('common.mutualContacts', { count }) : t('profiles.hint.network');
}

interface QuickMarkProps {
  icon: IconName;
  label: string;
  name: string;
  isOn?: boolean;
  onPress: () => void;
}

function QuickMark({ icon, label, name, isOn, onPress }: QuickMarkProps): ReactElement {
  const color = isOn ? 'peach' : 'secondary';
  return (
    <Tappable
      aria-label={t('profiles.marks.forName', { action: label, name })}
      onPress={onPress}
      style={styles.mark}
    >
      <Icon name={icon} color={color} size={sizes.iconSmall} />
      <AppText variant="small" color={color}>
        {label}
      </AppText>
    </Tappable>
  );
}

interface FeedRowProps {
  card: FeedCard;
  /** Left out for a broker, who keeps no marks for a client. */
  marking?: { isShortlisted: boolean; onShortlist: () => void; onNotInterested: () => void };
  onOpen: () => void;
  onMore: () => void;
}

export function FeedRow({ card, marking, onOpen, onMore }: FeedRowProps): ReactElement {
  const { firstName: name, age, city, occupation, degree } = card;
  const photoSize = Math.min(LARGEST_PHOTO, Math.round(useWindowDimensions().width * PHOTO_SHARE_OF_WIDTH));
  const more = (
    <IconButton
      plain
      tone="neutral"
      icon="ellipsis-horizontal"
      label={t('profiles.marks.more', { name })}
      onPress={onMore}
    />
  );
  return (
    <Card style={styles.card}>
      <Row gap="none">
        <Tappable onPress={onOpen} style={styles.person}>
          <Avatar name={name} photoId={card.photoId} size={photoSize} />
          <Stack grow gap="xs" align="flex-start">
            <Row wrap gap="none" style={styles.nameLine}>
              <AppText variant="heading" numberOfLines={2}>
                {t('profiles.nameAndAge', { name, age })}
              </AppText>
              <Chip label={t(`common.degree.${degree}`)} />
            </Row>
            <AppText variant="small" tone="teal">
              {pathHint(card)}
            </AppText>
            <AppText variant="small" color="secondary" numberOfLines={2} style={styles.line}>
              {[city, occupation].filter(Boolean).join(' · ')}
            </AppText>
            {card.managedByFamily && (
              <AppText variant="caption" color="muted">
                {t('profiles.managedByFamily')}
              </AppText>
            )}
            <StandingChip status={card.standing.status} />
          </Stack>
        </Tappable>
        {!marking && more}
      </Row>
      {marking && (
        <Row gap="none" style={styles.marks}>
          <QuickMark
            icon={marking.isShortlisted ? 'bookmark' : 'bookmark-outline'}
            label={t(marking.isShortlisted ? 'profiles.marks.shortlisted' : 'profiles.marks.shortlist')}
            name={name}
            isOn={marking.isShortlisted}
            onPress={marking.onShortlist}
          />
          <QuickMark
            icon="eye-off-outline"
            label={t('profiles.marks.not_interested')}
            name={name}
            onPress={marking.onNotInterested}
          />
          {more}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  person: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  nameLine: { maxWidth: '100%', columnGap: space.sm },
  line: { maxWidth: '100%' },
  marks: {
    paddingHorizontal: space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  mark: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
});
