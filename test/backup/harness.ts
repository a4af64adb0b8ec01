import {createBackupTask} from '../../src/tasks/createBackupTask';
import {createFakeFiles, createFakePickedFile} from '../fakes/createFakeFiles';
import type {PickedFile} from '../../src/services/types';
import type {Device} from '../storage/harness';

export function createTransfer({repository, clock}: Device) {
  const files = createFakeFiles();
  return {files, task: createBackupTask({repository, files, clock})};
}

export function createBackupFile(content: string | Uint8Array) {
  return createFakePickedFile({name: 'backup.yesterpace', content});
}

export async function createBackupText(device: Device) {
  const {files, task} = createTransfer(device);
  await task.createBackup();
  return files.exportedFiles[0].text;
}

/** Resolves to the task's final state. */
export async function restoreFile(device: Device, file: PickedFile) {
  const {files, task} = createTransfer(device);
  files.setPickedFiles([file]);
  await task.restoreBackup();
  return task.store.getState();
}

export function restoreText(device: Device, text: string) {
  return restoreFile(device, createBackupFile(text));
}

/** Backs up `source` and restores the file on `target`. */
export async function transferData(source: Device, target: Device) {
  return restoreText(target, await createBackupText(source));
}
