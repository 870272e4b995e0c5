import { LIMITS, type FeedFilters } from '@matchmaking/contract';
import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../constants/theme';
import { t } from '../../i18n';
import { AppText, Row, Stack } from '../common';
import { describeAges } from './filterLabels';

const YOUNGEST = LIMITS.adultAge;
/** The end of the track, which stands for any age from here up. */
const OLDEST = 70;
const THUMB = 24;
const ARROW_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };

type Ages = Pick<FeedFilters, 'ageMin' | 'ageMax'>;

interface ThumbProps {
  end: keyof Ages;
  age: number;
  limits: [lower: number, upper: number];
  width: number;
  onChange: (age: number) => void;
}

function Thumb({ end, age, limits: [lower, upper], width, onChange }: ThumbProps): ReactElement {
  const isLow = end === 'ageMin';
  const stepByKey = (event: { key: string; preventDefault: () => void }): void => {
    const step = ARROW_STEPS[event.key];
    if (!step) return;
    event.preventDefault();
    onChange(Math.min(upper, Math.max(lower, age + step)));
  };
  // In a browser the slider follows only the pointer, and tells no one its value.
  const browserAccess: object | undefined = Platform.select({
    web: {
      tabIndex: 0,
      onKeyDown: stepByKey,
      'aria-valuenow': age,
      'aria-valuemin': lower,
      'aria-valuemax': upper,
    },
  });
  return (
    <Slider
      {...browserAccess}
      accessibilityLabel={t(isLow ? 'profiles.filters.youngest' : 'profiles.filters.oldest')}
      minimumValue={YOUNGEST}
      maximumValue={OLDEST}
      step={1}
      value={age}
      lowerLimit={lower}
      upperLimit={upper}
      onValueChange={onChange}
      thumbTintColor={colors.peach}
      minimumTrackTintColor={isLow ? colors.inputBorder : colors.tealBright}
      maximumTrackTintColor={isLow ? colors.tealBright : colors.inputBorder}
      style={[styles.slider, { width }, isLow ? { left: 0 } : { right: 0 }]}
    />
  );
}

interface AgeRangeProps {
  ages: Ages;
  /** An end that sets no limit is undefined. */
  onChange: (end: keyof Ages, age: number | undefined) => void;
}

/**
 * The slider has one thumb, so two lie on the same track. Each is clipped at the point midway between
 * the thumbs, which gives every touch to the nearer one.
 */
export function AgeRange({ ages, onChange }: AgeRangeProps): ReactElement {
  const [width, setWidth] = useState(0);
  const { ageMin: low = YOUNGEST, ageMax: high = OLDEST } = ages;
  const seam = THUMB / 2 + (((low + high) / 2 - YOUNGEST) / (OLDEST - YOUNGEST)) * (width - THUMB);
  return (
    <Stack gap="xs">
      <Row justify="space-between">
        <AppText variant="label" color="secondary">
          {t('profiles.filters.age')}
        </AppText>
        <AppText aria-live="polite" variant="label" color="peach">
          {describeAges(ages)}
        </AppText>
      </Row>
      <View style={styles.track} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View style={[styles.half, { width: seam }]}>
          <Thumb
            end="ageMin"
            age={low}
            limits={[YOUNGEST, high]}
            width={width}
            onChange={(age) => onChange('ageMin', age > YOUNGEST ? age : undefined)}
          />
        </View>
        <View style={[styles.half, { flex: 1 }]}>
          <Thumb
            end="ageMax"
            age={high}
            limits={[low, OLDEST]}
            width={width}
            onChange={(age) => onChange('ageMax', age < OLDEST ? age : undefined)}
          />
        </View>
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // A browser would otherwise select text during one drag, and carry that text off with the next.
  track: { flexDirection: 'row', height: sizes.target, userSelect: 'none' },
  half: { overflow: 'hidden' },
  slider: { position: 'absolute', height: sizes.target },
});
