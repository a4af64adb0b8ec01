import {createFakeClock} from './createFakeClock';

test('fires timers in order of due time', async () => {
  const clock = createFakeClock();
  const firingTimesMs: number[] = [];
  const recordTime = () => firingTimesMs.push(clock.getMonotonicTimeMs());
  clock.startTimer(300, recordTime);
  clock.startTimer(100, recordTime);
  clock.startTimer(501, recordTime);

  await clock.advanceTime(500);

  expect(firingTimesMs).toEqual([100, 300]);
});

test('fires a timer that a promise callback starts during the advance', async () => {
  const clock = createFakeClock();
  const callback = jest.fn();
  clock.startTimer(100, async () => {
    await clock.yieldToEventLoop();
    await clock.yieldToEventLoop();
    clock.startTimer(100, callback);
  });

  await clock.advanceTime(200);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('does not fire a cancelled timer', async () => {
  const clock = createFakeClock();
  const callback = jest.fn();
  const cancelTimer = clock.startTimer(100, callback);

  cancelTimer();
  await clock.advanceTime(200);

  expect(callback).not.toHaveBeenCalled();
});
