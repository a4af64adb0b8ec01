import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Row} from '../../components/Row';
import {useTasks} from '../../contexts/TasksContext';
import {useDeletion} from '../../contexts/useDeletion';
import {usePermissions} from '../../contexts/usePermissions';
import {useSettings} from '../../contexts/useSettings';
import type {RunSummary} from '../../domain/models';
import {createRunPlan} from '../../domain/settings';
import {useRootNavigation} from '../../navigation/useRootNavigation';

export function DiscardOffer({run}: {run: RunSummary}): ReactNode {
  const navigation = useRootNavigation();
  const {discardRun} = useDeletion();
  const [isKept, setIsKept] = useState(false);

  async function discardAndClose(): Promise<void> {
    if (await discardRun(run.id)) {
      navigation.goBack();
    }
  }

  return (
    !isKept && (
      <Banner
        tone="warning"
        icon="ruler"
        title={`Only ${Math.floor(run.distanceMeters)} m recorded`}
        message="Started by mistake? You can discard this run.">
        <Row gap={24} style={styles.actions}>
          <Button variant="text" label="Keep" onPress={() => setIsKept(true)} />
          <Button
            variant="destructive"
            label="Discard"
            onPress={discardAndClose}
          />
        </Row>
      </Banner>
    )
  );
}

/** After a loss: starts a free run with no countdown and no target. */
export function KeepRunningButton(): ReactNode {
  const {recorder} = useTasks();
  const {blockedAccess} = usePermissions();
  const plan = createRunPlan({
    ...useSettings(),
    selectedShadowId: null,
    lastEndMode: 'manual',
  });
  return (
    !blockedAccess && (
      <Button
        icon="run-fast"
        label="Keep running"
        onPress={() => recorder.startRun(plan, {skipCountdown: true})}
      />
    )
  );
}

const styles = StyleSheet.create({
  actions: {justifyContent: 'flex-end', marginBottom: -8, paddingRight: 4},
});
