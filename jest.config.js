const onPlatform = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/{services,components}/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@?expo|@react-navigation|lucide|uuid|standard-navigation))',
  ],
});

// What needs React Native, once as each platform. Everything else runs in Vitest.
export default { projects: ['android', 'ios'].map(onPlatform), testTimeout: 60_000 };
