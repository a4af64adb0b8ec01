import {
  appendFile,
  moveFile,
  read,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {isKnownType, pick} from '@react-native-documents/picker';
import {Share} from 'react-native';
import {files} from '../../src/services/native/files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  TemporaryDirectoryPath: '/app/tmp/',
  appendFile: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
  isKnownType: jest.fn(),
  pick: jest.fn(),
  types: {allFiles: 'public.item'},
}));

jest.mock('../../src/services/native/createId', () => ({
  createId: () => 'id-1',
}));

function setTypeIdentifiers(
  getIdentifier: (extension: string) => string | null,
) {
  jest.mocked(isKnownType).mockImplementation(({value}) => ({
    isKnown: getIdentifier(value) !== null,
    UTType: getIdentifier(value),
    mimeType: null,
    preferredFilenameExtension: value,
  }));
}

async function pickFile() {
  const [file] = await files.pickFiles('activities');
  return file;
}

beforeEach(() => {
  jest.clearAllMocks();
  setTypeIdentifiers(extension => `com.other.${extension}`);
  (pick as jest.Mock).mockResolvedValue([
    {
      uri: 'file:///app/Inbox/Caf%C3%A9%20run.gpx',
      name: 'Café run.gpx',
      size: 2048,
    },
  ]);
});

describe('pickFiles', () => {
  test('allows the identifiers that another app has declared for activities', async () => {
    await files.pickFiles('activities');
    expect(pick).toHaveBeenCalledWith({
      mode: 'import',
      type: ['com.other.gpx', 'com.other.tcx', 'com.other.fit'],
      allowMultiSelection: true,
    });
  });

  test('allows one backup file', async () => {
    await files.pickFiles('backup');
    expect(pick).toHaveBeenCalledWith({
      mode: 'import',
      type: ['com.other.yesterpace'],
      allowMultiSelection: false,
    });
  });

  test('allows any file when iOS has no identifier for the extension', async () => {
    setTypeIdentifiers(() => null);
    await files.pickFiles('backup');
    expect(jest.mocked(pick).mock.calls[0][0]?.type).toEqual(['public.item']);
  });

  test('resolves to no files when the user cancels', async () => {
    jest.mocked(pick).mockRejectedValue({code: 'OPERATION_CANCELED'});
    expect(await files.pickFiles('backup')).toEqual([]);
  });

  test('rejects when a file cannot be moved out of the inbox', async () => {
    jest.mocked(moveFile).mockRejectedValueOnce(new Error('ENOENT'));
    await expect(files.pickFiles('backup')).rejects.toThrow('ENOENT');
  });

  test('rejects on any other error', async () => {
    jest.mocked(pick).mockRejectedValue({code: 'NULL_PRESENTER'});
    await expect(files.pickFiles('backup')).rejects.toEqual({
      code: 'NULL_PRESENTER',
    });
  });
});

describe('picked file', () => {
  test('has the name and size that the picker reports', async () => {
    expect(await pickFile()).toMatchObject({
      name: 'Café run.gpx',
      sizeBytes: 2048,
    });
  });

  test('is moved out of the inbox, by its percent-decoded path', async () => {
    await pickFile();
    expect(moveFile).toHaveBeenCalledWith(
      'file:///app/Inbox/Café run.gpx',
      '/app/tmp/id-1',
    );
  });

  test('reads a byte range of the moved file', async () => {
    jest.mocked(read).mockResolvedValue('AP8Q');
    const bytes = await (await pickFile()).readBytes(100, 3);
    expect(read).toHaveBeenCalledWith('/app/tmp/id-1', 3, 100, 'base64');
    expect([...bytes]).toEqual([0, 255, 16]);
  });

  test('reads no bytes for length 0', async () => {
    jest.mocked(read).mockResolvedValue('AP8Q');
    expect(await (await pickFile()).readBytes(0, 0)).toHaveLength(0);
  });

  test('deletes the copy', async () => {
    await (await pickFile()).deleteCopy();
    expect(unlink).toHaveBeenCalledWith('/app/tmp/id-1');
  });
});

describe('export file', () => {
  const share = jest.spyOn(Share, 'share');

  test('starts empty', async () => {
    await files.createExportFile('run.gpx');
    expect(writeFile).toHaveBeenCalledWith('/app/tmp/run.gpx', '', 'utf8');
  });

  test('appends text as UTF-8', async () => {
    await (await files.createExportFile('run.gpx')).appendText('Café');
    expect(appendFile).toHaveBeenCalledWith('/app/tmp/run.gpx', 'Café', 'utf8');
  });

  test('is shared as a percent-encoded file URL', async () => {
    share.mockResolvedValue({action: 'sharedAction', activityType: null});
    await (await files.createExportFile('Run #1.gpx')).shareFile();
    expect(share).toHaveBeenCalledWith({url: 'file:///app/tmp/Run%20%231.gpx'});
  });

  test.each([
    ['sharedAction', true],
    ['dismissedAction', false],
  ])('maps %s to %s', async (action, expected) => {
    share.mockResolvedValue({action, activityType: null});
    expect(await (await files.createExportFile('run.gpx')).shareFile()).toBe(
      expected,
    );
  });

  test('is deleted by deleteFile', async () => {
    await (await files.createExportFile('run.gpx')).deleteFile();
    expect(unlink).toHaveBeenCalledWith('/app/tmp/run.gpx');
  });
});
