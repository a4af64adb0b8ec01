import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedProps,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import type {ColorName} from '../theme/colors';
import {useTheme} from '../theme/useTheme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  size: number;
  strokeWidth: number;
  /** 0 to 1, clockwise from the top. */
  progress: DerivedValue<number>;
  color: ColorName;
  trackColor: ColorName;
}

/** Drawn behind the other children of a square parent of the same `size`. */
export function ProgressRing({
  size,
  strokeWidth,
  progress,
  color,
  trackColor,
}: ProgressRingProps): ReactNode {
  const {colors} = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    strokeWidth,
    fill: 'none',
  };
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));

  return (
    <View style={[StyleSheet.absoluteFill, styles.ring]}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors[trackColor]} />
        <AnimatedCircle
          {...circle}
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference + 1]}
          animatedProps={arcProps}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {transform: [{rotate: '-90deg'}], pointerEvents: 'none'},
});
