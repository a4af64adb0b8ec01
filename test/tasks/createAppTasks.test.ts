import {CHECKPOINT_CHUNK_PREFIX} from '../../src/storage/keys';
import {createAppTasks} from '../../src/tasks/createAppTasks';
import {createFakeServices} from '../fakes/createFakeServices';
import {createMemoryKeyValueStore} from '../fakes/createMemoryKeyValueStore';
import {FREE_PLAN, launchRecorder} from '../recorder/launchRecorder';

/** Launches after a kill during a run, while its checkpoint cannot be read. */
async function launchWithFailedRecovery() {
  const killedApp = await launchRecorder();
  await killedApp.startRun();
  await killedApp.moveRunner(10);
  const keyValueStore = createMemoryKeyValueStore(
    killedApp.keyValueStore.entries,
  );
  keyValueStore.setInterceptor(({keys}) => {
    if (keys.some(key => key.startsWith(CHECKPOINT_CHUNK_PREFIX))) {
      throw new Error('Read failed');
    }
  });
  const services = createFakeServices({keyValueStore});
  const tasks = createAppTasks(services);
  await tasks.launchApp();
  keyValueStore.setInterceptor(null);
  return {
    ...tasks,
    getRecoverableRun: () => tasks.recorder.store.getState().recoverableRun,
    async returnToForeground() {
      services.lifecycle.setForeground(false);
      services.lifecycle.setForeground(true);
      await services.clock.flushPromises();
    },
  };
}

describe('when the checkpoints cannot be read at launch', () => {
  test('opens the storage without a recovery offer', async () => {
    const app = await launchWithFailedRecovery();
    expect(app.repository.store.getState().status).toBe('ready');
    expect(app.getRecoverableRun()).toBeNull();
  });

  test('offers the run on the next return to the foreground', async () => {
    const app = await launchWithFailedRecovery();
    await app.returnToForeground();
    expect(app.getRecoverableRun()).toMatchObject({shadowId: null});
  });

  test('defers the offer until a run in progress has ended', async () => {
    const app = await launchWithFailedRecovery();
    await app.recorder.startRun(FREE_PLAN);
    await app.returnToForeground();
    app.recorder.cancelCountdown();
    await app.returnToForeground();
    expect(app.getRecoverableRun()).toMatchObject({shadowId: null});
  });
});
