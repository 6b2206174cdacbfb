/** Packages that publish ES modules, JSX, Flow or TypeScript, by the start of their name. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'lucide-react-native',
  'victory-native',
];

function buildSwcTransform(parser) {
  return [
    '@swc/jest',
    {
      jsc: { parser, target: 'es2022', transform: { react: { runtime: 'automatic' }, useDefineForClassFields: false } },
    },
  ];
}

const FLOW_TRANSFORM = buildSwcTransform({ syntax: 'flow', jsx: true, all: true, components: true, enums: true });
const TYPESCRIPT_TRANSFORM = buildSwcTransform({ syntax: 'typescript', tsx: true });
const METRO_TRANSFORM = [
  'babel-jest',
  {
    presets: ['babel-preset-expo'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'jest', platform: 'ios', engine: 'hermes' },
  },
];

function defineProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    roots: ['<rootDir>/test/phone'],
    setupFiles: ['<rootDir>/test/phone/support/hermes-globals.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
    moduleNameMapper: {
      // Metro follows joi's "browser" field, and jest does not.
      '^joi$': `joi/${require('joi/package.json').browser}`,
      // The CommonJS builds need no transform.
      '^victory-(?!native|vendor)([a-z-]+)(/es)?$': '<rootDir>/node_modules/victory-$1/lib',
    },
    transform: {
      '\\.m?js$': FLOW_TRANSFORM,
      // Babel is many times slower than SWC. One platform is enough to run the project's code as a bundle has it.
      '\\.tsx?$': platform === 'ios' ? METRO_TRANSFORM : TYPESCRIPT_TRANSFORM,
    },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(defineProject),
  globalSetup: '<rootDir>/test/phone/support/global-setup.cjs',
  globalTeardown: '<rootDir>/test/phone/support/global-teardown.cjs',
  testTimeout: 180_000,
};
