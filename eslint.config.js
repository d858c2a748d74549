import javascript from '@eslint/js';
import {createNodeResolver, importX} from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const MOBILE_SOURCE = 'apps/mobile/src';

/** The layers of the phone app that each layer may import. */
const MOBILE_LAYER_DEPENDENCIES = {
  app: ['features', 'data', 'ui', 'i18n', 'platform'],
  features: ['data', 'ui', 'i18n', 'platform'],
  data: ['platform'],
  ui: [],
  i18n: [],
  native: ['platform'],
  platform: [],
};

const NATIVE_LIBRARIES = [
  '@bugsnag/*',
  '@invertase/*',
  '@op-engineering/*',
  '@react-native-community/*',
  '@react-native-google-signin/*',
  'burnt',
  'expo',
  'expo-*',
  'react-native-*',
  '!react-native-safe-area-context',
  '!react-native-svg',
];

const mobileLayerZones = Object.entries(MOBILE_LAYER_DEPENDENCIES).map(([layer, dependencies]) => ({
  target: `${MOBILE_SOURCE}/${layer}`,
  from: MOBILE_SOURCE,
  except: [layer, ...dependencies].map((directory) => `./${directory}`),
}));

function restrictImports(...patterns) {
  const paths = [
    {name: 'lodash', message: 'Import one function, such as lodash/max.js; named imports throw in Node.'},
    {name: 'lucide-react-native', allowTypeImports: true, message: 'Import lucide-react-native/icons/NAME.'},
  ];
  const developmentCode = {regex: '(^|/)(dev|test|training)/', message: 'src/ must not import development code.'};
  return {'no-restricted-imports': ['error', {paths, patterns: [developmentCode, ...patterns]}]};
}

const nativeLibraryPattern = {group: NATIVE_LIBRARIES, message: 'Use PlatformServices; adapters live in src/native/.'};
const reactPattern = {regex: '^react($|-)', message: 'This layer must not depend on React.'};

export default defineConfig(
  globalIgnores(['apps/mobile/{android,ios,build,generated,.expo}/', '.cache/', 'open-data/', 'storage/']),
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: {globals: globals.node},
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', {argsIgnorePattern: '^_', ignoreRestSiblings: true}],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '*.config.ts'],
    languageOptions: {parserOptions: {project: ['tsconfig.json', 'apps/mobile/tsconfig.json']}},
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {files: ['apps/mobile/*.config.js'], rules: {'@typescript-eslint/no-require-imports': 'off'}},
  {files: ['apps/mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended]},
  {files: ['{apps,packages}/*/src/**'], ignores: TEST_FILES, rules: restrictImports()},
  {
    files: ['packages/domain/src/**'],
    ignores: TEST_FILES,
    rules: restrictImports(reactPattern, {regex: '^node:', message: 'The domain package performs no I/O.'}),
  },
  {
    files: [`${MOBILE_SOURCE}/**`],
    ignores: [...TEST_FILES, `${MOBILE_SOURCE}/native/**`],
    rules: restrictImports(nativeLibraryPattern),
  },
  {files: [`${MOBILE_SOURCE}/data/**`], rules: restrictImports(nativeLibraryPattern, reactPattern)},
  {
    files: [`${MOBILE_SOURCE}/**`],
    ignores: TEST_FILES,
    plugins: {'import-x': importX},
    settings: {'import-x/resolver-next': [createNodeResolver()]},
    rules: {'import-x/no-restricted-paths': ['error', {zones: mobileLayerZones}]},
  },
);
