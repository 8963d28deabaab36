const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const tseslint = require('typescript-eslint');

const TOOLING = ['**/dev/**', '**/test/**', '**/bench/**', '@loupe/dev', '@loupe/dev/**'];
const SERVER = ['@loupe/server/**', '**/server/**'];
const APP = ['@/**', '**/src/**', 'react', 'react-native', 'expo', 'expo-*'];

function restrictImports(files, group) {
  const message = 'Imports run one way: see docs/architecture.md.';
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'playwright.config.ts'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.node.json', 'tsconfig.json'],
        tsconfigRootDir: __dirname,
      },
    },
    rules: {
      // An async function without an await is how a synchronous body fits a Promise signature.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    rules: {
      'no-nested-ternary': 'error',
      // tsc reports these, and these rules would parse every imported package again to do so.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['domain/**'], [...TOOLING, ...SERVER, ...APP, 'node:*']),
  restrictImports(['server/**'], [...TOOLING, ...APP]),
  // Hermes cannot do time zone arithmetic, so the app must not import the modules that do.
  restrictImports(
    ['index.ts', 'src/**'],
    [...TOOLING, ...SERVER, '@loupe/domain/time/zone', '@loupe/domain/availability/slots'],
  ),
]);
