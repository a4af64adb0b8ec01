import Speech, {type EventProps} from '@mhpdev/react-native-speech';
import type {Playback} from './playback';

// The library's own ducking deactivates the shared session when an utterance
// is cancelled, which would cut off the signal that interrupted it. With these
// options it leaves the session to createAudioOutput.
const VOICE_OPTIONS = {
  language: 'en-US',
  ducking: false,
  silentMode: 'obey',
} as const;

export function startSpeechPlayback(text: string, volume: number): Playback {
  let utteranceId: string | null = null;
  let isSpeaking = true;
  let resolveUtterance = (): void => {};

  // A cancelled utterance can report its end after the next one has started.
  function handleEnd(event: EventProps): void {
    if (event.id === utteranceId) {
      resolveUtterance();
    }
  }

  function stopUtterance(): void {
    if (isSpeaking) {
      Speech.stop();
      resolveUtterance();
    }
  }

  const subscriptions = [
    Speech.onFinish(handleEnd),
    Speech.onStopped(handleEnd),
    // Only iOS pauses an utterance, as for a call. It must not resume later.
    Speech.onPause(stopUtterance),
  ];
  const utterance = new Promise<void>((resolve, reject) => {
    resolveUtterance = resolve;
    Speech.speak(text, {...VOICE_OPTIONS, volume}).then(id => {
      utteranceId = id;
    }, reject);
  });

  return {
    completion: utterance.finally(() => {
      isSpeaking = false;
      subscriptions.forEach(subscription => subscription.remove());
    }),
    stop: stopUtterance,
  };
}
