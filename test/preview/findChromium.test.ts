import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {findChromium} from '../../scripts/browser/findChromium';

let directory: string;

function createExecutable(name: string) {
  const executablePath = path.join(directory, name);
  writeFileSync(executablePath, '', {mode: 0o755});
  return executablePath;
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'find-chromium-'));
});

afterEach(() => rmSync(directory, {recursive: true}));

test('finds Chromium on PATH', () => {
  const expectedPath = createExecutable('chromium');

  expect(findChromium({PATH: directory})).toBe(expectedPath);
});

test('prefers CHROMIUM_PATH to PATH', () => {
  createExecutable('chromium');
  const expectedPath = createExecutable('custom-chrome');

  expect(findChromium({PATH: directory, CHROMIUM_PATH: expectedPath})).toBe(
    expectedPath,
  );
});

test('throws when CHROMIUM_PATH does not exist', () => {
  const missingPath = path.join(directory, 'missing');

  expect(() => findChromium({CHROMIUM_PATH: missingPath})).toThrow(
    `CHROMIUM_PATH does not exist: ${missingPath}`,
  );
});

test('names both remedies when Chromium is missing', () => {
  expect(() => findChromium({PATH: directory})).toThrow(
    'Install Chromium, or set CHROMIUM_PATH',
  );
});
