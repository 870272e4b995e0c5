import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Polyline,
  RadialGradient,
  Stop,
  Text,
} from 'react-native-svg';
import { colors, fonts, tones, typography } from '../../constants/theme';
import { t } from '../../i18n';
import { around, Figure } from '../network/Figure';

const YOU = { x: 180, y: 318 };
const RING_GAP = 90;
const on = (degree: number, angle: number): { x: number; y: number } => around(YOU, degree * RING_GAP, angle);

const PATH = [
  { degree: 1, ...on(1, -24), radius: 21, side: -1 },
  { degree: 2, ...on(2, 13), radius: 21, side: 1 },
  { degree: 3, ...on(3, -7), radius: 28, side: 1 },
] as const;

/** The rest of the network: each person, and whom they are reached through. */
const OTHERS = [
  { at: on(1, 32), from: YOU, radius: 14 },
  { at: on(1, 76), from: YOU, radius: 12 },
  { at: on(1, -76), from: YOU, radius: 12 },
  { at: on(2, -21), from: PATH[0], radius: 13 },
  { at: on(2, 46), from: on(1, 32), radius: 12 },
  { at: on(2, 66), from: on(1, 76), radius: 9 },
  { at: on(2, -64), from: on(1, -76), radius: 9 },
  { at: on(3, -25), from: on(2, -21), radius: 11 },
  { at: on(3, -37), from: on(2, -21), radius: 8 },
  { at: on(3, 33), from: PATH[1], radius: 10 },
];

function Rings(): ReactElement {
  return (
    <>
      <Defs>
        <LinearGradient id="ring" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.tealBright} stopOpacity={0.7} />
          <Stop offset="0.5" stopColor={colors.tealBright} stopOpacity={0} />
        </LinearGradient>
        <LinearGradient id="band" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.teal} stopOpacity={0.2} />
          <Stop offset="0.4" stopColor={colors.teal} stopOpacity={0} />
        </LinearGradient>
        <RadialGradient id="glow">
          <Stop offset="0.4" stopColor={colors.peach} stopOpacity={0.45} />
          <Stop offset="1" stopColor={colors.peach} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {[3, 2, 1].map((degree) => (
        <Circle
          key={degree}
          cx={YOU.x}
          cy={YOU.y}
          r={degree * RING_GAP}
          fill="url(#band)"
          stroke="url(#ring)"
        />
      ))}
    </>
  );
}

function Step({ degree, x, y, radius, side }: (typeof PATH)[number]): ReactElement {
  const isMatch = degree === 3;
  const label = { x: x + side * (radius + 10), textAnchor: side > 0 ? 'start' : 'end' } as const;
  return (
    <G>
      {isMatch && <Circle cx={x} cy={y} r={radius * 1.7} fill="url(#glow)" />}
      <Figure
        x={x}
        y={y}
        radius={radius}
        fill={isMatch ? colors.peach : colors.tealFill}
        ink={isMatch ? colors.onPeach : colors.text}
        edge={colors.peach}
      />
      <Text
        {...label}
        y={y - 22}
        fill={colors.text}
        fontFamily={fonts.semibold}
        fontSize={typography.label.fontSize}
      >
        {t(`auth.welcome.picture.${degree}`)}
      </Text>
      <Text
        {...label}
        y={y - 6}
        fill={tones.teal.ink}
        fontFamily={fonts.medium}
        fontSize={typography.caption.fontSize}
      >
        {t(`common.degree.${degree}`)}
      </Text>
    </G>
  );
}

/** One path through three rings of people, from the viewer to a match. */
export function ThreeDegrees(): ReactElement {
  return (
    <View accessible role="img" aria-label={t('auth.welcome.picture.label')} style={styles.frame}>
      <Svg viewBox="0 0 360 366" style={StyleSheet.absoluteFill} width="100%" height="100%">
        <Rings />
        {OTHERS.map(({ at, from }) => (
          <Line
            key={at.x}
            x1={from.x}
            y1={from.y}
            x2={at.x}
            y2={at.y}
            stroke={colors.teal}
            strokeOpacity={0.45}
          />
        ))}
        {OTHERS.map(({ at, radius }) => (
          <Figure
            key={at.x}
            {...at}
            radius={radius}
            fill={colors.sheet}
            ink={colors.teal}
            edge={colors.tealFill}
          />
        ))}
        <Polyline
          points={[YOU, ...PATH].map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.peach}
          strokeWidth={2.5}
        />
        {PATH.map((step) => (
          <Step key={step.degree} {...step} />
        ))}
        <Figure {...YOU} radius={24} fill={colors.text} ink={colors.tealFill} />
        <Text
          x={YOU.x}
          y={YOU.y + 43}
          textAnchor="middle"
          fill={colors.text}
          fontFamily={fonts.semibold}
          fontSize={typography.label.fontSize}
        >
          {t('auth.welcome.picture.you')}
        </Text>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 1, minHeight: 250 } });
