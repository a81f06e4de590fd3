import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/test/**', 'e2e/**'];
const SHIPPED = ['mobile/App.tsx', 'mobile/src/**', 'packages/*/src/**'];

const hermesLacks = 'The phone’s Hermes lacks this.';

/** Imports point one way: dev → mobile → the other packages → core. */
const LAYERS = [
  { target: ['./mobile', './packages'], from: './dev' },
  { target: './packages', from: './mobile' },
  { target: './packages/core', from: './packages', except: ['./core'] },
  {
    target: ['./mobile/App.tsx', './mobile/src/!(adapters)/**'],
    from: './mobile/src/adapters',
    message: 'Only index.js imports adapters. Take the service from useServices().',
  },
];

export default defineConfig(
  globalIgnores(['**/build/', '**/Pods/', 'mobile/vendor/', 'test-results/', 'playwright-report/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    files: ['**/*.{js,mjs}', ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{mobile,packages,dev}/**/*.{ts,tsx,mts}'],
    ignores: TESTS,
    extends: [tseslint.configs.strictTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true, allowNullish: false, allowBoolean: false, allowAny: false },
      ],
      // zod ends a failed transform with `return z.NEVER`.
      '@typescript-eslint/no-unsafe-never': 'off',
      'import-x/no-cycle': 'error',
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: LAYERS }],
    },
  },
  {
    files: SHIPPED.map(pattern => [pattern, '**/*.{ts,tsx}']),
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['TextDecoder', 'structuredClone', 'crypto', 'Buffer'].map(name => ({
          name,
          message: hermesLacks,
        })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map(name => ({
          name,
          message: 'Only the coach uses the network.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: hermesLacks },
        { object: 'Object', property: 'groupBy', message: hermesLacks },
        { object: 'Map', property: 'groupBy', message: hermesLacks },
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map(property => ({
          object: 'Intl',
          property,
          message: hermesLacks,
        })),
        { object: 'Platform', property: 'OS', message: 'What differs comes in through Services.' },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'kysely/migration', message: 'Its dynamic import breaks Metro.' },
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import icons singly: lucide-react-native/icons/clock.',
        },
      ],
    },
  },
);
