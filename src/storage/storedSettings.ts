import * as v from 'valibot';
import {END_MODES, UNITS, type Settings} from '../domain/models';
import {
  DEFAULT_SETTINGS,
  SHADOW_DELAY_OPTIONS_SECONDS,
} from '../domain/settings';
import {
  MAX_TARGET_METERS,
  MAX_TARGET_SECONDS,
  MIN_TARGET_METERS,
  MIN_TARGET_SECONDS,
} from '../domain/targets';
import type {Database, Transaction} from './createDatabase';
import {SETTINGS_KEY} from './keys';
import {idSchema, timestampSchema, type Schema} from './schemas';
import {getEditTimestamp, isNewer} from './timestamps';

export interface StoredSettings {
  values: Settings;
  /** The time of each field's last change. Absent if it has never changed. */
  updatedAtByField: Record<string, string>;
}

export const INITIAL_SETTINGS: StoredSettings = {
  values: DEFAULT_SETTINGS,
  updatedAtByField: {},
};

function createRangeSchema(minimum: number, maximum: number): Schema<number> {
  return v.pipe(v.number(), v.minValue(minimum), v.maxValue(maximum));
}

/** The fields that a backup carries to another phone. */
const portableFieldSchemas = {
  units: v.picklist(UNITS),
  voiceOn: v.boolean(),
  spokenSplitsOn: v.boolean(),
  maxVolume: createRangeSchema(0, 1),
  autoPause: v.boolean(),
  streetMapOn: v.boolean(),
  selectedShadowId: v.nullable(idSchema),
  shadowDelaySeconds: v.pipe(
    v.number(),
    v.values(SHADOW_DELAY_OPTIONS_SECONDS),
  ),
  lastEndMode: v.picklist(END_MODES),
  lastTargetSeconds: createRangeSchema(MIN_TARGET_SECONDS, MAX_TARGET_SECONDS),
  lastTargetMeters: createRangeSchema(MIN_TARGET_METERS, MAX_TARGET_METERS),
};

const valuesSchema = v.object({
  ...portableFieldSchemas,
  hasCompletedOnboarding: v.boolean(),
  hasDismissedBackgroundWarning: v.boolean(),
});
const updatedAtSchema = v.record(v.string(), timestampSchema);

/** Parsing drops the fields that describe one phone only. */
export const portableSettingsSchema = v.object({
  values: v.partial(v.object(portableFieldSchemas)),
  updatedAtByField: v.object(
    v.entriesFromList(
      Object.keys(portableFieldSchemas),
      v.optional(timestampSchema),
    ),
  ),
});
export type PortableSettings = v.InferOutput<typeof portableSettingsSchema>;

/** Fields may be missing, so that a release can add one without a migration. */
const storedSchema = v.partial(
  v.object({...valuesSchema.entries, updatedAtByField: updatedAtSchema}),
);

/** Drops each invalid field of a value that `storedSchema` rejected. */
const validFieldsSchema = v.pipe(
  v.record(v.string(), v.unknown()),
  v.transform(fields =>
    Object.fromEntries(
      Object.entries(fields).filter(([name, value]) =>
        v.is(storedSchema, {[name]: value}),
      ),
    ),
  ),
  storedSchema,
);

export async function readSettings(
  database: Database,
): Promise<StoredSettings> {
  const {updatedAtByField = {}, ...values} =
    (await database.readValue(SETTINGS_KEY, storedSchema, validFieldsSchema)) ??
    {};
  return {values: {...DEFAULT_SETTINGS, ...values}, updatedAtByField};
}

export function stageSettings(
  transaction: Transaction,
  {values, updatedAtByField}: StoredSettings,
): void {
  transaction.setValue(SETTINGS_KEY, {...values, updatedAtByField});
}

/** Returns `settings` itself when no value changes. Throws on an invalid one. */
export function changeSettings(
  settings: StoredSettings,
  changes: Partial<Settings>,
  wallTimeMs: number,
): StoredSettings {
  const values = v.parse(valuesSchema, {...settings.values, ...changes});
  const changedNames = v
    .keyof(valuesSchema)
    .options.filter(name => values[name] !== settings.values[name]);
  if (changedNames.length === 0) {
    return settings;
  }
  const updatedAtByField = {...settings.updatedAtByField};
  for (const name of changedNames) {
    updatedAtByField[name] = getEditTimestamp(
      wallTimeMs,
      updatedAtByField[name],
    );
  }
  return {values, updatedAtByField};
}

/** Takes each field of `restored` unless this phone changed it more recently. */
export function mergeSettings(
  settings: StoredSettings,
  restored: PortableSettings,
): StoredSettings {
  const values = {...settings.values};
  const updatedAtByField = {...settings.updatedAtByField};
  for (const [name, value] of Object.entries(restored.values)) {
    const restoredAt = restored.updatedAtByField[name];
    if (!isNewer(updatedAtByField[name], restoredAt)) {
      Object.assign(values, {[name]: value});
      if (restoredAt) {
        updatedAtByField[name] = restoredAt;
      }
    }
  }
  return {values, updatedAtByField};
}
