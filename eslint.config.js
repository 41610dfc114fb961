import { fileURLToPath } from 'node:url';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

/** Imports run one way; `layers` are the ones that `files` may not reach. */
const forbid = (files, layers, ignores = []) => ({
  files,
  ignores,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group: layers, message: 'See the import order in docs/architecture.md.' }] },
    ],
  },
});
const app = (...folders) => ['**/server/**', ...folders.map((folder) => `@/${folder}/**`)];

// Node and browsers have these; Hermes, which runs the app on phones, does not.
const NOT_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'isWellFormed' },
  { property: 'toWellFormed' },
  ...['union', 'intersection', 'difference', 'isSubsetOf'].map((property) => ({
    property,
    allowObjects: ['z'],
  })),
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'AbortSignal' },
  { object: 'crypto' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((use) => ({ ...use, message: 'Phones lack it; see docs/phones.md.' }));

export default defineConfig([
  globalIgnores(['web', '**/dist', '**/.expo', 'data', 'data-demo', 'test-results']),
  js.configs.recommended,
  { ignores: ['mobile/src/**', 'domain/**'], languageOptions: { globals: globals.node } },
  { files: ['domain/**'], languageOptions: { globals: globals['shared-node-browser'] } },
  { files: ['domain/**/*.test.js'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**', 'scripts/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['mobile/**/*.{js,jsx}'],
    extends: [expo],
    settings: {
      'import/resolver': {
        typescript: { project: fileURLToPath(new URL('mobile/jsconfig.json', import.meta.url)) },
      },
    },
  },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['mobile/src/**', 'domain/**'],
    ignores: ['**/*.test.js', '**/*.web.{js,jsx}'],
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] },
  },
  forbid(['domain/**'], ['**/server/**', '**/mobile/**', 'node:*'], ['**/*.test.js']),
  forbid(['server/**', 'bin/**'], ['**/mobile/**'], ['**/*.test.js']),
  forbid(['mobile/src/components/**'], app('app')),
  forbid(['mobile/src/store/**'], app('app', 'components')),
  forbid(['mobile/src/{services,utils}/**'], app('app', 'components', 'store')),
  prettier,
]);
