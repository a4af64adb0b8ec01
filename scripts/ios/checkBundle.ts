import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {MODULES_DIRECTORY, ROOT_DIRECTORY} from './paths';
import {runProgram, runReactNativeScript} from './runProgram';

/** Metro writes an index map, with one section per module. */
interface IndexSourceMap {
  sections: {map: {sources: string[]}}[];
}

const BUNDLE_NAME = 'main.jsbundle';

const HERMES_COMPILER_PATH = path.join(
  MODULES_DIRECTORY,
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Builds the release bundle and checks the modules in its source map. */
export function checkReleaseBundle(outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, BUNDLE_NAME);
  const sourceMapPath = `${bundlePath}.map`;
  // Xcode does not minify a Hermes bundle either.
  runReactNativeScript('cli.js', [
    'bundle',
    ...['--platform', 'ios'],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--entry-file', 'index.js'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
  ]);

  const sourceMap: IndexSourceMap = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const sourcePaths = sourceMap.sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative(ROOT_DIRECTORY, source));
  assert.ok(
    sourcePaths.includes('src/App.tsx'),
    'The source map does not list src/App.tsx',
  );
  assert.deepEqual(
    sourcePaths.filter(sourcePath => /^(dev|test|scripts)\//.test(sourcePath)),
    [],
    'The release bundle contains development code',
  );
}

/** Compiles the bundle that `checkReleaseBundle` wrote to `outputDirectory`. */
export function checkHermesBytecode(outputDirectory: string): void {
  runProgram(HERMES_COMPILER_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    ...['-out', path.join(outputDirectory, 'main.hbc')],
    path.join(outputDirectory, BUNDLE_NAME),
  ]);
}
