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

/** Matches a dependency's file unless its innermost package is one of `packageNames`. */
function createIgnorePattern(packageNames) {
  return `/node_modules/(?!(.*/node_modules/)?(${packageNames.join('|')})/)`;
}

const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: [createIgnorePattern(ESM_ONLY_PACKAGES)],
  roots: ['<rootDir>/test', '<rootDir>/src'],
};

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
    {
      displayName: 'components',
      preset: 'jest-expo',
      roots: nodeProject.roots,
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        createIgnorePattern([...ESM_ONLY_PACKAGES, ...REACT_NATIVE_PACKAGES]),
      ],
      moduleNameMapper: {
        '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
      },
    },
  ],
};
