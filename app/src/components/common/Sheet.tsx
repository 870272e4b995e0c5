import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { createContext, useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '../../constants/theme';
import { t } from '../../i18n';
import { AppText } from './AppText';
import { onDismissKey } from './dismissKey';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';

/** Tells a text field to use the input that lifts the sheet above the keyboard. */
export const InsideSheet = createContext(false);

// The library's own parts announce themselves as sliders; the Close button serves screen readers instead.
const Backdrop = (props: BottomSheetBackdropProps): ReactElement => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.72}
    accessible={false}
    accessibilityRole="none"
    accessibilityLabel=""
  />
);
const Background = ({ style }: BottomSheetBackgroundProps): ReactElement => (
  <View style={[style, styles.background]} />
);
const Handle = (): ReactElement => (
  <View style={styles.handleArea}>
    <View style={styles.handle} />
  </View>
);

const FULL_HEIGHT = ['100%'];

interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  children: ReactNode;
  /** Stays in view under a long form. A sheet with one takes the full height. */
  footer?: ReactNode;
}

export function Sheet({ visible, onClose, title, children, footer }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);
  const close = useEffectEvent(onClose);
  // Sheets are drawn above every screen, so one steps aside while its own screen is out of view.
  const isShown = useIsFocused() && visible;

  useEffect(() => {
    if (!isShown) return undefined;
    const modal = sheet.current;
    isPresented.current = true;
    modal?.present();
    const stopListening = onDismissKey(() => close());
    return () => {
      stopListening();
      if (isPresented.current) modal?.dismiss();
      isPresented.current = false;
    };
  }, [isShown]);

  const reportDismissal = (): void => {
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  };

  return (
    <BottomSheetModal
      ref={sheet}
      onDismiss={reportDismissal}
      topInset={insets.top + space.xxl}
      snapPoints={footer ? FULL_HEIGHT : undefined}
      enableDynamicSizing={!footer}
      // The room that the library keeps for overdragging would show when a browser scrolls to a focused field.
      overDragResistanceFactor={0}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      enableContentPanningGesture={false}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
    >
      <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <Stack
            gap="lg"
            style={[styles.content, { paddingBottom: space.xl + (footer ? 0 : insets.bottom) }]}
          >
            <Row justify="space-between">
              <AppText role="heading" aria-level={2} variant="heading" color="peach">
                {title}
              </AppText>
              <IconButton icon="close" tone="neutral" label={t('common.close')} onPress={onClose} />
            </Row>
            <InsideSheet value>{children}</InsideSheet>
          </Stack>
        </BottomSheetScrollView>
        {footer ? <View style={[styles.footer, { marginBottom: insets.bottom }]}>{footer}</View> : null}
      </View>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
    pointerEvents: 'none',
  },
  handleArea: { alignItems: 'center', paddingVertical: space.sm },
  handle: { width: 40, height: 4, borderRadius: radius.round, backgroundColor: colors.inputBorder },
  dialog: { flex: 1 },
  content: { paddingHorizontal: space.lg },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
});
