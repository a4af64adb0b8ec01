import type {ReactNode} from 'react';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {getRunMetrics} from '../../components/getRunMetrics';
import {HeaderBar} from '../../components/Headers';
import {MetricRow} from '../../components/Metric';
import {FinishedRouteMap} from '../../components/RouteMap';
import {Fill} from '../../components/Row';
import {Screen, ScrollScreen} from '../../components/Screen';
import {UnsavedRunBanner} from '../../components/StorageNotices';
import {usePermissions} from '../../contexts/usePermissions';
import {useRun, useRunRecord} from '../../contexts/useRuns';
import {useUnits, useUpdateSettings} from '../../contexts/useSettings';
import {useShadow} from '../../contexts/useShadows';
import {useRepositoryState} from '../../contexts/useTaskState';
import {useToday} from '../../contexts/useToday';
import {formatDayAndTime} from '../../domain/formatDate';
import {getRunDate} from '../../domain/localDate';
import type {RunSummary} from '../../domain/models';
import {isDiscardOffered} from '../../domain/runRecord';
import {getRematchSettings} from '../../domain/settings';
import type {ScreenProps} from '../../navigation/types';
import {useCloseWhenDeleted} from '../../navigation/useCloseWhenDeleted';
import {useRootNavigation} from '../../navigation/useRootNavigation';
import {CreateShadowButton} from './CreateShadowButton';
import {DiscardOffer} from './DiscardOffer';
import {ExportButton} from './ExportButton';
import {GapChart} from './GapChart';
import {KeepRunningButton} from './KeepRunningButton';
import {NewBestsCard} from './NewBestsCard';
import {OutcomeCard} from './OutcomeCard';
import {DELETED_SHADOW_NAME, getOutcomeText} from './outcomeText';
import {RunActionList} from './RunActionList';
import {SplitsCard} from './SplitsCard';

function ResultHeader({
  run,
  canExport,
}: {
  run: RunSummary;
  canExport: boolean;
}): ReactNode {
  const navigation = useRootNavigation();
  const dateText = formatDayAndTime(getRunDate(run), useToday());
  return (
    <HeaderBar>
      <Fill>
        {run.name !== null && (
          <AppText role="heading" variant="strong" numberOfLines={1}>
            {run.name}
          </AppText>
        )}
        <AppText
          variant={run.name === null ? 'body' : 'caption'}
          color="secondaryText">
          {dateText}
        </AppText>
      </Fill>
      {canExport && <ExportButton runId={run.id} />}
      <Button variant="text" label="Done" onPress={navigation.goBack} />
    </HeaderBar>
  );
}

function Result({
  run,
  isJustFinished,
}: {
  run: RunSummary;
  isJustFinished: boolean;
}): ReactNode {
  const navigation = useRootNavigation();
  const updateSettings = useUpdateSettings();
  const units = useUnits();
  const {blockedAccess} = usePermissions();
  const {status, record} = useRunRecord(run.id);
  const shadow = useShadow(run.shadowId);
  const shadowName = shadow?.name ?? DELETED_SHADOW_NAME;
  const analysis = record?.analysis;
  const passedAtMeters = analysis?.passedAtMeters ?? run.distanceMeters;
  const isUnreadable = status === 'unreadable';
  const hasRoute = run.thumbnail !== null && !isUnreadable;
  const canKeepRunning =
    isJustFinished && run.outcome === 'loss' && !blockedAccess;

  function prepareRematch(): void {
    updateSettings(getRematchSettings(run));
    navigation.popTo('Tabs', {screen: 'Run'});
  }

  return (
    <ScrollScreen
      header={<ResultHeader run={run} canExport={hasRoute} />}
      footer={
        <>
          {canKeepRunning && <KeepRunningButton />}
          <CreateShadowButton
            run={run}
            isPrimary={!canKeepRunning}
            isUnreadable={isUnreadable}
          />
        </>
      }>
      <UnsavedRunBanner />
      <OutcomeCard
        outcome={run.outcome}
        text={getOutcomeText({run, shadowName, passedAtMeters, units})}
        isAnimated={isJustFinished}
        onRaceAgain={shadow && prepareRematch}
      />
      {isJustFinished && isDiscardOffered(run) && <DiscardOffer run={run} />}
      <Card>
        <MetricRow
          size={32}
          metrics={getRunMetrics(
            run.distanceMeters,
            run.movingSeconds,
            units,
            'Average',
          )}
        />
      </Card>
      <NewBestsCard run={run} />
      {isUnreadable && (
        <Banner
          tone="warning"
          icon="file-alert"
          title="Route and splits couldn’t be read"
          message="The totals above are intact."
        />
      )}
      {hasRoute && <FinishedRouteMap samples={record?.samples} />}
      {analysis && analysis.gapSeries.length > 2 && (
        <GapChart analysis={analysis} />
      )}
      {record && <SplitsCard record={record} shadowName={shadowName} />}
      <RunActionList run={run} />
    </ScrollScreen>
  );
}

export function ResultScreen({route}: ScreenProps<'Result'>): ReactNode {
  const {runId, isJustFinished = false} = route.params;
  const run = useRun(runId);
  const isLoadingRuns = useRepositoryState(state => state.isLoadingRuns);
  useCloseWhenDeleted(!run && !isLoadingRuns);

  return run ? (
    <Result run={run} isJustFinished={isJustFinished} />
  ) : (
    <Screen />
  );
}
