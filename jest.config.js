const sharedConfig = {
  moduleNameMapper: { '^@/assets/(.*)$': '<rootDir>/assets/$1', '^@/(.*)$': '<rootDir>/src/$1' },
  roots: ['src', 'dev', 'scripts', 'modules', 'plugins', 'functions/test'].map(
    (name) => `<rootDir>/${name}`,
  ),
  modulePathIgnorePatterns: ['<rootDir>/dev/dist', '<rootDir>/dev/public'],
};

// Packages that are published as ES modules only.
const ES_MODULE_PACKAGES = ['p-limit', 'yocto-queue', 'kdbush', 'geokdbush', 'tinyqueue'];
const REACT_NATIVE_PACKAGES = ['.*react-native.*', '@?expo.*', '@shopify', 'standard-navigation'];

const createIgnorePatterns = (packageNames) => [`/node_modules/(?!(${packageNames.join('|')})/)`];

module.exports = {
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['**/*.test.ts', '!**/*.emulator.test.ts'],
      transformIgnorePatterns: createIgnorePatterns([...ES_MODULE_PACKAGES, 'expo']),
    },
    {
      ...sharedConfig,
      displayName: 'emulator',
      testMatch: ['**/*.emulator.test.ts'],
      globalSetup: '<rootDir>/dev/chat/testing/global-setup.ts',
      globalTeardown: '<rootDir>/dev/chat/testing/global-teardown.ts',
      setupFilesAfterEnv: ['<rootDir>/dev/chat/testing/suite-setup.ts'],
      transformIgnorePatterns: createIgnorePatterns(ES_MODULE_PACKAGES),
    },
    ...['ios', 'android'].map((platform) => ({
      ...sharedConfig,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['**/*.test.tsx'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/native-setup.js'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: createIgnorePatterns([
        ...ES_MODULE_PACKAGES,
        ...REACT_NATIVE_PACKAGES,
      ]),
    })),
  ],
};
