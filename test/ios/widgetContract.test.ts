// No compiler checks the Swift widget against the TypeScript that feeds it.
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {ROOT_DIRECTORY} from '../../scripts/ios/paths';
import {CHARACTERS} from '../../src/domain/models';
import {characterColors, lightColors} from '../../src/theme/colors';

function readSource(relativePath: string) {
  return readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8');
}

/** The first capture group of each match. */
function listCaptures(source: string, pattern: RegExp) {
  const captures = [...source.matchAll(pattern)].map(match => match[1]);
  expect(captures).not.toHaveLength(0);
  return captures;
}

const attributesSource = readSource('ios/Shared/RunActivityAttributes.swift');
const payloadModuleSource = readSource('src/domain/progressPayload.ts');
const [payloadSource] = /interface ProgressPayload \{.+?\n\}/s.exec(
  payloadModuleSource,
) ?? [''];

function listEnumCases(enumName: string) {
  const pattern = new RegExp(`enum ${enumName}.+\\s+case (.+)`, 'g');
  return listCaptures(attributesSource, pattern)[0].split(', ');
}

test('ContentState has the fields of ProgressPayload', () => {
  expect(listCaptures(attributesSource, /let (\w+):/g)).toEqual(
    listCaptures(payloadSource, /^ {2}(\w+):/gm),
  );
});

test('the nullable fields of ProgressPayload are optional in ContentState', () => {
  expect(listCaptures(attributesSource, /let (\w+): \w+\?/g)).toEqual(
    listCaptures(payloadSource, /(\w+): .+ \| null;/g),
  );
});

test('ShadowCharacter has a case for each character', () => {
  expect(listEnumCases('ShadowCharacter')).toEqual(CHARACTERS);
});

test('GapBand has a case for each band', () => {
  const [bandUnion] = listCaptures(
    payloadModuleSource,
    /type GapBand = (.+);/g,
  );
  expect(listEnumCases('GapBand')).toEqual(listCaptures(bandUnion, /'(\w+)'/g));
});

test('each status text that has a symbol is one that the app sends', () => {
  const widgetTexts = listCaptures(
    readSource('ios/YesterpaceWidget/RunProgress.swift'),
    /(?:case|,) "([^"]+)"/g,
  );
  const appTexts = listCaptures(payloadModuleSource, /return '([^']+)'/g);
  expect(appTexts).toEqual(expect.arrayContaining(widgetTexts));
});

test("each widget colour is one of the app's theme", () => {
  const widgetColors = listCaptures(
    readSource('ios/YesterpaceWidget/Theme.swift'),
    /hex: 0x(\w{6})/g,
  ).map(hex => `#${hex}`);
  expect([
    ...Object.values(lightColors),
    ...Object.values(characterColors),
  ]).toEqual(expect.arrayContaining(widgetColors));
});
