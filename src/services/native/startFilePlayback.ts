import Sound from 'react-native-sound';
import type {Playback} from './playback';

/** The Xcode project copies src/assets/audio into the bundle under this name. */
const AUDIO_DIRECTORY = 'audio';

export function startFilePlayback(fileName: string, volume: number): Playback {
  let isStopped = false;
  let resolveCompletion = (): void => {};
  let sound: Sound;

  const completion = new Promise<void>((resolve, reject) => {
    resolveCompletion = resolve;

    function handleEnd(isSuccess: boolean): void {
      sound.release();
      if (isSuccess) {
        resolve();
      } else {
        reject(new Error(`Playback of ${fileName} failed`));
      }
    }

    function handleLoad(error: unknown): void {
      if (error) {
        reject(new Error(`Cannot load ${fileName}`, {cause: error}));
      } else if (isStopped) {
        sound.release();
      } else {
        sound.setVolume(volume);
        sound.play(handleEnd);
      }
    }

    const path = `${AUDIO_DIRECTORY}/${fileName}`;
    sound = new Sound(path, Sound.MAIN_BUNDLE, handleLoad);
  });

  return {
    completion,
    stop() {
      isStopped = true;
      // `release` stops the player and discards its callback.
      sound.release();
      resolveCompletion();
    },
  };
}
