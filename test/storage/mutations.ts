import {buildRunRecord, buildShadowRecord} from '../builders';
import type {Repository} from '../../src/storage/types';

/** Each changes the data of `launchPopulatedDevice`, and rejects on failure. */
export const MUTATIONS = Object.entries<
  (repository: Repository) => Promise<unknown>
>({
  addImportedRun: repository =>
    repository.addImportedRun(
      buildRunRecord({id: 'imported', startedAt: '2020-05-01T08:00:00.000Z'}),
    ),
  renameRun: repository => repository.renameRun('free', 'Hills'),
  deleteRun: repository => repository.deleteRun('race'),
  discardRun: repository => repository.discardRun('race'),
  addShadow: repository =>
    repository.addShadow(buildShadowRecord({id: 'shadow-2'})),
  updateShadow: repository =>
    repository.updateShadow('shadow-1', {name: 'Evening'}),
  deleteShadow: repository => repository.deleteShadow('shadow-1'),
  deleteCheckpoint: repository => repository.deleteCheckpoint('active'),
  deleteAllData: repository => repository.deleteAllData(),
});
