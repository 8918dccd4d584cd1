/* global __dirname */
const fs = require('node:fs');
const path = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** The entries of src/. Each imports only from those after it, so there can be no cycle. */
// prettier-ignore
const LAYERS = [
  'adapters',
  'navigation', 'screens',
  'components', 'hooks', 'theme',
  'queries',
  'createServices.ts',
  'car', 'library', 'backup',
  'headlines', 'commute',
  'playback',
  'queue',
  'podcasts',
  'narration',
  'speech', 'sync', 'summaries', 'translation', 'filters', 'offline', 'notifications',
  'feeds', 'articles', 'entitlements',
  'core', 'stores',
  'types', 'database', 'api',
  'utils',
];

const unlistedEntries = fs
  .readdirSync(path.join(__dirname, 'src'))
  .filter((name) => !name.startsWith('.') && !LAYERS.includes(name));
if (unlistedEntries.length > 0) throw new Error(`LAYERS lacks src/${unlistedEntries[0]}`);

const LAYER_ZONES = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `src/${upperLayer}`),
  message: `src/${layer} imports only from the entries after it in LAYERS.`,
}));

const VIEW_FILES = ['src/{screens,components,navigation,theme,hooks}/**'];
const UI_FILES = [...VIEW_FILES, 'src/queries/**', 'App.tsx'];

const RESTRICTED_IMPORTS = {
  development: {
    regex: '^(\\.\\.?/)+(dev|test|e2e|benchmarks)(/|$)',
    message: 'Production code imports nothing from dev/, test/, e2e/ or benchmarks/.',
  },
  adapters: {
    regex: '^(\\.\\.?/)+(src/)?(adapters|modules)(/|$)',
    message: 'Only entry points import adapters. Take the interface from the services.',
  },
  storage: {
    regex:
      '^(\\.\\./)+(database/|api/\\w+Api$|queries/(servicesContext|useDatabaseQuery|usePagedQuery)$)',
    allowTypeImports: true,
    message: 'Read through a hook of src/queries, and write through a command of useServices().',
  },
  queryLibrary: {
    regex: '^@tanstack/',
    allowTypeImports: true,
    message: 'Define a query in src/queries, and run a command with useCommand.',
  },
  platform: {
    regex: '^(react|@react-|expo|@expo|@tanstack/react|zustand$)',
    message: 'Domain modules import no React, React Native or Expo package.',
  },
  packageRoots: {
    regex: '^(date-fns|es-toolkit|lucide-react-native|zod)$',
    allowTypeImports: true,
    message: 'Import by subpath: the package root adds every module to the bundle.',
  },
};

function restrictImports(...names) {
  const patterns = ['development', 'packageRoots', ...names].map(
    (name) => RESTRICTED_IMPORTS[name],
  );
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] };
}

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'signal', property: 'reason' },
  { object: 'AbortSignal', property: 'abort' },
  { object: 'RegExp', property: 'escape' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['Buffer', 'crypto', 'Iterator'].map((object) => ({ object })),
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((entry) => ({ ...entry, message: 'Hermes and React Native do not implement it.' }));

const ITERATOR_HELPER_CALL = {
  selector:
    'MemberExpression[property.name!="next"] > CallExpression.object[callee.object.name!="Object"]' +
    ':matches([callee.property.name="matchAll"], [callee.property.name=/^(entries|keys|values)$/][arguments.length=0])',
  message: 'Hermes has no iterator helpers. Spread the iterator into an array.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/*.generated.*',
    'android',
    'ios',
    'server',
    'dev/public/sqlite',
    'playwright-report',
    'test-results',
  ]),
  expoConfig,
  {
    // TypeScript reports these faults, and the rules parse every dependency to find them.
    rules: {
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      curly: ['error', 'multi-line'],
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
      ],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...restrictImports(),
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: LAYER_ZONES }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', ITERATOR_HELPER_CALL],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  // The worker's import exists only after sqlite-wasm has been copied beside it.
  { files: ['dev/public/sqliteWorker.mjs'], rules: { 'import/no-unresolved': 'off' } },
  { files: UI_FILES, rules: restrictImports('adapters') },
  {
    files: VIEW_FILES,
    ignores: ['src/hooks/useServices.ts'],
    rules: restrictImports('adapters', 'storage', 'queryLibrary'),
  },
  {
    files: ['src/**/*.ts'],
    ignores: [...UI_FILES, 'src/adapters/**', 'src/types/routes.ts'],
    rules: restrictImports('adapters', 'platform'),
  },

  {
    files: ['src/{playback,speech,car}/**/*.ts'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['setTimeout', 'setInterval'].map((name) => ({
          name,
          message: 'Android stops JavaScript timers while the screen is locked.',
        })),
      ],
    },
  },
]);
