const nodeBabel = {
  presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{packages/*,dev}/test/**/*.test.ts'],
      transform: { '\\.(m?js|m?ts)$': ['babel-jest', nodeBabel] },
      transformIgnorePatterns: ['/node_modules/(?!kysely/)'],
      setupFiles: ['<rootDir>/dev/test/seedProperties.ts'],
    },
    '<rootDir>/mobile/jest.config.js',
  ],
};
