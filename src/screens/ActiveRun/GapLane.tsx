import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import type {IconName} from '../../components/Icon';
import {IconBadge} from '../../components/IconBadge';
import {useAnimatedNumber} from '../../components/useAnimatedNumber';
import {useMeasuredSize} from '../../components/useMeasuredSize';
import type {GapBand} from '../../domain/progressPayload';
import type {ColorName} from '../../theme/colors';
import {useTheme} from '../../theme/useTheme';

export const MARKER_ANIMATION_MS = 900;
const LANE_METERS = 50;
const MARKER_SIZE = 36;

/** From the far end of the lane to the runner. */
const SEGMENTS: {band: GapBand; meters: number; color: ColorName}[] = [
  {band: 'far', meters: 20, color: 'onHeroSecondary'},
  {band: 'near30', meters: 10, color: 'band30'},
  {band: 'near20', meters: 10, color: 'band20'},
  {band: 'near10', meters: 10, color: 'band10'},
];

interface SegmentProps {
  band: GapBand;
  meters: number;
  color: ColorName;
  isActive: boolean;
}

function Segment({band, meters, color, isActive}: SegmentProps): ReactNode {
  const {colors} = useTheme();
  const opacity = useAnimatedNumber(isActive ? 1 : 0.3, 300);
  const opacityStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <Animated.View
      style={[
        styles.segment,
        band === 'far' && styles.farSegment,
        {flex: meters, backgroundColor: colors[color]},
        opacityStyle,
      ]}
    />
  );
}

interface MarkerProps {
  icon: IconName;
  fill: ColorName;
  /** The distance behind the leader, who is at the right end. */
  trailingMeters: number;
  laneWidth: number;
}

function Marker({
  icon,
  fill,
  trailingMeters,
  laneWidth,
}: MarkerProps): ReactNode {
  const fraction = useAnimatedNumber(
    Math.min(Math.max(trailingMeters / LANE_METERS, 0), 1),
    MARKER_ANIMATION_MS,
  );
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{translateX: -fraction.get() * laneWidth}],
  }));
  return (
    <Animated.View style={[styles.marker, positionStyle]}>
      <IconBadge icon={icon} size={MARKER_SIZE} color="hero" fill={fill} />
    </Animated.View>
  );
}

interface GapLaneProps {
  gapMeters: number;
  band: GapBand;
}

/** The last 50 m, magnified: on the overall bar a close race is 2 pt wide. */
export function GapLane({gapMeters, band}: GapLaneProps): ReactNode {
  const {width, onLayout} = useMeasuredSize();
  return (
    <View aria-hidden style={styles.lane}>
      <View onLayout={onLayout} style={styles.segments}>
        {SEGMENTS.map(segment => (
          <Segment
            key={segment.band}
            {...segment}
            isActive={band !== 'far' && segment.band === band}
          />
        ))}
      </View>
      <Marker
        icon="ghost"
        fill="heroShadow"
        trailingMeters={gapMeters}
        laneWidth={width}
      />
      <Marker
        icon="run-fast"
        fill="onHero"
        trailingMeters={-gapMeters}
        laneWidth={width}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {height: MARKER_SIZE, justifyContent: 'center'},
  // The inset puts a marker's centre exactly on its distance.
  segments: {flexDirection: 'row', gap: 3, marginHorizontal: MARKER_SIZE / 2},
  farSegment: {marginLeft: -MARKER_SIZE / 2},
  segment: {height: 10, borderRadius: 5},
  marker: {position: 'absolute', right: 0},
});
