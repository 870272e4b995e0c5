import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, fonts, largestScale, radius, space, tones, type Tone } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

const LARGEST_COUNT = 99;

export function Chip({
  label,
  tone = 'peach',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactElement {
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <AppText variant="caption" tone={tone}>
        {label}
      </AppText>
    </Row>
  );
}

export function CountBadge({
  count,
  style,
}: {
  count?: number;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <AppText
        variant="caption"
        color="onPeach"
        center
        maxFontSizeMultiplier={largestScale.bar}
        style={styles.count}
      >
        {count > LARGEST_COUNT ? `${LARGEST_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', borderRadius: radius.sm, paddingHorizontal: space.sm, paddingVertical: 3 },
  badge: {
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: colors.peach,
  },
  count: { fontFamily: fonts.bold },
});
