import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { radius, sizes, space, tones, type Tone } from '../../constants/theme';
import { AppText, Icon, Row, Tappable, type IconName } from '../common';

interface PillProps {
  label: string;
  onPress: () => void;
  spokenLabel?: string;
  icon?: IconName;
  tone?: Tone;
}

/** A small button that keeps a full-sized target. */
export function Pill({ label, onPress, spokenLabel, icon, tone = 'neutral' }: PillProps): ReactElement {
  return (
    <Tappable aria-label={spokenLabel} onPress={() => onPress()} style={styles.target}>
      <Row gap="xs" style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
        <AppText variant="label" tone={tone} numberOfLines={1}>
          {label}
        </AppText>
        {icon && <Icon name={icon} tone={tone} size={sizes.iconSmall} />}
      </Row>
    </Tappable>
  );
}

/** One line of pills, which scrolls out to the edges of the page. */
export function PillRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.pills}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.round },
  row: { flexGrow: 0, marginHorizontal: -space.lg },
  pills: { gap: space.sm, paddingHorizontal: space.lg },
});
