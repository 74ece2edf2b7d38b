module.exports = {
  ...require('../jest.node'),
  displayName: 'server',
  globalSetup: '<rootDir>/__tests__/support/globalSetup.ts',
  globalTeardown: '<rootDir>/__tests__/support/globalTeardown.ts',
};
