import {useId, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {interpolateValue} from '../domain/track';
import type {ColorName} from '../theme/colors';
import {useTheme} from '../theme/useTheme';

const FADE_STEP_COUNT = 12;

/** A vertical range of the gradient's unit square. */
interface Range {
  top: number;
  bottom: number;
}

interface GradientColors {
  from: ColorName;
  to: ColorName;
}

interface GradientBandsProps extends GradientColors {
  /** Stretched over the view. */
  visibleRange: Range;
  bands: (Range & {opacity: number})[];
}

function GradientBands({
  from,
  to,
  visibleRange,
  bands,
}: GradientBandsProps): ReactNode {
  const {colors} = useTheme();
  const gradientId = useId();
  const viewBox = `0 ${visibleRange.top} 1 ${visibleRange.bottom - visibleRange.top}`;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={viewBox}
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
      {bands.map(({top, bottom, opacity}, index) => (
        <Rect
          key={index}
          y={top}
          width={1}
          height={bottom - top}
          fill={`url(#${gradientId})`}
          fillOpacity={opacity}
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
  const range = {top: 0, bottom: 1};
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.clip, {borderRadius}]}>
      <GradientBands
        {...colors}
        visibleRange={range}
        bands={[{...range, opacity: 1}]}
      />
    </View>
  );
}

interface BackgroundFadeProps {
  /** Distances from the top of the window. */
  transparentY: number;
  opaqueY: number;
  /** The background stays opaque from `opaqueY` to here. */
  endY?: number;
}

/**
 * Repeats a strip of the screen background, so that scrolling content fades
 * out at a header, a footer or the tab bar without a visible edge.
 */
export function BackgroundFade({
  transparentY,
  opaqueY,
  endY = opaqueY,
}: BackgroundFadeProps): ReactNode {
  const {height} = useWindowDimensions();

  function getRange(startY: number): Range {
    return {
      top: Math.min(startY, endY) / height,
      bottom: Math.max(startY, endY) / height,
    };
  }

  // Stacking these opacities gives a linear ramp from 0 to 1.
  const bands = Array.from({length: FADE_STEP_COUNT}, (_, index) => ({
    ...getRange(
      interpolateValue(transparentY, opaqueY, index / FADE_STEP_COUNT),
    ),
    opacity: 1 / (FADE_STEP_COUNT - index),
  }));
  const frame = {
    top: Math.min(transparentY, endY),
    height: Math.abs(endY - transparentY),
  };

  return (
    <View aria-hidden style={[styles.fade, styles.clip, frame]}>
      <GradientBands
        from="backgroundStart"
        to="backgroundEnd"
        visibleRange={getRange(transparentY)}
        bands={bands}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {overflow: 'hidden', pointerEvents: 'none'},
  fade: {position: 'absolute', left: 0, right: 0},
});
