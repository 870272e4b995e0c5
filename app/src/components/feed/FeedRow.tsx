import type { FeedCard } from '@matchmaking/contract';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { space } from '../../constants/theme';
import { setShortlisted } from '../../hooks/useMarks';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { AppText, Avatar, Card, Chip, IconButton, Row, Stack, Tappable, useIsCramped } from '../common';
import { StandingChip } from '../profiles/StandingChip';

const SMALL_PHONE = 360;
const LARGEST_PHOTO = 104;
const PHOTO_SHARE_OF_WIDTH = 0.24;

function pathHint({ degree, connectorCount: count }: FeedCard): string {
  if (degree === 1) return t('profiles.hint.direct');
  return count > 0 ? t('common.mutualContacts', { count }) : t('profiles.hint.network');
}

interface FeedRowProps {
  card: FeedCard;
  /** The profile whose shortlist it can join. Left out for a broker, who keeps no marks for a client. */
  shortlistOf?: string;
  onMore: (card: FeedCard) => void;
}

export const FeedRow = memo(function FeedRow({ card, shortlistOf, onMore }: FeedRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { profileId, firstName: name, age, city, occupation, degree, standing } = card;
  const isCramped = useIsCramped();
  const { width } = useWindowDimensions();
  const photoSize = Math.min(LARGEST_PHOTO, Math.round(width * PHOTO_SHARE_OF_WIDTH));
  const action = t(standing.shortlisted ? 'profiles.marks.shortlisted' : 'profiles.marks.shortlist');
  return (
    <Card style={styles.card}>
      <Tappable
        onPress={() => navigation.navigate('ProfileDetail', { profileId })}
        style={[styles.person, !isCramped && styles.beside]}
      >
        <Avatar name={name} photoId={card.photoId} size={isCramped ? LARGEST_PHOTO : photoSize} />
        <Stack grow={!isCramped} gap="xs" align="flex-start">
          <Row wrap gap="none" style={styles.nameLine}>
            <AppText variant={width < SMALL_PHONE ? 'strong' : 'heading'} numberOfLines={3}>
              {t('profiles.nameAndAge', { name, age })}
            </AppText>
            <Chip label={t(`common.degree.${degree}`)} />
          </Row>
          <AppText variant="small" tone="teal">
            {pathHint(card)}
          </AppText>
          <AppText variant="small" color="secondary" numberOfLines={2}>
            {[city, occupation].filter(Boolean).join(' · ')}
          </AppText>
          {card.managedByFamily && (
            <AppText variant="caption" color="muted">
              {t('profiles.managedByFamily')}
            </AppText>
          )}
          <StandingChip status={standing.status} />
        </Stack>
      </Tappable>
      <Stack gap="none" style={styles.buttons}>
        {shortlistOf !== undefined && (
          <IconButton
            plain
            tone={standing.shortlisted ? 'peach' : 'neutral'}
            icon={standing.shortlisted ? 'bookmark' : 'bookmark-outline'}
            label={t('profiles.marks.forName', { action, name })}
            onPress={() => setShortlisted(shortlistOf, card, !standing.shortlisted)}
          />
        )}
        <IconButton
          plain
          tone="neutral"
          icon="ellipsis-vertical"
          label={t('profiles.marks.more', { name })}
          onPress={() => onMore(card)}
        />
      </Stack>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  person: { gap: space.md, padding: space.md },
  beside: { flexDirection: 'row', alignItems: 'center', marginRight: space.xxxl },
  nameLine: { maxWidth: '100%', columnGap: space.sm },
  buttons: { position: 'absolute', top: space.xs, right: 0 },
});
