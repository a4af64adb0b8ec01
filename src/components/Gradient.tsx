import {useId, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import type {ColorName} from '../theme/colors';
import {useTheme} from '../theme/useTheme';

const FADE_STEP_COUNT = 12;

/** A horizontal band of the gradient's unit square. */
interface Band {
  top: number;
  opacity: number;
}

interface GradientColors {
  from: ColorName;
  to: ColorName;
}

interface GradientBandsProps extends GradientColors {
  /** The visible range of the unit square, which is stretched over the view. */
  top: number;
  bottom: number;
  /** Each is drawn from its `top` down to `bottom`. */
  bands: Band[];
}

function GradientBands({
  from,
  to,
  top,
  bottom,
  bands,
}: GradientBandsProps): ReactNode {
  const {colors} = useTheme();
  const gradientId = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 ${top} 1 ${bottom - top}`}
      preserveAspectRatio="none">
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={0}
          x2={0.45}
          y2={1}>
          <Stop offset={0} stopColor={colors[from]} />
          <Stop offset={1} stopColor={colors[to]} />
        </LinearGradient>
      </Defs>
      {bands.map((band, index) => (
        <Rect
          key={index}
          y={band.top}
          width={1}
          height={bottom - band.top}
          fill={`url(#${gradientId})`}
          fillOpacity={band.opacity}
        />
      ))}
    </Svg>
  );
}

/** Fills its parent, behind the parent's other children. */
export function Gradient({
  borderRadius = 0,
  ...colors
}: GradientColors & {borderRadius?: number}): ReactNode {
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.clip, {borderRadius}]}>
      <GradientBands
        {...colors}
        top={0}
        bottom={1}
        bands={[{top: 0, opacity: 1}]}
      />
    </View>
  );
}

interface BackgroundCoverProps {
  /** The distance from the top of the window. */
  top: number;
  fadeHeight: number;
}

/**
 * Repeats the screen background from `top` down, fading in, so that scrolling
 * content disappears behind a footer or the tab bar without a visible edge.
 */
export function BackgroundCover({
  top,
  fadeHeight,
}: BackgroundCoverProps): ReactNode {
  const {height} = useWindowDimensions();
  // Stacking these opacities gives a linear ramp from 0 to 1.
  const bands = Array.from({length: FADE_STEP_COUNT}, (_, index) => ({
    top: (top + (fadeHeight * index) / FADE_STEP_COUNT) / height,
    opacity: 1 / (FADE_STEP_COUNT - index),
  }));
  return (
    <View
      aria-hidden
      style={[styles.cover, styles.clip, {top, height: height - top}]}>
      <GradientBands
        from="backgroundStart"
        to="backgroundEnd"
        top={top / height}
        bottom={1}
        bands={bands}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {overflow: 'hidden', pointerEvents: 'none'},
  cover: {position: 'absolute', left: 0, right: 0},
});
