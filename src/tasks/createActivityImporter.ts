import {createStore} from 'zustand/vanilla';
import {ImportError} from '../formats/ImportError';
import {readActivity} from '../formats/readActivity';
import {ignoreCleanupError} from './ignoreCleanupError';
import type {RunRecord} from '../domain/models';
import type {ImportClock} from '../formats/readActivity';
import type {Files, PickedFile} from '../services/types';
import type {Repository} from '../storage/types';
import type {ActivityImporter, ImportFileResult, ImportState} from './types';

const READ_FAILED_MESSAGE =
  'This file could not be opened. If it is in iCloud, download it first, then try again.';
const WRITE_FAILED_MESSAGE =
  'This run could not be saved. Free up some space on your iPhone, then try again.';

const IDLE_STATE: ImportState = {
  isRunning: false,
  progressFraction: 0,
  files: [],
};

interface ImporterDependencies {
  repository: Pick<Repository, 'addImportedRun'>;
  files: Pick<Files, 'pickFiles'>;
  clock: ImportClock;
  createId(): string;
}

export function createActivityImporter({
  repository,
  files,
  clock,
  createId,
}: ImporterDependencies): ActivityImporter {
  const store = createStore<ImportState>(() => IDLE_STATE);
  // Unlike `isRunning`, also true while the picker is open.
  let isBusy = false;
  let isCancelled = false;

  function setFileResult(fileIndex: number, result: ImportFileResult): void {
    store.setState(state => ({
      files: state.files.map((previous, index) =>
        index === fileIndex ? result : previous,
      ),
    }));
  }

  async function saveRun(
    fileName: string,
    run: RunRecord,
  ): Promise<ImportFileResult> {
    try {
      const {duplicateRunId} = await repository.addImportedRun(run);
      return duplicateRunId === null
        ? {fileName, status: 'imported', runId: run.summary.id}
        : {fileName, status: 'duplicate', runId: duplicateRunId};
    } catch {
      return {fileName, status: 'failed', message: WRITE_FAILED_MESSAGE};
    }
  }

  async function importFile(
    file: PickedFile,
    setFileProgress: (fraction: number) => void,
  ): Promise<ImportFileResult> {
    const fileName = file.name;
    try {
      const run = await readActivity(file, {
        runId: createId(),
        clock,
        async onProgress(fraction) {
          setFileProgress(fraction);
          await clock.yieldToEventLoop();
          if (isCancelled) {
            throw new Error(`Import of ${fileName} was cancelled`);
          }
        },
      });
      return await saveRun(fileName, run);
    } catch (error) {
      if (isCancelled) {
        return {fileName, status: 'cancelled'};
      }
      const message =
        error instanceof ImportError ? error.message : READ_FAILED_MESSAGE;
      return {fileName, status: 'failed', message};
    }
  }

  async function importFiles(pickedFiles: PickedFile[]): Promise<void> {
    isCancelled = false;
    store.setState({
      isRunning: true,
      progressFraction: 0,
      files: pickedFiles.map(({name}) => ({fileName: name, status: 'waiting'})),
    });
    for (const [index, file] of pickedFiles.entries()) {
      const setFileProgress = (fraction: number): void =>
        store.setState({
          progressFraction: (index + fraction) / pickedFiles.length,
        });
      if (isCancelled) {
        setFileResult(index, {fileName: file.name, status: 'cancelled'});
      } else {
        setFileResult(index, {fileName: file.name, status: 'reading'});
        setFileResult(index, await importFile(file, setFileProgress));
        setFileProgress(1);
      }
      await file.deleteCopy().catch(ignoreCleanupError);
    }
    store.setState({isRunning: false});
  }

  return {
    store,
    async importActivities() {
      if (isBusy) {
        return;
      }
      isBusy = true;
      try {
        const pickedFiles = await files.pickFiles('activities');
        if (pickedFiles.length > 0) {
          await importFiles(pickedFiles);
        }
      } finally {
        isBusy = false;
      }
    },
    cancelImport() {
      isCancelled = true;
    },
    clearResults() {
      if (!store.getState().isRunning) {
        store.setState(IDLE_STATE);
      }
    },
  };
}
