// Checks the iOS project without Xcode. It compiles no Swift or Objective-C++.
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {checkHermesBytecode, checkReleaseBundle} from './ios/checkBundle';
import {
  checkAutolinking,
  checkCodegen,
  checkPatches,
} from './ios/checkNativeModules';
import {
  checkAppPlist,
  checkFonts,
  checkPrivacyManifest,
  checkWidgetPlist,
} from './ios/checkPlists';
import {
  checkAppIcon,
  checkBuildSettings,
  checkFileReferences,
  checkTargetSources,
  checkWidgetEmbedding,
} from './ios/checkXcodeProject';

/** In execution order. A check throws when it fails. */
const CHECKS: Record<string, (outputDirectory: string) => void> = {
  'App Info.plist': checkAppPlist,
  'Widget Info.plist': checkWidgetPlist,
  'Privacy manifest': checkPrivacyManifest,
  Fonts: checkFonts,
  'App icon': checkAppIcon,
  'File references': checkFileReferences,
  'Target sources': checkTargetSources,
  'Widget embedding': checkWidgetEmbedding,
  'Build settings': checkBuildSettings,
  Patches: checkPatches,
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  'Release bundle': checkReleaseBundle,
  'Hermes bytecode': checkHermesBytecode,
};

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'yesterpace-ios-'));
for (const [name, runCheck] of Object.entries(CHECKS)) {
  try {
    runCheck(outputDirectory);
    console.log(`pass  ${name}`);
  } catch (error) {
    console.error(`FAIL  ${name}\n${String(error)}\n`);
    process.exitCode = 1;
  }
}
rmSync(outputDirectory, {recursive: true});
