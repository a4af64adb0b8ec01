import {createRunPlan, DEFAULT_SETTINGS} from '../../src/domain/settings';
import {createRepository} from '../../src/storage/createRepository';
import {createAudioQueue} from '../../src/tasks/createAudioQueue';
import {createLocationMonitor} from '../../src/tasks/createLocationMonitor';
import {createRunRecorder} from '../../src/tasks/recorder/createRunRecorder';
import {buildShadowRecord} from '../builders';
import {createFakeServices} from '../fakes/createFakeServices';
import {createMemoryKeyValueStore} from '../fakes/createMemoryKeyValueStore';
import {buildFix} from '../run/createRunDriver';
import type {RunPlan} from '../../src/domain/models';

export const FREE_PLAN = createRunPlan(DEFAULT_SETTINGS);
export const RACE_PLAN = {...FREE_PLAN, shadowId: 'shadow-1'};

/** The real recorder, repository, audio queue and monitor on fake services. */
export async function launchRecorder(entries = new Map<string, string>()) {
  const keyValueStore = createMemoryKeyValueStore(entries);
  const services = createFakeServices({keyValueStore});
  const {clock, location, audio} = services;
  const repository = createRepository(keyValueStore, clock);
  const recorder = createRunRecorder({
    services,
    repository,
    audioQueue: createAudioQueue(audio, clock),
    locationMonitor: createLocationMonitor(services),
  });
  await repository.openStorage();
  await recorder.prepareRecovery();
  await clock.flushPromises();
  let meters = 0;

  function emitFix(speed = 3) {
    location.emitFix(buildFix(clock.getWallTimeMs(), meters, speed));
  }

  /** Passes the countdown and sends the first fix. */
  async function startRun(plan = FREE_PLAN) {
    await recorder.startRun(plan);
    await clock.advanceTime(3000);
    emitFix();
    await clock.flushPromises();
  }

  /** The rival "Morning": 1,500 m at 3 m/s. */
  function addShadow() {
    const options = {totalMeters: 1500, totalSeconds: 500};
    return repository.addShadow(buildShadowRecord(options));
  }

  return {
    ...services,
    repository,
    recorder,
    emitFix,
    startRun,
    addShadow,
    async startRace(planChanges: Partial<RunPlan> = {}) {
      await addShadow();
      await startRun({...RACE_PLAN, ...planChanges});
    },
    /** One fix at the end of each second. */
    async moveRunner(seconds: number, speed = 3) {
      for (let second = 0; second < seconds; second += 1) {
        await clock.advanceTime(1000);
        meters += speed;
        emitFix(speed);
      }
      await clock.flushPromises();
    },
    /** A new process on the data that is stored now. */
    relaunchRecorder: () => launchRecorder(keyValueStore.entries),
    getSession: () => recorder.store.getState().session,
    getRecoverableRun: () => recorder.store.getState().recoverableRun,
    getActiveRun() {
      const {session} = recorder.store.getState();
      return session.phase === 'active' ? session.run : null;
    },
    getRuns: () => repository.store.getState().runs,
    getShadow: () => repository.store.getState().shadows[0],
    /** Spoken text, or a file name without its line number and extension. */
    getSounds: () =>
      audio.plays.map(({content}) =>
        content.replace(/^(rival-\w+)-\d/, '$1').replace('.wav', ''),
      ),
  };
}

export function failWrites(app: Awaited<ReturnType<typeof launchRecorder>>) {
  app.keyValueStore.setInterceptor(({method}) => {
    if (method === 'setMany') {
      throw new Error('Disk full');
    }
  });
}
