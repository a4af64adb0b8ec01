import {createHash} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {AUDIO_FILE_NAMES} from '../../src/assets/audioFiles';
import {getVoiceLines} from '../../src/assets/voiceLines';
import {VOICE_TRIGGERS} from '../../src/domain/cues';
import {CHARACTERS} from '../../src/domain/models';

const AUDIO_DIRECTORY = path.join(__dirname, '../../src/assets/audio');

/** Reads a WAV file with the canonical 44-byte header. */
function readWav(fileName) {
  const bytes = readFileSync(path.join(AUDIO_DIRECTORY, fileName));
  const samples = new Int16Array(Uint8Array.from(bytes.subarray(44)).buffer);
  return {
    header: {
      container: bytes.toString('ascii', 8, 12),
      isPcm: bytes.readUInt16LE(20) === 1,
      channelCount: bytes.readUInt16LE(22),
      sampleRateHz: bytes.readUInt32LE(24),
      bitsPerSample: bytes.readUInt16LE(34),
      firstChunkId: bytes.toString('ascii', 36, 40),
    },
    samples,
    durationSeconds: samples.length / bytes.readUInt32LE(24),
  };
}

function getPeakDbfs(samples) {
  const peak = samples.reduce(
    (max, sample) => Math.max(max, Math.abs(sample)),
    0,
  );
  return 20 * Math.log10(peak / 32768);
}

/** Counts the sounds that follow at least 50 ms of digital silence. */
function countPulses(samples) {
  const soundIndexes = [...samples.keys()].filter(
    index => samples[index] !== 0,
  );
  return soundIndexes.filter(
    (sampleIndex, index) => sampleIndex - (soundIndexes[index - 1] ?? 0) > 1200,
  ).length;
}

const wavFiles = AUDIO_FILE_NAMES.map(name => ({name, ...readWav(name)}));

function listFileNames(predicate) {
  return wavFiles.filter(predicate).map(file => file.name);
}

test('the directory holds exactly the listed WAV files', () => {
  const fileNames = readdirSync(AUDIO_DIRECTORY).filter(
    name => !name.startsWith('LICENCE') && !name.startsWith('.'),
  );

  expect(fileNames.sort()).toEqual([...AUDIO_FILE_NAMES].sort());
});

test('each character has two or three lines for each trigger', () => {
  const lineCounts = CHARACTERS.flatMap(character =>
    VOICE_TRIGGERS.map(trigger => getVoiceLines(character, trigger).length),
  );

  expect(new Set(lineCounts)).toEqual(new Set([2, 3]));
});

test('each file is mono 16-bit PCM at 24 kHz', () => {
  for (const {name, header} of wavFiles) {
    expect({name, ...header}).toEqual({
      name,
      container: 'WAVE',
      isPcm: true,
      channelCount: 1,
      sampleRateHz: 24_000,
      bitsPerSample: 16,
      firstChunkId: 'data',
    });
  }
});

test('each file is shorter than 4 s', () => {
  expect(listFileNames(file => file.durationSeconds >= 4)).toEqual([]);
});

test('each file peaks between −10 and −1 dBFS', () => {
  const isOutOfRange = file => {
    const peakDbfs = getPeakDbfs(file.samples);
    return peakDbfs < -10 || peakDbfs > -1;
  };

  expect(listFileNames(isOutOfRange)).toEqual([]);
});

test('no two files have the same content', () => {
  const hashes = wavFiles.map(file =>
    createHash('sha256').update(file.samples).digest('hex'),
  );

  expect(new Set(hashes).size).toBe(wavFiles.length);
});

test('the countdown tone ends before the next second', () => {
  expect(readWav('tone-countdown.wav').durationSeconds).toBeLessThan(1);
});

test.each([1, 2, 3])('signal-%d.wav has that number of pulses', beepCount => {
  expect(countPulses(readWav(`signal-${beepCount}.wav`).samples)).toBe(
    beepCount,
  );
});

test('the three signals have the same peak level', () => {
  const peaks = [1, 2, 3].map(beepCount =>
    getPeakDbfs(readWav(`signal-${beepCount}.wav`).samples).toFixed(1),
  );

  expect(new Set(peaks).size).toBe(1);
});
