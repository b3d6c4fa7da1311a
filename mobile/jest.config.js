const { getAndroidPreset, getIOSPreset } = require('jest-expo/config/getPlatformPreset');

// Leaves Node's fetch to the tests' own clients. The app gets Expo's from tests/support/device/network.ts.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const untranspiled =
  'react-native|@react-native|@react-navigation|expo|@expo|@openspacelabs|color|make-plural|p-limit|yocto-queue';

/** The files that reach code which differs on Android. All files run with iOS's modules. */
const alsoOnAndroid = ['camera', 'device', 'expo-go', 'filling', 'push'];

/** As Metro builds the app: for Hermes, and with React Compiler on all but the libraries. */
function transformsOf({ transform }) {
  const [scripts, [, { caller }]] = Object.entries(transform).find(([, use]) => use[0] === 'babel-jest');
  const babel = (supportsReactCompiler) => [
    'babel-jest',
    {
      caller: { ...caller, engine: 'hermes', supportsReactCompiler },
      // The presets' own Babel options do not reach core and the server's test support, outside this folder.
      configFile: require.resolve('./babel.config.js'),
    },
  ];
  return { [`/(node_modules|tests|core)/.*${scripts}`]: babel(false), ...transform, [scripts]: babel(true) };
}

function projectFor({ watchPlugins, ...preset }, files) {
  return {
    ...preset,
    testMatch: files.map((name) => `<rootDir>/tests/**/${name}.test.{ts,tsx}`),
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/$1' },
    transform: transformsOf(preset),
    transformIgnorePatterns: [`/node_modules/(?!(${untranspiled}))`],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  };
}

module.exports = {
  projects: [projectFor(getIOSPreset(), ['*']), projectFor(getAndroidPreset(), alsoOnAndroid)],
  globalSetup: '<rootDir>/tests/support/start-server.js',
  globalTeardown: '<rootDir>/tests/support/stop-server.js',
  // A worker's first test also compiles the whole app.
  testTimeout: 900_000,
};
