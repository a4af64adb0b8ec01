import {useEffect, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {AppText} from '../../components/AppText';
import {IconBadge} from '../../components/IconBadge';
import {ProgressRing} from '../../components/ProgressRing';
import {Row} from '../../components/Row';
import {useIsCompactWindow} from '../../components/screenLayout';
import {Touchable} from '../../components/Touchable';
import {useTasks} from '../../contexts/TasksContext';
import type {RunStatus} from '../../domain/runStatus';
import {layout} from '../../theme/layout';

const FINISH_HOLD_MS = 1000;
const HINT_DURATION_MS = 2500;
const FINISH_ACTIONS = [{name: 'finish', label: 'Finish run'}];

const HOLD_CAPTIONS = {
  idle: 'Hold to finish',
  holding: 'Keep holding…',
  releasedEarly: 'Hold for 1 second',
};

function FinishControl({size}: {size: number}): ReactNode {
  const {recorder} = useTasks();
  const [holdState, setHoldState] =
    useState<keyof typeof HOLD_CAPTIONS>('idle');
  const progress = useSharedValue(0);

  const holdGesture = useLongPressGesture({
    minDuration: FINISH_HOLD_MS,
    // A runner's thumb moves during the hold.
    maxDistance: size,
    shouldCancelWhenOutside: false,
    runOnJS: true,
    onBegin: () => {
      setHoldState('holding');
      progress.set(0);
      progress.set(
        withTiming(1, {
          duration: FINISH_HOLD_MS,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        }),
      );
    },
    onActivate: () => {
      recorder.finishRun();
    },
    onFinalize: ({canceled}) => {
      setHoldState(canceled ? 'releasedEarly' : 'idle');
      progress.set(withTiming(0, {duration: 200}));
    },
  });

  useEffect(() => {
    if (holdState === 'releasedEarly') {
      const timer = setTimeout(() => setHoldState('idle'), HINT_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [holdState]);

  return (
    <View style={styles.control}>
      <GestureDetector gesture={holdGesture}>
        <View
          accessible
          role="button"
          aria-label="Finish run"
          accessibilityActions={FINISH_ACTIONS}
          onAccessibilityAction={() => recorder.finishRun()}
          onAccessibilityTap={() => recorder.finishRun()}
          style={[styles.finish, {width: size, height: size}]}>
          <ProgressRing
            size={size}
            strokeWidth={6}
            progress={progress}
            color="loss"
            trackColor="ringTrack"
          />
          <IconBadge
            icon="stop"
            size={size - 18}
            color="onFill"
            fill="dangerFill"
          />
        </View>
      </GestureDetector>
      <AppText
        aria-hidden
        variant="captionStrong"
        color={holdState === 'idle' ? 'secondaryText' : 'loss'}
        maxFontSizeMultiplier={1.2}>
        {HOLD_CAPTIONS[holdState]}
      </AppText>
    </View>
  );
}

interface TapControlProps {
  label: string;
  icon: 'pause' | 'play' | 'close';
  size: number;
  onPress(): void;
}

function TapControl({label, icon, size, onPress}: TapControlProps): ReactNode {
  return (
    <View style={styles.control}>
      <Touchable aria-label={label} onPress={onPress}>
        <IconBadge icon={icon} size={size} color="onPrimary" fill="primary" />
      </Touchable>
      <AppText
        aria-hidden
        variant="captionStrong"
        color="secondaryText"
        maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </View>
  );
}

export function RunControls({status}: {status: RunStatus}): ReactNode {
  const {recorder} = useTasks();
  const size = useIsCompactWindow() ? layout.runTouchTarget + 2 : 88;
  const {phase} = status;
  // A recovered run also waits for GPS, but has a distance to finish with.
  const hasNotStarted = phase === 'waitingForGps' && status.movingSeconds === 0;
  const isPaused = phase === 'paused' || phase === 'autoPaused';

  return (
    <Row gap={0} style={styles.controls}>
      {hasNotStarted ? (
        <TapControl
          label="Cancel"
          icon="close"
          size={size}
          onPress={recorder.finishRun}
        />
      ) : (
        <>
          <FinishControl size={size} />
          <TapControl
            label={isPaused ? 'Resume' : 'Pause'}
            icon={isPaused ? 'play' : 'pause'}
            size={size}
            onPress={isPaused ? recorder.resumeRun : recorder.pauseRun}
          />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: {justifyContent: 'center'},
  control: {width: 136, alignItems: 'center', gap: 6},
  finish: {alignItems: 'center', justifyContent: 'center'},
});
