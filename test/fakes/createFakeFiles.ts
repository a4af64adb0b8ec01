import type {Files, PickedFile} from '../../src/services/types';

export interface FileContent {
  name: string;
  /** A string is encoded as UTF-8. */
  content: string | Uint8Array;
}

export interface FakePickedFile extends PickedFile {
  isCopyDeleted: boolean;
}

interface ExportedFile {
  name: string;
  text: string;
  isShared: boolean;
  isDeleted: boolean;
}

export interface FakeFiles extends Files {
  /** Every file created by `createExportFile`; `text` remains after deletion. */
  exportedFiles: ExportedFile[];
  /** Sets what later `pickFiles` calls return. An empty list is a cancel. */
  setPickedFiles(files: (FileContent | PickedFile)[]): void;
  /** False cancels later share sheets; initially true. */
  setShareAnswer(isShared: boolean): void;
}

export function createFakePickedFile({
  name,
  content,
}: FileContent): FakePickedFile {
  const bytes =
    typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const file: FakePickedFile = {
    name,
    sizeBytes: bytes.length,
    isCopyDeleted: false,
    async readBytes(offset, length) {
      if (file.isCopyDeleted) {
        throw new Error(`readBytes was called after deleteCopy on ${name}`);
      }
      return new Uint8Array(bytes.subarray(offset, offset + length));
    },
    async deleteCopy() {
      file.isCopyDeleted = true;
    },
  };
  return file;
}

export function createFakeFiles(): FakeFiles {
  const exportedFiles: ExportedFile[] = [];
  let pickedFiles: (FileContent | PickedFile)[] = [];
  let shareAnswer = true;

  return {
    exportedFiles,
    setPickedFiles(files) {
      pickedFiles = files;
    },
    setShareAnswer(isShared) {
      shareAnswer = isShared;
    },
    pickFiles: async () =>
      pickedFiles.map(file =>
        'content' in file ? createFakePickedFile(file) : file,
      ),
    async createExportFile(name) {
      const file = {name, text: '', isShared: false, isDeleted: false};
      exportedFiles.push(file);
      return {
        async appendText(text) {
          file.text += text;
        },
        async shareFile() {
          file.isShared = shareAnswer;
          return shareAnswer;
        },
        async deleteFile() {
          file.isDeleted = true;
        },
      };
    },
  };
}
