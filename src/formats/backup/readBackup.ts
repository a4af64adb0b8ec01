import {utf8toStringLoose} from '@exodus/bytes/utf8.js';
import type {PickedFile} from '../../services/types';
import {parseJson} from '../../storage/schemas';
import {BackupError} from './BackupError';
import {
  BACKUP_VERSION,
  bodyLineSchema,
  headerSchema,
  trailerSchema,
  type BackupEntry,
  type BodyLine,
} from './backupLines';
import {createLineReader} from './createLineReader';

type BackupFile = Pick<PickedFile, 'sizeBytes' | 'readBytes'>;

/** The bytes read at each end of the file to find the header and the trailer. */
const BOUNDARY_BYTES = 1024;

async function readBoundaryLines(
  file: BackupFile,
  offset: number,
): Promise<string[]> {
  const bytes = await file.readBytes(offset, BOUNDARY_BYTES);
  return utf8toStringLoose(bytes).trim().split('\n');
}

/** Refuses an unknown, newer or truncated file in two reads, whatever its size. */
async function checkHeaderAndTrailer(file: BackupFile): Promise<void> {
  const [firstLine] = await readBoundaryLines(file, 0);
  const header = parseJson(headerSchema, firstLine);
  if (!header) {
    throw new BackupError('unknown_format');
  }
  if (header.version > BACKUP_VERSION) {
    throw new BackupError('newer_version');
  }
  const tailOffset = Math.max(0, file.sizeBytes - BOUNDARY_BYTES);
  const tailLines = await readBoundaryLines(file, tailOffset);
  if (!parseJson(trailerSchema, tailLines[tailLines.length - 1])) {
    throw new BackupError('truncated_file');
  }
}

/**
 * Passes each entry to `onEntry`, with the fraction of the file read so far,
 * and holds one entry in memory at a time. Rejects with a BackupError at the
 * first invalid line, so a restore reads the file once before it merges.
 */
export async function readBackup(
  file: BackupFile,
  onEntry: (entry: BackupEntry, fraction: number) => Promise<void>,
): Promise<void> {
  await checkHeaderAndTrailer(file);
  const reader = createLineReader(file);

  async function readBodyLine(): Promise<BodyLine> {
    const line = parseJson(bodyLineSchema, (await reader.readLine()) ?? '');
    if (!line) {
      throw new BackupError('invalid_line');
    }
    return line;
  }

  await reader.readLine(); // The header.
  const countByType = {run: 0, shadow: 0, settings: 0};
  let line = await readBodyLine();
  while (line.type !== 'end') {
    countByType[line.type] += 1;
    await onEntry(line, reader.getOffset() / file.sizeBytes);
    line = await readBodyLine();
  }
  if ((await reader.readLine()) !== null) {
    throw new BackupError('invalid_line');
  }
  if (
    countByType.run !== line.runCount ||
    countByType.shadow !== line.shadowCount ||
    countByType.settings !== 1
  ) {
    throw new BackupError('count_mismatch');
  }
}
