import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

/** What each folder of src may import besides itself. Calls go downward only. */
const layers = {
  domain: [],
  protocol: ['domain'],
  lib: ['domain'],
  i18n: ['domain', 'protocol', 'lib'],
  services: ['domain', 'protocol', 'lib'],
  data: ['domain', 'protocol', 'lib', 'services', 'i18n'],
  store: ['domain', 'protocol', 'lib', 'services', 'data', 'i18n'],
  hooks: ['domain', 'protocol', 'lib', 'i18n', 'store'],
  components: ['domain', 'protocol', 'lib', 'i18n', 'store', 'hooks'],
  screens: [
    'domain',
    'protocol',
    'lib',
    'i18n',
    'store',
    'hooks',
    'components',
    'navigation/routes.ts',
  ],
  navigation: ['domain', 'protocol', 'lib', 'i18n', 'store', 'hooks', 'components', 'screens'],
};

/** The domain's lower folders, from the bottom up. Its views, such as the verdict, stand on all of them. */
const domainFloors = [
  'common',
  'records',
  'access',
  'alerts',
  'forecast',
  'readings',
  'sensor',
  'deadlines',
  'sharing',
  'vehicle',
];

const zones = [
  ...domainFloors.map((floor, height) => ({
    target: `./src/domain/${floor}`,
    from: './src/domain',
    except: domainFloors.slice(0, height + 1).map((path) => `./${path}`),
    message: `Imports in the domain go downward only: ${domainFloors.join(' < ')} < the rest.`,
  })),
  ...Object.entries(layers).map(([layer, below]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...below].map((path) => `./${path}`),
    message: `src/${layer} may import only: ${[layer, ...below].join(', ')}.`,
  })),
  { target: './server/src', from: './src', except: ['./domain', './protocol', './i18n'] },
  { target: './src', from: './server' },
  {
    target: ['./index.ts', './App.tsx', './src', './server/src'],
    from: ['./dev', './test', './bench'],
    message: 'Shipped code imports no stand-in: the dev entry hands them in.',
  },
];

const tests = ['**/__tests__/**', '**/*.test.*', 'test/**'];
const missingInHermes = 'Hermes lacks this, and no test in Node or Chromium would notice.';

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results', 'playwright-report']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      'prefer-const': 'error',
      curly: ['error', 'multi-line'],
      // The compiler checks these, and far quicker.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['index.ts', 'App.tsx', 'src/**'],
    ignores: tests,
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'groupBy' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'crypto', property: 'randomUUID' },
          { object: 'crypto', property: 'getRandomValues' },
        ].map((banned) => ({ ...banned, message: missingInHermes })),
      ],
    },
  },
]);
