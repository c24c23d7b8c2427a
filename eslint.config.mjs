import {readdirSync} from 'node:fs';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

/** From the top down. A layer imports only from itself and those after it. */
const layers = [
  'app',
  'features',
  'processes',
  'entities',
  'shared',
  'components',
  'domain',
];

const features = readdirSync(new URL('src/features', import.meta.url));

const firebase = {
  regex: '^@?firebase(/|$)',
  message: 'Only shared/firebase imports Firebase.',
};
const deviceServices = {
  regex:
    '^(@notifee/|@sentry/|@sayem314/|@react-native-(async-storage|clipboard|community)/|react-native-(background-fetch|device-info|geolocation-service|permissions))',
  message: 'Only shared/platform imports device services.',
};
const allIcons = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import icons one by one: lucide-react-native/icons/truck.',
};
const react = {
  regex: '^react$',
  message: 'This layer also runs in the background, without React.',
};
const outsideDomain = {
  regex: '^(@/|react-native|zustand)',
  message: 'The domain is pure, and imports its own files by relative path.',
};

const layersAbove = layer =>
  layers.slice(0, layers.indexOf(layer)).map(above => ({
    regex: `^(@/|(\\.\\./)+)${above}/`,
    message: `Imports go down the layers: ${layer} cannot use ${above}.`,
  }));

const otherFeatures = feature => ({
  regex: `^(@/features/|(\\.\\./){2,})(?!${feature}/)`,
  message: 'Features never import each other.',
});

const forbid = (folder, patterns) => ({
  files: [`${folder}/**`],
  rules: {'@typescript-eslint/no-restricted-imports': ['error', {patterns}]},
});

const inLayer = (folder, patterns) =>
  forbid(`src/${folder}`, [
    ...layersAbove(folder.split('/')[0]),
    allIcons,
    ...patterns,
  ]);

const adapters = [firebase, deviceServices];

export default defineConfig(
  globalIgnores([
    '.cache',
    '.demo-data',
    'android',
    'coverage',
    'dist',
    'functions/lib',
    'ios',
    'test-results',
  ]),
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: {globals: globals.node},
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['{src,functions/src,scripts,web,bench}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-exports': [
        'error',
        {restrictDefaultExports: {direct: true}},
      ],
    },
  },
  {
    files: ['src/**'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-properties': [
        'error',
        {property: 'toSorted', message: 'Hermes lacks it: use sortBy.'},
      ],
    },
  },
  layers.map(layer => inLayer(layer, adapters)),
  features.map(feature =>
    inLayer(`features/${feature}`, [...adapters, otherFeatures(feature)]),
  ),
  inLayer('processes', [...adapters, react]),
  inLayer('shared/firebase', [deviceServices]),
  inLayer('shared/platform', [firebase]),
  inLayer('domain', [...adapters, react, outsideDomain]),
  forbid('functions/src', [
    {
      regex: '^(@/|(\\.\\./)+src/)(?!domain/)',
      message: 'Functions bundle src/domain and nothing else of src.',
    },
  ]),
  {
    files: ['**/*.js', '__tests__/**', 'e2e/**'],
    languageOptions: {globals: globals.jest},
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
