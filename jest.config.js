// These packages publish ES modules, JSX or Flow, so Babel has to transform them.
const untranspiledPackages = [
  '@react-native[^/]*',
  '@react-navigation',
  '@date-fns',
  '@exodus',
  'encoding-sniffer',
  'fit-file-parser',
  'react-native[^/]*',
  'p-limit',
  'uuid',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/test'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/setup/mockSafeArea.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsole.ts'],
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
};
