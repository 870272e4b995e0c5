import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, radius, sizes, space } from '../../constants/theme';
import { t } from '../../i18n';
import { AppText, Icon, Row, SendStatus, Stack } from '../common';
import { dayName, timeOfDay } from './chatText';
import type { ThreadLine } from './threadLines';

const DELIVERY_ICONS = {
  waiting: 'time-outline',
  sent: 'checkmark',
  read: 'checkmark-done',
  refused: 'alert-circle-outline',
} as const;

export function Bubble({ line }: { line: ThreadLine }): ReactElement {
  const { body, at, delivery, queued, startsDay } = line;
  return (
    <Stack role="listitem" gap="xs" align={delivery ? 'flex-end' : 'flex-start'} style={styles.line}>
      {startsDay && (
        <AppText variant="caption" color="muted" style={styles.day}>
          {dayName(at)}
        </AppText>
      )}
      <View style={[styles.bubble, delivery ? styles.mine : styles.theirs]}>
        {delivery && (
          <LinearGradient colors={gradients.fill} start={[0, 0]} end={[1, 1]} style={styles.fill} />
        )}
        <AppText selectable>{body}</AppText>
        <Row gap="xs" justify="flex-end">
          <AppText variant="caption" color={delivery ? 'text' : 'muted'}>
            {timeOfDay(at)}
          </AppText>
          {delivery && (
            <View accessible role="img" aria-label={t(`chat.delivery.${delivery}`)}>
              <Icon
                name={DELIVERY_ICONS[delivery]}
                size={sizes.iconSmall}
                color={delivery === 'read' ? 'peach' : 'text'}
              />
            </View>
          )}
        </Row>
      </View>
      {queued?.status === 'waiting' && queued.refusal ? (
        <AppText variant="small" tone="warning">
          {queued.refusal}
        </AppText>
      ) : null}
      {queued && queued.status !== 'sending' && <SendStatus entry={queued} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.xs },
  day: { alignSelf: 'center', paddingVertical: space.sm },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  mine: { borderBottomRightRadius: radius.tail, backgroundColor: colors.tealFill },
  theirs: {
    borderBottomLeftRadius: radius.tail,
    borderWidth: 1,
    borderColor: colors.peachHairline,
    backgroundColor: colors.surface,
  },
  fill: { position: 'absolute', inset: 0, zIndex: -1 },
});
