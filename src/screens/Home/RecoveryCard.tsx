import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {AsyncButton} from '../../components/AsyncButton';
import {Button} from '../../components/Button';
import {Card, Divider} from '../../components/Card';
import {getRunMetrics} from '../../components/getRunMetrics';
import {SpotIllustration} from '../../components/illustrations/SpotIllustration';
import {MetricRow} from '../../components/Metric';
import {useIsCompactWindow} from '../../components/screenLayout';
import {showErrorToast} from '../../components/Toasts';
import {useTasks} from '../../contexts/TasksContext';
import {useDeletion} from '../../contexts/useDeletion';
import {useUnits} from '../../contexts/useSettings';
import {useShadow} from '../../contexts/useShadows';
import {useToday} from '../../contexts/useToday';
import {formatDayAndTime} from '../../domain/formatDate';
import {getRunDate} from '../../domain/localDate';
import type {RecoverableRun} from '../../tasks/types';

function showRecoveryError(): void {
  showErrorToast(
    'Couldn’t open the run',
    'It is still here. Please try again.',
  );
}

interface RecoveryCardProps {
  run: RecoverableRun;
  /** False while location is unavailable. */
  canResume: boolean;
}

export function RecoveryCard({run, canResume}: RecoveryCardProps): ReactNode {
  const {recorder} = useTasks();
  const {discardRecoverableRun} = useDeletion();
  const units = useUnits();
  const shadow = useShadow(run.shadowId);
  const startText = formatDayAndTime(getRunDate(run), useToday());
  const illustrationHeight = useIsCompactWindow() ? 90 : 180;

  return (
    <Card style={styles.card}>
      <SpotIllustration name="route" height={illustrationHeight} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          Recover run?
        </AppText>
        <AppText color="secondaryText" align="center">
          {`Yesterpace closed during your ${shadow ? `race against ${shadow.name}` : 'run'}.`}
        </AppText>
        <AppText variant="captionStrong" color="secondaryText" align="center">
          {startText}
        </AppText>
      </View>
      <Divider />
      <MetricRow
        size={28}
        metrics={getRunMetrics(run.distanceMeters, run.movingSeconds, units)}
      />
      <View style={styles.actions}>
        {canResume && (
          <AsyncButton
            label="Resume"
            onPress={() =>
              recorder.resumeRecoverableRun().catch(showRecoveryError)
            }
          />
        )}
        <AsyncButton
          variant="tinted"
          label="Save"
          onPress={() => recorder.saveRecoverableRun().catch(showRecoveryError)}
        />
        <Button
          variant="destructive"
          label="Discard"
          onPress={discardRecoverableRun}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, justifyContent: 'space-evenly'},
  text: {gap: 4},
  actions: {gap: 8, marginTop: 4, marginBottom: -6},
});
