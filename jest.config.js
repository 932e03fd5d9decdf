const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'gifted-charts-core',
  'lucide-react-native',
  'standard-navigation',
];

const NODE_TEST_DIRECTORIES = ['src/domain', 'src/storage', 'src/store', 'scripts'];

function createPlatformProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: NODE_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`),
    modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    // Lucide's single-icon modules are .mjs files.
    transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: NODE_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
      modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
    },
    createPlatformProject('android'),
    createPlatformProject('ios'),
  ],
};
