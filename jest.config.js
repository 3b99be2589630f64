const ESM_PACKAGES = ['@dr.pogodin', 'react-native-zoom-toolkit', 'uuid'].join('|');

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  // Jest's resolver misreads the './*/*' pattern in chrono-node's exports.
  moduleNameMapper: {
    '^chrono-node/(\\w+)$': '<rootDir>/node_modules/chrono-node/dist/cjs/locales/$1',
  },
};

/** Services, stores, the real server and Chromium: everything that renders no component. */
const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testEnvironment: 'node',
  globalSetup: '<rootDir>/test/contract/globalSetup.ts',
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/src/platform/native/'],
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES}))`],
};

/** Components, screens and native adapters, under the preset of one phone platform. */
function createPhoneProject(platform) {
  const preset = `jest-expo/${platform}`;
  const [packagePattern, ...otherPatterns] = require(
    `${preset}/jest-preset`,
  ).transformIgnorePatterns;
  return {
    ...sharedOptions,
    displayName: platform,
    preset,
    testMatch: ['**/*.test.tsx', '<rootDir>/src/platform/native/**/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPhoneTests.ts'],
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  // On a cold cache, the first test of a file also transforms the routes.
  testTimeout: 120_000,
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
};
