import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../../constants/theme';

interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a thumb-sized target, and pressed and disabled looks. */
export function Tappable({ style, role = 'button', ...props }: TappableProps): ReactElement {
  // In a browser, Pressable takes the space bar for buttons only.
  const pressOnSpace = (event: GestureResponderEvent & { key: string }): void => {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    props.onPress?.(event);
  };
  const keys: object | undefined =
    Platform.OS === 'web' && role !== 'button' ? { onKeyDown: pressOnSpace } : undefined;
  return (
    <Pressable
      {...props}
      {...keys}
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
