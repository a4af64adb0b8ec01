import {useEffect, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {CharacterAvatar} from '../../components/CharacterAvatar';
import {NumberText} from '../../components/NumberText';
import {ProgressRing} from '../../components/ProgressRing';
import {Screen} from '../../components/Screen';
import {useAnimatedNumber} from '../../components/useAnimatedNumber';
import {useTasks} from '../../contexts/TasksContext';
import {usePermissions} from '../../contexts/usePermissions';
import type {ShadowSummary} from '../../domain/models';
import {COUNTDOWN_SECONDS} from '../../domain/runStatus';
import {layout} from '../../theme/layout';

const RING_SIZE = 230;

interface CountdownProps {
  remainingSeconds: number;
  shadow: ShadowSummary | null;
}

export function Countdown({
  remainingSeconds,
  shadow,
}: CountdownProps): ReactNode {
  const {recorder} = useTasks();
  const {access} = usePermissions();
  const progress = useAnimatedNumber(remainingSeconds / COUNTDOWN_SECONDS, 400);
  const scale = useSharedValue(1);
  const digitStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  useEffect(() => {
    scale.set(
      withSequence(
        withTiming(1.18, {duration: 90}),
        withTiming(1, {duration: 350}),
      ),
    );
  }, [remainingSeconds, scale]);

  return (
    <Screen
      footer={
        <Button
          variant="secondary"
          label="Cancel"
          onPress={recorder.cancelCountdown}
          style={styles.cancel}
        />
      }>
      <View style={styles.content}>
        <View
          accessible
          role="timer"
          aria-label={`Starting in ${remainingSeconds}`}
          style={styles.ring}>
          <ProgressRing
            size={RING_SIZE}
            strokeWidth={12}
            progress={progress}
            color="runner"
            trackColor="track"
          />
          <Animated.View style={digitStyle}>
            <NumberText value={String(remainingSeconds)} size={150} />
          </Animated.View>
        </View>
        {shadow && <CharacterAvatar character={shadow.character} />}
        <AppText
          variant="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}>
          {shadow ? `Stay ahead of ${shadow.name}` : 'Free run'}
        </AppText>
        <AppText
          color="secondaryText"
          align="center"
          maxFontSizeMultiplier={1.3}>
          {access === 'always'
            ? 'You can lock your phone now.'
            : 'Go on the last tone.'}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: layout.margin,
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 24,
  },
  cancel: {
    minHeight: layout.runTouchTarget,
    borderRadius: layout.runTouchTarget / 2,
  },
});
