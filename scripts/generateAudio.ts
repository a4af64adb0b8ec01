/** Generates and measures every WAV file in src/assets/audio. See docs/audio.md. */
import {copyFile, mkdtemp, readdir, rm} from 'node:fs/promises';
import {availableParallelism, tmpdir} from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import {
  AUDIO_FILE_NAMES,
  BEEP_COUNTS,
  getSignalFileName,
  getToneFileName,
} from '../src/assets/audioFiles';
import {VOICE_LINES} from '../src/assets/voiceLines';
import {TONES} from '../src/domain/cues';
import {CHARACTERS} from '../src/domain/models';
import {
  findLevelErrors,
  measureLevels,
  normalizeLoudness,
} from './audio/levels';
import {measureSpeech} from './audio/measureSpeech';
import {assertProgramsInstalled} from './audio/programs';
import {
  createSignalNotes,
  synthesizeNotes,
  TONE_NOTES,
} from './audio/synthesizeNotes';
import {synthesizeSpeech} from './audio/synthesizeSpeech';

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/assets/audio');

function mapConcurrently<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const limitConcurrency = pLimit(availableParallelism());
  return Promise.all(items.map(item => limitConcurrency(mapItem, item)));
}

async function generateFiles(directory: string): Promise<void> {
  for (const beepCount of BEEP_COUNTS) {
    const filePath = path.join(directory, getSignalFileName(beepCount));
    await synthesizeNotes(createSignalNotes(beepCount), filePath);
  }
  await mapConcurrently(TONES, async tone => {
    const filePath = path.join(directory, getToneFileName(tone));
    await synthesizeNotes(TONE_NOTES[tone], `${filePath}.source.wav`);
    await normalizeLoudness(`${filePath}.source.wav`, filePath);
  });
  await mapConcurrently(VOICE_LINES, async line => {
    const filePath = path.join(directory, line.file);
    await synthesizeSpeech(line, `${filePath}.source.wav`);
    await normalizeLoudness(`${filePath}.source.wav`, filePath);
  });
}

/** Prints the levels of each file, and throws when one exceeds a limit. */
async function verifyLevels(directory: string): Promise<void> {
  const rows = await mapConcurrently(AUDIO_FILE_NAMES, async file => ({
    file,
    ...(await measureLevels(path.join(directory, file))),
  }));
  console.table(rows);
  const errors = rows.flatMap(row => findLevelErrors(row.file, row));
  if (errors.length > 0) {
    throw new Error(errors.join('\n'));
  }
}

function computeSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

async function printSpeechReport(directory: string): Promise<void> {
  const results = await mapConcurrently(VOICE_LINES, async line => ({
    ...line,
    ...(await measureSpeech(path.join(directory, line.file), line.text)),
  }));
  console.table(
    results.filter(result => result.wordErrorCount > 0),
    ['file', 'text', 'recognizedText', 'wordErrorCount'],
  );
  console.table(
    CHARACTERS.map(character => {
      const lines = results.filter(result => result.character === character);
      const pitchSumHz = computeSum(lines.map(line => line.medianPitchHz));
      return {
        character,
        pitchHz: Math.round(pitchSumHz / lines.length),
        wordCount: computeSum(lines.map(line => line.wordCount)),
        wordErrorCount: computeSum(lines.map(line => line.wordErrorCount)),
      };
    }),
  );
}

async function replaceOutputFiles(directory: string): Promise<void> {
  for (const fileName of await readdir(OUTPUT_DIRECTORY)) {
    if (fileName.endsWith('.wav')) {
      await rm(path.join(OUTPUT_DIRECTORY, fileName));
    }
  }
  for (const fileName of AUDIO_FILE_NAMES) {
    await copyFile(
      path.join(directory, fileName),
      path.join(OUTPUT_DIRECTORY, fileName),
    );
  }
}

async function generateAudioFiles(): Promise<void> {
  assertProgramsInstalled();
  const directory = await mkdtemp(path.join(tmpdir(), 'yesterpace-audio-'));
  try {
    await generateFiles(directory);
    await printSpeechReport(directory);
    await verifyLevels(directory);
    await replaceOutputFiles(directory);
  } finally {
    await rm(directory, {recursive: true});
  }
}

generateAudioFiles().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
