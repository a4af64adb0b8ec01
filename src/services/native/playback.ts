/** One sound or utterance in progress. */
export interface Playback {
  /** Resolves at the end or on `stop`; rejects when playback fails. */
  completion: Promise<void>;
  /** Has no effect after completion. */
  stop(): void;
}
