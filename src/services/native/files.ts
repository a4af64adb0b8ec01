import {
  appendFile,
  moveFile,
  read,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  isKnownType,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {toByteArray} from 'base64-js';
import {Share} from 'react-native';
import type {ExportFile, Files, PickedFile} from '../types';
import {createId} from './createId';

/** Info.plist declares a type for each of these extensions. */
const FILE_EXTENSIONS = {
  activities: ['gpx', 'tcx', 'fit'],
  backup: ['yesterpace'],
};

// iOS assigns one identifier to an extension, and another installed app's
// declaration can take precedence over ours, so the identifier is looked up.
function getTypeIdentifier(extension: string): string {
  const {UTType} = isKnownType({kind: 'extension', value: extension});
  return UTType ?? types.allFiles;
}

function getTemporaryDirectory(): string {
  return TemporaryDirectoryPath.replace(/\/$/, '');
}

async function createPickedFile(
  response: DocumentPickerResponse,
): Promise<PickedFile> {
  // react-native-fs removes the scheme but does not percent-decode.
  const inboxPath = decodeURIComponent(response.uri);
  // iOS empties the picker's inbox after about 60 s, and a long import or
  // restore reads for longer. It purges the rest of tmp only between launches.
  const path = `${getTemporaryDirectory()}/${createId()}`;
  await moveFile(inboxPath, path);
  return {
    name: response.name ?? inboxPath.slice(inboxPath.lastIndexOf('/') + 1),
    sizeBytes: response.size ?? 0,
    async readBytes(offset, length) {
      // react-native-fs reads to the end of the file when `length` is 0.
      if (length === 0) {
        return new Uint8Array();
      }
      return toByteArray(await read(path, length, offset, 'base64'));
    },
    deleteCopy: () => unlink(path),
  };
}

async function pickFiles(kind: 'activities' | 'backup'): Promise<PickedFile[]> {
  try {
    const responses = await pick({
      mode: 'import',
      type: FILE_EXTENSIONS[kind].map(getTypeIdentifier),
      allowMultiSelection: kind === 'activities',
    });
    return await Promise.all(responses.map(createPickedFile));
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return [];
    }
    throw error;
  }
}

async function createExportFile(fileName: string): Promise<ExportFile> {
  const directory = getTemporaryDirectory();
  const path = `${directory}/${fileName}`;
  const url = `file://${encodeURI(directory)}/${encodeURIComponent(fileName)}`;
  await writeFile(path, '', 'utf8');
  return {
    appendText: text => appendFile(path, text, 'utf8'),
    async shareFile() {
      const {action} = await Share.share({url});
      return action === Share.sharedAction;
    },
    deleteFile: () => unlink(path),
  };
}

export const files: Files = {pickFiles, createExportFile};
