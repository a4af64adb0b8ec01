import * as v from 'valibot';
import type {Sample, ShadowSummary} from '../domain/models';
import type {Database, Transaction} from './createDatabase';
import {
  SHADOW_INDEX_KEY,
  SHADOW_RACES_PREFIX,
  SHADOW_SUMMARY_PREFIX,
  SHADOW_TRACK_PREFIX,
} from './keys';
import {
  decodeSamplesIncrementally,
  encodeSamplesIncrementally,
} from './sampleCodec';
import {
  encodedSamplesSchema,
  shadowRacesSchema,
  shadowSummarySchema,
} from './schemas';
import {NO_RACES, type ShadowTally} from './shadowRaces';
import {sortNewestFirst} from './timestamps';

const indexSchema = v.array(shadowSummarySchema);

export interface ShadowTable {
  loadIndex(): Promise<void>;
  /** Newest first. */
  getShadows(): ShadowSummary[];
  /** Falls back on the index's copy when the Shadow's own key is unreadable. */
  readSummary(shadowId: string): Promise<ShadowSummary | undefined>;
  readTally(shadowId: string): Promise<ShadowTally | undefined>;
  readTrack(shadowId: string): Promise<Sample[] | undefined>;
  stageTally(transaction: Transaction, tally: ShadowTally): void;
  stageTrack(
    transaction: Transaction,
    shadowId: string,
    track: Sample[],
  ): Promise<void>;
  stageRemoval(transaction: Transaction, shadowId: string): void;
}

function sortShadows(shadows: ShadowSummary[]): ShadowSummary[] {
  return sortNewestFirst(shadows, shadow => shadow.createdAt);
}

export function createShadowTable(database: Database): ShadowTable {
  let shadows: ShadowSummary[] = [];

  async function loadIndex(): Promise<void> {
    const index = await database.readValue(SHADOW_INDEX_KEY, indexSchema);
    if (index) {
      shadows = index;
      return;
    }
    const keys = await database.listKeys(SHADOW_SUMMARY_PREFIX);
    shadows = sortShadows(await database.readValues(keys, shadowSummarySchema));
    await database.repairIndex(SHADOW_INDEX_KEY, shadows);
  }

  async function readSummary(
    shadowId: string,
  ): Promise<ShadowSummary | undefined> {
    const key = SHADOW_SUMMARY_PREFIX + shadowId;
    return (
      (await database.readValue(key, shadowSummarySchema)) ??
      shadows.find(({id}) => id === shadowId)
    );
  }

  async function readTally(shadowId: string): Promise<ShadowTally | undefined> {
    const summary = await readSummary(shadowId);
    const key = SHADOW_RACES_PREFIX + shadowId;
    const races = await database.readValue(key, shadowRacesSchema);
    return summary && {summary, races: races ?? NO_RACES};
  }

  /** Replaces the index entry of `shadowId` with `replacements`. */
  function stageIndex(
    transaction: Transaction,
    shadowId: string,
    replacements: ShadowSummary[],
  ): void {
    const otherShadows = shadows.filter(({id}) => id !== shadowId);
    const nextShadows = sortShadows([...otherShadows, ...replacements]);
    transaction.setValue(SHADOW_INDEX_KEY, nextShadows);
    transaction.onCommit(() => {
      shadows = nextShadows;
    });
  }

  function stageTally(transaction: Transaction, tally: ShadowTally): void {
    const summary = v.parse(shadowSummarySchema, tally.summary);
    transaction.setValue(SHADOW_SUMMARY_PREFIX + summary.id, summary);
    transaction.setValue(SHADOW_RACES_PREFIX + summary.id, tally.races);
    stageIndex(transaction, summary.id, [summary]);
  }

  function stageRemoval(transaction: Transaction, shadowId: string): void {
    transaction.removeKey(SHADOW_SUMMARY_PREFIX + shadowId);
    transaction.removeKey(SHADOW_RACES_PREFIX + shadowId);
    transaction.removeKey(SHADOW_TRACK_PREFIX + shadowId);
    stageIndex(transaction, shadowId, []);
  }

  return {
    loadIndex,
    getShadows: () => shadows,
    readSummary,
    readTally,
    readTrack: shadowId =>
      database.readLargeValue(
        SHADOW_TRACK_PREFIX + shadowId,
        encodedSamplesSchema,
        decodeSamplesIncrementally,
      ),
    stageTally,
    stageTrack: (transaction, shadowId, track) =>
      transaction.setLargeValue(
        SHADOW_TRACK_PREFIX + shadowId,
        encodeSamplesIncrementally(track),
      ),
    stageRemoval,
  };
}
