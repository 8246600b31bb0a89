const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const FOLDERS = ['league', 'server', 'src', 'scripts', 'dev', 'test', 'bench'];

/** `target` may import from the listed top-level folders and no others. */
const border = (target, allowed) => ({
  target,
  from: FOLDERS.filter((folder) => !allowed.includes(folder)),
});

const SRC_LAYERS = ['app', 'components', 'hooks', 'alerts', 'store', 'services'];

/** Inside `src/`, a layer never imports one above it. */
const layers = SRC_LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: SRC_LAYERS.slice(0, index + 1).map((above) => `src/${above}`),
}));

const OTHER_LISTS = {
  name: 'react-native',
  importNames: ['FlatList', 'SectionList', 'VirtualizedList'],
  message: 'Use List.',
};

/** The stores that hold covered results. */
const UNMASKED_STORES = [
  { name: '@/store/replies', importNames: ['useReplies'], message: 'Use useVisibleReplies.' },
  { name: '@/store/ledger', importNames: ['useLedger'], message: 'Use useVisibleLedger.' },
];

const UNMASKED_READ = {
  selector:
    'CallExpression:matches([callee.name="getEntry"][arguments.length=1], [callee.name="getCachedGames"][arguments.length=0])',
  message: 'Without a state argument, this reads unmasked data. Use useVisibleReplies.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'test-results/']),
  expo,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/internal-regex': '^@(league|server|dev|scripts|test)?/',
    },
    rules: {
      // Several libraries document `library.member` on their default export.
      'import/no-named-as-default-member': 'off',
      // The SCC precomputation doubles the time that this rule takes.
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            border('league', ['league']),
            border('server', ['server', 'league']),
            border('src', ['src', 'league']),
            border('index.ts', ['src']),
            border('scripts', ['scripts', 'src', 'league']),
            border('dev', ['dev', 'scripts', 'src', 'server', 'league']),
            ...layers,
          ],
        },
      ],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Hand a service in.' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/{app,components}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        UNMASKED_READ,
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from the theme.',
        },
        {
          selector: 'JSXAttribute[name.name="role"] Literal[value=/^tab(list)?$/]',
          message: 'These roles have no iOS trait. Use Tab and TabList.',
        },
        {
          selector: 'JSXAttribute[name.name=/^(aria-live|accessibilityLiveRegion)$/]',
          message: 'iOS has no live regions. Use LiveText or useAnnouncement.',
        },
        {
          selector:
            'JSXOpeningElement[name.name="Text"] > [name.name="role"][value.value="status"]',
          message: 'A phone does not announce this role. Use LiveText.',
        },
        {
          selector:
            'JSXOpeningElement:has(> [name.name="aria-busy"]):not(:has(> [name.name="aria-label"]))',
          message: 'Add aria-label, or Android keeps "busy" as the content description.',
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/components/ui/List.tsx'],
    rules: { 'no-restricted-imports': ['error', OTHER_LISTS] },
  },
  {
    files: ['src/{app,components,hooks,format}/**'],
    ignores: ['src/components/ui/List.tsx', 'src/hooks/unmasked/**'],
    rules: { 'no-restricted-imports': ['error', OTHER_LISTS, ...UNMASKED_STORES] },
  },
  {
    files: ['src/{hooks,format}/**'],
    rules: { 'no-restricted-syntax': ['error', UNMASKED_READ] },
  },
  // Nothing imports a test, so none can be in a cycle.
  { files: ['**/*.{test,spec}.*'], rules: { 'import/no-cycle': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
