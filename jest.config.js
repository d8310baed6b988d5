const SUPPORT_DIRECTORY = '<rootDir>/__tests__/support/jest';

const ANDROID_DIRECTORIES = ['acceptance', 'platform'];
const IOS_DIRECTORIES = [
  ...ANDROID_DIRECTORIES,
  'components',
  'contexts',
  'hooks',
  'navigation',
  'scenarios',
  'screens',
];

const SHARED_OPTIONS = {
  testEnvironment: `${SUPPORT_DIRECTORY}/environment.js`,
  resolver: `${SUPPORT_DIRECTORY}/resolver.js`,
  clearMocks: true,
};

const SETUP_FILES = [
  `${SUPPORT_DIRECTORY}/setup.js`,
  `${SUPPORT_DIRECTORY}/setupStreamRestarts.js`,
];

function createNativeProject(platform, directories) {
  return {
    ...SHARED_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: directories.map((directory) => `<rootDir>/__tests__/${directory}/**/*.test.js`),
    // A file named like picker.ios.test.js runs only on that platform.
    testPathIgnorePatterns: [`\\.(?!${platform})(ios|android)\\.test\\.js$`],
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/node_modules/@react-native-google-signin/google-signin/jest/build/jest/setup.js',
    ],
    setupFilesAfterEnv: [`${SUPPORT_DIRECTORY}/setupNative.js`, ...SETUP_FILES],
  };
}

module.exports = {
  // Each wait fails after 30 s by itself. This only has to outlast a long test on a slow machine.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...SHARED_OPTIONS,
      displayName: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.js'],
      testPathIgnorePatterns: IOS_DIRECTORIES.map(
        (directory) => `<rootDir>/__tests__/${directory}/`,
      ),
      transform: { '\\.m?js$': 'babel-jest' },
      setupFilesAfterEnv: SETUP_FILES,
    },
    createNativeProject('ios', IOS_DIRECTORIES),
    createNativeProject('android', ANDROID_DIRECTORIES),
  ],
};
