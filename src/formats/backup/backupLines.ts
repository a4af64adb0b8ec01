import * as v from 'valibot';
import {encodeSamples} from '../../storage/sampleCodec';
import {
  analysisSchema,
  countSchema,
  runSummarySchema,
  samplesSchema,
  shadowRacesSchema,
  shadowSummarySchema,
} from '../../storage/schemas';
import {portableSettingsSchema} from '../../storage/storedSettings';

/** A backup is JSON Lines: header, entries, trailer. See docs/backup.md. */
export const BACKUP_VERSION = 1;
const FORMAT_NAME = 'yesterpace-backup';

/** Over 300 hours of samples at 1 Hz. It bounds the memory of a restore. */
export const MAX_LINE_BYTES = 16 * 1024 * 1024;

/** Every version keeps these fields, so that an older app can refuse the file. */
export const headerSchema = v.object({
  format: v.literal(FORMAT_NAME),
  version: v.pipe(countSchema, v.minValue(1)),
});

export const trailerSchema = v.object({
  type: v.literal('end'),
  runCount: countSchema,
  shadowCount: countSchema,
});

export const bodyLineSchema = v.variant('type', [
  v.object({
    type: v.literal('shadow'),
    summary: shadowSummarySchema,
    races: shadowRacesSchema,
    track: samplesSchema,
  }),
  v.object({
    type: v.literal('run'),
    summary: runSummarySchema,
    samples: samplesSchema,
    analysis: analysisSchema,
  }),
  v.object({type: v.literal('settings'), ...portableSettingsSchema.entries}),
  trailerSchema,
]);

/** Any line after the header, with its samples decoded. */
export type BodyLine = v.InferOutput<typeof bodyLineSchema>;
export type BackupEntry = Exclude<BodyLine, {type: 'end'}>;

function formatLine(value: object): string {
  return `${JSON.stringify(value)}\n`;
}

export function formatHeader(createdAt: string): string {
  return formatLine({format: FORMAT_NAME, version: BACKUP_VERSION, createdAt});
}

export function formatBodyLine(line: BodyLine): string {
  switch (line.type) {
    case 'shadow':
      return formatLine({...line, track: encodeSamples(line.track)});
    case 'run':
      return formatLine({...line, samples: encodeSamples(line.samples)});
    default:
      return formatLine(line);
  }
}
