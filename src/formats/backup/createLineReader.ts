import {utf8toString} from '@exodus/bytes/utf8.js';
import type {PickedFile} from '../../services/types';
import {BackupError} from './BackupError';
import {MAX_LINE_BYTES} from './backupLines';

const READ_BYTES = 256 * 1024;
const LINE_FEED = 0x0a;

export interface LineReader {
  /** The next line that is not blank, or null at the end of the file. */
  readLine(): Promise<string | null>;
  /** The offset of the next line. */
  getOffset(): number;
}

function decodeLine(bytes: Uint8Array): string {
  try {
    // `trim` also removes a byte order mark and a carriage return.
    return utf8toString(bytes).trim();
  } catch {
    throw new BackupError('invalid_line');
  }
}

/** Splits bytes before decoding, since a read can end inside a character. */
export function createLineReader(
  file: Pick<PickedFile, 'readBytes'>,
): LineReader {
  let offset = 0;
  /** The bytes that have been read from `offset` onwards. */
  let buffer: Uint8Array = new Uint8Array();
  let isAtEnd = false;

  async function extendBuffer(): Promise<void> {
    // Doubling keeps the copying linear in the length of a long line.
    const length = Math.min(
      Math.max(READ_BYTES, buffer.length),
      MAX_LINE_BYTES - buffer.length,
    );
    if (length === 0) {
      throw new BackupError('line_too_long');
    }
    const bytes = await file.readBytes(offset + buffer.length, length);
    const extendedBuffer = new Uint8Array(buffer.length + bytes.length);
    extendedBuffer.set(buffer);
    extendedBuffer.set(bytes, buffer.length);
    buffer = extendedBuffer;
    isAtEnd = bytes.length < length;
  }

  async function readLineBytes(): Promise<Uint8Array | null> {
    let lineFeedIndex = buffer.indexOf(LINE_FEED);
    while (lineFeedIndex === -1 && !isAtEnd) {
      await extendBuffer();
      lineFeedIndex = buffer.indexOf(LINE_FEED);
    }
    if (buffer.length === 0) {
      return null;
    }
    const length = lineFeedIndex === -1 ? buffer.length : lineFeedIndex;
    const line = buffer.subarray(0, length);
    buffer = buffer.subarray(length + 1);
    offset += length + 1;
    return line;
  }

  async function readLine(): Promise<string | null> {
    let line: string | null = '';
    while (line === '') {
      const bytes = await readLineBytes();
      line = bytes && decodeLine(bytes);
    }
    return line;
  }

  return {readLine, getOffset: () => offset};
}
