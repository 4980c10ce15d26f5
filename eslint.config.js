const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const subjects = [
  'alarms',
  'calls',
  'character',
  'chat',
  'cloud',
  'downloads',
  'games',
  'lookup',
  'memories',
  'photos',
  'senses',
  'stories',
  'trivia',
];

// Imports run down this list, never up.
const layers = [
  ['screens'],
  ['components'],
  ['companion'],
  ['commands'],
  ['conversation'],
  ['state'],
  subjects,
  ['phone'],
  ['services'],
  ['lib'],
].map((folders) => folders.map((folder) => `./src/${folder}`));

const zones = [
  ...layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1).flat() })),
  { target: layers.flat().filter((folder) => folder !== './src/phone'), from: './src/phone' },
  { target: ['./app', './src', './index.ts'], from: ['./dev', './test'] },
];

module.exports = defineConfig([
  globalIgnores(['**/.expo', 'dist', 'ios', 'android', 'test-results']),
  expo,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'no-nested-ternary': 'error',
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import each icon from lucide-react-native/icons, to keep the bundle small.',
            },
          ],
        },
      ],
    },
  },
  { files: ['app/**', 'src/**'], rules: { 'no-console': 'error' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
