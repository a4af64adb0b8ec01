import Speech from '@mhpdev/react-native-speech';
import {DeviceEventEmitter, NativeModules} from 'react-native';
import {createAudioOutput} from '../../src/services/native/createAudioOutput';
import {createAudioQueue} from '../../src/tasks/createAudioQueue';
import {createFakeClock} from '../fakes/createFakeClock';

// The library's JavaScript runs unmodified; only its native module is replaced.
jest.mock('react-native-sound', () => {
  require('react-native').NativeModules.RNSound = {
    getDirectories: () => ({MainBundlePath: '/Yesterpace.app'}),
    setCategory: jest.fn(),
    setActive: jest.fn(),
    prepare: jest.fn(),
    setVolume: jest.fn(),
    play: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('react-native-sound');
});

jest.mock('@mhpdev/react-native-speech', () => {
  const {DeviceEventEmitter: emitter} = require('react-native');
  return {
    speak: jest.fn(async () => 'utterance-1'),
    stop: jest.fn(async () => {}),
    onFinish: (listener: unknown) => emitter.addListener('onFinish', listener),
    onPause: (listener: unknown) => emitter.addListener('onPause', listener),
    onStopped: (listener: unknown) =>
      emitter.addListener('onStopped', listener),
  };
});

const nativeSound = NativeModules.RNSound;
const audio = createAudioOutput();

function completeLoad(error: object | null = null) {
  const [, , , callback] = nativeSound.prepare.mock.lastCall;
  callback(error);
}

function completePlay(isSuccess = true) {
  const [, callback] = nativeSound.play.mock.lastCall;
  callback(isSuccess);
}

async function isSettled(promise: Promise<void>) {
  const onSettled = jest.fn();
  promise.then(onSettled, onSettled);
  await new Promise(resolve => setImmediate(resolve));
  return onSettled.mock.calls.length > 0;
}

/** Wraps the promise, so that awaiting the start does not await the end. */
async function startSpeech() {
  const completion = audio.speakText('One kilometre', 0.8);
  await isSettled(completion);
  return {completion};
}

beforeEach(async () => {
  audio.stopPlayback();
  await Promise.resolve();
  jest.clearAllMocks();
});

describe('playFile', () => {
  test("loads the file from the bundle's audio directory", () => {
    audio.playFile('signal-1.wav', 1);
    expect(nativeSound.prepare.mock.lastCall[0]).toBe(
      '/Yesterpace.app/audio/signal-1.wav',
    );
  });

  test('plays at the given volume', () => {
    audio.playFile('signal-1.wav', 0.4);
    completeLoad();
    expect(nativeSound.setVolume).toHaveBeenCalledWith(expect.any(Number), 0.4);
  });

  test('resolves only when the sound ends', async () => {
    const completion = audio.playFile('signal-1.wav', 1);
    completeLoad();
    expect(await isSettled(completion)).toBe(false);
    completePlay();
    await expect(completion).resolves.toBeUndefined();
  });

  test('releases the player when the sound ends', () => {
    audio.playFile('signal-1.wav', 1);
    completeLoad();
    completePlay();
    expect(nativeSound.release).toHaveBeenCalledTimes(1);
  });

  test('rejects when the file cannot be loaded', async () => {
    const completion = audio.playFile('missing.wav', 1);
    completeLoad({code: 'ENSOSSTATUSERRORDOMAIN2003334207'});
    await expect(completion).rejects.toThrow('Cannot load missing.wav');
  });

  test('rejects when the player fails', async () => {
    const completion = audio.playFile('signal-1.wav', 1);
    completeLoad();
    completePlay(false);
    await expect(completion).rejects.toThrow('Playback of signal-1.wav failed');
  });

  test('resolves on stop when the player never calls back', async () => {
    const completion = audio.playFile('signal-1.wav', 1);
    completeLoad();
    audio.stopPlayback();
    await expect(completion).resolves.toBeUndefined();
  });

  test('releases without playing a sound that was stopped while loading', () => {
    audio.playFile('signal-1.wav', 1);
    audio.stopPlayback();
    completeLoad();
    expect(nativeSound.play).not.toHaveBeenCalled();
    expect(nativeSound.release).toHaveBeenCalledTimes(1);
  });
});

describe('speakText', () => {
  test("speaks in English without the speech library's session handling", async () => {
    await startSpeech();
    expect(Speech.speak).toHaveBeenCalledWith('One kilometre', {
      language: 'en-US',
      ducking: false,
      silentMode: 'obey',
      volume: 0.8,
    });
  });

  test.each(['onFinish', 'onStopped'])('resolves on %s', async eventName => {
    const {completion} = await startSpeech();
    DeviceEventEmitter.emit(eventName, {id: 'utterance-1'});
    await expect(completion).resolves.toBeUndefined();
  });

  test('cancels an utterance that iOS pauses', async () => {
    const {completion} = await startSpeech();
    DeviceEventEmitter.emit('onPause', {id: 'utterance-1'});
    expect(Speech.stop).toHaveBeenCalledTimes(1);
    await expect(completion).resolves.toBeUndefined();
  });

  test('ignores the end of an earlier utterance', async () => {
    const {completion} = await startSpeech();
    DeviceEventEmitter.emit('onStopped', {id: 'utterance-0'});
    expect(await isSettled(completion)).toBe(false);
  });

  test('removes its listeners at the end', async () => {
    const {completion} = await startSpeech();
    DeviceEventEmitter.emit('onFinish', {id: 'utterance-1'});
    await completion;
    expect(DeviceEventEmitter.listenerCount('onFinish')).toBe(0);
  });

  test('rejects when the synthesizer fails', async () => {
    jest.mocked(Speech.speak).mockRejectedValueOnce(new Error('speech_error'));
    await expect(audio.speakText('One kilometre', 1)).rejects.toThrow(
      'speech_error',
    );
  });

  test('is stopped by the next sound', async () => {
    const {completion} = await startSpeech();
    audio.playFile('signal-3.wav', 1);
    expect(Speech.stop).toHaveBeenCalledTimes(1);
    await expect(completion).resolves.toBeUndefined();
  });
});

describe('audio session', () => {
  test('sets the ducking category for each sound and utterance', async () => {
    await startSpeech();
    audio.playFile('signal-1.wav', 1);
    expect(nativeSound.setCategory.mock.calls).toEqual([
      ['Playback', true],
      ['Playback', true],
    ]);
  });

  test('sets the category before it activates the session', () => {
    audio.playFile('signal-1.wav', 1);
    expect(nativeSound.setCategory.mock.invocationCallOrder[0]).toBeLessThan(
      nativeSound.setActive.mock.invocationCallOrder[0],
    );
  });

  test('stays active after a sound ends', () => {
    audio.playFile('signal-1.wav', 1);
    completeLoad();
    completePlay();
    expect(nativeSound.setActive.mock.calls).toEqual([[true]]);
  });

  test('is deactivated by deactivateSession', () => {
    audio.deactivateSession();
    expect(nativeSound.setActive.mock.calls).toEqual([[false]]);
  });
});

describe('with the audio queue', () => {
  const signal = {kind: 'signal', beepCount: 1, volume: 1} as const;

  test('deactivates the session after the queue drains', async () => {
    const clock = createFakeClock();
    createAudioQueue(audio, clock).enqueueCue(signal);
    await clock.advanceTime(0);
    completeLoad();
    completePlay();
    await clock.advanceTime(1000);
    expect(nativeSound.setActive.mock.calls).toEqual([[true], [false]]);
  });

  test('deactivates the session when the player never calls back', async () => {
    const clock = createFakeClock();
    createAudioQueue(audio, clock).enqueueCue(signal);
    await clock.advanceTime(0);
    completeLoad();
    await clock.advanceTime(30_000);
    expect(nativeSound.setActive.mock.calls).toEqual([[true], [false]]);
  });
});
