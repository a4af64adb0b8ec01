import type {ReactNode} from 'react';
import {Button} from '../../components/Button';
import {useTasks} from '../../contexts/TasksContext';
import {useSettings} from '../../contexts/useSettings';
import {createKeepRunningPlan} from '../../domain/raceResult';

export function KeepRunningButton(): ReactNode {
  const {recorder} = useTasks();
  const plan = createKeepRunningPlan(useSettings());
  return (
    <Button
      icon="run-fast"
      label="Keep running"
      onPress={() => recorder.startRun(plan, {skipCountdown: true})}
    />
  );
}
