import {isomorphicDecode} from '@exodus/bytes/encoding.js';
import {parseJson} from '../../storage/schemas';
import {headerSchema} from '../backup/backupLines';
import {ImportError} from '../ImportError';
import {createFitReader} from './createFitReader';
import {createXmlReader} from './createXmlReader';
import type {ImportErrorCode} from '../ImportError';
import type {ActivityReader} from './types';

const SIGNATURE_BYTE_COUNT = 256;
const FIT_SIGNATURE = '.FIT';
const FIT_SIGNATURE_OFFSET = 8;

/** Bulk exports of Strava, Garmin and Apple Health come in these archives. */
const ARCHIVE_SIGNATURES: readonly [string, ImportErrorCode][] = [
  ['PK\x03\x04', 'zip_archive'],
  ['\x1f\x8b', 'gzip_archive'],
];

/** Chooses the reader by the content of the file. Its name is not used. */
export function createActivityReader(
  firstChunk: Uint8Array,
  sizeBytes: number,
): ActivityReader {
  const header = isomorphicDecode(firstChunk.subarray(0, SIGNATURE_BYTE_COUNT));
  if (header.startsWith(FIT_SIGNATURE, FIT_SIGNATURE_OFFSET)) {
    return createFitReader(sizeBytes);
  }
  for (const [signature, code] of ARCHIVE_SIGNATURES) {
    if (header.startsWith(signature)) {
      throw new ImportError(code);
    }
  }
  if (parseJson(headerSchema, header.split('\n')[0])) {
    throw new ImportError('backup_file');
  }
  return createXmlReader(firstChunk);
}
