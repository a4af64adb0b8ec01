import {format} from 'date-fns';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useCardSurface} from '../../components/Card';
import {GroupLabel} from '../../components/Headers';
import {RunRow} from '../../components/RunRow';
import {useRun, useRunRecord} from '../../contexts/useRuns';
import {useToday} from '../../contexts/useToday';
import {formatDay} from '../../domain/formatDate';
import {getRunDate} from '../../domain/localDate';
import {createShadowFromRun} from '../../domain/shadows';
import type {ScreenProps} from '../../navigation/types';
import {ShadowForm} from './ShadowForm';

export function CreateShadowScreen({
  route,
}: ScreenProps<'CreateShadow'>): ReactNode {
  const surface = useCardSurface();
  const today = useToday();
  const run = useRun(route.params.runId);
  const {record} = useRunRecord(route.params.runId);

  return (
    run && (
      <ShadowForm
        title="Create Shadow"
        defaultName={`Shadow of ${format(getRunDate(run), 'd MMM yyyy')}`}
        createShadow={
          record && (identity => createShadowFromRun(identity, record))
        }>
        <GroupLabel>Based on</GroupLabel>
        <View accessible style={surface}>
          <RunRow
            run={run}
            dayText={formatDay(getRunDate(run), today)}
            heading={run.name}
            hasOutcome={false}
          />
        </View>
      </ShadowForm>
    )
  );
}
