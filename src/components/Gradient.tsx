import {useId, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import type {ColorName} from '../theme/colors';
import {useTheme} from '../theme/useTheme';

interface GradientProps {
  from: ColorName;
  to: ColorName;
  /** 'fadeIn' is vertical and starts transparent. */
  kind?: 'diagonal' | 'fadeIn';
  borderRadius?: number;
}

/** Fills its parent, behind the parent's other children. */
export function Gradient({
  from,
  to,
  kind = 'diagonal',
  borderRadius = 0,
}: GradientProps): ReactNode {
  const {colors} = useTheme();
  const gradientId = useId();
  const isFade = kind === 'fadeIn';
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.clip, {borderRadius}]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={0}
            x2={isFade ? 0 : 0.45}
            y2={1}>
            <Stop
              offset={0}
              stopColor={colors[from]}
              stopOpacity={isFade ? 0 : 1}
            />
            <Stop offset={1} stopColor={colors[to]} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {overflow: 'hidden', pointerEvents: 'none'},
});
