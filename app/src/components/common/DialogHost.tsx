import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { t } from '../../i18n';
import { useOverlays } from '../../store/overlays';
import { Button } from './Button';
import { Card } from './Card';
import { Stack } from './Layout';
import { Statement } from './Statement';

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
          <Statement
            title={title}
            message={message}
            icon={icon ?? (danger ? 'warning-outline' : 'help')}
            tone={danger ? 'error' : 'peach'}
            discSize={64}
          />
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
