import {hasPosition} from '../domain/samples';
import {generateGpx} from '../formats/gpxExport/generateGpx';
import {getGpxFileName} from '../formats/gpxExport/getGpxFileName';
import {ignoreCleanupError} from './ignoreCleanupError';
import type {Clock, Files} from '../services/types';
import type {Repository} from '../storage/types';

interface ExportDependencies {
  repository: Pick<Repository, 'loadRun'>;
  files: Pick<Files, 'createExportFile'>;
  clock: Pick<Clock, 'yieldToEventLoop'>;
}

/**
 * Writes the run as GPX and opens the share sheet. Rejects when the run is
 * unreadable or has no route, or when the file cannot be written.
 */
export async function exportRun(
  {repository, files, clock}: ExportDependencies,
  runId: string,
): Promise<void> {
  const run = await repository.loadRun(runId);
  if (!run) {
    throw new Error(`Run ${runId} is missing or unreadable`);
  }
  if (!run.samples.some(hasPosition)) {
    throw new Error(`Run ${runId} has no sample with a position`);
  }
  const file = await files.createExportFile(getGpxFileName(run.summary));
  try {
    for (const chunk of generateGpx(run)) {
      await file.appendText(chunk);
      await clock.yieldToEventLoop();
    }
    await file.shareFile();
  } finally {
    await file.deleteFile().catch(ignoreCleanupError);
  }
}
