import * as v from 'valibot';
import {DEFAULT_SETTINGS} from '../../src/domain/settings';
import {
  MAX_TARGET_METERS,
  MAX_TARGET_SECONDS,
  MIN_TARGET_METERS,
  MIN_TARGET_SECONDS,
} from '../../src/domain/targets';
import type {Fix} from '../../src/domain/models';

/** The range of `Date`. */
const MAX_TIMESTAMP = 8.64e15;

const timestampSchema = v.pipe(
  v.number(),
  v.minValue(0),
  v.maxValue(MAX_TIMESTAMP),
);

// The run logic drops a fix with NaN, and reads a NaN speed as unknown.
const fixFieldSchema = v.fallback(v.number(), NaN);

const INVALID_FIX: Fix = {
  timestamp: NaN,
  latitude: NaN,
  longitude: NaN,
  accuracy: NaN,
  speed: NaN,
};

const fixesSchema = v.array(
  v.fallback(
    v.object({
      timestamp: timestampSchema,
      latitude: fixFieldSchema,
      longitude: fixFieldSchema,
      accuracy: fixFieldSchema,
      speed: fixFieldSchema,
    }),
    INVALID_FIX,
  ),
);

function createTargetSchema(
  minimum: number,
  maximum: number,
): v.GenericSchema<number | null | undefined, number | null> {
  return v.nullish(
    v.pipe(v.number(), v.minValue(minimum), v.maxValue(maximum)),
    null,
  );
}

const recordingSchema = v.pipe(
  v.object({
    fixes: fixesSchema,
    shadowFixes: v.nullish(fixesSchema, []),
    startTimestamp: v.nullish(timestampSchema, null),
    autoPause: v.nullish(v.boolean(), DEFAULT_SETTINGS.autoPause),
    shadowDelaySeconds: v.nullish(
      v.pipe(v.number(), v.finite(), v.minValue(0)),
      DEFAULT_SETTINGS.shadowDelaySeconds,
    ),
    targetSeconds: createTargetSchema(MIN_TARGET_SECONDS, MAX_TARGET_SECONDS),
    targetMeters: createTargetSchema(MIN_TARGET_METERS, MAX_TARGET_METERS),
  }),
  v.check(
    ({targetSeconds, targetMeters}) =>
      targetSeconds === null || targetMeters === null,
    'targetSeconds and targetMeters are mutually exclusive',
  ),
);

export type Recording = v.InferOutput<typeof recordingSchema>;

/** Throws an error that names the invalid field. A bad fix is not an error. */
export function parseRecording(text: string): Recording {
  const result = v.safeParse(
    v.pipe(v.string(), v.parseJson(), recordingSchema),
    text,
  );
  if (!result.success) {
    const [issue] = result.issues;
    const field = v.getDotPath(issue) ?? 'recording';
    throw new Error(`${field}: ${issue.message}`);
  }
  return result.output;
}
