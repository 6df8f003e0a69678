const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-clipboard/clipboard',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-haptic-feedback',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-print',
  'react-native-quick-*',
  'react-native-share',
  'react-native-tts',
];

const deviceLibraries = {
  group: DEVICE_LIBRARIES,
  message: 'Only src/services/device imports a device library.',
};
const deviceAdapters = {
  group: ['**/device/*'],
  message: 'Only index.js and the adapter tests import src/services/device.',
};
const toolingCode = {
  group: ['**/dev/**', '**/test-utils/**', 'react-native-web', 'react-dom'],
  message: 'src is phone code and imports no preview or test code.',
};
const impureCode = {
  group: [
    'react',
    'react-*',
    '@react-*/**',
    '@reduxjs/**',
    ...['components', 'hooks', 'screens', 'services', 'store'].map(
      directory => `**/${directory}/**`,
    ),
  ],
  message: 'domain and formats import no React, store or service.',
};
const storeCode = {
  group: ['**/store/**', 'react-redux'],
  message: 'Shared components take props and do not read the store.',
};
const screenCode = {
  group: ['**/screens/**'],
  message: 'Only navigation imports a screen.',
};
const otherScreens = {
  group: ['../[A-Z]*/**', '../../[A-Z]*/**'],
  message: 'Screens do not import each other.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const sourcePatterns = [deviceLibraries, deviceAdapters, toolingCode];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react-native-a11y/basic'],
  ignorePatterns: ['dev/dist/', 'src/generated/', 'test-results/', 'vendor/'],
  rules: {
    'no-console': 'error',
    'no-void': ['error', { allowAsStatement: true }],
    'react-native/no-color-literals': 'error',
    'react-native/no-unused-styles': 'error',
    // A hint is only for a control whose label does not convey its result.
    'react-native-a11y/has-accessibility-hint': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      parserOptions: { project: ['./tsconfig.tools.json', './tsconfig.json'] },
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-floating-promises': 'error',
      },
    },
    restrictImports(['*'], [deviceLibraries, deviceAdapters]),
    restrictImports(['src/**'], [...sourcePatterns, screenCode]),
    restrictImports(['src/navigation/**'], sourcePatterns),
    restrictImports(
      ['src/domain/**', 'src/formats/**'],
      [...sourcePatterns, impureCode],
    ),
    restrictImports(
      ['src/components/**'],
      [...sourcePatterns, screenCode, storeCode],
    ),
    {
      files: ['src/screens/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              ...sourcePatterns,
              screenCode,
              { ...otherScreens, caseSensitive: true },
            ],
          },
        ],
      },
    },
    restrictImports(['src/services/device/**'], [toolingCode, screenCode]),
    restrictImports(['index.js'], [deviceLibraries, toolingCode]),
    restrictImports(['__tests__/device/**', 'test-utils/libraries/**'], []),
    {
      files: ['src/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          'document',
          'localStorage',
          'navigator',
          'window',
          'fetch',
          'XMLHttpRequest',
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "BinaryExpression > Literal[value='web'], Property[key.name='web']",
            message: 'src has no code for the browser preview.',
          },
        ],
      },
    },
    {
      files: ['src/formats/**'],
      rules: { 'no-bitwise': 'off' },
    },
    {
      files: ['dev/**', 'e2e/**'],
      env: { browser: true },
      rules: { 'no-alert': 'off' },
    },
    {
      files: ['benchmarks/**', 'scripts/**'],
      rules: { 'no-console': 'off' },
    },
  ],
};
