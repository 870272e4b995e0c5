import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors, radius, space, tones } from '../../constants/theme';
import { t } from '../../i18n';
import { AppText, Card, Row, Stack } from '../common';
import { counted } from './counted';
import { around, Figure } from './Figure';

const YOU = { x: 160, y: 140 };
const SWEEP = 170;

/** Each band holds rows of seats. A member takes one seat, until the band is full. */
const BANDS = [
  { degree: 1, key: 'first', ink: colors.peach, rows: [46], dot: 5, width: 26 },
  { degree: 2, key: 'second', ink: tones.teal.ink, rows: [74, 86], dot: 3.5, width: 32 },
  { degree: 3, key: 'third', ink: colors.secondary, rows: [108, 117, 126], dot: 2.25, width: 32 },
] as const;
type Band = (typeof BANDS)[number];

function seatsOf({ rows, dot }: Band, people: number): { x: number; y: number }[] {
  return rows.flatMap((distance, row) => {
    const room = Math.floor((distance * Math.PI * SWEEP) / 180 / (dot * 3.2));
    const taken = Math.min(room, Math.ceil((people - row) / rows.length));
    const shift = taken < room && rows.length > 1 ? (row + 0.5) / rows.length : 0.5;
    return Array.from({ length: Math.max(taken, 0) }, (_, seat) =>
      around(YOU, distance, ((seat + shift) / taken - 0.5) * SWEEP),
    );
  });
}

function Arc({ band, people }: { band: Band; people: number }): ReactElement {
  const middle = band.rows.reduce<number>((sum, row) => sum + row, 0) / band.rows.length;
  const [from, to] = [around(YOU, middle, -SWEEP / 2), around(YOU, middle, SWEEP / 2)];
  return (
    <G>
      <Path
        d={`M${from.x} ${from.y}A${middle} ${middle} 0 0 1 ${to.x} ${to.y}`}
        fill="none"
        stroke={band.ink}
        strokeOpacity={0.1}
        strokeWidth={band.width}
        strokeLinecap="round"
      />
      {seatsOf(band, people).map(({ x, y }) => (
        <Circle key={`${x} ${y}`} cx={x} cy={y} r={band.dot} fill={band.ink} />
      ))}
    </G>
  );
}

export function ReachCard({ reach }: { reach: Record<Band['key'], number> }): ReactElement {
  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="strong" center>
        {t('network.reach.total', counted(reach.first + reach.second + reach.third))}
      </AppText>
      <View aria-hidden style={styles.picture}>
        <Svg viewBox="20 4 280 154" width="100%" height="100%">
          {BANDS.map((band) => (
            <Arc key={band.key} band={band} people={reach[band.key]} />
          ))}
          <Figure x={YOU.x} y={YOU.y - 4} radius={20} fill={colors.text} ink={colors.tealFill} />
        </Svg>
      </View>
      <Row wrap align="flex-start" justify="space-around" gap="sm">
        {BANDS.map(({ degree, key, ink }) => (
          <Stack key={key} accessible align="center" gap="none">
            <AppText variant="title" style={{ color: ink }}>
              {counted(reach[key]).shown}
            </AppText>
            <Row gap="xs">
              <View style={[styles.key, { backgroundColor: ink }]} />
              <AppText variant="caption" color="secondary">
                {t(`common.degree.${degree}`)}
              </AppText>
            </Row>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { height: 140 },
  key: { width: space.sm, height: space.sm, borderRadius: radius.round },
});
