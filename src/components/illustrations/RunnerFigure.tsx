import type {ReactNode} from 'react';
import {Circle, G, Path} from 'react-native-svg';

interface RunnerFigureProps {
  /** The top-left corner of the figure, which is 110 × 130 at scale 1. */
  x: number;
  y: number;
  scale: number;
  color: string;
  opacity?: number;
}

export function RunnerFigure({
  x,
  y,
  scale,
  color,
  opacity = 1,
}: RunnerFigureProps): ReactNode {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} opacity={opacity}>
      <Circle cx={76} cy={13} r={12} fill={color} />
      <G
        fill="none"
        stroke={color}
        strokeLinecap="round"
        strokeLinejoin="round">
        <Path d="M65 40L51 70" strokeWidth={21} />
        <Path d="M67 39L82 57L102 47M62 35L41 36L29 54" strokeWidth={11} />
        <Path d="M53 72L79 88L69 122M49 72L36 98L7 91" strokeWidth={14} />
      </G>
    </G>
  );
}
