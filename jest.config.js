const inNode = (displayName, folder) => ({
  displayName,
  testMatch: [`<rootDir>/${folder}/*.test.js`],
  testEnvironment: '<rootDir>/test-support/nodeEnvironment.js',
  modulePathIgnorePatterns: ['<rootDir>/.cache'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/src/$1' },
  // This one file of the MongoDB driver uses `import()`.
  transformIgnorePatterns: ['/node_modules/(?!mongodb/lib/runtime_adapters)'],
});

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: 'mobile',
  testMatch: ['<rootDir>/test/phone/*.test.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFilesAfterEnv: ['<rootDir>/test/phone/setup.js'],
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|i18n-js|make-plural))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = {
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: [
    inNode('core', 'core/test'),
    inNode('backend', 'backend/test'),
    inNode('long', 'backend/test/long'),
    inNode('services', 'mobile/test/services'),
    onPhone('ios'),
    onPhone('android'),
  ],
};
