import type {ReactNode} from 'react';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {useTheme} from '../../theme/useTheme';
import {RunnerFigure} from './RunnerFigure';

/** A runner ahead of two Shadows. For a navy background. */
export function RaceIllustration({height}: {height: number}): ReactNode {
  const {colors} = useTheme();
  return (
    <Svg width="100%" height={height} viewBox="0 0 353 236">
      <G fill={colors.heroRunner}>
        <Circle cx={258} cy={104} r={88} opacity={0.08} />
        <Circle cx={258} cy={104} r={60} opacity={0.1} />
      </G>
      <G fill="none" stroke={colors.heroRunner} strokeWidth={2}>
        <Path d="M-120 208Q176 146 473 202" opacity={0.6} />
        <Path d="M-120 230Q176 166 473 224" opacity={0.35} />
        <Path d="M-120 254Q176 188 473 248" opacity={0.2} />
      </G>
      <RunnerFigure
        x={20}
        y={94}
        scale={0.7}
        color={colors.heroShadow}
        opacity={0.3}
      />
      <RunnerFigure
        x={94}
        y={70}
        scale={0.9}
        color={colors.heroShadow}
        opacity={0.85}
      />
      <RunnerFigure x={194} y={40} scale={1.16} color={colors.onHero} />
    </Svg>
  );
}
