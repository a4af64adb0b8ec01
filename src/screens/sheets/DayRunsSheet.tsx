import {format} from 'date-fns';
import type {ReactNode} from 'react';
import {RunButton} from '../../components/RunButton';
import {Sheet} from '../../components/Sheet';
import {useRuns} from '../../contexts/useRuns';
import {getRunDate} from '../../domain/localDate';
import type {ScreenProps} from '../../navigation/types';

/** Lists the runs of a calendar day that has more than one. */
export function DayRunsSheet({
  navigation,
  route,
}: ScreenProps<'DayRuns'>): ReactNode {
  const {dayText, runIds} = route.params;
  const runs = useRuns().filter(run => runIds.includes(run.id));
  return (
    <Sheet title={dayText} closeLabel="Done">
      {runs.map(run => (
        <RunButton
          key={run.id}
          run={run}
          dayText={`At ${format(getRunDate(run), 'HH:mm')}`}
          heading={run.name}
          onPress={() => navigation.replace('Result', {runId: run.id})}
        />
      ))}
    </Sheet>
  );
}
