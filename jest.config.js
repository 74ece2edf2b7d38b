module.exports = {
  projects: ['<rootDir>/core', '<rootDir>/server', '<rootDir>/mobile', '<rootDir>/dev'],
  testTimeout: 30_000,
};
