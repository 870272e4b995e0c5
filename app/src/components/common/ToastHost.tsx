import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '../../constants/theme';
import { useOverlays } from '../../store/overlays';
import { AppText } from './AppText';
import { IconDisc } from './Icon';
import { Row } from './Layout';
import { TONE_ICONS } from './Notice';
import { useIsCramped } from './useIsCramped';

const SHORTEST_STAY_MS = 3000;
const READING_MS_PER_CHARACTER = 70;
const SLIDE_DISTANCE = 120;

export function ToastHost(): ReactElement | null {
  const toast = useOverlays((overlays) => overlays.toast);
  const { top } = useSafeAreaInsets();
  const isCramped = useIsCramped();
  const [translateY] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!toast) return undefined;
    translateY.setValue(-SLIDE_DISTANCE);
    Animated.spring(translateY, {
      toValue: 0,
      bounciness: 2,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
    const stay = Math.max(SHORTEST_STAY_MS, toast.message.length * READING_MS_PER_CHARACTER);
    const timer = setTimeout(() => useOverlays.setState({ toast: null }), stay);
    return () => clearTimeout(timer);
  }, [toast, translateY]);

  if (!toast) return null;
  return (
    <Animated.View style={[styles.place, { top: top + space.sm, transform: [{ translateY }] }]}>
      <Row role="alert" style={styles.toast}>
        {!isCramped && <IconDisc name={TONE_ICONS[toast.tone]} tone={toast.tone} size={36} />}
        <AppText variant="label">{toast.message}</AppText>
      </Row>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.md, right: space.md, pointerEvents: 'none' },
  toast: {
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.peachHairline,
    backgroundColor: colors.surface,
  },
});
