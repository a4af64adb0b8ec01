import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {parse as parsePlist} from 'plist';
import * as v from 'valibot';
import {IOS_DIRECTORY, ROOT_DIRECTORY} from './paths';
import {
  APP_TARGET_NAME,
  getTarget,
  listBundledResources,
  openXcodeProject,
  WIDGET_TARGET_NAME,
} from './xcodeProject';

/** The pod of @react-native-vector-icons/material-design-icons bundles it. */
const ICON_FONT = 'MaterialDesignIcons.ttf';

const textSchema = v.pipe(v.string(), v.nonEmpty());

const versionEntries = {
  CFBundleShortVersionString: v.literal('$(MARKETING_VERSION)'),
  CFBundleVersion: v.literal('$(CURRENT_PROJECT_VERSION)'),
};

/** An array of exactly `values`, in any order. */
function createSetSchema(values: string[]): v.GenericSchema<string[]> {
  const expected = [...values].sort().join(', ');
  return v.pipe(
    v.array(v.string()),
    v.check(
      items => [...items].sort().join(', ') === expected,
      ({input}) => `Expected [${expected}] but received [${input.join(', ')}]`,
    ),
  );
}

function createTypeDeclarationsSchema(extensions: string[]): v.GenericSchema {
  return v.pipe(
    v.array(
      v.object({
        UTTypeIdentifier: textSchema,
        UTTypeTagSpecification: v.object({
          'public.filename-extension': v.array(v.string()),
        }),
      }),
    ),
    v.transform(declarations =>
      declarations.flatMap(
        ({UTTypeTagSpecification: tags}) => tags['public.filename-extension'],
      ),
    ),
    createSetSchema(extensions),
  );
}

function filterFonts(fileNames: string[]): string[] {
  return fileNames.filter(fileName => fileName.endsWith('.ttf'));
}

function listBundledFonts(targetName: string): string[] {
  const target = getTarget(openXcodeProject(), targetName);
  return filterFonts(listBundledResources(target));
}

function validateValue(
  name: string,
  schema: v.GenericSchema,
  value: unknown,
): void {
  const result = v.safeParse(schema, value);
  if (!result.success) {
    throw new Error(`${name}\n${v.summarize(result.issues)}`);
  }
}

function validatePlist(relativePath: string, entries: v.ObjectEntries): void {
  const text = readFileSync(path.join(IOS_DIRECTORY, relativePath), 'utf8');
  validateValue(`ios/${relativePath}`, v.object(entries), parsePlist(text));
}

export function checkAppPlist(): void {
  validatePlist('Yesterpace/Info.plist', {
    ...versionEntries,
    GoogleMapsAPIKey: v.literal('$(GOOGLE_MAPS_API_KEY)'),
    NSLocationAlwaysAndWhenInUseUsageDescription: textSchema,
    NSLocationTemporaryUsageDescriptionDictionary: v.object({
      RecordRun: textSchema,
    }),
    NSLocationWhenInUseUsageDescription: textSchema,
    NSSupportsLiveActivities: v.literal(true),
    UIAppFonts: createSetSchema([
      ...listBundledFonts(APP_TARGET_NAME),
      ICON_FONT,
    ]),
    UIBackgroundModes: createSetSchema(['audio', 'location']),
    UILaunchStoryboardName: v.literal('LaunchScreen'),
    UISupportedInterfaceOrientations: createSetSchema([
      'UIInterfaceOrientationPortrait',
    ]),
    UTExportedTypeDeclarations: createTypeDeclarationsSchema(['yesterpace']),
    UTImportedTypeDeclarations: createTypeDeclarationsSchema([
      'fit',
      'gpx',
      'tcx',
    ]),
  });
}

export function checkWidgetPlist(): void {
  validatePlist('YesterpaceWidget/Info.plist', {
    ...versionEntries,
    NSExtension: v.object({
      NSExtensionPointIdentifier: v.literal('com.apple.widgetkit-extension'),
    }),
    UIAppFonts: createSetSchema(listBundledFonts(WIDGET_TARGET_NAME)),
  });
}

export function checkPrivacyManifest(): void {
  validatePlist('Yesterpace/PrivacyInfo.xcprivacy', {
    NSPrivacyAccessedAPITypes: v.pipe(v.array(v.unknown()), v.nonEmpty()),
    NSPrivacyCollectedDataTypes: createSetSchema([]),
    NSPrivacyTracking: v.literal(false),
  });
}

export function checkFonts(): void {
  const fontDirectory = path.join(ROOT_DIRECTORY, 'src/assets/fonts');
  validateValue(
    'Fonts in the resources of the app target',
    createSetSchema(filterFonts(readdirSync(fontDirectory))),
    listBundledFonts(APP_TARGET_NAME),
  );
}
