import type {ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '../components/AppText';
import {Button} from '../components/Button';
import {useCardSurface} from '../components/Card';
import {EmptyState} from '../components/EmptyState';
import {BackHeader, SectionHeader} from '../components/Headers';
import {Icon, type IconName} from '../components/Icon';
import {Fill, Row} from '../components/Row';
import {Screen, ScrollScreen} from '../components/Screen';
import {useContentStyle} from '../components/screenLayout';
import {showErrorToast} from '../components/Toasts';
import {Touchable} from '../components/Touchable';
import {TransferCard} from '../components/TransferCard';
import {useTasks} from '../contexts/TasksContext';
import {useRun} from '../contexts/useRuns';
import {useUnits} from '../contexts/useSettings';
import {useTransferScreen} from '../contexts/useTransferScreen';
import {formatCount, formatDistanceTimePace} from '../domain/format';
import {MAX_ACTIVITY_FILE_MEGABYTES} from '../formats/limits';
import {useRootNavigation} from '../navigation/useRootNavigation';
import type {ImportFileResult} from '../tasks/types';
import type {ColorName} from '../theme/colors';

const STATUS_STYLES: Record<
  ImportFileResult['status'],
  {icon: IconName; color: ColorName; text: string}
> = {
  waiting: {icon: 'clock-outline', color: 'secondaryText', text: 'Waiting'},
  reading: {icon: 'progress-download', color: 'runner', text: 'Reading…'},
  imported: {icon: 'check-circle', color: 'win', text: 'Imported'},
  duplicate: {
    icon: 'content-copy',
    color: 'secondaryText',
    text: 'Already in your history',
  },
  cancelled: {icon: 'cancel', color: 'secondaryText', text: 'Cancelled'},
  failed: {icon: 'alert-circle', color: 'loss', text: 'Not imported'},
};

interface FileCardProps {
  file: ImportFileResult;
  /** False during an import, which Result's actions would have to cancel. */
  canOpenRun: boolean;
}

function FileCard({file, canOpenRun}: FileCardProps): ReactNode {
  const navigation = useRootNavigation();
  const surface = useCardSurface();
  const units = useUnits();
  const run = useRun('runId' in file ? file.runId : null);
  const {icon, color, text} = STATUS_STYLES[file.status];

  let detail = text;
  if (file.status === 'failed') {
    detail = file.message;
  } else if (file.status === 'imported' && run) {
    detail = formatDistanceTimePace(
      run.distanceMeters,
      run.movingSeconds,
      units,
    );
  }

  const content = (
    <Row style={styles.file}>
      <Icon name={icon} size={26} color={color} />
      <Fill>
        <AppText variant="strong" numberOfLines={1} ellipsizeMode="middle">
          {file.fileName}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {detail}
        </AppText>
      </Fill>
      {run && canOpenRun && <Icon name="chevron-right" color="secondaryText" />}
    </Row>
  );

  return run && canOpenRun ? (
    <Touchable
      aria-label={`${file.fileName}: ${text}`}
      onPress={() => navigation.navigate('Result', {runId: run.id})}
      style={surface}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={surface}>
      {content}
    </View>
  );
}

export function ImportScreen(): ReactNode {
  const {importer} = useTasks();
  const {isRunning, progressFraction, files} = useStore(importer.store);
  const contentStyle = useContentStyle('footer');
  const header = <BackHeader title="Import runs" />;
  const importedCount = files.filter(file => file.status === 'imported').length;

  useTransferScreen({
    isRunning,
    clearResult: importer.clearResults,
    cancelTransfer: importer.cancelImport,
  });

  function chooseFiles(): void {
    importer
      .importActivities()
      .catch(() =>
        showErrorToast(
          'Couldn’t open those files',
          'If they are in iCloud, download them in the Files app first.',
        ),
      );
  }

  if (files.length === 0) {
    return (
      <ScrollScreen
        header={header}
        footer={
          <>
            <AppText variant="caption" color="secondaryText" align="center">
              {`GPX, TCX or FIT, up to ${MAX_ACTIVITY_FILE_MEGABYTES} MB each.`}
            </AppText>
            <Button
              label="Choose files"
              isBusy={isRunning}
              onPress={chooseFiles}
            />
          </>
        }>
        <EmptyState
          illustration="import"
          title="Bring your best runs"
          message="Export runs from Strava, Garmin or Apple Health to the Files app, then choose them here. Any of them can become a Shadow."
        />
      </ScrollScreen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        isRunning ? (
          <Button
            variant="secondary"
            label="Cancel"
            onPress={importer.cancelImport}
          />
        ) : (
          <Button label="Choose more files" onPress={chooseFiles} />
        )
      }>
      <FlatList
        contentContainerStyle={contentStyle}
        data={files}
        keyExtractor={(_, index) => String(index)}
        renderItem={({item}) => (
          <FileCard file={item} canOpenRun={!isRunning} />
        )}
        ListHeaderComponent={
          isRunning ? (
            <TransferCard title="Importing" fraction={progressFraction} />
          ) : (
            <SectionHeader
              title={`${formatCount(importedCount, 'run')} imported`}
              detail={formatCount(files.length, 'file')}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  file: {padding: 14},
});
