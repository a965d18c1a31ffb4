const {availableParallelism} = require('node:os');

const untransformed = names => [`/node_modules/(?!(${names.join('|')})/)`];

// These ship only ES modules.
const ESM_PACKAGES = ['any-ascii', '@scure/base'];

module.exports = {
  testTimeout: 60_000,
  // The cap keeps the workers' connection pools under PostgreSQL's default limit of 100.
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['core', 'server', 'portal', 'src', 'dev', 'test'].map(
        folder => `<rootDir>/${folder}`,
      ),
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/native/'],
      transform: {
        '\\.[cm]?[jt]sx?$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', {targets: {node: 'current'}}],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
      transformIgnorePatterns: untransformed(ESM_PACKAGES),
    },
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/src/native', '<rootDir>/test'],
      testMatch: ['<rootDir>/src/native/**/*.test.ts?(x)'],
      transformIgnorePatterns: untransformed([
        ...ESM_PACKAGES,
        '@?react-native[^/]*',
        '@sayem314/react-native-keep-awake',
      ]),
    },
  ],
};
