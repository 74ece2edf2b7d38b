module.exports = {
  projects: ['<rootDir>/core', '<rootDir>/server', '<rootDir>/mobile', '<rootDir>/dev'],
  testTimeout: 60_000,
  collectCoverageFrom: ['src/**/*.{ts,tsx}', '!**/*.d.ts'],
  coverageReporters: ['text', 'json-summary'],
};
