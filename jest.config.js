const moduleNameMapper = {
  '^~/(.*)$': '<rootDir>/src/$1',
  '^@(assets|contracts|dev|scripts|server|tests)/(.*)$': '<rootDir>/$1/$2',
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/**/*.spec.ts'],
      testPathIgnorePatterns: ['<rootDir>/tests/e2e/', '<rootDir>/tests/services/platform/'],
      transformIgnorePatterns: [
        '/node_modules/(?!(cookie|set-cookie-parser|kdbush|geokdbush|tinyqueue)/)',
      ],
      moduleNameMapper,
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: [
        '<rootDir>/tests/**/*.spec.tsx',
        '<rootDir>/tests/services/platform/**/*.spec.ts',
      ],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/nativeModuleMocks.ts'],
      transformIgnorePatterns: [
        '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom))',
      ],
      moduleNameMapper,
    },
  ],
};
