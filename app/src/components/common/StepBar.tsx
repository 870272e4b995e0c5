import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, radius } from '../../constants/theme';
import { t } from '../../i18n';
import { AppText } from './AppText';
import { Stack } from './Layout';

export function ProgressBar({
  label,
  done,
  total,
}: {
  label: string;
  done: number;
  total: number;
}): ReactElement {
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      gap="sm"
    >
      <AppText variant="label" color="peach">
        {label}
      </AppText>
      <View style={styles.track}>
        <LinearGradient
          colors={gradients.accent}
          start={[0, 0]}
          end={[1, 0]}
          style={{ flex: 1, width: `${(100 * done) / Math.max(total, 1)}%` }}
        />
      </View>
    </Stack>
  );
}

export function StepBar({ step, total }: { step: number; total: number }): ReactElement {
  return <ProgressBar label={t('common.step', { step, total })} done={step} total={total} />;
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: radius.round, backgroundColor: colors.border, overflow: 'hidden' },
});
