const esmPackages = ['uuid', 'firebase', '@firebase', 'geolib', 'jose'];
const nativePackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@gluestack-ui',
  '@gorhom',
  '@flyerhq',
  '@shopify',
  '@notifee',
  '@sentry',
  '@sayem314',
  'lucide-react-native',
];

const allBut = packages => [`node_modules/(?!(${packages.join('|')})/)`];
const sources = '\\.(mjs|[jt]sx?)$';

const common = {
  cacheDirectory: '<rootDir>/.cache/jest',
  roots: ['<rootDir>/__tests__', '<rootDir>/src'],
  moduleNameMapper: {'^@/(.*)$': '<rootDir>/src/$1'},
};

const plainNode = {
  ...common,
  testEnvironment: 'node',
  globals: {__DEV__: true},
  transform: {
    [sources]: [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  transformIgnorePatterns: allBut(esmPackages),
};

// The cases in the tests are written in Brussels time.
process.env.TZ = 'Europe/Brussels';

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...plainNode,
      displayName: 'node',
      testMatch: ['<rootDir>/__tests__/*.test.ts'],
    },
    {
      ...plainNode,
      displayName: 'emulator',
      testMatch: ['<rootDir>/__tests__/emulator/*.test.ts'],
    },
    {
      ...common,
      displayName: 'native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/__tests__/*.test.tsx'],
      resolver: 'react-native-reanimated/jest/resolver',
      moduleNameMapper: {
        ...common.moduleNameMapper,
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
      },
      transform: {[sources]: 'babel-jest'},
      transformIgnorePatterns: allBut([...esmPackages, ...nativePackages]),
      setupFiles: ['<rootDir>/__tests__/support/nativeModules.js'],
    },
  ],
};
