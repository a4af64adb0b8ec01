import {
  buildLine,
  buildSignal,
  buildSplit,
  buildTone,
  createQueueFixture,
} from './createQueueFixture';

describe('playback', () => {
  test("passes the cue's volume to the output", async () => {
    const {output, runSchedule} = createQueueFixture();

    await runSchedule([0, buildSignal(2, 0.7)]);

    expect(output.playFile.mock.calls).toEqual([['signal-2.wav', 0.7]]);
  });

  test('does not activate the audio session for a cue at volume 0', async () => {
    expect(
      await createQueueFixture().runSchedule([0, buildSignal(1, 0)]),
    ).toEqual([]);
  });

  test('skips a file that cannot be played', async () => {
    const {output, runSchedule} = createQueueFixture();
    output.playFile.mockRejectedValueOnce(new Error('File not found'));

    expect(await runSchedule([0, buildSignal(1), buildLine('near30')])).toEqual(
      ['0 coach-near30-1', '3 deactivate'],
    );
  });

  test('stops a file that has not called back after 6 s', async () => {
    const {output, runSchedule} = createQueueFixture();
    output.playFile.mockReturnValueOnce(new Promise(() => {}));

    expect(
      await runSchedule([0, buildTone('finish'), buildLine('win')]),
    ).toEqual(['6 stop', '6 coach-win-1', '9 deactivate']);
  });

  test('stops speech that has not called back after 15 s', async () => {
    const {output, runSchedule} = createQueueFixture();
    output.speakText.mockReturnValueOnce(new Promise(() => {}));

    expect(await runSchedule([0, buildSplit()])).toEqual([
      '15 stop',
      '15 deactivate',
    ]);
  });
});

describe('line selection', () => {
  test('rotates through the lines of a trigger', async () => {
    const {output, runSchedule} = createQueueFixture();
    const line = buildLine('near10', 'rival');

    await runSchedule([0, line], [30, line], [60, line], [90, line]);

    expect(output.playFile.mock.calls.map(([fileName]) => fileName)).toEqual([
      'rival-near10-1.wav',
      'rival-near10-2.wav',
      'rival-near10-3.wav',
      'rival-near10-1.wav',
    ]);
  });

  test('selects the first line of a launch from the wall time', async () => {
    const {runSchedule} = createQueueFixture({wallTimeMs: 2});

    expect(await runSchedule([0, buildLine('start')])).toContain(
      '0 coach-start-3',
    );
  });
});

describe('previewCue', () => {
  test('stops the playing cue and clears the waiting ones', async () => {
    const {clock, events, queue} = createQueueFixture();
    queue.enqueueCue(buildLine('win'));
    queue.enqueueCue(buildSplit());
    await clock.advanceTime(1000);

    queue.previewCue(buildLine('start', 'calm'));
    await clock.advanceTime(30_000);

    expect(events).toEqual([
      '0 coach-win-1',
      '1 stop',
      '1 calm-start-1',
      '4 deactivate',
    ]);
  });

  test('plays the test signal again at once', async () => {
    const {clock, events, queue} = createQueueFixture();

    queue.previewCue(buildSignal(2));
    await clock.advanceTime(500);
    queue.previewCue(buildSignal(2));

    expect(events).toEqual(['0 signal-2', '0.5 stop', '0.5 signal-2']);
  });
});

describe('waitUntilIdle', () => {
  test('resolves when the queue is empty', async () => {
    await expect(
      createQueueFixture().queue.waitUntilIdle(),
    ).resolves.toBeUndefined();
  });

  test('resolves after the last cue and the deactivation', async () => {
    const {clock, events, queue} = createQueueFixture();
    queue.enqueueCue(buildTone('finish'));
    queue.enqueueCue(buildLine('win'));

    queue.waitUntilIdle().then(() => events.push('idle'));
    await clock.advanceTime(4000);

    expect(events).toEqual([
      '0 tone-finish',
      '1 coach-win-1',
      '4 deactivate',
      'idle',
    ]);
  });
});
