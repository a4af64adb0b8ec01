import assert from 'node:assert/strict';
import {readdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {
  PBXFileReference,
  PBXNativeTarget,
  XcodeProject,
  type PBXBuildFile,
} from '@bacons/xcode';
import {parse as parseXcconfig} from '@bacons/xcode/xcconfig';
import {IOS_DIRECTORY} from './paths';

export const APP_TARGET_NAME = 'Yesterpace';
export const WIDGET_TARGET_NAME = 'YesterpaceWidget';

export function openXcodeProject(): XcodeProject {
  return XcodeProject.open(
    path.join(IOS_DIRECTORY, 'Yesterpace.xcodeproj/project.pbxproj'),
  );
}

export function getTarget(
  project: XcodeProject,
  name: string,
): PBXNativeTarget {
  const target = project.rootObject.props.targets.find(
    ({props}) => props.name === name,
  );
  assert.ok(PBXNativeTarget.is(target), `Target ${name} is missing`);
  return target;
}

function getFilePaths(buildFiles: PBXBuildFile[]): string[] {
  return buildFiles
    .map(buildFile => buildFile.props.fileRef)
    .filter(reference => PBXFileReference.is(reference))
    .map(reference => reference.getRealPath());
}

/** Absolute paths of the files that `target` compiles. */
export function listSourcePaths(target: PBXNativeTarget): string[] {
  return getFilePaths(target.getSourcesBuildPhase().props.files);
}

/** Paths of `target`'s resources, relative to the root of its bundle. */
export function listBundledResources(target: PBXNativeTarget): string[] {
  return getFilePaths(target.getResourcesBuildPhase().props.files).flatMap(
    resourcePath => {
      const name = path.basename(resourcePath);
      return statSync(resourcePath).isDirectory()
        ? readdirSync(resourcePath).map(fileName => `${name}/${fileName}`)
        : [name];
    },
  );
}

/** The value in Project.xcconfig, without the overrides of Local.xcconfig. */
export function readProjectSetting(name: string): string | undefined {
  const text = readFileSync(
    path.join(IOS_DIRECTORY, 'Project.xcconfig'),
    'utf8',
  );
  return parseXcconfig(text).buildSettings.find(({key}) => key === name)?.value;
}
