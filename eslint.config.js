const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const UI_FILES = ['src/{screens,components,navigation,theme,hooks}/**', 'App.tsx'];

const RESTRICTED_IMPORTS = {
  development: {
    regex: '^(\\.\\.?/)+(dev|test|e2e|benchmarks)(/|$)',
    message: 'Production code imports nothing from dev/, test/, e2e/ or benchmarks/.',
  },
  adapters: {
    regex: '^(\\.\\.?/)+(src/)?(adapters|modules)(/|$)',
    message: 'Only entry points import adapters. Take the interface from the services.',
  },
  screens: {
    regex: '^(\\.\\./)+screens(/|$)',
    message: 'Only the navigator imports screens.',
  },
  userInterface: {
    regex: '^(\\.\\.?/)+(screens|components|navigation|theme|hooks)(/|$)',
    message: 'Domain modules import no user interface code.',
  },
  platform: {
    regex: '^(react|@react-|expo|@expo|@tanstack/react|zustand$)',
    message: 'Domain modules import no React, React Native or Expo package.',
  },
  packageRoots: {
    regex: '^(date-fns|lucide-react-native)$',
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
  { files: ['src/{components,theme,hooks}/**'], rules: restrictImports('adapters', 'screens') },
  {
    files: ['src/**/*.ts'],
    ignores: [...UI_FILES, 'src/adapters/**'],
    rules: restrictImports('adapters', 'userInterface', 'platform'),
  },
  {
    files: ['src/{database,api}/**/*.ts'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: 'src', from: 'src', except: ['api', 'database', 'types', 'utils'] }] },
      ],
    },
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
