import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { t } from '../../i18n';
import { useOverlays } from '../../store/overlays';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconDisc } from './Icon';
import { Stack } from './Layout';

export function DialogHost(): ReactElement | null {
  const dialog = useOverlays((overlays) => overlays.dialog);
  if (!dialog) return null;
  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), danger, icon, answer } = dialog;
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <Card style={styles.dialog}>
          <Stack align="center">
            <IconDisc
              name={icon ?? (danger ? 'warning-outline' : 'help')}
              tone={danger ? 'error' : 'peach'}
              size={64}
            />
            <AppText role="heading" aria-level={2} variant="heading" center>
              {title}
            </AppText>
            {message ? (
              <AppText color="secondary" center>
                {message}
              </AppText>
            ) : null}
          </Stack>
          <Stack gap="sm">
            <Button
              label={confirmLabel}
              variant={danger ? 'danger' : 'primary'}
              onPress={() => answer(true)}
            />
            {cancelLabel !== null && (
              <Button label={cancelLabel} variant="quiet" onPress={() => answer(false)} />
            )}
          </Stack>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: space.xl,
    padding: space.xxl,
    paddingBottom: space.lg,
    borderRadius: radius.lg,
  },
});
