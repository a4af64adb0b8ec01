import {
  APP_TARGET_NAME,
  getTarget,
  listBundledResources,
  openXcodeProject,
} from '../../scripts/ios/xcodeProject';
import {AUDIO_FILE_NAMES} from '../../src/assets/audioFiles';
import {VOICE_LINES} from '../../src/assets/voiceLines';

const resources = listBundledResources(
  getTarget(openXcodeProject(), APP_TARGET_NAME),
);

function listUnbundledFiles(fileNames: string[]) {
  return fileNames.filter(name => !resources.includes(`audio/${name}`));
}

test('the app target bundles the file of every voice line', () => {
  expect(VOICE_LINES).not.toHaveLength(0);
  expect(listUnbundledFiles(VOICE_LINES.map(line => line.file))).toEqual([]);
});

test('the app target bundles every signal and tone', () => {
  expect(listUnbundledFiles(AUDIO_FILE_NAMES)).toEqual([]);
});
