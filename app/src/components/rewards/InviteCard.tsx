import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, largestScale, radius, space } from '../../constants/theme';
import { t } from '../../i18n';
import { AppText, Stack } from '../common';

interface InviteCardProps {
  code: string;
  link: string;
  ref: Ref<View>;
}

/** It is also shared as a picture, which may be forwarded, so it does not name its sender. */
export function InviteCard({ code, link, ref }: InviteCardProps): ReactElement {
  return (
    <View ref={ref} collapsable={false} style={styles.card}>
      <LinearGradient colors={gradients.initials} start={[0, 0]} end={[1, 1]} style={styles.fill} />
      <Stack gap="none">
        <AppText variant="heading" center>
          {t('common.appName')}
        </AppText>
        <AppText variant="small" center>
          {t('rewards.invite.cardLine')}
        </AppText>
      </Stack>
      <Stack gap="none" style={styles.codeBox}>
        <AppText variant="caption" color="secondary" center>
          {t('rewards.invite.codeLabel')}
        </AppText>
        <AppText
          selectable
          variant="title"
          color="peach"
          center
          maxFontSizeMultiplier={largestScale.display}
          style={styles.code}
        >
          {code}
        </AppText>
      </Stack>
      <AppText selectable variant="caption" center>
        {link}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.xl,
    borderRadius: radius.lg,
    overflow: 'hidden',
    backgroundColor: colors.tealFill,
  },
  fill: { position: 'absolute', inset: 0, zIndex: -1 },
  codeBox: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.scrim },
  code: { letterSpacing: space.xs },
});
