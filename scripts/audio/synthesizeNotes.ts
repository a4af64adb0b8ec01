import {writeFile} from 'node:fs/promises';
import {SAMPLE_RATE_HZ} from './levels';
import {runSox} from './programs';
import type {BeepCount, Tone} from '../../src/domain/cues';

// Gives other audio time to duck, and Bluetooth headphones time to wake.
const LEADING_SILENCE_SECONDS = 0.1;
const TRAILING_SILENCE_SECONDS = 0.05;
// A ramp at each end of a note prevents a click.
const RAMP_SECONDS = 0.006;

const PULSE_FREQUENCY_HZ = 1000;
const PULSE_SECONDS = 0.14;
const PULSE_GAP_SECONDS = 0.11;

const PITCH_HZ = {
  G4: 392,
  Bb4: 466.16,
  C5: 523.25,
  D5: 587.33,
  E5: 659.26,
  G5: 783.99,
  B5: 987.77,
  C6: 1046.5,
  E6: 1318.51,
};

interface Note {
  frequencyHz: number;
  startSeconds: number;
  durationSeconds: number;
  /** The amplitude of each harmonic, from the fundamental upwards. */
  harmonicAmplitudes: number[];
  /** The exponential decay rate of the fundamental; 0 for a steady note. */
  decayPerSecond: number;
}

/** Notes that decay like a struck bar, unlike the steady pulses of a signal. */
function createChime(
  pitches: (keyof typeof PITCH_HZ)[],
  intervalSeconds: number,
  durationSeconds: number,
): Note[] {
  return pitches.map((pitch, index) => ({
    frequencyHz: PITCH_HZ[pitch],
    startSeconds: index * intervalSeconds,
    durationSeconds,
    harmonicAmplitudes: [0.2, 0.06, 0.02, 0.03],
    decayPerSecond: 4.5 / durationSeconds,
  }));
}

export const TONE_NOTES: Record<Tone, Note[]> = {
  countdown: createChime(['E5'], 0, 0.45),
  start: createChime(['E5', 'B5', 'E6'], 0, 0.8),
  pause: createChime(['G5', 'C5'], 0.16, 0.55),
  resume: createChime(['C5', 'G5'], 0.16, 0.55),
  finish: createChime(['C5', 'E5', 'G5', 'C6'], 0.13, 0.9),
  loss: createChime(['D5', 'Bb4', 'G4'], 0.26, 0.8),
};

/** Each pulse has the same level, so only the cue's volume changes loudness. */
export function createSignalNotes(beepCount: BeepCount): Note[] {
  return Array.from({length: beepCount}, (_, index) => ({
    frequencyHz: PULSE_FREQUENCY_HZ,
    startSeconds: index * (PULSE_SECONDS + PULSE_GAP_SECONDS),
    durationSeconds: PULSE_SECONDS,
    // The harmonics at −6 and −12 dB keep the pulse audible over music.
    harmonicAmplitudes: [0.32, 0.16, 0.08],
    decayPerSecond: 0,
  }));
}

function computeNoteSample(note: Note, timeSeconds: number): number {
  const elapsedSeconds = timeSeconds - note.startSeconds;
  const secondsFromEdge = Math.min(
    elapsedSeconds,
    note.durationSeconds - elapsedSeconds,
  );
  if (secondsFromEdge <= 0) {
    return 0;
  }
  const rampGain = Math.min(1, secondsFromEdge / RAMP_SECONDS);
  return note.harmonicAmplitudes.reduce((sum, amplitude, index) => {
    const harmonicTime = (index + 1) * elapsedSeconds;
    const decayGain = Math.exp(-note.decayPerSecond * harmonicTime);
    const phase = 2 * Math.PI * note.frequencyHz * harmonicTime;
    return sum + amplitude * rampGain * decayGain * Math.sin(phase);
  }, 0);
}

/** Writes the notes to `outputPath`, and an intermediate file beside it. */
export async function synthesizeNotes(
  notes: Note[],
  outputPath: string,
): Promise<void> {
  const durationSeconds = Math.max(
    ...notes.map(note => note.startSeconds + note.durationSeconds),
  );
  const samples = Float32Array.from(
    {length: Math.round(durationSeconds * SAMPLE_RATE_HZ)},
    (_, index) =>
      notes.reduce(
        (sum, note) => sum + computeNoteSample(note, index / SAMPLE_RATE_HZ),
        0,
      ),
  );
  const rawPath = `${outputPath}.f32`;
  await writeFile(rawPath, samples);
  await runSox([
    ...['--rate', SAMPLE_RATE_HZ, '--channels', 1, rawPath],
    ...['--bits', 16, '--encoding', 'signed-integer', outputPath],
    ...['pad', LEADING_SILENCE_SECONDS, TRAILING_SILENCE_SECONDS],
  ]);
}
