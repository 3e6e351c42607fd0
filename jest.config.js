const inNode = (displayName, folder) => ({
  displayName,
  testMatch: [`<rootDir>/${folder}/**/*.test.js`],
  testEnvironment: '<rootDir>/test-support/nodeEnvironment.js',
});

module.exports = {
  testTimeout: 60_000,
  projects: [inNode('core', 'core/test'), inNode('backend', 'backend/test')],
};
