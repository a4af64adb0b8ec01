// These packages publish ES modules, JSX or Flow, so Babel has to transform them.
const untranspiledPackages = [
  '@react-native[^/]*',
  '@react-navigation',
  '@date-fns',
  '@exodus',
  'encoding-sniffer',
  'entities',
  'fit-file-parser',
  'react-native[^/]*',
  'p-limit',
  'saxen',
  'uuid',
  'yocto-queue',
];

const unitProject = {
  displayName: 'unit',
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/test'],
  testPathIgnorePatterns: ['<rootDir>/test/browser/'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/setup/mockNativeCommands.ts',
    '<rootDir>/test/setup/mockSafeArea.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsole.ts'],
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
};

// Jest runs a project's globalSetup only when one of its tests is selected.
const browserProject = {
  displayName: 'browser',
  roots: ['<rootDir>/test/browser'],
  globalSetup: '<rootDir>/test/browser/setup/startServer.ts',
  globalTeardown: '<rootDir>/test/browser/setup/stopServer.ts',
};

module.exports = {projects: [unitProject, browserProject]};
