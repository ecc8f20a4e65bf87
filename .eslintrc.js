/** Layers from the bottom up. A layer imports only the layers before it. */
const LAYERS = [
  'domain',
  'services',
  'database',
  'backup',
  'csv',
  'store',
  'styles',
  'hooks',
  'components',
  'screens',
];

const NATIVE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@react-native-google-signin/*',
  'expo-sqlite',
  'react-native-biometrics',
  'react-native-config',
  'react-native-keychain',
  'react-native-localize',
  'react-native-quick-*',
  'react-native-share',
];

const TOOLING = ['**/dev/**', '**/test/**'];
const PHONE_ONLY = ['**/platform/**', ...NATIVE_ONLY_PACKAGES];
const NETWORK = ['**/drive/**', 'axios'];
const REACT = ['react', 'react-*', '@react-*/*', '@reduxjs/*', 'expo*'];

const toLayerPattern = layer => `../**/${layer}/**`;

function restrictImports(files, group) {
  const message = 'See the import rules in docs/architecture.md.';
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: [...TOOLING, ...group], message }] },
      ],
    },
  };
}

function restrictLayerImports(layer, index) {
  return restrictImports(
    [`src/${layer}/**`],
    [
      ...PHONE_ONLY,
      ...NETWORK,
      ...LAYERS.slice(index + 1).map(toLayerPattern),
      ...(layer === 'domain' ? REACT : []),
    ],
  );
}

const UNSUPPORTED_SYNTAX = [
  {
    selector:
      'MemberExpression[property.name=/^(toSorted|groupBy|formatToParts|DisplayNames|supportedValuesOf|PluralRules|RelativeTimeFormat|ListFormat)$/]',
    message: 'Hermes does not implement this API on both platforms.',
  },
  {
    selector: 'CallExpression[callee.object.callee.property.name=toISOString]',
    message: 'toISOString() gives the UTC date. Use toCalendarDate().',
  },
];

const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Define colors in src/styles.',
};

module.exports = {
  root: true,
  extends: ['@react-native'],
  ignorePatterns: ['android/', 'ios/', 'build/', 'coverage/'],
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.mjs'],
      parser: '@typescript-eslint/parser',
      env: { node: true, es2022: true },
    },
    {
      files: ['test/**'],
      env: { jest: true, node: true },
      globals: { setTimeZone: 'readonly' },
    },
    {
      files: ['index.ts', 'src/**'],
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-floating-promises': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          'Buffer',
          'crypto',
          'fetch',
          'XMLHttpRequest',
          'WebSocket',
        ],
        'no-restricted-syntax': ['error', ...UNSUPPORTED_SYNTAX, COLOR_LITERAL],
      },
    },
    {
      files: ['src/styles/**'],
      rules: { 'no-restricted-syntax': ['error', ...UNSUPPORTED_SYNTAX] },
    },
    restrictImports(['src/**'], [...PHONE_ONLY, ...NETWORK]),
    restrictImports(['src/platform/**'], ['axios']),
    restrictImports(['src/drive/**'], PHONE_ONLY),
    ...LAYERS.map(restrictLayerImports),
  ],
};
