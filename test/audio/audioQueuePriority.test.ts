import {
  buildLine,
  buildSignal,
  buildSplit,
  buildTone,
  createQueueFixture,
} from './createQueueFixture';

function runSchedule(...steps) {
  return createQueueFixture().runSchedule(...steps);
}

describe('signals and voice lines', () => {
  test('plays the signal before a line from the same fix', async () => {
    expect(await runSchedule([0, buildLine('near30'), buildSignal(1)])).toEqual(
      ['0 signal-1', '1 coach-near30-1', '4 deactivate'],
    );
  });

  test('delays a double signal until the line has ended', async () => {
    expect(
      await runSchedule([0, buildLine('halfway')], [1, buildSignal(2)]),
    ).toEqual(['0 coach-halfway-1', '3 signal-2', '4 deactivate']);
  });

  test('interrupts a line for a triple signal and does not repeat it', async () => {
    expect(
      await runSchedule([0, buildLine('halfway')], [1, buildSignal(3)]),
    ).toEqual(['0 coach-halfway-1', '1 stop', '1 signal-3', '2 deactivate']);
  });

  test('keeps only the newest waiting signal', async () => {
    expect(
      await runSchedule(
        [0, buildSplit()],
        [3, buildSignal(1)],
        [5, buildSignal(2)],
      ),
    ).toEqual(['0 split', '7 signal-2', '8 deactivate']);
  });

  test('drops a signal that repeats within 2 s of a delayed one', async () => {
    expect(
      await runSchedule(
        [0, buildSplit()],
        [3, buildSignal(1)],
        [8, buildSignal(1)],
      ),
    ).toEqual(['0 split', '7 signal-1', '8 deactivate']);
  });

  test('plays a closer signal within 2 s of a delayed one', async () => {
    expect(
      await runSchedule(
        [0, buildSplit()],
        [3, buildSignal(1)],
        [8, buildSignal(2)],
      ),
    ).toContain('8 signal-2');
  });
});

describe('the 5 s limit', () => {
  test('plays a cue that has waited exactly 5 s', async () => {
    expect(
      await runSchedule([0, buildSplit()], [2, buildLine('halfway')]),
    ).toContain('7 coach-halfway-1');
  });

  test('drops a cue that has waited more than 5 s', async () => {
    expect(
      await runSchedule([0, buildSplit()], [1.5, buildLine('halfway')]),
    ).toEqual(['0 split', '7 deactivate']);
  });

  test('does not apply to a split', async () => {
    expect(
      await runSchedule([0, buildSplit('first'), buildSplit('second')]),
    ).toEqual(['0 first', '7 second', '14 deactivate']);
  });

  test('does not apply to the finish tone and the win line', async () => {
    expect(
      await runSchedule(
        [0, buildSplit()],
        [1, buildTone('finish'), buildLine('win')],
      ),
    ).toEqual(['0 split', '7 tone-finish', '8 coach-win-1', '11 deactivate']);
  });
});

describe('spoken splits', () => {
  test('waits for the signal and the line of the same fix', async () => {
    expect(
      await runSchedule([
        0,
        buildSplit(),
        buildLine('halfway'),
        buildSignal(1),
      ]),
    ).toEqual(['0 signal-1', '1 coach-halfway-1', '4 split', '11 deactivate']);
  });

  test('is not interrupted by a double signal', async () => {
    expect(await runSchedule([0, buildSplit()], [4, buildSignal(2)])).toEqual([
      '0 split',
      '7 signal-2',
      '8 deactivate',
    ]);
  });

  test('restarts once and completes while triple signals repeat every 5 s', async () => {
    const events = await runSchedule(
      [0, buildSignal(3)],
      [3, buildSplit()],
      [5, buildSignal(3)],
      [10, buildSignal(3)],
      [15, buildSignal(3)],
    );

    expect(events).toEqual([
      '0 signal-3',
      '1 deactivate',
      '3 split',
      '5 stop',
      '5 signal-3',
      '6 split',
      '13 signal-3',
      '14 deactivate',
      '15 signal-3',
      '16 deactivate',
    ]);
  });

  test('follows the result when the run finishes at the split', async () => {
    expect(
      await runSchedule([
        0,
        buildSplit(),
        buildTone('finish'),
        buildLine('win'),
      ]),
    ).toEqual(['0 tone-finish', '1 coach-win-1', '4 split', '11 deactivate']);
  });
});

describe('tones and the finish', () => {
  test('plays each countdown tone on its second', async () => {
    const {runSchedule: runCountdown} = createQueueFixture({fileMs: 600});
    const tick = buildTone('countdown');

    const events = await runCountdown(
      [0, tick],
      [1, tick],
      [2, tick],
      [3, buildTone('start')],
    );

    expect(events.filter(event => event.includes('tone'))).toEqual([
      '0 tone-countdown',
      '1 tone-countdown',
      '2 tone-countdown',
      '3 tone-start',
    ]);
  });

  test('a pause tone stops the line and cancels the waiting signal', async () => {
    expect(
      await runSchedule(
        [0, buildLine('halfway')],
        [1, buildSignal(1)],
        [2, buildTone('pause')],
      ),
    ).toEqual(['0 coach-halfway-1', '2 stop', '2 tone-pause', '3 deactivate']);
  });

  test('a loss stops the signal and cancels the waiting line', async () => {
    expect(
      await runSchedule(
        [0, buildSignal(3), buildLine('near10')],
        [0.5, buildTone('loss'), buildLine('loss')],
      ),
    ).toEqual([
      '0 signal-3',
      '0.5 stop',
      '0.5 tone-loss',
      '1.5 coach-loss-1',
      '4.5 deactivate',
    ]);
  });

  test('a win line cancels the signal of the same fix', async () => {
    expect(await runSchedule([0, buildSignal(2), buildLine('win')])).toEqual([
      '0 coach-win-1',
      '3 deactivate',
    ]);
  });

  test('the start tone of the next run waits for the loss line', async () => {
    expect(
      await runSchedule([0, buildLine('loss')], [1, buildTone('start')]),
    ).toEqual(['0 coach-loss-1', '3 tone-start', '4 deactivate']);
  });
});
