const { getAndroidPreset, getIOSPreset } = require('jest-expo/config/getPlatformPreset');

// Leaves Node's fetch to the tests' own clients. The app gets Expo's from tests/support/device/network.ts.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const untranspiled =
  'react-native|@react-native|@react-navigation|expo|@expo|@openspacelabs|color|make-plural|p-limit|yocto-queue';

/** With React Compiler, as Metro builds the app. */
function babelOptions(preset) {
  const caller = { ...preset.caller, supportsReactCompiler: true };
  return { ...preset, caller, configFile: require.resolve('./babel.config.js') };
}

/** Every test runs twice: with iOS's modules and with Android's. */
function projectFor({ watchPlugins, ...preset }) {
  return {
    ...preset,
    testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/$1' },
    // The presets' own Babel options do not reach core and the server's test support, outside this folder.
    transform: Object.fromEntries(
      Object.entries(preset.transform).map(([files, use]) => [
        files,
        use[0] === 'babel-jest' ? [use[0], babelOptions(use[1])] : use,
      ]),
    ),
    transformIgnorePatterns: [`/node_modules/(?!(${untranspiled}))`],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  };
}

module.exports = {
  projects: [getIOSPreset(), getAndroidPreset()].map(projectFor),
  globalSetup: '<rootDir>/tests/support/start-server.js',
  globalTeardown: '<rootDir>/tests/support/stop-server.js',
  // A worker's first test also compiles the whole app.
  testTimeout: 300_000,
};
