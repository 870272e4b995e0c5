import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, gradients, largestScale, radius, sizes, space, tones } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

const LOOKS = {
  primary: { tone: undefined, box: { backgroundColor: colors.tealFill } },
  secondary: { tone: 'peach', box: { backgroundColor: tones.peach.tint } },
  danger: { tone: 'error', box: { backgroundColor: tones.error.tint } },
  quiet: { tone: 'teal', box: { minHeight: sizes.target } },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  /** The smaller size, for rows and cards. */
  compact?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** Read aloud in place of the label, where several buttons share one. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  loading,
  disabled,
  spokenLabel,
  style,
}: ButtonProps): ReactElement {
  const { tone, box } = LOOKS[variant];
  const fullSizeText = variant === 'primary' ? 'heading' : 'strong';
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      aria-busy={loading}
      disabled={disabled}
      onPress={loading ? undefined : () => onPress()}
      style={[styles.button, compact && styles.compact, box, style]}
    >
      {variant === 'primary' && (
        <LinearGradient colors={gradients.fill} start={[0, 0]} end={[1, 1]} style={styles.fill} />
      )}
      {loading && <ActivityIndicator aria-hidden color={tone ? tones[tone].ink : colors.text} />}
      {icon && !loading && <Icon name={icon} tone={tone} size={compact ? sizes.iconSmall : sizes.icon} />}
      <AppText
        variant={compact ? 'label' : fullSizeText}
        tone={tone}
        center
        maxFontSizeMultiplier={largestScale.button}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  compact: { minHeight: sizes.target, borderRadius: radius.sm },
  fill: { position: 'absolute', inset: 0, zIndex: -1 },
});
