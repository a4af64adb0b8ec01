import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import packageJson from '../../package.json';
import {IOS_DIRECTORY, MODULES_DIRECTORY, ROOT_DIRECTORY} from './paths';
import {runProgram, runReactNativeScript} from './runProgram';

interface CliConfig {
  dependencies: Record<
    string,
    {platforms: {ios?: {podspecPath: string} | null}}
  >;
}

function hasPodspec(packageName: string): boolean {
  return readdirSync(path.join(MODULES_DIRECTORY, packageName)).some(fileName =>
    fileName.endsWith('.podspec'),
  );
}

export function checkAutolinking(): void {
  const config: CliConfig = JSON.parse(
    runReactNativeScript('cli.js', ['config', '--platform', 'ios']),
  );
  const linkedPackages = Object.keys(config.dependencies).filter(
    name => config.dependencies[name].platforms.ios?.podspecPath,
  );
  const nativeDependencies = Object.keys(packageJson.dependencies).filter(
    name => name !== 'react-native' && hasPodspec(name),
  );
  // Equality also fails on a native devDependency, which autolinking would ship.
  assert.deepEqual(linkedPackages.sort(), nativeDependencies.sort());
}

/** The instance method signatures in `source`, with normalised whitespace. */
function listMethodSignatures(source: string): string[] {
  const signatures = source.match(/^- \([^;{]+/gm) ?? [];
  return signatures.map(signature => signature.replace(/\s+/g, ' ').trim());
}

/** Runs Codegen, and checks that each spec's module is registered and complete. */
export function checkCodegen(outputDirectory: string): void {
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    ...['--path', ROOT_DIRECTORY],
    ...['--targetPlatform', 'ios'],
    ...['--outputPath', outputDirectory],
  ]);
  const {name} = packageJson.codegenConfig;
  const codegenDirectory = path.join(
    outputDirectory,
    'build/generated/ios/ReactCodegen',
  );
  const header = readFileSync(
    path.join(codegenDirectory, name, `${name}.h`),
    'utf8',
  );
  const providers = readFileSync(
    path.join(codegenDirectory, 'RCTModuleProviders.mm'),
    'utf8',
  );
  const protocols = [
    ...header.matchAll(/@protocol Native(\w+)Spec(.+?)@end/gs),
  ];
  assert.ok(protocols.length > 0, `${name}.h declares no protocol`);

  for (const [, moduleName, declarations] of protocols) {
    assert.ok(
      providers.includes(`@"${moduleName}": @"RCT${moduleName}"`),
      `codegenConfig.ios.modulesProvider must map ${moduleName} to RCT${moduleName}`,
    );
    const fileName = `RCT${moduleName}.mm`;
    const source = readFileSync(
      path.join(IOS_DIRECTORY, 'Yesterpace/Modules', fileName),
      'utf8',
    );
    const implementedSignatures = listMethodSignatures(source);
    const missingSignatures = listMethodSignatures(declarations).filter(
      signature => !implementedSignatures.includes(signature),
    );
    assert.deepEqual(
      missingSignatures,
      [],
      `${fileName} lacks methods of its spec`,
    );
  }
}

export function checkPatches(): void {
  const patchDirectory = path.join(ROOT_DIRECTORY, 'patches');
  const patchNames = readdirSync(patchDirectory);
  assert.ok(
    patchNames.some(name => name.startsWith('react-native-sound+')),
    'The patch for react-native-sound is missing',
  );
  for (const name of patchNames) {
    // A patch is applied exactly when its reverse would apply.
    const patchPath = path.join(patchDirectory, name);
    runProgram('git', ['apply', '--reverse', '--check', patchPath]);
  }
}
