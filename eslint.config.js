const reactNativeConfig = require('@react-native/eslint-config/flat');

const DEV_AND_TEST_CODE = {
  regex: '^(\\.\\./)+(dev|test|scripts)/',
  message: 'src/ must not import dev/, test/ or scripts/.',
};

const NATIVE_SERVICES = {
  regex: '^\\..*/native/',
  message: 'Only index.js imports services/native/. Use the Services object.',
};

const DEVICE_LIBRARIES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@mhpdev/react-native-speech',
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-documents/picker',
    'react-native-geolocation-service',
    'react-native-get-random-values',
    'react-native-haptic-feedback',
    'react-native-maps',
    'react-native-permissions',
    'react-native-sound',
  ],
  message: 'Only services/native/ imports a device library.',
};

const DEVICE_APIS = {
  regex: '^react-native$',
  importNames: [
    'Alert',
    'AppState',
    'Linking',
    'NativeModules',
    'Share',
    'TurboModuleRegistry',
    'Vibration',
  ],
  message: 'Only services/native/ imports a device API.',
};

const UI_CODE = {
  regex:
    '^(@?react($|[-/])|(\\.\\./)+(components|contexts|navigation|screens|theme)(/|$))',
  message: 'This directory also runs in Node and must not import UI code.',
};

const OUTER_LAYERS = {
  regex: '^(\\.\\./)+(assets|formats|services|storage|tasks)(/|$)',
  message: 'domain/ imports only itself and pure third-party libraries.',
};

const APP_RESTRICTIONS = [
  DEV_AND_TEST_CODE,
  NATIVE_SERVICES,
  DEVICE_LIBRARIES,
  DEVICE_APIS,
];

/** A later entry replaces the patterns of an earlier one for the same file. */
function restrictImports(files, patterns) {
  return {files, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

/** The React Native configuration does not match .mts files. */
function includeMtsFiles(config) {
  return config.files?.includes('**/*.ts')
    ? {...config, files: [...config.files, '**/*.mts']}
    : config;
}

module.exports = [
  {ignores: ['coverage/', 'ios/', 'vendor/']},
  ...reactNativeConfig.map(includeMtsFiles),
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  restrictImports(['src/**/*.{ts,tsx}'], APP_RESTRICTIONS),
  restrictImports(['src/services/native/**/*.{ts,tsx}'], [DEV_AND_TEST_CODE]),
  restrictImports(
    ['src/{formats,storage,tasks}/**/*.ts'],
    [...APP_RESTRICTIONS, UI_CODE],
  ),
  restrictImports(
    ['src/domain/**/*.ts'],
    [...APP_RESTRICTIONS, UI_CODE, OUTER_LAYERS],
  ),
];
