process.env.EXPO_PUBLIC_API_URL = 'http://api.cabriole.test';
// A zone other than Europe/Paris exposes any date that is formatted in the device's zone.
process.env.TZ = 'America/New_York';

/** Packages that are published as ES modules or untranspiled source. */
const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify/flash-list',
  '@open-draft',
  'rettime',
  'until-async',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/src/testing/mocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    clearMocks: true,
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(.*/node_modules/)?(${transformedPackages.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // Metro's entry point. The CommonJS build's worklets capture all of react-native.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      // The `react-native` export condition selects builds that need a real device's networking.
      '^axios$': require.resolve('axios'),
      '^msw/node$': '<rootDir>/../node_modules/msw/lib/node/index.js',
    },
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject) };
