import type {AudioOutput, Clock} from '../../src/services/types';
import {createFakeAudioOutput} from '../../test/fakes/createFakeAudioOutput';
import type {DeviceStores} from '../device/types';

const MAX_LOG_ENTRY_COUNT = 200;

/** Plays the app's audio files and the browser's speech, in real time. */
function createAudibleOutput(): AudioOutput {
  let stopCurrentSound = (): void => {};

  return {
    playFile: (fileName, volume) =>
      new Promise((resolve, reject) => {
        // Vite serves src/assets/audio as its `publicDir`.
        const element = new Audio(`/${fileName}`);
        element.volume = volume;
        element.onended = () => resolve();
        stopCurrentSound = () => {
          resolve();
          element.pause();
        };
        element.play().catch(reject);
      }),
    speakText: (text, volume) =>
      new Promise((resolve, reject) => {
        const utterance = new SpeechSynthesisUtterance(text);
        utterance.lang = 'en';
        utterance.volume = volume;
        utterance.onend = () => resolve();
        utterance.onerror = event =>
          reject(new Error(`Speech synthesis failed: ${event.error}`));
        stopCurrentSound = () => {
          resolve();
          speechSynthesis.cancel();
        };
        speechSynthesis.speak(utterance);
      }),
    stopPlayback: () => stopCurrentSound(),
    deactivateSession: () => {},
  };
}

/** Logs every sound. While the clock is frozen, sounds are silent and last 1 s. */
export function createBrowserAudio(
  {controls, outputs}: DeviceStores,
  clock: Clock,
): AudioOutput {
  const audibleOutput = createAudibleOutput();
  const silentOutput = createFakeAudioOutput(clock);

  function getOutput(): AudioOutput {
    return controls.getState().timeScale === 0 ? silentOutput : audibleOutput;
  }

  function logSound(content: string, volume: number): void {
    const {audioLog} = outputs.getState();
    const id = (audioLog.at(-1)?.id ?? 0) + 1;
    const entry = {id, wallTimeMs: clock.getWallTimeMs(), content, volume};
    outputs.setState({
      audioLog: [...audioLog, entry].slice(-MAX_LOG_ENTRY_COUNT),
    });
  }

  return {
    async playFile(fileName, volume) {
      logSound(fileName, volume);
      await getOutput().playFile(fileName, volume);
    },
    async speakText(text, volume) {
      logSound(text, volume);
      await getOutput().speakText(text, volume);
    },
    stopPlayback() {
      audibleOutput.stopPlayback();
      silentOutput.stopPlayback();
    },
    deactivateSession: () => {},
  };
}
