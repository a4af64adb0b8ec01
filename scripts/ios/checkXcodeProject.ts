import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {PBXCopyFilesBuildPhase, PBXFileReference} from '@bacons/xcode';
import packageJson from '../../package.json';
import {APP_ICON_PATH, APP_ICON_PIXELS, IOS_DIRECTORY} from './paths';
import {
  APP_TARGET_NAME,
  getTarget,
  listSourcePaths,
  openXcodeProject,
  readProjectSetting,
  WIDGET_TARGET_NAME,
} from './xcodeProject';

/** `dstSubfolderSpec` of the bundle's PlugIns directory. */
const PLUGINS_DESTINATION = 13;

/** Byte offsets in a PNG file, and the colour type without an alpha channel. */
const PNG_HEADER = {widthOffset: 16, heightOffset: 20, colorTypeOffset: 25};
const PNG_COLOR_TYPE_RGB = 2;

export function checkFileReferences(): void {
  const podsDirectory = path.join(IOS_DIRECTORY, 'Pods');
  // Products, SDK frameworks and Pods exist only on a Mac.
  const missingPaths = [...openXcodeProject().values()]
    .filter(object => PBXFileReference.is(object))
    .filter(reference => reference.props.sourceTree === '<group>')
    .map(reference => reference.getRealPath())
    .filter(filePath => !filePath.startsWith(podsDirectory))
    .filter(filePath => !existsSync(filePath));
  assert.deepEqual(
    missingPaths,
    [],
    'project.pbxproj references missing files',
  );
}

function findSourceFiles(directoryName: string): string[] {
  const directory = path.join(IOS_DIRECTORY, directoryName);
  return readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .filter(fileName => /\.(swift|mm?)$/.test(fileName))
    .map(fileName => path.join(directory, fileName));
}

export function checkTargetSources(): void {
  const project = openXcodeProject();
  for (const name of [APP_TARGET_NAME, WIDGET_TARGET_NAME]) {
    assert.deepEqual(
      listSourcePaths(getTarget(project, name)).sort(),
      [...findSourceFiles(name), ...findSourceFiles('Shared')].sort(),
      `Target ${name} must compile the sources in ios/${name} and ios/Shared`,
    );
  }
}

export function checkWidgetEmbedding(): void {
  const project = openXcodeProject();
  const app = getTarget(project, APP_TARGET_NAME);
  const widget = getTarget(project, WIDGET_TARGET_NAME);
  const isEmbedded = app.props.buildPhases
    .filter(phase => PBXCopyFilesBuildPhase.is(phase))
    .filter(phase => phase.props.dstSubfolderSpec === PLUGINS_DESTINATION)
    .flatMap(phase => phase.props.files)
    .some(file => file.props.fileRef === widget.props.productReference);
  assert.ok(isEmbedded, 'The app target does not copy the widget to PlugIns');
  assert.ok(
    app.getDependencyForTarget(widget),
    'The app target does not depend on the widget target',
  );
  for (const {props} of widget.props.buildConfigurationList.props
    .buildConfigurations) {
    assert.equal(
      props.buildSettings.PRODUCT_BUNDLE_IDENTIFIER,
      '$(APP_BUNDLE_IDENTIFIER).widget',
      `The widget's ${props.name} bundle id must extend the app's`,
    );
  }
}

export function checkBuildSettings(): void {
  assert.equal(
    readProjectSetting('MARKETING_VERSION'),
    packageJson.version,
    'MARKETING_VERSION in Project.xcconfig must equal the version in package.json',
  );
  assert.ok(
    !readProjectSetting('GOOGLE_MAPS_API_KEY'),
    'GOOGLE_MAPS_API_KEY belongs in the untracked Local.xcconfig',
  );
}

export function checkAppIcon(): void {
  const png = readFileSync(APP_ICON_PATH);
  assert.deepEqual(
    {
      width: png.readUInt32BE(PNG_HEADER.widthOffset),
      height: png.readUInt32BE(PNG_HEADER.heightOffset),
      colorType: png[PNG_HEADER.colorTypeOffset],
    },
    {
      width: APP_ICON_PIXELS,
      height: APP_ICON_PIXELS,
      colorType: PNG_COLOR_TYPE_RGB,
    },
    `AppIcon.png must be ${APP_ICON_PIXELS} px square, without an alpha channel`,
  );
}
