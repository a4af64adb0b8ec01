import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {runProgram, runSox} from './programs';
import {SAMPLE_RATE_HZ} from './levels';
import type {VoiceLine} from '../../src/assets/voiceLines';
import type {Character} from '../../src/domain/models';

const RAISE_PITCH_SCRIPT = path.join(__dirname, 'raisePitch.praat');

async function runFlite(
  text: string,
  outputPath: string,
  voice: string,
  features: string[],
): Promise<void> {
  await runProgram('flite', [
    ...['-voice', voice],
    ...features.flatMap(feature => ['--setf', feature]),
    ...['-t', text, '-o', outputPath],
  ]);
}

async function runFestival(
  text: string,
  outputPath: string,
  speechRate: number,
): Promise<void> {
  const textPath = `${outputPath}.txt`;
  await writeFile(textPath, text);
  const setRate = `(set! hts_engine_params (cons '("-r" ${speechRate}) hts_engine_params))`;
  await runProgram('text2wave', [
    ...['-eval', '(voice_cmu_us_slt_arctic_hts)', '-eval', setRate],
    ...['-o', outputPath, textPath],
  ]);
}

const SYNTHESIZERS: Record<
  Character,
  (text: string, outputPath: string) => Promise<void>
> = {
  coach: (text, outputPath) =>
    runFlite(text, outputPath, 'rms', ['duration_stretch=0.95']),
  rival: (text, outputPath) =>
    runFlite(text, outputPath, 'awb', [
      'int_f0_target_mean=140',
      'int_f0_target_stddev=20',
    ]),
  async calm(text, outputPath) {
    const festivalPath = `${outputPath}.festival.wav`;
    await runFestival(text, festivalPath, 0.93);
    // Lowers the pitch and the formants, so that Calm differs from Friend.
    await runSox([festivalPath, outputPath, 'gain', -3, 'speed', 0.9]);
  },
  async friend(text, outputPath) {
    const festivalPath = `${outputPath}.festival.wav`;
    await runFestival(text, festivalPath, 0.95);
    await runProgram('praat', [
      '--run',
      RAISE_PITCH_SCRIPT,
      festivalPath,
      outputPath,
    ]);
  },
};

/** Writes the line to `outputPath`, and intermediate files beside it. */
export async function synthesizeSpeech(
  line: VoiceLine,
  outputPath: string,
): Promise<void> {
  const untrimmedPath = `${outputPath}.untrimmed.wav`;
  await SYNTHESIZERS[line.character](line.text, untrimmedPath);
  const trimLeadingSilence = ['silence', 1, 0.005, '-55d'];
  await runSox([
    ...[untrimmedPath, outputPath],
    ...['gain', -3, 'highpass', 60, 'rate', SAMPLE_RATE_HZ],
    ...[...trimLeadingSilence, 'reverse', ...trimLeadingSilence, 'reverse'],
    // The leading silence gives other audio time to duck.
    ...['pad', 0.1, 0.05],
  ]);
}
