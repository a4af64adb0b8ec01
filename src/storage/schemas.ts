import * as v from 'valibot';
import {CHARACTERS, END_MODES, OUTCOMES} from '../domain/models';
import {decodeSamples} from './sampleCodec';

const MAX_ID_LENGTH = 100;

const numberSchema = v.pipe(v.number(), v.finite());
const nonNegativeSchema = v.pipe(v.number(), v.finite(), v.minValue(0));

export const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const idSchema = v.pipe(
  v.string(),
  v.nonEmpty(),
  v.maxLength(MAX_ID_LENGTH),
);

export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(text => !Number.isNaN(Date.parse(text))),
);

export const encodedSamplesSchema = v.object({
  deltas: v.string(),
  checksum: numberSchema,
});

/** Decodes without a yield. Parsing throws when the samples do not decode. */
export const samplesSchema = v.pipe(
  encodedSamplesSchema,
  v.transform(decodeSamples),
);

export const runHeaderSchema = v.object({
  id: idSchema,
  startedAt: timestampSchema,
  utcOffsetMinutes: numberSchema,
  endMode: v.picklist(END_MODES),
  targetSeconds: v.nullable(nonNegativeSchema),
  targetMeters: v.nullable(nonNegativeSchema),
  shadowId: v.nullable(idSchema),
  shadowDelaySeconds: nonNegativeSchema,
  autoPause: v.boolean(),
});

export const runResultSchema = v.object({
  outcome: v.picklist(OUTCOMES),
  distanceMeters: nonNegativeSchema,
  movingSeconds: nonNegativeSchema,
  finalGapMeters: v.nullable(numberSchema),
});

export const runSummarySchema = v.object({
  ...runHeaderSchema.entries,
  ...runResultSchema.entries,
  name: v.nullable(v.string()),
  source: v.picklist(['recorded', 'imported']),
  endedAt: timestampSchema,
  updatedAt: timestampSchema,
  comparison: v.nullable(
    v.object({
      shadowTotalMeters: numberSchema,
      comparedMeters: numberSchema,
      gainedSeconds: numberSchema,
    }),
  ),
  fastestSecondsByDistance: v.record(v.string(), numberSchema),
  thumbnail: v.nullable(v.string()),
});

const gapPointSchema = v.object({
  runnerMeters: numberSchema,
  gapMeters: numberSchema,
});
const splitSecondsSchema = v.array(v.nullable(numberSchema));

export const analysisSchema = v.nullable(
  v.object({
    gapSeries: v.array(gapPointSchema),
    closestPoint: v.nullable(gapPointSchema),
    passedAtMeters: v.nullable(numberSchema),
    shadowSplitSeconds: v.object({
      km: splitSecondsSchema,
      mi: splitSecondsSchema,
    }),
  }),
);

export const runDetailSchema = v.object({
  samples: encodedSamplesSchema,
  analysis: analysisSchema,
});

export const shadowSummarySchema = v.object({
  id: idSchema,
  name: v.string(),
  character: v.picklist(CHARACTERS),
  sourceRunId: v.nullable(idSchema),
  totalMeters: nonNegativeSchema,
  totalSeconds: nonNegativeSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  wins: countSchema,
  losses: countSchema,
  thumbnail: v.nullable(v.string()),
});

export const shadowRacesSchema = v.object({
  winRunIds: v.array(idSchema),
  lossRunIds: v.array(idSchema),
});

export type Schema<Output> = v.GenericSchema<unknown, Output>;

/** Returns undefined unless `text` is JSON that satisfies `schema`. */
export function parseJson<Output>(
  schema: Schema<Output>,
  text: string,
): Output | undefined {
  try {
    return v.parse(schema, JSON.parse(text), {abortEarly: true});
  } catch {
    return undefined;
  }
}
