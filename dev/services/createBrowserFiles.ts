import type {ExportFile, Files, PickedFile} from '../../src/services/types';
import {createFakePickedFile} from '../../test/fakes/createFakeFiles';
import type {QueuedFile} from '../device/types';

function openFileChooser(isMultiple: boolean): Promise<File[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.multiple = isMultiple;
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

function wrapUploadedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    deleteCopy: async () => {},
  };
}

function wrapQueuedFile(file: QueuedFile): PickedFile {
  const pickedFile = createFakePickedFile(file);
  return file.isReadBlocked
    ? {...pickedFile, readBytes: () => new Promise(() => {})}
    : pickedFile;
}

function createDownload(fileName: string): ExportFile {
  const parts: Blob[] = [];
  return {
    async appendText(text) {
      parts.push(new Blob([text]));
    },
    async shareFile() {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(parts));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
      return true;
    },
    async deleteFile() {
      parts.length = 0;
    },
  };
}

/** An upload stands in for the file picker, and a download for the share sheet. */
export function createBrowserFiles(queuedFiles: QueuedFile[]): Files {
  return {
    async pickFiles(kind) {
      if (queuedFiles.length > 0) {
        return queuedFiles.splice(0).map(wrapQueuedFile);
      }
      const files = await openFileChooser(kind === 'activities');
      return files.map(wrapUploadedFile);
    },
    createExportFile: async fileName => createDownload(fileName),
  };
}
