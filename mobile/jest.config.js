// Packages that ship only ES modules or untranspiled source.
const TRANSPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'make-plural',
  'nativewind',
  'opencc-js',
  'react-redux',
  'standard-navigation',
  'stdnum',
];

function project(platform) {
  // Named outright: Babel does not look in this folder for the files in ../domain.
  const babel = {
    configFile: require.resolve('./babel.config.js'),
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
    setupFiles: ['<rootDir>/test/support/nativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/everyTest.js'],
    transform: { '\\.[jt]sx?$': ['babel-jest', babel], '\\.mjs$': ['babel-jest', babel] },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSPILED.join('|')}))`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/noStyles.js',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@domain/(.*)$': '<rootDir>/../domain/$1',
      // Node's builds, so that calls and sockets reach the real server.
      '^axios$': require.resolve('axios'),
      '^ws$': require.resolve('ws'),
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 120_000,
  // RTK Query's timers for unused data run for a minute after the last test.
  forceExit: true,
  maxWorkers: '50%',
};
