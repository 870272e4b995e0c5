import { LIMITS, type FeedFilters } from '@matchmaking/contract';
import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { colors, sizes } from '../../constants/theme';
import { t } from '../../i18n';
import { AppText, Row, Stack } from '../common';
import { describeAges } from './filterLabels';

const YOUNGEST = LIMITS.adultAge;
/** The end of the track, which stands for any age from here up. */
const OLDEST = 70;
const ARROW_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };

type Ages = Pick<FeedFilters, 'ageMin' | 'ageMax'>;

interface AgeSliderProps {
  end: 'youngest' | 'oldest';
  age: number;
  onChange: (age: number) => void;
}

function AgeSlider({ end, age, onChange }: AgeSliderProps): ReactElement {
  const label = t(`profiles.filters.${end}`);
  const isLow = end === 'youngest';
  const stepByKey = (event: { key: string; preventDefault: () => void }): void => {
    const step = ARROW_STEPS[event.key];
    if (!step) return;
    event.preventDefault();
    onChange(Math.min(OLDEST, Math.max(YOUNGEST, age + step)));
  };
  // In a browser the slider follows only the pointer, and tells no one its value.
  const browserAccess: object | undefined = Platform.select({
    web: {
      tabIndex: 0,
      onKeyDown: stepByKey,
      'aria-valuenow': age,
      'aria-valuemin': YOUNGEST,
      'aria-valuemax': OLDEST,
    },
  });
  return (
    <Row style={styles.line}>
      <AppText aria-hidden variant="small" color="muted" style={styles.label}>
        {label}
      </AppText>
      <Slider
        {...browserAccess}
        accessibilityLabel={label}
        minimumValue={YOUNGEST}
        maximumValue={OLDEST}
        step={1}
        tapToSeek
        value={age}
        onValueChange={onChange}
        thumbTintColor={colors.peach}
        minimumTrackTintColor={isLow ? colors.inputBorder : colors.tealBright}
        maximumTrackTintColor={isLow ? colors.tealBright : colors.inputBorder}
        style={styles.slider}
      />
    </Row>
  );
}

interface AgeRangeProps {
  ages: Ages;
  /** An end that sets no limit is undefined. */
  onChange: (ages: Ages) => void;
}

/** An end pushes the other along, since the native sliders can silently ignore their own limits. */
export function AgeRange({ ages, onChange }: AgeRangeProps): ReactElement {
  const { ageMin: low = YOUNGEST, ageMax: high = OLDEST } = ages;
  const choose = (from: number, to: number): void =>
    onChange({ ageMin: from > YOUNGEST ? from : undefined, ageMax: to < OLDEST ? to : undefined });
  return (
    <Stack gap="none">
      <Row justify="space-between">
        <AppText variant="label" color="secondary">
          {t('profiles.filters.age')}
        </AppText>
        <AppText aria-live="polite" variant="label" color="peach">
          {describeAges(ages)}
        </AppText>
      </Row>
      <AgeSlider end="youngest" age={low} onChange={(age) => choose(age, Math.max(age, high))} />
      <AgeSlider end="oldest" age={high} onChange={(age) => choose(Math.min(age, low), age)} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  // A browser would otherwise select text during one drag, and carry that text off with the next.
  line: { userSelect: 'none' },
  label: { width: '32%' },
  slider: { flex: 1, height: sizes.target },
});
