const { readdirSync } = require('node:fs');

const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig, globalIgnores } = require('eslint/config');

// A directory may import from its own row and from the rows below it.
const LAYERS = [
  ['app'],
  ['features'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['db'],
  ['services'],
  ['utils', 'constants'],
  ['core'],
];
const getSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const importZones = [
  ...LAYERS.map((directories, layerIndex) => ({
    target: getSourcePaths(directories),
    from: getSourcePaths([...LAYERS.slice(0, layerIndex).flat(), 'platform']),
    message: 'Imports run downward, and only entries import platform. See docs/architecture.md.',
  })),
  {
    target: './src/platform',
    from: getSourcePaths(['app', 'features', 'components', 'hooks', 'stores', 'db']),
    message: 'Platform adapters import services and the layers below it.',
  },
  ...readdirSync(`${__dirname}/src/features`).map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
    message: 'Features are connected by routes. Move shared code to a lower layer.',
  })),
  {
    target: ['./src', './index.ts', './modules', './functions'],
    from: './dev',
    message: 'Only the dev entry, scripts and tests import dev/.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.cache',
    '**/generated',
    'dev/public',
    'tsconfig.*',
    'ios',
    'android',
  ]),
  expoConfig,
  prettierConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    rules: {
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
      // A Playwright fixture must destructure its first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['{src,modules,functions}/**/*.{ts,tsx}', 'index.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'WebAssembly'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy'].map((property) => ({ property, message: 'Hermes lacks it.' })),
      ],
      'no-restricted-imports': [
        'error',
        { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
      ],
    },
  },
  {
    files: ['src/platform/**/*.ts'],
    rules: {
      // Expo's list of asset types lacks those that metro.config.js adds.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['^@/assets/'] }],
    },
  },
  {
    files: ['src/core/**/*.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'WebAssembly',
        'window',
        'document',
        'navigator',
      ],
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|node:|@shopify)' }] }],
    },
  },
]);
