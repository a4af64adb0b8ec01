import {runProgram} from './programs';

export const SAMPLE_RATE_HZ = 24_000;
const TARGET_LOUDNESS_LUFS = -16;
const LOUDNESS_TOLERANCE_LU = 0.2;
const MAX_NORMALIZATION_PASSES = 6;
const MAX_TRUE_PEAK_DBTP = -1;
// −3 dBFS. The limiter sees sample peaks, which are lower than true peaks.
const LIMITER_CEILING = 0.71;
// A line has to fit between two signal groups, which start 5 s apart.
const MAX_DURATION_SECONDS = 4;

export interface Levels {
  loudnessLufs: number;
  truePeakDbtp: number;
  durationSeconds: number;
}

function parseMeasurement(output: string, pattern: RegExp): number {
  const match = pattern.exec(output);
  if (match === null) {
    throw new Error(`ffmpeg output does not match ${pattern}:\n${output}`);
  }
  return Number(match[1]);
}

export async function measureLevels(filePath: string): Promise<Levels> {
  // EBU R 128 measures blocks of 400 ms; the padding completes the last one.
  const {stderr} = await runProgram('ffmpeg', [
    ...['-i', filePath],
    ...['-af', 'apad=pad_dur=0.4,ebur128=peak=true:framelog=verbose'],
    ...['-f', 'null', '-'],
  ]);
  const {stdout} = await runProgram('sox', ['--info', '-D', filePath]);
  return {
    loudnessLufs: parseMeasurement(stderr, /I:\s+(\S+) LUFS/),
    truePeakDbtp: parseMeasurement(stderr, /Peak:\s+(\S+) dBFS/),
    durationSeconds: Number(stdout),
  };
}

/** Limiting lowers the loudness, so the gain is corrected in several passes. */
export async function normalizeLoudness(
  inputPath: string,
  outputPath: string,
): Promise<void> {
  let gainDb = 0;
  for (let pass = 0; pass < MAX_NORMALIZATION_PASSES; pass += 1) {
    const limiter = `alimiter=limit=${LIMITER_CEILING}:level=false`;
    await runProgram('ffmpeg', [
      ...['-y', '-i', inputPath, '-af', `volume=${gainDb}dB,${limiter}`],
      ...['-c:a', 'pcm_s16le', '-bitexact', outputPath],
    ]);
    const {loudnessLufs} = await measureLevels(outputPath);
    const errorLu = TARGET_LOUDNESS_LUFS - loudnessLufs;
    if (Math.abs(errorLu) <= LOUDNESS_TOLERANCE_LU) {
      return;
    }
    gainDb += errorLu;
  }
  throw new Error(`${inputPath} did not reach ${TARGET_LOUDNESS_LUFS} LUFS`);
}

/** Returns one message for each limit that the file exceeds. */
export function findLevelErrors(fileName: string, levels: Levels): string[] {
  const errors = [];
  if (levels.truePeakDbtp > MAX_TRUE_PEAK_DBTP) {
    errors.push(
      `${fileName}: true peak is ${levels.truePeakDbtp} dBTP, expected at most ${MAX_TRUE_PEAK_DBTP}`,
    );
  }
  if (levels.durationSeconds >= MAX_DURATION_SECONDS) {
    errors.push(
      `${fileName}: duration is ${levels.durationSeconds} s, expected less than ${MAX_DURATION_SECONDS}`,
    );
  }
  return errors;
}
