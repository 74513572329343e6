/** These packages ship ES modules, Flow or JSX, which Jest cannot run untransformed. */
const UNTRANSPILED_PACKAGES = [
  '(@[^/]+/)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@tanstack',
  'flatbush',
  'flatqueue',
  'p-limit',
  'uuid',
  'yocto-queue',
];

/** Runs every native test with `platform`'s own module variants, as Metro resolves them. */
function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    roots: ['<rootDir>/src', '<rootDir>/test/native'],
    testMatch: ['**/*.native.test.{ts,tsx}'],
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
    setupFilesAfterEnv: ['<rootDir>/test/native/mockNativeModules.ts'],
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/native/setUpBackend.mjs',
  globalTeardown: '<rootDir>/test/native/tearDownBackend.mjs',
  testTimeout: 180_000,
};
