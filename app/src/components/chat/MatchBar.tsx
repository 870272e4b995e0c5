import { api, type Conversation } from '@matchmaking/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { largestScale, radius, sizes, space, tones, type Tone } from '../../constants/theme';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import { celebrate } from '../../services/haptics';
import { confirm } from '../../store/overlays';
import { AppText, Button, Icon, Row, Stack, useIsCramped } from '../common';
import { chatName } from './chatText';

function Banner({ tone, text, children }: { tone: Tone; text: string; children?: ReactNode }): ReactElement {
  return (
    <Row role="status" wrap gap="sm" style={[styles.banner, { backgroundColor: tones[tone].tint }]}>
      <Icon name="heart" tone={tone} />
      <Stack style={styles.text}>
        <AppText variant="small" maxFontSizeMultiplier={largestScale.bar}>
          {text}
        </AppText>
      </Stack>
      {children}
    </Row>
  );
}

/** Where "We're getting married" stands in an open chat, with the next step. */
export function MatchBar({ conversation }: { conversation: Conversation }): ReactElement {
  const { id, match, mine } = conversation;
  const name = chatName(conversation);
  const isCramped = useIsCramped();
  const confirmMatch = useWrite(api.confirmMatch);
  const retractMatch = useWrite(api.retractMatch);

  const askToConfirm = async (): Promise<void> => {
    const isSure = await confirm({
      icon: 'heart',
      title: mine.isSelf
        ? t('chat.match.question')
        : t('chat.match.questionFor', { mine: mine.firstName, name }),
      message: match.theirs ? t('chat.match.secondEffect') : t('chat.match.firstEffect', { name }),
      confirmLabel: t('chat.match.yes'),
      cancelLabel: t('chat.match.no'),
    });
    if (!isSure) return;
    const answer = await confirmMatch.run({ params: { id } });
    if (answer.status === 'sent' && answer.reply.matched) celebrate();
  };
  const confirming = {
    variant: 'secondary',
    compact: true,
    loading: confirmMatch.isPending,
    onPress: askToConfirm,
  } as const;

  if (match.matchedAt) return <Banner tone="success" text={t('chat.match.matched')} />;
  if (match.mine) {
    return (
      <Banner tone="peach" text={t('chat.match.waiting', { name })}>
        <Button
          variant="secondary"
          compact
          label={t('chat.match.takeBack')}
          loading={retractMatch.isPending}
          onPress={() => retractMatch.run({ params: { id } })}
        />
      </Banner>
    );
  }
  if (match.theirs) {
    return (
      <Banner tone="peach" text={t('chat.match.asked', { name })}>
        <Button {...confirming} label={t('chat.match.confirm')} />
      </Banner>
    );
  }
  return (
    <Row wrap gap="sm" justify="space-between">
      {!isCramped && (
        <AppText variant="small" color="muted">
          {t('chat.match.prompt')}
        </AppText>
      )}
      <Button {...confirming} label={t('chat.match.say')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: sizes.target, padding: space.sm, paddingLeft: space.md, borderRadius: radius.md },
  text: { flexGrow: 1, flexBasis: '40%' },
});
