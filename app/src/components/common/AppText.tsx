import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, largestScale, tones, typography, type ColorName, type Tone } from '../../constants/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  /** The ink for text that sits on that tone's tint. */
  tone?: Tone;
  center?: boolean;
}

const LARGEST_SCALES: Partial<Record<keyof typeof typography, number>> = largestScale;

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
      maxFontSizeMultiplier={LARGEST_SCALES[variant]}
      {...props}
      style={[
        typography[variant],
        { color: ink, flexShrink: 1, maxWidth: '100%' },
        center && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
