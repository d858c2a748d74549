const UNTRANSPILED_PACKAGES = [
  'react-native',
  'react-native-[^/]+',
  '@react-native[^/]*',
  '@react-navigation',
  '@bugsnag/react-native',
  'd3-polygon',
  'lucide-react-native',
  'node-diff3',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    rootDir: __dirname,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    testMatch: ['<rootDir>/test/{app,native}/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest-setup.ts'],
    transform: {'\\.(m?js|tsx?)$': ['babel-jest', {configFile: require.resolve('./babel.config.js')}]},
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 120_000,
};
