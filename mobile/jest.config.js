const UNCOMPILED = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@notifee',
  'kysely',
  'lucide-react-native',
];

module.exports = {
  displayName: 'mobile',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
};
