import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';
import type {Colors} from '../../theme/colors';
import {useTheme} from '../../theme/useTheme';
import {RunnerFigure} from './RunnerFigure';

// Every drawing uses a 240 × 180 coordinate system.

interface DrawingProps {
  colors: Colors;
}

const ROUND_LINE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;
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

function ShadowDrawing({colors}: DrawingProps): ReactNode {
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

function RouteDrawing({colors}: DrawingProps): ReactNode {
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

function LocationDrawing({colors}: DrawingProps): ReactNode {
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

function LocationOffDrawing({colors}: DrawingProps): ReactNode {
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

function Phone({colors}: DrawingProps): ReactNode {
  return (
    <>
      <Rect
        x={80}
        y={16}
        width={80}
        height={148}
        rx={16}
        fill={colors.card}
        stroke={colors.primary}
        strokeWidth={5}
      />
      <Rect
        x={108}
        y={25}
        width={24}
        height={7}
        rx={3.5}
        fill={colors.primary}
      />
    </>
  );
}

function LockedPhoneDrawing({colors}: DrawingProps): ReactNode {
  return (
    <>
      <Phone colors={colors} />
      <Path
        d="M109 86V76a11 11 0 0 1 22 0V86"
        {...ROUND_LINE}
        stroke={colors.runner}
        strokeWidth={5}
      />
      <Rect x={101} y={84} width={38} height={30} rx={7} fill={colors.runner} />
      <G {...ROUND_LINE} stroke={colors.shadow} strokeWidth={5}>
        <Path d="M176 72q12 18 0 36M64 72q-12 18 0 36" />
        <Path d="M192 60q20 30 0 60M48 60q-20 30 0 60" opacity={0.45} />
      </G>
    </>
  );
}

function LockScreenDrawing({colors}: DrawingProps): ReactNode {
  return (
    <>
      <Phone colors={colors} />
      <Path
        d="M104 56H136"
        {...ROUND_LINE}
        stroke={colors.divider}
        strokeWidth={12}
      />
      <Rect
        x={44}
        y={86}
        width={152}
        height={58}
        rx={14}
        fill={colors.heroHighlight}
      />
      <G {...ROUND_LINE} strokeWidth={6}>
        <Path d="M60 107H98" stroke={colors.band30} strokeWidth={14} />
        <Path d="M132 108H148M164 108H182" stroke={colors.onHero} />
        <Path d="M58 129H182" stroke={colors.hero} />
        <Path d="M58 129H140" stroke={colors.heroRunner} />
      </G>
    </>
  );
}

function MapDrawing({colors}: DrawingProps): ReactNode {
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

function FileDrawing({colors}: DrawingProps): ReactNode {
  return (
    <>
      <Rect
        x={56}
        y={40}
        width={84}
        height={108}
        rx={12}
        fill={colors.shadow}
        opacity={0.4}
        transform="rotate(-10 98 94)"
      />
      <Rect
        x={82}
        y={30}
        width={92}
        height={120}
        rx={12}
        fill={colors.card}
        stroke={colors.primary}
        strokeWidth={5}
      />
      <Path
        d="M102 92C100 62 122 52 128 70S156 78 154 54"
        {...ROUND_LINE}
        stroke={colors.runner}
        strokeWidth={5}
      />
      <Path
        d="M102 114H140M102 128H126"
        {...ROUND_LINE}
        stroke={colors.divider}
        strokeWidth={6}
      />
      <Circle
        cx={174}
        cy={134}
        r={21}
        fill={colors.primary}
        stroke={colors.card}
        strokeWidth={4}
      />
      <Path
        d="M174 124V143M166 136L174 144L182 136"
        {...ROUND_LINE}
        stroke={colors.onPrimary}
        strokeWidth={4}
      />
    </>
  );
}

const DRAWINGS = {
  shadow: ShadowDrawing,
  route: RouteDrawing,
  location: LocationDrawing,
  locationOff: LocationOffDrawing,
  lockedPhone: LockedPhoneDrawing,
  lockScreen: LockScreenDrawing,
  map: MapDrawing,
  file: FileDrawing,
};

export type IllustrationName = keyof typeof DRAWINGS;

interface SpotIllustrationProps {
  name: IllustrationName;
  height: number;
}

export function SpotIllustration({
  name,
  height,
}: SpotIllustrationProps): ReactNode {
  const {colors} = useTheme();
  const Drawing = DRAWINGS[name];
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox="0 0 240 180">
        <Circle
          cx={120}
          cy={90}
          r={88}
          fill={colors.heroRunner}
          opacity={0.18}
        />
        <Drawing colors={colors} />
      </Svg>
    </View>
  );
}
