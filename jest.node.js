/** Jest settings shared by the workspaces that run on Node. */
module.exports = {
  testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
  setupFiles: [require.resolve('./jest.seed.js')],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};
