const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const inMobile = (...folders) => folders.map((folder) => `mobile/src/${folder}`);
const inBackend = (...folders) => folders.map((folder) => `backend/src/${folder}`);

const UI = inMobile('screens', 'components', 'navigation', 'hooks', 'context');

/** Each of core's folders imports only from the rows above its own. */
const CORE_LAYERS = [
  ['records'],
  ['calendar'],
  ['merge'],
  ['chore'],
  ['home'],
  ['upgrade'],
  ['edits', 'sync', 'reminder'],
];

const coreZones = CORE_LAYERS.flatMap((layer, index) =>
  layer.map((folder) => ({
    target: `core/src/${folder}`,
    from: ['index.ts', ...CORE_LAYERS.slice(index).flat()]
      .filter((other) => other !== folder)
      .map((other) => `core/src/${other}`),
  })),
);

/** Each zone reads: nothing in `target` may import from `from`. */
const IMPORT_DIRECTION = [
  ...coreZones,
  { target: 'core/src', from: ['mobile', 'backend'] },
  { target: 'backend/src', from: 'mobile' },
  { target: 'mobile/src', from: 'backend' },
  { target: inBackend('models'), from: inBackend('config', 'middleware', 'routes', 'services') },
  { target: inBackend('services'), from: inBackend('config', 'middleware', 'routes') },
  { target: inMobile('api', 'locales', 'theme'), from: [...UI, ...inMobile('services')] },
  { target: inMobile('services'), from: UI },
  { target: inMobile('components', 'hooks', 'context'), from: inMobile('screens', 'navigation') },
  { target: UI, from: inMobile('api', 'services/storage', 'services/reminders') },
];

const banImports = (files, pattern) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] },
});

module.exports = [
  { ignores: ['dist', '.cache', '**/.expo', '**/test-results', 'mobile/android', 'mobile/ios'] },
  ...expo,
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } } },
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      // The web build copies exports, so a circle would leave one undefined.
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_DIRECTION }],
    },
  },
  banImports(['core/src/**'], {
    regex: '^(?!\\.\\.?/|date-fns/|zod/mini$)',
    message: 'The rules stay pure: no React, no I/O.',
  }),
  banImports(
    UI.map((folder) => `${folder}/**`),
    {
      group: ['axios', 'expo-notifications', '@react-native-async-storage/*'],
      message: 'Screens reach storage, reminders and the network through the services.',
    },
  ),
  {
    files: ['core/src/**', 'mobile/src/**'],
    ignores: ['**/*.web.*'],
    // The types offer these for the web twins' sake, but a phone has none of them.
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage', 'crypto'],
    },
  },
  {
    files: ['mobile/src/**'],
    ignores: ['mobile/src/components/taps/**', 'mobile/src/components/ui/Toggle.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'ImportDeclaration[source.value="react-native"] ImportSpecifier[imported.name=/^(Pressable|Button|Switch|Touchable.*)$/]',
          message: 'Use Tappable or Toggle, which ignore stray taps.',
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['*/test/**'], languageOptions: { globals: { ...globals.jest, setTimeZone: 'readonly' } } },
];
