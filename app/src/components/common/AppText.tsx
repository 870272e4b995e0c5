import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, tones, typography, type ColorName, type Tone } from '../../constants/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  /** The ink for text that sits on that tone's tint. */
  tone?: Tone;
  center?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  tone,
  center,
  style,
  ...props
}: AppTextProps): ReactElement {
  const ink = tone ? tones[tone].ink : colors[color];
  return (
    <Text
      {...props}
      style={[typography[variant], { color: ink, flexShrink: 1 }, center && { textAlign: 'center' }, style]}
    />
  );
}
