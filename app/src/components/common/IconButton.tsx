import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, sizes, tones, type Tone } from '../../constants/theme';
import { t } from '../../i18n';
import { CountBadge } from './Chip';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** Leaves out the tinted disc. */
  plain?: boolean;
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'peach',
  plain,
  count,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Tappable
      aria-label={count ? t('common.withCount', { label, count }) : label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, !plain && { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} tone={tone} size={22} />
      <CountBadge count={count} style={styles.badge} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', top: -2, right: -2 },
});
