const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  'lucide-react-native',
  '@material',
  '@pchmn',
  '@shopify/flash-list',
];

function createProject(displayName, platform, options) {
  const caller = { name: 'metro', bundler: 'metro', platform };
  return {
    displayName,
    transform: {
      // The React Compiler runs on the app's source, so that tests see the memoization that ships.
      '^(?!.*node_modules).*/src/.*\\.tsx?$': [
        'babel-jest',
        { caller: { ...caller, supportsReactCompiler: true } },
      ],
      '\\.[jt]sx?$': ['babel-jest', { caller }],
      '\\.mjs$': ['babel-jest', { caller }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      // The entry that Metro uses. Jest would take `main`, whose outdated JSX transform warns.
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
    },
    roots: ['<rootDir>/src', '<rootDir>/test'],
    ...options,
  };
}

function createPlatformProject(platform) {
  return createProject(platform, platform, {
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup-native.ts'],
    testMatch: ['<rootDir>/test/{acceptance,screens,adapters}/**/*.test.{ts,tsx}'],
    // A test named *.android.test.ts runs on Android only.
    testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test\\.'] : [],
  });
}

module.exports = {
  // The first test of a file also transforms the app's modules, which is slow without a cache.
  testTimeout: 180_000,
  // A worker's heap grows with each screen test file, until it is too large to exit in time.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createProject('unit', 'android', { testMatch: ['<rootDir>/test/unit/**/*.test.ts'] }),
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
