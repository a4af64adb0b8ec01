import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';

// Production dependencies that run only during installation or bundling.
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@(jridgewell|types)\//,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(convert-source-map|flow-parser|hermes-compiler|metro-source-map)$/,
  /^(find-up|patch-package|picocolors|plist|tinyglobby|ws|yargs)$/,
  /^react-devtools-core$/,
];

export interface PackageManifest {
  name: string;
  license: string;
  author?: string | {name: string};
  dependencies?: Record<string, string>;
}

export function readManifest(packageDirectory: string): PackageManifest {
  const manifestPath = path.join(packageDirectory, 'package.json');
  return JSON.parse(readFileSync(manifestPath, 'utf8'));
}

/** `require.resolve` fails for a package whose `exports` omit package.json. */
function findPackageDirectory(name: string, fromDirectory: string): string {
  const packageDirectory = path.join(fromDirectory, 'node_modules', name);
  if (existsSync(packageDirectory)) {
    return packageDirectory;
  }
  const parentDirectory = path.dirname(fromDirectory);
  if (parentDirectory === fromDirectory) {
    throw new Error(`Package ${name} is not installed; run npm ci`);
  }
  return findPackageDirectory(name, parentDirectory);
}

/** The directory of each direct or transitive dependency that may be bundled. */
export function listRuntimePackages(projectDirectory: string): string[] {
  // Iteration over a Set also visits the entries that are added during it.
  const directories = new Set([projectDirectory]);
  for (const directory of directories) {
    Object.keys(readManifest(directory).dependencies ?? {})
      .filter(name => !BUILD_TOOL_PATTERNS.some(pattern => pattern.test(name)))
      .forEach(name => directories.add(findPackageDirectory(name, directory)));
  }
  directories.delete(projectDirectory);
  return [...directories];
}
