const ESM_ONLY_PACKAGES = [
  '@exodus/bytes',
  '@noble/hashes',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'eld',
  'encoding-sniffer',
  'entities',
  'feedsmith',
  'htmlparser2',
  'p-limit',
  'pretty-bytes',
  'sentencex',
  'trousse',
  'yocto-queue',
];

const REACT_NATIVE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@?expo[^/]*',
  '@gorhom',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
];

const APP_SOURCE_PATTERN = '^(?!.*/node_modules/).*/(App|src/.+)\\.tsx?$';

/** Matches a dependency's file unless its innermost package is one of `packageNames`. */
function createIgnorePattern(packageNames) {
  return `/node_modules/(?!(.*/node_modules/)?(${packageNames.join('|')})/)`;
}

const nodeProject = {
  testEnvironment: 'node',
  setupFilesAfterEnv: ['<rootDir>/test/support/clearPendingTimers.ts'],
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: [createIgnorePattern(ESM_ONLY_PACKAGES)],
  roots: ['<rootDir>/test', '<rootDir>/src'],
};

/** Renders components with the React Native code of `platform` and mocks of the native modules. */
function createPlatformProject(platform) {
  // The preset's own caller lacks `supportsReactCompiler`, which Metro takes from app.config.ts.
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: nodeProject.roots,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPlatformMocks.ts'],
    transform: { [APP_SOURCE_PATTERN]: ['babel-jest', { caller }], '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      createIgnorePattern([...ESM_ONLY_PACKAGES, ...REACT_NATIVE_PACKAGES]),
    ],
    moduleNameMapper: { '^(react-native-draggable-flatlist|@gorhom/bottom-sheet)$': '$1/src' },
  };
}

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'domain',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/test/integration/'],
    },
    {
      ...nodeProject,
      displayName: 'integration',
      testMatch: ['**/test/integration/**/*.test.ts'],
    },
    createPlatformProject('android'),
    createPlatformProject('ios'),
  ],
};
