import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, radius, space, typography } from '../../constants/theme';
import { AppText, Avatar, Icon } from '../common';
import type { PathStop } from './pathStory';

const DISC = 52;
const RING = 2;
const LABEL_SCALE = 1.2;
const LABEL_HEIGHT = Math.ceil(2 * typography.caption.lineHeight * LABEL_SCALE);
const ROW = DISC + space.xs + LABEL_HEIGHT;

const RING_COLORS = {
  you: colors.tealBright,
  named: colors.tealBright,
  more: colors.tealBright,
  manager: colors.tealBright,
  unnamed: colors.inputBorder,
  subject: colors.peach,
} as const;

interface PlacedStop extends PathStop {
  x: number;
  y: number;
}

function Stop({ stop, width }: { stop: PlacedStop; width: number }): ReactElement {
  const { kind, name, photoId, label, x, y } = stop;
  // The line to the subject leaves a manager from below, so their name goes above.
  const isLabelAbove = kind === 'manager';
  const top = y - DISC / 2 - (isLabelAbove ? ROW - DISC : 0);
  return (
    <View style={[styles.stop, { left: x - width / 2, top, width }, isLabelAbove && styles.labelAbove]}>
      <View style={[styles.disc, { borderColor: RING_COLORS[kind] }, kind === 'unnamed' && styles.dashed]}>
        {name === undefined ? (
          <Icon
            name={kind === 'more' ? 'people' : 'person-outline'}
            color={kind === 'more' ? 'tealBright' : 'muted'}
          />
        ) : (
          <Avatar name={name} photoId={photoId} size={DISC - 4 * RING} />
        )}
      </View>
      <AppText
        variant="caption"
        color={kind === 'subject' ? 'peach' : kind === 'unnamed' ? 'muted' : 'text'}
        center
        numberOfLines={2}
        maxFontSizeMultiplier={LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

function Thread({ from, to }: { from: PlacedStop; to: PlacedStop }): ReactElement {
  const middle = (from.x + to.x) / 2;
  const isUnnamed = from.kind === 'unnamed' || to.kind === 'unnamed';
  return (
    <Path
      d={`M${from.x} ${from.y} C${middle} ${from.y} ${middle} ${to.y} ${to.x} ${to.y}`}
      fill="none"
      stroke={from.kind === 'manager' ? colors.peach : colors.tealBright}
      strokeWidth={RING}
      strokeLinecap="round"
      strokeDasharray={isUnnamed ? '1 5' : undefined}
    />
  );
}

interface PathDrawingProps {
  /** From the viewer to the far end; the people at one step are drawn one above another. */
  steps: PathStop[][];
  /** Hangs under the far end, when that member manages someone else's profile. */
  dependant?: PathStop;
}

export function PathDrawing({ steps, dependant }: PathDrawingProps): ReactElement {
  const [width, setWidth] = useState(0);
  const column = width / steps.length;
  const spread = ((Math.max(...steps.map((step) => step.length)) - 1) * ROW) / 2;
  const axis = DISC / 2 + Math.max(spread, dependant ? ROW - DISC : 0);
  const placed = steps.map((step, across) =>
    step.map((stop, down) => ({
      ...stop,
      x: (across + 0.5) * column,
      y: axis + (down - (step.length - 1) / 2) * ROW,
    })),
  );
  if (dependant) placed.push([{ ...dependant, x: width - column / 2, y: axis + DISC + space.xxl }]);
  const stops = placed.flat();
  const height = Math.max(...stops.map(({ y }) => y)) + ROW - DISC / 2;
  const threads = placed.flatMap((step, index) =>
    step.flatMap((from) => placed[index + 1]?.map((to) => ({ from, to })) ?? []),
  );

  return (
    <View aria-hidden style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <>
          <Svg width={width} height={height}>
            {threads.map((thread, index) => (
              <Thread key={index} {...thread} />
            ))}
          </Svg>
          {stops.map((stop, index) => (
            <Stop key={index} stop={stop} width={column - space.xs} />
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { position: 'absolute', height: ROW, alignItems: 'center', gap: space.xs },
  labelAbove: { flexDirection: 'column-reverse' },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: RING,
    backgroundColor: colors.surface,
  },
  dashed: { borderStyle: 'dashed' },
  label: { maxWidth: '100%' },
});
