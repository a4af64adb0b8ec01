import type {ReactNode} from 'react';
import {GpsPill} from '../../components/GpsPill';
import {TitleHeader} from '../../components/Headers';
import {LocationBlockedCard} from '../../components/LocationBlockedCard';
import {ScrollScreen} from '../../components/Screen';
import {UnsavedRunBanner} from '../../components/StorageNotices';
import {showErrorToast} from '../../components/Toasts';
import {useTasks} from '../../contexts/TasksContext';
import {usePermissions} from '../../contexts/usePermissions';
import {useSettings} from '../../contexts/useSettings';
import {useLocationState, useRecorderState} from '../../contexts/useTaskState';
import {createRunPlan} from '../../domain/settings';
import {EndModeCard} from './EndModeCard';
import {OpponentCard} from './OpponentCard';
import {RecoveryCard} from './RecoveryCard';
import {StartButton} from './StartButton';
import {WeekCards} from './WeekCards';
import {WhileUsingBanner} from './WhileUsingBanner';

function SignalPill(): ReactNode {
  const {blockedAccess} = usePermissions();
  const gpsSignal = useLocationState(state => state.gpsSignal);
  return <GpsPill signal={blockedAccess ? 'off' : gpsSignal} />;
}

function RunSetup(): ReactNode {
  const {recorder} = useTasks();
  const settings = useSettings();
  const {access} = usePermissions();

  function startRun(): void {
    recorder
      .startRun(createRunPlan(settings))
      .catch(() =>
        showErrorToast(
          'Couldn’t open this Shadow',
          'Choose another Shadow, or start a free run.',
        ),
      );
  }

  return (
    <>
      {access === 'whileUsing' && !settings.hasDismissedBackgroundWarning && (
        <WhileUsingBanner />
      )}
      <OpponentCard />
      <EndModeCard />
      <StartButton onPress={startRun} />
      <WeekCards />
    </>
  );
}

export function HomeScreen(): ReactNode {
  const {blockedAccess} = usePermissions();
  const recoverableRun = useRecorderState(state => state.recoverableRun);

  return (
    <ScrollScreen
      hasTabBar
      header={
        <TitleHeader title="Run">
          <SignalPill />
        </TitleHeader>
      }>
      <UnsavedRunBanner />
      {recoverableRun && (
        <RecoveryCard run={recoverableRun} canResume={!blockedAccess} />
      )}
      {blockedAccess && <LocationBlockedCard access={blockedAccess} />}
      {!recoverableRun && !blockedAccess && <RunSetup />}
    </ScrollScreen>
  );
}
