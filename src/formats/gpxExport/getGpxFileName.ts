import {format} from 'date-fns';
import {getRunDate} from '../../domain/localDate';
import type {RunSummary} from '../../domain/models';

/** Keeps the name far below the 255 bytes that file systems allow. */
const MAX_TITLE_CODE_POINT_COUNT = 40;

/**
 * "2026-06-10-0700-Morning-run.gpx". Only letters and digits of the run's name
 * are kept, so the result is a single, visible path component everywhere.
 */
export function getGpxFileName(run: RunSummary): string {
  const words = run.name?.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? ['Run'];
  const title = Array.from(words.join('-'))
    .slice(0, MAX_TITLE_CODE_POINT_COUNT)
    .join('');
  return `${format(getRunDate(run), 'yyyy-MM-dd-HHmm')}-${title}.gpx`;
}
