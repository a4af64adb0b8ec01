import {useEffect, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {CharacterAvatar} from '../../components/CharacterAvatar';
import {getRunMetrics} from '../../components/getRunMetrics';
import {GpsPill} from '../../components/GpsPill';
import {HeaderBar} from '../../components/Headers';
import {MetricRow, type MetricValue} from '../../components/Metric';
import {NumberText} from '../../components/NumberText';
import {Pill} from '../../components/Pill';
import {Fill} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {
  useBottomMargin,
  useIsCompactWindow,
} from '../../components/screenLayout';
import {showErrorToast} from '../../components/Toasts';
import {usePermissions} from '../../contexts/usePermissions';
import {useUnits} from '../../contexts/useSettings';
import {formatDuration, formatPace} from '../../domain/format';
import type {Units} from '../../domain/models';
import {isTimeAdvancing, type RunStatus} from '../../domain/runStatus';
import type {ActiveRun, GpsSignal} from '../../tasks/types';
import {layout} from '../../theme/layout';
import {FocusCard} from './FocusCard';
import {MapArea} from './MapArea';
import {RunControls} from './RunControls';

function getGpsSignal({phase, isGpsWeak}: RunStatus): GpsSignal {
  if (isGpsWeak) {
    return 'weak';
  }
  return phase === 'waitingForGps' ? 'searching' : 'ready';
}

function getMetrics(status: RunStatus, units: Units): MetricValue[] {
  const [distance, , averagePace] = getRunMetrics(
    status.distanceMeters,
    status.movingSeconds,
    units,
    'Average',
  );
  const currentPaceText = formatPace(
    status.currentSpeedMetersPerSecond,
    1,
    units,
  );
  const paces = [
    {...averagePace, label: 'Pace', value: currentPaceText},
    averagePace,
  ];
  // In a free run the distance is on the navy card.
  return status.race ? [distance, ...paces] : paces;
}

export function RunDashboard({run}: {run: ActiveRun}): ReactNode {
  const {status, shadow, hasWriteFailed} = run;
  const units = useUnits();
  const {blockedAccess} = usePermissions();
  const isCompact = useIsCompactWindow();
  const paddingBottom = useBottomMargin() + (isCompact ? 0 : layout.gap);
  const timeText = formatDuration(status.movingSeconds);
  const timeSize = (isCompact ? 76 : 96) * (timeText.length > 7 ? 0.9 : 1);

  useEffect(() => {
    if (hasWriteFailed) {
      showErrorToast('Couldn’t save your progress');
    }
  }, [hasWriteFailed]);

  return (
    <Screen>
      <HeaderBar>
        {shadow ? (
          <Pill
            text={shadow.name}
            leading={<CharacterAvatar character={shadow.character} size={22} />}
          />
        ) : (
          <Pill text="Free run" icon="run" />
        )}
        <Fill />
        <GpsPill
          isRunning
          signal={blockedAccess ? 'off' : getGpsSignal(status)}
        />
      </HeaderBar>
      <View
        style={[
          styles.content,
          isCompact && styles.compactContent,
          {paddingBottom},
        ]}>
        <View
          accessible
          role="timer"
          aria-label={`Time ${timeText}`}
          style={styles.time}>
          <NumberText
            value={timeText}
            size={timeSize}
            color={isTimeAdvancing(status.phase) ? 'text' : 'secondaryText'}
          />
          <AppText
            variant="label"
            color="secondaryText"
            style={styles.timeLabel}>
            Time
          </AppText>
        </View>
        <FocusCard status={status} />
        <Card style={styles.metrics}>
          <MetricRow
            metrics={getMetrics(status, units)}
            size={isCompact ? 30 : 36}
          />
        </Card>
        <MapArea run={run} />
        <RunControls status={status} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, gap: layout.gap, paddingHorizontal: layout.margin},
  compactContent: {gap: 8},
  time: {alignItems: 'center', marginTop: -4},
  timeLabel: {marginTop: -6},
  metrics: {paddingVertical: 10, paddingHorizontal: 12},
});
