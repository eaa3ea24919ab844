const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

// A layer may import from its own entry and from later entries only.
const LAYERS = [
  ['./app'],
  ['./src/screens'],
  ['./src/components', './src/hooks'],
  ['./src/store'],
  ['./src/database', './src/api', './src/services'],
  ['./src/domain'],
];
const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));
const devZone = { target: ['./app', './src', './index.tsx'], from: './dev' };

// TypeScript, Node and Chromium all accept these, so only a phone would reveal their use.
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const TEST_FILES = ['**/*.test.{ts,tsx}', 'dev/testing/**', 'e2e/**', 'benchmarks/**'];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/dist',
    '{dev/,}{ios,android}',
    'backend',
    'expo-env.d.ts',
    'playwright-report',
    'src/api/schema.generated.ts',
    'src/database/migrations',
  ]),
  expoConfig,
  // Expo's TypeScript entry does not match the Node scripts.
  { ...expoConfig.find(({ files }) => files?.includes('**/*.ts')), files: ['**/*.mts'] },
  prettierConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/internal-regex': '^@(assets|dev)?/',
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // TypeScript reports these without parsing every dependency again.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, devZone] }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo($|-)|@expo/|@reduxjs/|drizzle-orm)' }] },
      ],
    },
  },
]);
