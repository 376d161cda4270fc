const alias = { '^@/(.*)$': '<rootDir>/$1' };

const logicIn = (timeZone) => ({
  displayName: timeZone,
  roots: ['<rootDir>/test/logic'],
  testEnvironment: '<rootDir>/test/support/zone-environment.js',
  testEnvironmentOptions: { timeZone },
  transform: { '\\.ts$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
  moduleNameMapper: alias,
});

const screensOn = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/screens'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/support/screen-setup.ts'],
  moduleNameMapper: {
    ...alias,
    // Jest can't load the ES modules that lucide offers React Native.
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

module.exports = {
  // The first screen test of a run compiles the whole app.
  testTimeout: 120_000,
  projects: [
    ...['America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Auckland'].map(logicIn),
    ...['ios', 'android'].map(screensOn),
  ],
};
