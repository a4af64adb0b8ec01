import {format} from 'date-fns';
import {getLocalDate} from '../../domain/localDate';
import type {ExportFile} from '../../services/types';
import type {BackupMethods} from '../../storage/createBackupMethods';
import type {Repository} from '../../storage/types';
import {formatBodyLine, formatHeader} from './backupLines';

export interface BackupCounts {
  runCount: number;
  shadowCount: number;
  /** Unreadable records, which the file does not contain. */
  skippedCount: number;
}

export function getBackupFileName(
  createdAt: string,
  utcOffsetMinutes: number,
): string {
  const date = format(getLocalDate(createdAt, utcOffsetMinutes), 'yyyy-MM-dd');
  return `Yesterpace-backup-${date}.yesterpace`;
}

/**
 * Holds one record in memory at a time. Shadows come first, so that no race in
 * an interrupted restore refers to a missing Shadow.
 */
export async function writeBackup(
  file: Pick<ExportFile, 'appendText'>,
  repository: Pick<Repository, 'loadRun'> & BackupMethods,
  options: {createdAt: string; onProgress(fraction: number): Promise<void>},
): Promise<BackupCounts> {
  const {runIds, shadowIds} = await repository.listRecordIds();
  const recordCount = runIds.length + shadowIds.length;
  let runCount = 0;
  let shadowCount = 0;

  await file.appendText(formatHeader(options.createdAt));
  for (const [index, shadowId] of shadowIds.entries()) {
    const shadow = await repository.loadShadowBackup(shadowId);
    if (shadow) {
      await file.appendText(formatBodyLine({type: 'shadow', ...shadow}));
      shadowCount += 1;
    }
    await options.onProgress((index + 1) / recordCount);
  }
  for (const [index, runId] of runIds.entries()) {
    const run = await repository.loadRun(runId);
    if (run) {
      await file.appendText(formatBodyLine({type: 'run', ...run}));
      runCount += 1;
    }
    await options.onProgress((shadowIds.length + index + 1) / recordCount);
  }
  await file.appendText(
    formatBodyLine({type: 'settings', ...repository.getPortableSettings()}) +
      formatBodyLine({type: 'end', runCount, shadowCount}),
  );
  const skippedCount = recordCount - runCount - shadowCount;
  return {runCount, shadowCount, skippedCount};
}
