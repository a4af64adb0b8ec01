import type {Character, ShadowRecord} from '../domain/models';
import {normalizeName} from '../domain/names';
import type {StorageContext} from './createStorageContext';
import {NO_RACES} from './shadowRaces';
import {
  changeSettings,
  stageSettings,
  type StoredSettings,
} from './storedSettings';
import {getEditTimestamp} from './timestamps';
import type {Repository} from './types';

type ShadowMethods = Pick<
  Repository,
  'loadShadow' | 'addShadow' | 'updateShadow' | 'deleteShadow'
>;

export function createShadowMethods(context: StorageContext): ShadowMethods {
  const {clock, database, enqueueAccess, enqueueChange} = context;

  function loadShadow(shadowId: string): Promise<ShadowRecord | null> {
    return enqueueAccess(async ({shadows}) => {
      const summary = await shadows.readSummary(shadowId);
      const track = await shadows.readTrack(shadowId);
      return summary && track ? {summary, track} : null;
    });
  }

  function addShadow({summary, track}: ShadowRecord): Promise<void> {
    return enqueueChange(({shadows}) =>
      database.runTransaction(async transaction => {
        shadows.stageTally(transaction, {summary, races: NO_RACES});
        await shadows.stageTrack(transaction, summary.id, track);
      }),
    );
  }

  function updateShadow(
    shadowId: string,
    changes: {name?: string; character?: Character},
  ): Promise<void> {
    return enqueueChange(async ({shadows}) => {
      const tally = await shadows.readTally(shadowId);
      if (!tally) {
        throw new Error(`No Shadow has shadowId ${shadowId}`);
      }
      const previous = tally.summary;
      const name = normalizeName(changes.name ?? previous.name);
      if (name === null) {
        throw new Error(`changes.name is blank for shadowId ${shadowId}`);
      }
      const summary = {
        ...previous,
        name,
        character: changes.character ?? previous.character,
        updatedAt: getEditTimestamp(clock.getWallTimeMs(), previous.updatedAt),
      };
      await database.runTransaction(transaction =>
        shadows.stageTally(transaction, {...tally, summary}),
      );
    });
  }

  function clearSelection(
    settings: StoredSettings,
    shadowId: string,
  ): StoredSettings {
    return settings.values.selectedShadowId === shadowId
      ? changeSettings(
          settings,
          {selectedShadowId: null},
          clock.getWallTimeMs(),
        )
      : settings;
  }

  function deleteShadow(shadowId: string): Promise<void> {
    return enqueueChange(async tables => {
      await database.runTransaction(transaction => {
        tables.shadows.stageRemoval(transaction, shadowId);
        stageSettings(transaction, clearSelection(tables.settings, shadowId));
      });
      // Computed again, because `updateSettings` may have run during the write.
      tables.settings = clearSelection(tables.settings, shadowId);
    });
  }

  return {loadShadow, addShadow, updateShadow, deleteShadow};
}
