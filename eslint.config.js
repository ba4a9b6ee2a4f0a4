import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// Each layer may import only from the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['theme'],
  ['store'],
  ['service', 'api'],
  ['print'],
  ['domain'],
];

const inSource = (folders) => folders.map((folder) => `./src/${folder}`);

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: inSource(layer),
    from: inSource(LAYERS.slice(0, index + 1).flat()),
    message: 'Imports run one way: see docs/architecture.md.',
  })),
  {
    target: ['./src', './functions', './player', './App.js', './index.js'],
    from: ['./dev', './test'],
    message: 'The product never imports from dev/ or test/.',
  },
];

export default defineConfig([
  globalIgnores(['**/dist', '**/build', '**/lib', '**/.expo', 'test-results']),
  expo,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // The resolver doesn't read packages' export maps; the bundlers check those imports.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/named': 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['src/domain/**', 'src/print/**'],
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/extensions': ['error', 'ignorePackages'],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo|firebase|zustand)',
              message: 'Rules and documents load in plain Node.',
            },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
        { object: 'Math', property: 'random', message: 'Take the seed as an argument.' },
      ],
    },
  },
  {
    files: ['dev/**', 'test/**', 'scripts/**', 'functions/**', '**/*.cjs', '*.config.js'],
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
