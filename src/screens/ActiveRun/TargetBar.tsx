import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedProps} from 'react-native-reanimated';
import Svg, {Circle, Line} from 'react-native-svg';
import {AppText} from '../../components/AppText';
import {Fill, Row} from '../../components/Row';
import {useAnimatedNumber} from '../../components/useAnimatedNumber';
import {useMeasuredSize} from '../../components/useMeasuredSize';
import {useUnits} from '../../contexts/useSettings';
import {getRemainingText} from '../../domain/progressPayload';
import type {TargetProgress} from '../../domain/runStatus';
import {useTheme} from '../../theme/useTheme';
import {MARKER_ANIMATION_MS} from './GapLane';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const AnimatedLine = Animated.createAnimatedComponent(Line);

const RADIUS = 8;
const BAR = {
  x1: RADIUS,
  y1: RADIUS,
  y2: RADIUS,
  strokeWidth: 6,
  strokeLinecap: 'round',
} as const;

/** Progress over the whole run, with the runner's and the Shadow's marker. */
export function TargetBar({progress}: {progress: TargetProgress}): ReactNode {
  const {colors} = useTheme();
  const {width, onLayout} = useMeasuredSize();
  const remainingText = getRemainingText(progress, useUnits());
  const length = Math.max(0, width - 2 * RADIUS);
  const runner = useAnimatedNumber(
    progress.runnerFraction,
    MARKER_ANIMATION_MS,
  );
  const shadow = useAnimatedNumber(
    progress.shadowFraction ?? 0,
    MARKER_ANIMATION_MS,
  );
  const fillProps = useAnimatedProps(() => ({
    x2: RADIUS + runner.get() * length,
  }));
  const runnerProps = useAnimatedProps(() => ({
    cx: RADIUS + runner.get() * length,
  }));
  const shadowProps = useAnimatedProps(() => ({
    cx: RADIUS + shadow.get() * length,
  }));

  return (
    <Row accessible aria-label={remainingText}>
      <Fill onLayout={onLayout} style={styles.bar}>
        <Svg width="100%" height={2 * RADIUS}>
          <Line {...BAR} x2={RADIUS + length} stroke={colors.heroTrack} />
          <AnimatedLine
            {...BAR}
            animatedProps={fillProps}
            stroke={colors.heroRunner}
          />
          {progress.shadowFraction !== null && (
            <AnimatedCircle
              cy={RADIUS}
              r={RADIUS}
              animatedProps={shadowProps}
              fill={colors.heroShadow}
            />
          )}
          <AnimatedCircle
            cy={RADIUS}
            r={RADIUS - 3}
            animatedProps={runnerProps}
            fill={colors.onHero}
          />
        </Svg>
      </Fill>
      <AppText
        variant="captionStrong"
        color="onHero"
        maxFontSizeMultiplier={1.2}
        style={styles.remaining}>
        {remainingText}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {height: 2 * RADIUS, marginLeft: BAR.strokeWidth / 2 - RADIUS},
  remaining: {fontVariant: ['tabular-nums']},
});
