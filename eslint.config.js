const reactNativeConfig = require('@react-native/eslint-config/flat');

const PHONE_ONLY_PACKAGES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-html-to-pdf',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-quick-base64',
  'react-native-quick-crypto',
  'react-native-share',
  'react-native-sound',
  'react-native-view-shot',
  'uuid',
];

const GLOBALS_MISSING_ON_PHONES = [
  'Buffer',
  'crypto',
  'document',
  'localStorage',
  'location',
  'navigator',
  'process',
  'sessionStorage',
  'structuredClone',
  'TextDecoder',
  'window',
];

const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
];

const developmentImports = {
  regex: '(^|/)dev/|^react-(dom|native-web)',
  message: 'The app must build without dev/ and the browser packages.',
};

const phoneOnlyImports = {
  group: [...PHONE_ONLY_PACKAGES, '**/services/native/*'],
  message: 'Only src/services/native may import this. Call useServices().',
};

const iconBarrelImport = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the barrel adds 2.3 MB.',
};

const dateBarrelImport = {
  name: 'date-fns',
  allowTypeImports: true,
  message: 'Import date-fns/<function>: Metro bundles the whole barrel.',
};

module.exports = [
  {
    ignores: [
      '.dev',
      'android',
      'build',
      'ios',
      'server',
      'vendor',
      'src/api/generated',
      '**/*.generated.ts',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['App.tsx', 'src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [iconBarrelImport, dateBarrelImport],
          patterns: [developmentImports, phoneOnlyImports],
        },
      ],
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_ON_PHONES],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'The app has no browser code path. Add a fake in dev/.',
        },
      ],
    },
  },
  {
    files: ['index.js', 'src/services/native/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [developmentImports] }],
    },
  },
];
