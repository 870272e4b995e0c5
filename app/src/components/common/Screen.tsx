import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../constants/theme';
import { Stack } from './Layout';
import { OfflineBar } from './OfflineBar';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  children?: ReactNode;
  /** Stays under the header while the body scrolls. */
  pinned?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Turn off when the body is a list, which scrolls and pads itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({
  children,
  pinned,
  footer,
  scroll = true,
  scrollRef,
  ...header
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <ScreenHeader {...header} isTab={isTab} />
        <OfflineBar />
        {pinned ? <Stack style={styles.pinned}>{pinned}</Stack> : null}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {footer ? (
          <Stack gap="sm" style={styles.footer}>
            {footer}
          </Stack>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  pinned: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  content: { flexGrow: 1, gap: space.xl, padding: space.lg, paddingBottom: space.xxxl },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
});
