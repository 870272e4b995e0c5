import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, tones, type ColorName, type Tone } from '../../constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  tone?: Tone;
}

/** Decoration only: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = sizes.icon,
  color = 'text',
  tone,
}: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={tone ? tones[tone].ink : colors[color]} />;
});

export function IconDisc({ name, size = 40, tone = 'peach' }: Omit<IconProps, 'color'>): ReactElement {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
