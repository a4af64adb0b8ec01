import Sound from 'react-native-sound';
import type {AudioOutput} from '../types';
import type {Playback} from './playback';
import {startFilePlayback} from './startFilePlayback';
import {startSpeechPlayback} from './startSpeechPlayback';

// The category is set for every sound, because iOS resets it when its media
// services restart and the default category stops the runner's music.
// patches/react-native-sound makes the second argument duck other audio.
function activateSession(): void {
  Sound.setCategory('Playback', true);
  Sound.setActive(true);
}

export function createAudioOutput(): AudioOutput {
  let playback: Playback | null = null;

  function stopPlayback(): void {
    playback?.stop();
    playback = null;
  }

  function replacePlayback(startPlayback: () => Playback): Promise<void> {
    stopPlayback();
    activateSession();
    playback = startPlayback();
    return playback.completion;
  }

  return {
    playFile: (fileName, volume) =>
      replacePlayback(() => startFilePlayback(fileName, volume)),
    speakText: (text, volume) =>
      replacePlayback(() => startSpeechPlayback(text, volume)),
    stopPlayback,
    deactivateSession() {
      // iOS reports an error when a session with a running player deactivates.
      stopPlayback();
      Sound.setActive(false);
    },
  };
}
