import {systemClock} from '../../src/services/systemClock';

beforeEach(() => jest.useFakeTimers({now: 1767254400000}));

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('keeps monotonic time when the system time is set', () => {
  jest.advanceTimersByTime(500);
  jest.setSystemTime(1000);
  expect(systemClock.getWallTimeMs()).toBe(1000);
  expect(systemClock.getMonotonicTimeMs()).toBe(500);
});

test.each([
  [-120, 120],
  [300, -300],
  [0, 0],
])(
  'converts time zone offset %i to %i minutes east of UTC',
  (timezoneOffset, expected) => {
    jest
      .spyOn(Date.prototype, 'getTimezoneOffset')
      .mockReturnValue(timezoneOffset);
    expect(systemClock.getUtcOffsetMinutes(1767254400000)).toBe(expected);
  },
);

test('fires a timer after its delay', () => {
  const callback = jest.fn();
  systemClock.startTimer(1000, callback);
  jest.advanceTimersByTime(999);
  expect(callback).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(callback).toHaveBeenCalledTimes(1);
});

test('does not fire a cancelled timer', () => {
  const callback = jest.fn();
  const cancelTimer = systemClock.startTimer(1000, callback);
  cancelTimer();
  jest.advanceTimersByTime(1000);
  expect(callback).not.toHaveBeenCalled();
});
