import type {ReactNode} from 'react';
import {Circle, Ellipse, G, Path} from 'react-native-svg';
import {ROUND_LINE, type DrawingProps} from './drawing';
import {RunnerFigure} from './RunnerFigure';

const PIN_PATH = 'M0 0C-8-14-24-26-24-44a24 24 0 0 1 48 0C24-26 8-14 0 0Z';

function Pin({
  colors,
  transform,
  fill,
}: DrawingProps & {transform: string; fill: string}): ReactNode {
  return (
    <G transform={transform}>
      <Path d={PIN_PATH} fill={fill} />
      <Circle cy={-44} r={9} fill={colors.card} />
    </G>
  );
}

export function ShadowDrawing({colors}: DrawingProps): ReactNode {
  return (
    <>
      <Path
        d="M22 150H218"
        {...ROUND_LINE}
        stroke={colors.runner}
        strokeWidth={3}
        strokeDasharray={[150, 10, 14, 10, 2, 20]}
      />
      <RunnerFigure
        x={34}
        y={54}
        scale={0.72}
        color={colors.shadow}
        opacity={0.55}
      />
      <RunnerFigure x={106} y={28} scale={0.92} color={colors.primary} />
    </>
  );
}

export function RouteDrawing({colors}: DrawingProps): ReactNode {
  return (
    <>
      <Path
        d="M44 138C80 152 118 146 104 118S84 78 122 84S150 112 176 92"
        {...ROUND_LINE}
        stroke={colors.runner}
        strokeWidth={6}
      />
      <Circle
        cx={44}
        cy={138}
        r={8}
        fill={colors.card}
        stroke={colors.runner}
        strokeWidth={5}
      />
      <Pin
        colors={colors}
        transform="translate(176 90) scale(.9)"
        fill={colors.primary}
      />
    </>
  );
}

export function LocationDrawing({colors}: DrawingProps): ReactNode {
  return (
    <>
      <G fill="none" stroke={colors.runner} strokeWidth={3}>
        <Ellipse cx={120} cy={130} rx={26} ry={8} />
        <Ellipse cx={120} cy={130} rx={56} ry={18} opacity={0.5} />
        <Ellipse cx={120} cy={130} rx={90} ry={30} opacity={0.22} />
      </G>
      <Pin
        colors={colors}
        transform="translate(120 130) scale(1.45)"
        fill={colors.primary}
      />
    </>
  );
}

export function LocationOffDrawing({colors}: DrawingProps): ReactNode {
  return (
    <>
      <LocationDrawing colors={colors} />
      <Circle
        cx={156}
        cy={46}
        r={20}
        fill={colors.dangerFill}
        stroke={colors.card}
        strokeWidth={4}
      />
      <Path
        d="M149 39L163 53M163 39L149 53"
        {...ROUND_LINE}
        stroke={colors.onFill}
        strokeWidth={4}
      />
    </>
  );
}

export function MapDrawing({colors}: DrawingProps): ReactNode {
  return (
    <>
      <Path
        d="M42 48L94 34L146 48L198 34V132L146 146L94 132L42 146Z"
        {...ROUND_LINE}
        fill={colors.card}
        stroke={colors.primary}
        strokeWidth={5}
      />
      <Path
        d="M94 38V128M146 52V142"
        {...ROUND_LINE}
        stroke={colors.divider}
        strokeWidth={3}
      />
      <Path
        d="M64 120C66 84 96 70 114 94S156 120 172 88"
        {...ROUND_LINE}
        stroke={colors.runner}
        strokeWidth={6}
      />
      <Pin
        colors={colors}
        transform="translate(172 88) scale(.55)"
        fill={colors.shadow}
      />
    </>
  );
}
