import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Gradient} from '../../components/Gradient';
import {Icon} from '../../components/Icon';
import {ProgressRing} from '../../components/ProgressRing';
import {Touchable} from '../../components/Touchable';
import {useAnimatedNumber} from '../../components/useAnimatedNumber';
import {useMeasuredSize} from '../../components/useMeasuredSize';
import {useLocationState} from '../../contexts/useTaskState';
import {useTheme} from '../../theme/useTheme';

const MIN_RING_SIZE = 144;
const MAX_RING_SIZE = 232;
const RING_PROGRESS = {searching: 0.12, weak: 0.5, ready: 1};

/** Takes the free height of Home. The ring closes as the GPS signal improves. */
export function StartButton({onPress}: {onPress(): void}): ReactNode {
  const {colors} = useTheme();
  const {height, onLayout} = useMeasuredSize();
  const gpsSignal = useLocationState(state => state.gpsSignal);
  const progress = useAnimatedNumber(RING_PROGRESS[gpsSignal], 700);
  const ringSize = Math.max(
    MIN_RING_SIZE,
    Math.min(height - 16, MAX_RING_SIZE),
  );
  const size = Math.round(ringSize * 0.83);

  return (
    <View onLayout={onLayout} style={styles.area}>
      <View style={[styles.ring, {width: ringSize, height: ringSize}]}>
        <ProgressRing
          size={ringSize}
          strokeWidth={ringSize / 28}
          progress={progress}
          color="runner"
          trackColor="track"
        />
        <Touchable
          aria-label="Start run"
          onPress={onPress}
          style={[
            styles.button,
            {
              width: size,
              height: size,
              borderRadius: size / 2,
              boxShadow: `0 8px 18px ${colors.dropShadow}`,
            },
          ]}>
          <Gradient from="heroHighlight" to="hero" borderRadius={size / 2} />
          <Icon name="run-fast" size={size * 0.3} color="onHero" />
          <AppText
            variant={ringSize < 190 ? 'subheading' : 'heading'}
            color="onHero"
            maxFontSizeMultiplier={1.15}>
            Start run
          </AppText>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    minHeight: MIN_RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Absolute, so that the ring's size cannot affect the height it is derived from.
  ring: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
  button: {alignItems: 'center', justifyContent: 'center', paddingBottom: 6},
});
