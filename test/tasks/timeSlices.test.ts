import {createRunRecordIncrementally} from '../../src/domain/runRecord';
import {runInTimeSlices} from '../../src/services/runInTimeSlices';
import {createRepository} from '../../src/storage/createRepository';
import {buildRunHeader, buildRunRecord, buildSamples} from '../builders';
import {createFakeClock} from '../fakes/createFakeClock';
import {createMemoryKeyValueStore} from '../fakes/createMemoryKeyValueStore';

const LONG_RUN = {distanceMeters: 15_000, movingSeconds: 5000};

/** A clock on which each increment of a computation takes `incrementMs`. */
function createSteppingClock(incrementMs: number) {
  const clock = createFakeClock();
  let timeMs = 0;
  return {
    ...clock,
    getMonotonicTimeMs: () => (timeMs += incrementMs),
    yieldToEventLoop: jest.fn(clock.yieldToEventLoop),
  };
}

function* createComputation(total: number) {
  for (let count = 0; count < total; count += 1) {
    yield;
  }
  return total;
}

describe('runInTimeSlices', () => {
  test('resolves to the result of the computation', async () => {
    expect(
      await runInTimeSlices(createComputation(9), createSteppingClock(10)),
    ).toBe(9);
  });

  test('does not yield within the first 20 ms', async () => {
    const clock = createSteppingClock(1);
    await runInTimeSlices(createComputation(19), clock);
    expect(clock.yieldToEventLoop).not.toHaveBeenCalled();
  });

  test('yields after every 20 ms', async () => {
    const clock = createSteppingClock(10);
    await runInTimeSlices(createComputation(10), clock);
    expect(clock.yieldToEventLoop).toHaveBeenCalledTimes(5);
  });
});

describe('on a slow device, a long run', () => {
  async function storeLongRun() {
    const clock = createSteppingClock(20);
    const repository = createRepository(createMemoryKeyValueStore(), clock);
    const record = buildRunRecord(LONG_RUN);
    await repository.openStorage();
    await repository.commitFinishedRun(record);
    return {clock, repository, record};
  }

  test('is analysed with yields', async () => {
    const clock = createSteppingClock(20);
    const computation = createRunRecordIncrementally({
      header: buildRunHeader(),
      result: {...LONG_RUN, outcome: 'free', finalGapMeters: null},
      samples: buildSamples(LONG_RUN),
      source: 'recorded',
      name: null,
      endedAt: '2026-01-05T09:23:20.000Z',
      shadowTrack: null,
    });
    await runInTimeSlices(computation, clock);
    expect(clock.yieldToEventLoop.mock.calls.length).toBeGreaterThanOrEqual(5);
  });

  test('is stored with yields', async () => {
    const {clock} = await storeLongRun();
    expect(clock.yieldToEventLoop.mock.calls.length).toBeGreaterThanOrEqual(5);
  });

  test('is loaded with yields', async () => {
    const {clock, repository} = await storeLongRun();
    clock.yieldToEventLoop.mockClear();
    await repository.loadRun('run-1');
    expect(clock.yieldToEventLoop.mock.calls.length).toBeGreaterThanOrEqual(5);
  });

  test('is loaded unchanged', async () => {
    const {repository, record} = await storeLongRun();
    expect(await repository.loadRun('run-1')).toEqual(record);
  });
});
