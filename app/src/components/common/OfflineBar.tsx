import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { largestScale, radius, sizes, space, tones } from '../../constants/theme';
import { t } from '../../i18n';
import { useIsOnline } from '../../services/connectivity';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

export function OfflineBar(): ReactElement | null {
  const isOnline = useIsOnline();
  // Screens underneath stay mounted, and one announcement is enough.
  const isFocused = useIsFocused();
  if (isOnline || !isFocused) return null;
  return (
    <Row role="status" aria-live="polite" gap="sm" justify="center" style={styles.bar}>
      <Icon name="cloud-offline" tone="warning" size={sizes.iconSmall} />
      <AppText variant="label" tone="warning" maxFontSizeMultiplier={largestScale.bar}>
        {t('common.offline')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: space.lg,
    marginTop: space.sm,
    marginBottom: space.xs,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: tones.warning.tint,
  },
});
