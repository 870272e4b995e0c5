import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { AppText } from './AppText';
import { CountBadge } from './Chip';
import { Icon, IconDisc, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Tappable } from './Tappable';
import { useIsCramped } from './useIsCramped';

interface SectionProps {
  title?: string;
  caption?: string;
  children: ReactNode;
}

/** A peach heading over any content. */
export function Section({ title, caption, children }: SectionProps): ReactElement {
  return (
    <Stack>
      {title || caption ? (
        <Stack gap="xs">
          {title ? (
            <AppText role="heading" aria-level={2} variant="strong" color="peach">
              {title}
            </AppText>
          ) : null}
          {caption ? (
            <AppText variant="small" color="muted">
              {caption}
            </AppText>
          ) : null}
        </Stack>
      ) : null}
      {children}
    </Stack>
  );
}

export function SettingsGroup({ children, ...section }: SectionProps): ReactElement {
  return (
    <Section {...section}>
      <View style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <View key={(row as ReactElement).key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </View>
    </Section>
  );
}

interface RowContentProps {
  title: string;
  caption?: string;
  icon?: IconName;
  danger?: boolean;
}

function RowContent({ title, caption, icon, danger }: RowContentProps): ReactElement {
  const tone = danger ? 'error' : undefined;
  const isCramped = useIsCramped();
  return (
    <>
      {icon && !isCramped && <IconDisc name={icon} size={36} tone={tone} />}
      <Stack grow gap="none">
        <AppText variant="strong" tone={tone}>
          {title}
        </AppText>
        {caption ? (
          <AppText variant="small" color="muted">
            {caption}
          </AppText>
        ) : null}
      </Stack>
    </>
  );
}

interface SettingsRowProps extends RowContentProps {
  onPress?: () => void;
  count?: number;
  /** Takes the chevron's place. It may be a control only when the row has no `onPress`. */
  trailing?: ReactNode;
}

export function SettingsRow({ onPress, count, trailing, ...content }: SettingsRowProps): ReactElement {
  if (!onPress)
    return (
      <Row style={styles.row}>
        <RowContent {...content} />
        {trailing}
      </Row>
    );
  return (
    <Tappable onPress={() => onPress()} style={styles.row}>
      <RowContent {...content} />
      <CountBadge count={count} />
      {trailing ?? <Icon name="chevron-forward" color="muted" />}
    </Tappable>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so its target is large and its title is its label. */
export function SwitchRow({ value, onChange, disabled, ...content }: SwitchRowProps): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowContent {...content} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  group: {
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.inputBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.teal },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.text },
});
