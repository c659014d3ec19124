const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];
const SHARED_LAYERS = ['components', 'database', 'hooks', 'lib', 'services', 'state'].map(
  (name) => `frontend/src/${name}`,
);

/** Imports point one way: app → features → shared layers → dataset, and backend → dataset. */
const IMPORT_ZONES = [
  { target: ['frontend', 'backend', 'dataset'], from: ['dev', 'e2e', 'benchmarks'] },
  { target: 'dataset', from: ['frontend', 'backend'] },
  { target: 'backend', from: 'frontend' },
  { target: 'frontend', from: 'backend' },
  { target: ['frontend/app', 'frontend/src'], from: 'dataset/src/node' },
  { target: 'frontend/src', from: 'frontend/app' },
  { target: SHARED_LAYERS, from: 'frontend/src/features' },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '**/expo-env.d.ts', 'frontend/assets/generated', 'dev/preview/public'] },
  // Expo's TypeScript rules leave out `.mts`, which the Node scripts use.
  expoConfig.map((config) =>
    config.files?.includes('**/*.ts') ? { ...config, files: [...config.files, '**/*.mts'] } : config,
  ),
  {
    plugins: { 'simple-import-sort': importSort },
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      'simple-import-sort/imports': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      // The type checker covers these, and each parses every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx', '**/*.mts'],
    ignores: [...TEST_FILES, 'dev/testing/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: TEST_FILES, rules: { 'import/no-restricted-paths': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
