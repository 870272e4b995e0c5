import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

interface FigureProps {
  x: number;
  y: number;
  radius: number;
  fill: string;
  ink: string;
  edge?: string;
}

/** A person in a disc, for drawings of the network. */
export function Figure({ x, y, radius, fill, ink, edge }: FigureProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${radius / 20})`}>
      <Circle r={20} fill={fill} stroke={edge} strokeWidth={1.5} />
      <Circle cy={-5} r={5.5} fill={ink} />
      <Path d="M-10 10.5c0-5.5 5-8 10-8s10 2.5 10 8c-3 3-17 3-20 0z" fill={ink} />
    </G>
  );
}

/** The point at this distance from a centre, with 0 degrees straight up. */
export function around(
  centre: { x: number; y: number },
  distance: number,
  degrees: number,
): { x: number; y: number } {
  const angle = (degrees * Math.PI) / 180;
  return { x: centre.x + distance * Math.sin(angle), y: centre.y - distance * Math.cos(angle) };
}
