function createProject(platform) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/app'],
    testMatch: ['**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/app/environment.mjs',
    setupFilesAfterEnv: ['<rootDir>/test/app/native-modules.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    // axios's React Native build needs XMLHttpRequest, which Jest lacks.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    // These packages also ship untranspiled code.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('|expo|', '|expo|@shopify/flash-list|'),
    ),
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 240_000,
  // A timer that outlives its test would otherwise keep an in-band run alive.
  forceExit: true,
};
