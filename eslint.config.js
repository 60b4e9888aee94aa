const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Top to bottom. A layer imports only from those below it.
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['libs/upload', 'libs/lists'],
  ['libs/receipts'],
  ['db', 'libs/ap'],
  ['libs/device'],
  ['libs/rules'],
];
const TOOLING = ['stand-in', 'scripts', 'bench', 'e2e', 'test-kit'];
const EFFECTS = ['db', 'libs/ap', 'libs/lists', 'libs/receipts', 'libs/upload'];

const zones = LAYERS.flatMap((layer, depth) =>
  layer.map((folder) => ({
    target: folder,
    from: [
      ...TOOLING,
      ...LAYERS.slice(0, depth).flat(),
      ...layer.filter((peer) => peer !== folder),
    ],
  })),
);
zones.push({ target: ['app', 'components'], from: EFFECTS, message: 'Go through a hook.' });

const TESTS = ['**/__tests__/**', 'e2e/**', 'test-kit/**'];

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '.expo', 'ios', 'android', 'test-results', 'db/migrations'] },
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['libs/rules/**', ...EFFECTS.map((folder) => `${folder}/**`)],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|@/libs/device/(?!contracts$))',
              message: 'This code also runs under plain Node. Have it handed what it needs.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // Playwright reads a fixture's needs from its first parameter, even when there are none.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off' },
  },
]);
