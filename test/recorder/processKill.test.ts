import {launchRecorder, RACE_PLAN} from './launchRecorder';

const RACE_SECONDS = 35;

interface KillPoint {
  entries: Map<string, string>;
  fixCount: number;
  isFinished: boolean;
}

/** The stored data before each storage call of a race, and after the last. */
async function recordKillPoints(speed: number) {
  const app = await launchRecorder();
  await app.addShadow();
  const killPoints: KillPoint[] = [];
  let fixCount = 1;
  function addKillPoint() {
    const entries = new Map(app.keyValueStore.entries);
    const isFinished = app.getSession().phase === 'finished';
    killPoints.push({entries, fixCount, isFinished});
  }

  app.keyValueStore.setInterceptor(addKillPoint);
  await app.startRun(RACE_PLAN);
  while (fixCount <= RACE_SECONDS && app.getActiveRun()) {
    fixCount += 1;
    await app.moveRunner(1, speed);
  }
  await app.recorder.finishRun();
  addKillPoint();
  return killPoints;
}

async function relaunchAndSave({entries}: KillPoint) {
  const app = await launchRecorder(entries);
  await app.recorder.saveRecoverableRun();
  return app.relaunchRecorder();
}

describe.each([
  {outcome: 'win', speed: 3},
  {outcome: 'loss', speed: 2.5},
])('killed at each storage call of a $outcome', ({outcome, speed}) => {
  let killPoints: KillPoint[];
  beforeAll(async () => {
    killPoints = await recordKillPoints(speed);
  });

  test('loses at most 10 samples', async () => {
    expect(killPoints.length).toBeGreaterThan(5);
    for (const killPoint of killPoints) {
      const app = await relaunchAndSave(killPoint);
      const [run] = app.getRuns();
      const record = run && (await app.repository.loadRun(run.id));
      const missingCount = killPoint.fixCount - (record?.samples.length ?? 0);
      expect(missingCount).toBeLessThanOrEqual(10);
    }
  });

  test('keeps one run and counts it once', async () => {
    for (const killPoint of killPoints.filter(({fixCount}) => fixCount > 1)) {
      const app = await relaunchAndSave(killPoint);
      const {wins, losses} = app.getShadow();
      expect([app.getRuns().length, wins + losses]).toEqual([1, 1]);
      expect(app.getRecoverableRun()).toBeNull();
    }
  });

  test('keeps the outcome once the run is reported as finished', async () => {
    const finishedPoints = killPoints.filter(({isFinished}) => isFinished);
    expect(finishedPoints).not.toEqual([]);
    for (const {entries} of finishedPoints) {
      const app = await launchRecorder(entries);
      expect(app.getRuns()).toMatchObject([{outcome}]);
    }
  });
});
