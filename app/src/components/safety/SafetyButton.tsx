import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { t } from '../../i18n';
import { IconButton } from '../common';
import type { SafetySubject } from './ReportForm';
import { SafetySheet } from './SafetySheet';

export type OpenSafety = (subject: SafetySubject) => void;

/** One report-and-block sheet for all the people on a screen, since a recycled row cannot hold one. */
export function useSharedSafetySheet(): [open: OpenSafety, sheet: ReactElement | undefined] {
  const [shown, setShown] = useState<{ subject: SafetySubject; visible: boolean }>();
  const sheet = shown && (
    <SafetySheet
      {...shown.subject}
      visible={shown.visible}
      onClose={() => setShown({ ...shown, visible: false })}
    />
  );
  return [(subject) => setShown({ subject, visible: true }), sheet];
}

export function SafetyButton({ onOpen, ...subject }: SafetySubject & { onOpen: OpenSafety }): ReactElement {
  return (
    <View style={styles.tucked}>
      <IconButton
        plain
        tone="neutral"
        icon="ellipsis-vertical"
        label={t('approaches.safety', { name: subject.name })}
        onPress={() => onOpen(subject)}
      />
    </View>
  );
}

// The target reaches into the card's padding, which leaves the width to the name.
const styles = StyleSheet.create({ tucked: { marginRight: -space.lg, marginLeft: -space.sm } });
