const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Top to bottom. A floor imports only from those below it.
const FLOORS = [
  ['bench'],
  ['e2e'],
  ['test-kit'],
  ['scripts'],
  ['stand-in'],
  ['app'],
  ['components'],
  ['hooks'],
  ['services'],
  ['db'],
  ['libs/ap', 'libs/device'],
  ['libs/scan'],
  ['libs/rules'],
  ['libs/log.ts'],
];
// These also run under plain Node.
const PLAIN = ['services', 'db', 'libs/ap', 'libs/scan', 'libs/rules'];

const zones = FLOORS.flatMap((floor, depth) =>
  floor.map((folder) => ({
    target: folder,
    from: [...FLOORS.slice(0, depth).flat(), ...floor.filter((peer) => peer !== folder)],
  })),
).filter(({ from }) => from.length > 0);
zones.push({
  target: ['app', 'components'],
  from: ['services', 'db', 'libs/ap'],
  message: 'Go through a hook.',
});
zones.push({
  target: 'hooks',
  from: 'db',
  except: ['bundled-migrations.ts'],
  message: 'Go through a service.',
});

const TESTS = ['**/__tests__/**', 'e2e/**', 'test-kit/**'];

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '.expo', 'ios', 'android', 'test-results', 'db/migrations'] },
  expo,
  // Parsing the packages would take half of ESLint's time, and `tsc` checks what is imported from them.
  { settings: { 'import/ignore': ['node_modules'] } },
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
    ignores: ['**/__tests__/**'],
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['components/**', 'app/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'expo-router',
          importNames: ['router', 'useRouter'],
          message: 'Navigate in a hook.',
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: PLAIN.map((folder) => `${folder}/**`),
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|@tanstack|jotai|@/libs/device/(?!contracts$))',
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
