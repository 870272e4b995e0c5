import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, largestScale, radius, space, tones } from '../../constants/theme';
import { t } from '../../i18n';
import { AppText } from './AppText';
import { CountBadge } from './Chip';
import { Row } from './Layout';
import { Tappable } from './Tappable';

interface SegmentedTabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactElement {
  return (
    <Row role="tablist" wrap gap="none" style={styles.track}>
      {tabs.map(({ value: tab, label, count }) => (
        <Tappable
          key={tab}
          role="tab"
          aria-selected={tab === value}
          aria-label={count ? t('common.withCount', { label, count }) : label}
          onPress={() => onChange(tab)}
          style={[styles.tab, tab === value && styles.selected]}
        >
          <AppText
            variant="label"
            maxFontSizeMultiplier={largestScale.bar}
            color={tab === value ? 'peach' : 'secondary'}
          >
            {label}
          </AppText>
          <CountBadge count={count} />
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { padding: space.xs, borderRadius: radius.md, backgroundColor: colors.surface },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
  },
  selected: { backgroundColor: tones.peach.tint },
});
