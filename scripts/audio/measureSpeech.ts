import path from 'node:path';
import {runProgram, runSox} from './programs';

const MEASURE_PITCH_SCRIPT = path.join(__dirname, 'measurePitch.praat');
const RECOGNIZER_SAMPLE_RATE_HZ = 16_000;

export interface SpeechMeasurement {
  medianPitchHz: number;
  recognizedText: string;
  wordCount: number;
  wordErrorCount: number;
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[a-z']+/g) ?? [];
}

/** The Levenshtein distance between two word sequences. */
function countWordErrors(expected: string[], actual: string[]): number {
  let previousRow = Array.from(
    {length: actual.length + 1},
    (_, index) => index,
  );
  expected.forEach((expectedWord, rowIndex) => {
    const row = [rowIndex + 1];
    actual.forEach((actualWord, index) => {
      const substitutionCost = expectedWord === actualWord ? 0 : 1;
      row.push(
        Math.min(
          previousRow[index] + substitutionCost,
          previousRow[index + 1] + 1,
          row[index] + 1,
        ),
      );
    });
    previousRow = row;
  });
  return previousRow[actual.length];
}

/** Writes an intermediate file beside `filePath`. */
export async function measureSpeech(
  filePath: string,
  expectedText: string,
): Promise<SpeechMeasurement> {
  const resampledPath = `${filePath}.recognizer.wav`;
  await runSox([
    ...[filePath, resampledPath],
    ...['rate', RECOGNIZER_SAMPLE_RATE_HZ, 'pad', 0.3, 0.3],
  ]);
  const recognition = await runProgram('pocketsphinx_continuous', [
    '-infile',
    resampledPath,
  ]);
  const pitch = await runProgram('praat', [
    '--run',
    MEASURE_PITCH_SCRIPT,
    filePath,
  ]);
  const expectedWords = splitWords(expectedText);
  const recognizedWords = splitWords(recognition.stdout);
  return {
    medianPitchHz: Number(pitch.stdout),
    recognizedText: recognizedWords.join(' '),
    wordCount: expectedWords.length,
    wordErrorCount: countWordErrors(expectedWords, recognizedWords),
  };
}
